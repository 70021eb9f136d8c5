import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants';
import { getSelectedValues, toggleValue } from '../../utils';
import { Chip } from '../common';
import { FieldFrame } from './FieldFrame';
import { useField } from './useField';

/**
 * A short choice among `{value, label, icon?, swatch?}` options. With `clearable` (the default
 * when `optional`), pressing the selected chip sets null. With `multiple`, the value is a list.
 */
export const ChipField = ({
  name,
  control,
  rules,
  options,
  multiple = false,
  optional = false,
  clearable = optional,
  disabled = false,
  ...frameProps
}) => {
  const field = useField({ name, control, rules });
  const selectedValues = getSelectedValues(field.value);

  const handlePress = value => {
    if (multiple) {
      field.onChange(toggleValue(selectedValues, value));
    } else {
      field.onChange(clearable && value === field.value ? null : value);
    }
  };

  return (
    <FieldFrame
      ref={field.frameRef}
      optional={optional}
      error={field.error}
      {...frameProps}
    >
      <View
        role={multiple ? 'group' : 'radiogroup'}
        aria-label={frameProps.label}
        style={styles.chips}
      >
        {options.map(({ value, label, icon, swatch }) => (
          <Chip
            key={value}
            role={multiple ? 'checkbox' : 'radio'}
            label={label}
            icon={icon}
            swatch={swatch}
            selected={selectedValues.includes(value)}
            disabled={disabled}
            onPress={() => handlePress(value)}
          />
        ))}
      </View>
    </FieldFrame>
  );
};

const styles = StyleSheet.create({
  chips: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.sm,
    marginBottom: -spacing.xs,
  },
});
