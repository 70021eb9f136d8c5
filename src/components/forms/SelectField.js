import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';
import { colors, spacing } from '../../constants';
import { getSelectedValues, toggleValue } from '../../utils';
import { Icon, Text, Touchable } from '../common';
import { SearchableSheet } from '../modals';
import { FieldFrame, getInputBoxStyle } from './FieldFrame';
import { useField } from './useField';

const MAX_LISTED_LABELS = 3;

/** A long choice, made in a SearchableSheet. With `multiple`, the value is a list. */
export const SelectField = ({
  name,
  control,
  rules,
  label,
  options,
  searchOptions,
  placeholder,
  multiple = false,
  disabled = false,
  ...frameProps
}) => {
  const { t } = useTranslation();
  const field = useField({ name, control, rules });
  const [isOpen, setIsOpen] = useState(false);
  const selectedValues = getSelectedValues(field.value);
  const summary =
    selectedValues.length > MAX_LISTED_LABELS
      ? t('common.form.selectedCount', { count: selectedValues.length })
      : options
          .filter(option => selectedValues.includes(option.value))
          .map(option => option.label)
          .join(', ');

  const handleOpen = () => {
    Keyboard.dismiss();
    setIsOpen(true);
  };

  return (
    <FieldFrame
      ref={field.frameRef}
      label={label}
      error={field.error}
      {...frameProps}
    >
      <Touchable
        label={label}
        aria-valuetext={summary}
        disabled={disabled}
        onPress={handleOpen}
        style={getInputBoxStyle({
          hasError: Boolean(field.error),
          isDisabled: disabled,
        })}
      >
        <Text
          variant="input"
          color={summary ? colors.text : colors.textSecondary}
          style={styles.summary}
        >
          {summary || (placeholder ?? t('common.form.select'))}
        </Text>
        <Icon name="chevron-down" color={colors.textSecondary} />
      </Touchable>
      <SearchableSheet
        visible={isOpen}
        title={label}
        options={options}
        searchOptions={searchOptions}
        selectedValues={selectedValues}
        multiple={multiple}
        onSelect={value =>
          field.onChange(multiple ? toggleValue(selectedValues, value) : value)
        }
        onClose={() => setIsOpen(false)}
      />
    </FieldFrame>
  );
};

const styles = StyleSheet.create({
  summary: { flex: 1, paddingVertical: spacing.sm },
});
