import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, radii, sizes, spacing } from '../../constants';
import { Text } from '../common';

/** The label above a control, and its error or hint and character counter below. */
export const FieldFrame = ({
  ref,
  label,
  optional = false,
  hint,
  error,
  counter,
  style,
  children,
}) => {
  const { t } = useTranslation();

  return (
    <View ref={ref} collapsable={false} style={[styles.field, style]}>
      {Boolean(label) && (
        <Text variant="label">
          {optional ? t('common.form.optionalLabel', { label }) : label}
        </Text>
      )}
      {children}
      {Boolean(error || hint || counter) && (
        <View style={styles.messages}>
          <Text
            variant="caption"
            color={error ? colors.error : colors.textSecondary}
            style={styles.message}
            {...(error && { role: 'alert', 'aria-live': 'polite' })}
          >
            {error || hint}
          </Text>
          {Boolean(counter) && (
            <Text variant="caption" color={colors.textSecondary}>
              {counter}
            </Text>
          )}
        </View>
      )}
    </View>
  );
};

/** The style of the bordered box around a text input or a select control. */
export const getInputBoxStyle = ({
  isFocused = false,
  hasError = false,
  isDisabled = false,
}) => [
  styles.box,
  isFocused && styles.focusedBox,
  hasError && styles.invalidBox,
  isDisabled && styles.disabledBox,
];

const styles = StyleSheet.create({
  field: { gap: spacing.xs },
  messages: { flexDirection: 'row', gap: spacing.md },
  message: { flex: 1 },
  box: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginTop: spacing.xxs,
    paddingHorizontal: spacing.md,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    borderRadius: radii.field,
    backgroundColor: colors.card,
  },
  focusedBox: {
    borderWidth: 2,
    borderColor: colors.primary,
    paddingHorizontal: spacing.md - 1,
  },
  invalidBox: { borderColor: colors.error },
  disabledBox: {
    borderColor: colors.divider,
    backgroundColor: colors.skeleton,
  },
});
