import { Pressable, StyleSheet } from 'react-native';
import { sizes } from '../../constants';

/** The base of every control: requires `label`, is at least 44 points, and dims while pressed. */
export const Touchable = ({ label, role = 'button', style, ...props }) => {
  if (__DEV__ && !label) {
    throw new Error('Touchable requires a non-empty `label` prop.');
  }

  return (
    <Pressable
      role={role}
      aria-label={label}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
      {...props}
    />
  );
};

const styles = StyleSheet.create({
  target: { minWidth: sizes.touchTarget, minHeight: sizes.touchTarget },
  pressed: { opacity: 0.65 },
});
