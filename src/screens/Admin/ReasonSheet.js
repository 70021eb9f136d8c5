import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button, Text } from '../../components/common';
import {
  createSubmitHandler,
  createTextRules,
  FormSheet,
  TextField,
} from '../../components/forms';
import { showErrorToast } from '../../components/modals';
import { colors, limits, spacing } from '../../constants';

const REASON_RULES = createTextRules({
  required: true,
  ...limits.moderationReason,
});

/**
 * Asks for the reason that the seller will see. Pressing a preset submits it at once.
 * `action` is `reject_firm`, `hide_listing` or `suspend_firm`.
 */
export const ReasonSheet = ({ action, targetName, onSubmit, onClose }) => {
  const { t } = useTranslation();
  const form = useForm({ defaultValues: { reason: '' } });
  const { isSubmitting } = form.formState;
  const presets = Object.values(
    t(`admin.sheet.${action}.presets`, { returnObjects: true }),
  );

  const submit = createSubmitHandler(form, async ({ reason }) => {
    try {
      await onSubmit(reason);
    } catch (error) {
      if (error.code !== 'already_reviewed') {
        throw error;
      }
      showErrorToast(error);
    }
    onClose();
  });

  const submitPreset = preset => {
    form.setValue('reason', preset);
    return submit();
  };

  return (
    <FormSheet
      form={form}
      visible
      title={t(`admin.sheet.${action}.title`)}
      onClose={onClose}
      submitLabel={t(`admin.sheet.${action}.submit`)}
      submitVariant="danger"
      onSubmitPress={submit}
    >
      <View style={styles.presets}>
        <Text variant="label" numberOfLines={2}>
          {targetName}
        </Text>
        <Text variant="caption" color={colors.textSecondary}>
          {t(`admin.sheet.${action}.hint`)}
        </Text>
        {presets.map(preset => (
          <Button
            key={preset}
            label={preset}
            variant="tint"
            compact
            requiresNetwork
            disabled={isSubmitting}
            onPress={() => submitPreset(preset)}
          />
        ))}
      </View>
      <TextField
        name="reason"
        label={t('admin.sheet.customReason')}
        rules={REASON_RULES}
        onSubmitEditing={submit}
      />
    </FormSheet>
  );
};

const styles = StyleSheet.create({
  presets: { gap: spacing.sm },
});
