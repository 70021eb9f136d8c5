import { StyleSheet, View } from 'react-native';
import { Text } from '../../components/common';
import { colors, spacing } from '../../constants';

export const SectionTitle = ({ title, hint }) => (
  <View style={styles.section}>
    <Text variant="subheading" role="heading">
      {title}
    </Text>
    <Text variant="caption" color={colors.textSecondary}>
      {hint}
    </Text>
  </View>
);

const styles = StyleSheet.create({
  section: {
    gap: spacing.xxs,
    marginTop: spacing.sm,
    paddingTop: spacing.lg,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
  },
});
