import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../../constants';
import { Button } from './Button';
import { Icon } from './Icon';
import { ScreenScrollView } from './Screen';
import { Text } from './Text';

const CIRCLE_SIZE = 96;

export const SuccessView = ({
  title,
  body,
  actionLabel,
  onAction,
  children,
}) => (
  <ScreenScrollView contentContainerStyle={styles.content}>
    <View style={styles.circle}>
      <Icon name="check" size="xxl" color={colors.textOnPrimary} />
    </View>
    <Text variant="display" role="heading" align="center">
      {title}
    </Text>
    {Boolean(body) && (
      <Text color={colors.textSecondary} align="center">
        {body}
      </Text>
    )}
    <Button
      label={actionLabel}
      onPress={() => onAction()}
      style={styles.button}
    />
    {children}
  </ScreenScrollView>
);

const styles = StyleSheet.create({
  content: { justifyContent: 'center', padding: spacing.xl },
  circle: {
    width: CIRCLE_SIZE,
    height: CIRCLE_SIZE,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: spacing.md,
    borderRadius: radii.full,
    backgroundColor: colors.success,
  },
  button: { marginTop: spacing.md },
});
