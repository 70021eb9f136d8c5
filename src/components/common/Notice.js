import { StyleSheet, View } from 'react-native';
import { radii, spacing, tones } from '../../constants';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const DEFAULT_ICONS = {
  green: 'check-circle-outline',
  amber: 'alert-outline',
  red: 'alert-circle-outline',
};

/** An inline message. `tone` is a key of `tones`; red is announced as an alert. */
export const Notice = ({
  tone = 'teal',
  icon,
  title,
  message,
  actionLabel,
  onAction,
  style,
}) => {
  const { text: color, fill } = tones[tone];

  return (
    <View style={[styles.notice, { backgroundColor: fill }, style]}>
      <Icon
        name={icon ?? DEFAULT_ICONS[tone] ?? 'information-outline'}
        size="md"
        color={color}
      />
      <View style={styles.text}>
        {Boolean(title) && (
          <Text weight="semibold" color={color}>
            {title}
          </Text>
        )}
        {Boolean(message) && (
          <Text
            color={color}
            {...(tone === 'red' && { role: 'alert', 'aria-live': 'polite' })}
          >
            {message}
          </Text>
        )}
        {onAction && (
          <Touchable
            label={actionLabel}
            onPress={onAction}
            style={styles.action}
          >
            <Text weight="bold" color={color} style={styles.actionLabel}>
              {actionLabel}
            </Text>
          </Touchable>
        )}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radii.tile,
  },
  text: { flex: 1, gap: spacing.xxs },
  action: {
    alignSelf: 'flex-start',
    justifyContent: 'center',
    marginBottom: -spacing.md,
  },
  actionLabel: { textDecorationLine: 'underline' },
});
