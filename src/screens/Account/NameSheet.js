import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  createSubmitHandler,
  createTextRules,
  FormSheet,
  TextField,
} from '../../components/forms';
import { limits } from '../../constants';
import { useUpdateMeMutation } from '../../store';

const NAME_RULES = createTextRules({ required: true, ...limits.displayName });

export const NameSheet = ({ displayName, onClose }) => {
  const { t } = useTranslation();
  const [updateMe] = useUpdateMeMutation();
  const form = useForm({ defaultValues: { displayName: displayName ?? '' } });

  const submit = createSubmitHandler(form, async values => {
    await updateMe({
      userChanges: { displayName: values.displayName.trim() },
    }).unwrap();
    onClose();
  });

  return (
    <FormSheet
      form={form}
      visible
      title={t('account.editName')}
      onClose={onClose}
      submitLabel={t('common.save')}
      onSubmitPress={submit}
    >
      <TextField
        name="displayName"
        rules={NAME_RULES}
        label={t('account.nameLabel')}
        hint={t('account.nameHint')}
        autoCapitalize="words"
        autoComplete="name"
        autoFocus
        onSubmitEditing={submit}
      />
    </FormSheet>
  );
};
