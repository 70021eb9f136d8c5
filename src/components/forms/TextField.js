import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, sizes, spacing } from '../../constants';
import { countCharacters, formatNumber } from '../../utils';
import { Text, TextInput } from '../common';
import { FieldFrame, getInputBoxStyle } from './FieldFrame';
import { useField } from './useField';

/**
 * `control` is needed only outside a FormScreen or FormProvider. `characterLimit` shows a
 * counter and never truncates. Other props go to the text input.
 */
export const TextField = ({
  name,
  control,
  rules,
  label,
  accessibilityLabel = label,
  optional,
  hint,
  characterLimit,
  prefix,
  suffix,
  disabled = false,
  multiline = false,
  style,
  ...inputProps
}) => {
  const field = useField({ name, control, rules });
  const [isFocused, setIsFocused] = useState(false);
  const text = String(field.value ?? '');
  const counter =
    characterLimit &&
    `${formatNumber(countCharacters(text.trim()))} / ${formatNumber(characterLimit)}`;

  const handleFocus = () => {
    setIsFocused(true);
    field.onFocus();
  };

  const handleBlur = () => {
    setIsFocused(false);
    field.onBlur();
  };

  return (
    <FieldFrame
      ref={field.frameRef}
      label={label}
      optional={optional}
      hint={hint}
      error={field.error}
      counter={counter}
      style={style}
    >
      <View
        style={getInputBoxStyle({
          isFocused,
          hasError: Boolean(field.error),
          isDisabled: disabled,
        })}
      >
        {Boolean(prefix) && (
          <Text variant="input" color={colors.textSecondary}>
            {prefix}
          </Text>
        )}
        <TextInput
          ref={field.inputRef}
          aria-label={accessibilityLabel}
          value={text}
          onChangeText={field.onChange}
          onFocus={handleFocus}
          onBlur={handleBlur}
          readOnly={disabled}
          multiline={multiline}
          style={multiline && styles.multiline}
          {...inputProps}
        />
        {Boolean(suffix) && <Text color={colors.textSecondary}>{suffix}</Text>}
      </View>
    </FieldFrame>
  );
};

/** Holds the text as typed; read it with `parseNumber`. */
export const NumberField = props => (
  <TextField inputMode="decimal" autoCorrect={false} {...props} />
);

const styles = StyleSheet.create({
  multiline: {
    minHeight: 2.5 * sizes.control,
    maxHeight: 4 * sizes.control,
    paddingTop: spacing.md,
    paddingBottom: spacing.md,
    textAlignVertical: 'top',
  },
});
