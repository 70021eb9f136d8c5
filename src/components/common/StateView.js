import { StyleSheet, View } from 'react-native';
import { colors, sizes, spacing } from '../../constants';
import { Button } from './Button';
import { IconCircle } from './IconCircle';
import { Text } from './Text';

/** An empty, error or offline state: icon, reason and next action. `children` are further actions. */
export const StateView = ({
  icon,
  tone,
  title,
  body,
  actionLabel,
  onAction,
  children,
}) => (
  <View style={styles.state}>
    <IconCircle icon={icon} tone={tone} large />
    <View style={styles.text}>
      <Text variant="heading" role="heading" align="center">
        {title}
      </Text>
      {Boolean(body) && (
        <Text color={colors.textSecondary} align="center">
          {body}
        </Text>
      )}
    </View>
    <View style={styles.actions}>
      {onAction && <Button label={actionLabel} onPress={() => onAction()} />}
      {children}
    </View>
  </View>
);

const styles = StyleSheet.create({
  state: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xl,
  },
  text: { maxWidth: sizes.dialogMaxWidth, gap: spacing.sm },
  actions: { minWidth: '60%', maxWidth: '100%', gap: spacing.sm },
});
