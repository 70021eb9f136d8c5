import { StyleSheet, View } from 'react-native';
import { colors, radii, shadows } from '../../constants';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

const CIRCLE_SIZE = 36;

/** `variant` is `plain`, `header` (on teal) or `floating` (a white circle over a photo). */
export const IconButton = ({
  icon,
  variant = 'plain',
  color,
  style,
  ...props
}) => {
  const defaultColor =
    variant === 'header' ? colors.textOnPrimary : colors.primary;
  const isFloating = variant === 'floating';

  return (
    <Touchable
      style={[styles.centered, props.disabled && styles.disabled, style]}
      {...props}
    >
      <View style={[styles.centered, isFloating && styles.circle]}>
        <Icon
          name={icon}
          size={isFloating ? 'md' : 'lg'}
          color={color ?? defaultColor}
        />
      </View>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  centered: { alignItems: 'center', justifyContent: 'center' },
  circle: {
    width: CIRCLE_SIZE,
    height: CIRCLE_SIZE,
    borderRadius: radii.full,
    backgroundColor: colors.card,
    ...shadows.card,
  },
  disabled: { opacity: 0.4 },
});
