import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '../../constants';
import { Icon, Text } from '../common';

export const VerifiedFirmName = ({ name }) => (
  <View style={styles.row}>
    <Icon name="check-decagram" size="xs" color={colors.success} />
    <Text
      variant="caption"
      color={colors.textSecondary}
      numberOfLines={1}
      style={styles.name}
    >
      {name}
    </Text>
  </View>
);

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  name: { flexShrink: 1 },
});
