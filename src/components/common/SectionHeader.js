import { StyleSheet, View } from 'react-native';
import { colors, sizes, spacing } from '../../constants';
import { Text } from './Text';
import { Touchable } from './Touchable';

export const SectionHeader = ({ title, actionLabel, onAction, style }) => (
  <View style={[styles.header, style]}>
    <Text variant="subheading" role="heading" style={styles.title}>
      {title}
    </Text>
    {onAction && (
      <Touchable
        label={`${actionLabel}: ${title}`}
        onPress={onAction}
        style={styles.action}
      >
        <Text variant="label" color={colors.primary}>
          {actionLabel}
        </Text>
      </Touchable>
    )}
  </View>
);

const styles = StyleSheet.create({
  header: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  title: { flex: 1 },
  action: { alignItems: 'flex-end', justifyContent: 'center' },
});
