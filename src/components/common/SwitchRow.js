import { StyleSheet, Switch, View } from 'react-native';
import { colors, spacing } from '../../constants';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** A labelled switch whose whole row is the touch target. */
export const SwitchRow = ({
  label,
  description,
  value,
  onChange,
  disabled = false,
  style,
}) => (
  <Touchable
    role="switch"
    label={label}
    accessibilityHint={description}
    aria-checked={value}
    disabled={disabled}
    onPress={() => onChange(!value)}
    style={[styles.row, style]}
  >
    <View style={styles.text}>
      <Text
        variant="label"
        color={disabled ? colors.textSecondary : colors.text}
      >
        {label}
      </Text>
      {Boolean(description) && (
        <Text variant="caption" color={colors.textSecondary}>
          {description}
        </Text>
      )}
    </View>
    <View aria-hidden style={styles.indicator}>
      <Switch
        value={value}
        disabled={disabled}
        thumbColor={colors.card}
        trackColor={{ false: colors.inputBorder, true: colors.primaryLight }}
      />
    </View>
  </Touchable>
);

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1, gap: spacing.xxs },
  indicator: { pointerEvents: 'none' },
});
