import { StyleSheet, TextInput as NativeTextInput } from 'react-native';
import { colors, textVariants } from '../../constants';
import { getFontFamily } from './Text';

/** An unframed input in the app's font. Forms use TextField, which adds the label and frame. */
export const TextInput = ({ variant = 'input', style, ...props }) => {
  const { fontSize, weight } = textVariants[variant];
  const fontFamily = getFontFamily(
    props.value || props.placeholder || '',
    weight,
  );

  return (
    <NativeTextInput
      placeholderTextColor={colors.textSecondary}
      cursorColor={colors.primary}
      style={[styles.input, { fontFamily, fontSize }, style]}
      {...props}
    />
  );
};

const styles = StyleSheet.create({
  // The surrounding frame shows focus.
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    padding: 0,
    color: colors.text,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
});
