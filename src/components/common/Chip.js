import { ScrollView, StyleSheet, View } from 'react-native';
import { colors, radii, sizes, spacing } from '../../constants';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** `swatch` is a colour drawn as a dot before the label. */
export const Chip = ({
  label,
  accessibilityLabel = label,
  selected = false,
  icon,
  iconColor,
  trailingIcon,
  swatch,
  role = 'button',
  style,
  ...props
}) => {
  const contentColor = selected ? colors.textOnPrimary : colors.primary;
  const selectionProps =
    role === 'button'
      ? { 'aria-selected': selected }
      : { 'aria-checked': selected };

  return (
    <Touchable
      label={accessibilityLabel}
      role={role}
      style={[styles.target, props.disabled && styles.disabled, style]}
      {...selectionProps}
      {...props}
    >
      <View style={[styles.pill, selected && styles.selectedPill]}>
        {swatch && (
          <View style={[styles.swatch, { backgroundColor: swatch }]} />
        )}
        {icon && (
          <Icon name={icon} size="sm" color={iconColor ?? contentColor} />
        )}
        <Text
          variant="label"
          color={contentColor}
          numberOfLines={1}
          style={styles.label}
        >
          {label}
        </Text>
        {trailingIcon && (
          <Icon name={trailingIcon} size="sm" color={contentColor} />
        )}
      </View>
    </Touchable>
  );
};

/** A horizontally scrolling row of chips with the screen gutter at both ends. */
export const ChipRow = ({ style, children }) => (
  <ScrollView
    horizontal
    showsHorizontalScrollIndicator={false}
    keyboardShouldPersistTaps="handled"
    style={[styles.row, style]}
    contentContainerStyle={styles.rowContent}
  >
    {children}
  </ScrollView>
);

const styles = StyleSheet.create({
  target: { justifyContent: 'center', maxWidth: '100%' },
  disabled: { opacity: 0.5 },
  pill: {
    minHeight: sizes.chip,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    borderRadius: radii.full,
    backgroundColor: colors.primaryTint,
  },
  selectedPill: { backgroundColor: colors.primary },
  swatch: {
    width: spacing.lg,
    height: spacing.lg,
    borderRadius: radii.full,
    borderWidth: 1,
    borderColor: colors.inputBorder,
  },
  label: { flexShrink: 1 },
  row: { flexGrow: 0, flexShrink: 0 },
  rowContent: {
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.xs,
  },
});
