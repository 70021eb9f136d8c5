import { StyleSheet, View } from 'react-native';
import { colors, radii, shadows, spacing } from '../../constants';
import { Touchable } from './Touchable';

/** With `onPress` and `label`, the whole card is a control. */
export const Card = ({ padded = true, style, ...props }) => {
  const Container = props.onPress ? Touchable : View;
  return (
    <Container
      style={[styles.card, padded && styles.padded, style]}
      {...props}
    />
  );
};

const styles = StyleSheet.create({
  card: {
    borderRadius: radii.card,
    backgroundColor: colors.card,
    overflow: 'hidden',
    ...shadows.card,
  },
  padded: { padding: spacing.md },
});
