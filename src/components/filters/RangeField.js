import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants';
import { parseNumber } from '../../utils';
import { createNumberRules, FieldFrame, NumberField } from '../forms';

/** Edits the optional bounds `<name>.min` and `<name>.max`. */
export const RangeField = ({
  name,
  label,
  upperLimit,
  maxDecimals,
  ...inputProps
}) => {
  const { t } = useTranslation();
  const minRules = createNumberRules({ max: upperLimit, maxDecimals });
  const maxRules = createNumberRules({
    max: upperLimit,
    maxDecimals,
    validate: (max, values) =>
      max < parseNumber(values[name].min) ? t('products.rangeOrder') : true,
  });

  return (
    <FieldFrame label={label}>
      <View style={styles.row}>
        <NumberField
          name={`${name}.min`}
          rules={{ ...minRules, deps: `${name}.max` }}
          placeholder={t('products.minimum')}
          accessibilityLabel={`${label}, ${t('products.minimum')}`}
          style={styles.bound}
          {...inputProps}
        />
        <NumberField
          name={`${name}.max`}
          rules={maxRules}
          placeholder={t('products.maximum')}
          accessibilityLabel={`${label}, ${t('products.maximum')}`}
          style={styles.bound}
          {...inputProps}
        />
      </View>
    </FieldFrame>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md },
  bound: { flex: 1 },
});
