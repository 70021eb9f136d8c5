import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { colors, limits, REPORT_REASONS } from '../../constants';
import { useCreateReportMutation } from '../../store';
import { getEnumOptions } from '../../utils';
import { Text } from '../common';
import {
  ChipField,
  createSubmitHandler,
  createTextRules,
  FormSheet,
  REQUIRED_CHOICE_RULES,
  TextField,
} from '../forms';
import { showToast } from '../modals';

const NOTE_RULES = createTextRules(limits.reportNote);

/** Stays mounted while closed, so that closing it by accident keeps the note. */
export const ReportSheet = ({ visible, targetType, targetId, onClose }) => {
  const { t } = useTranslation();
  const [createReport] = useCreateReportMutation();
  const form = useForm({ defaultValues: { reason: null, note: '' } });

  const submit = createSubmitHandler(form, async values => {
    await createReport({
      newReport: { targetType, targetId, ...values },
    }).unwrap();
    form.resetField('note');
    onClose();
    showToast(t('trust.report.sent'));
  });

  return (
    <FormSheet
      form={form}
      visible={visible}
      title={t(`trust.report.title.${targetType}`)}
      onClose={onClose}
      submitLabel={t('trust.report.send')}
      onSubmitPress={submit}
    >
      <Text color={colors.textSecondary}>{t('trust.report.privacy')}</Text>
      <ChipField
        name="reason"
        label={t('trust.report.reason')}
        options={getEnumOptions('reportReason', REPORT_REASONS)}
        rules={REQUIRED_CHOICE_RULES}
      />
      <TextField
        name="note"
        label={t('trust.report.note')}
        placeholder={t('trust.report.notePlaceholder')}
        optional
        multiline
        rules={NOTE_RULES}
        characterLimit={limits.reportNote.maxLength}
      />
    </FormSheet>
  );
};
