import { StyleSheet, View } from 'react-native';
import { colors, sizes, spacing } from '../../constants';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const ICONS = {
  radio: { selected: 'radiobox-marked', unselected: 'radiobox-blank' },
  checkbox: {
    selected: 'checkbox-marked',
    unselected: 'checkbox-blank-outline',
  },
};

/** One choice in a list. `role` is `radio` or `checkbox`. */
export const OptionRow = ({
  label,
  description,
  selected,
  role = 'radio',
  onPress,
  style,
}) => (
  <Touchable
    role={role}
    label={description ? `${label}, ${description}` : label}
    aria-checked={selected}
    onPress={onPress}
    style={[styles.row, style]}
  >
    <View style={styles.text}>
      <Text weight={selected ? 'bold' : 'semibold'}>{label}</Text>
      {Boolean(description) && (
        <Text variant="caption" color={colors.textSecondary}>
          {description}
        </Text>
      )}
    </View>
    <Icon
      name={ICONS[role][selected ? 'selected' : 'unselected']}
      color={selected ? colors.primary : colors.inputBorder}
    />
  </Touchable>
);

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm,
  },
  text: { flex: 1 },
});
