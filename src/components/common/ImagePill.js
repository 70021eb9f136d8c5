import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../../constants';
import { Text } from './Text';

/** A dark caption over a photo, such as "1 / 6". */
export const ImagePill = ({ label, style }) => (
  <View style={[styles.pill, style]}>
    <Text variant="caption" weight="semibold" color={colors.textOnPrimary}>
      {label}
    </Text>
  </View>
);

const styles = StyleSheet.create({
  pill: {
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xxs,
    borderRadius: radii.full,
    backgroundColor: colors.imageOverlay,
    pointerEvents: 'none',
  },
});
