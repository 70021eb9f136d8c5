import { ActivityIndicator, StyleSheet } from 'react-native';
import { colors, radii, sizes, spacing } from '../../constants';
import { useIsOnline } from '../../features/connectivity/useIsOnline';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const VARIANTS = {
  primary: { fill: colors.primary, content: colors.textOnPrimary },
  outline: {
    fill: colors.card,
    border: colors.primary,
    content: colors.primary,
  },
  tint: { fill: colors.primaryTint, content: colors.primary },
  text: { fill: colors.transparent, content: colors.primary },
  danger: { fill: colors.error, content: colors.textOnPrimary },
  dangerOutline: {
    fill: colors.card,
    border: colors.error,
    content: colors.error,
  },
};

const getPalette = (variant, isDisabled) => {
  if (!isDisabled) {
    return VARIANTS[variant];
  }
  const fill = variant === 'text' ? colors.transparent : colors.divider;
  return { fill, content: colors.textSecondary };
};

/**
 * `requiresNetwork` disables the button while offline; place an OfflineHint
 * near it to give the reason. `iconOnly` keeps `label` for screen readers.
 */
export const Button = ({
  label,
  accessibilityLabel = label,
  icon,
  iconOnly = false,
  variant = 'primary',
  compact = false,
  loading = false,
  disabled = false,
  requiresNetwork = false,
  style,
  ...props
}) => {
  const isOnline = useIsOnline();
  const isDisabled = disabled || (requiresNetwork && !isOnline);
  const {
    fill,
    border = colors.transparent,
    content,
  } = getPalette(variant, isDisabled);

  return (
    <Touchable
      label={accessibilityLabel}
      disabled={isDisabled || loading}
      aria-busy={loading}
      style={[
        styles.button,
        (compact || iconOnly) && styles.compact,
        { backgroundColor: fill, borderColor: border },
        style,
      ]}
      {...props}
    >
      {loading && <ActivityIndicator color={content} />}
      {!loading && icon && <Icon name={icon} size="md" color={content} />}
      {!iconOnly && (
        <Text
          variant="label"
          color={content}
          align="center"
          style={styles.label}
        >
          {label}
        </Text>
      )}
    </Touchable>
  );
};

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderRadius: radii.button,
    borderWidth: 1,
  },
  compact: { minHeight: sizes.touchTarget, paddingHorizontal: spacing.md },
  label: { flexShrink: 1 },
});
