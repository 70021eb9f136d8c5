import { StyleSheet, View } from 'react-native';
import { radii, spacing, tones } from '../../constants';
import { Icon } from './Icon';
import { Text } from './Text';

/** `tone` is a key of `tones`. */
export const StatusChip = ({ label, tone = 'grey', icon, style }) => (
  <View style={[styles.chip, { backgroundColor: tones[tone].fill }, style]}>
    {icon && <Icon name={icon} size="xs" color={tones[tone].text} />}
    <Text variant="caption" weight="semibold" color={tones[tone].text}>
      {label}
    </Text>
  </View>
);

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xxs,
    borderRadius: radii.full,
  },
});
