import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button, OfflineHint } from '../../components/common';
import {
  createSubmitHandler,
  createTextRules,
  FormError,
  TextField,
} from '../../components/forms';
import { BottomSheet } from '../../components/modals';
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
    <BottomSheet
      visible
      title={t('account.editName')}
      onClose={onClose}
      footer={
        <>
          <FormError control={form.control} />
          <OfflineHint />
          <Button
            label={t('common.save')}
            loading={form.formState.isSubmitting}
            requiresNetwork
            onPress={submit}
          />
        </>
      }
    >
      <TextField
        name="displayName"
        control={form.control}
        rules={NAME_RULES}
        label={t('account.nameLabel')}
        hint={t('account.nameHint')}
        autoCapitalize="words"
        autoComplete="name"
        autoFocus
        onSubmitEditing={submit}
      />
    </BottomSheet>
  );
};
