import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  createNumberRules,
  NumberField,
  SelectField,
} from '../../components/forms';
import { limits, PRICE_UNITS, spacing } from '../../constants';
import { getEnumOptions } from '../../utils';

const AMOUNT_RULES = createNumberRules(limits.enquiryAmount);

/** A number beside its unit. `unitEnumName` picks singular or plural labels; other props go to the number. */
export const AmountFields = ({
  unitName,
  unitLabel,
  unitEnumName = 'unit',
  ...numberProps
}) => {
  // Subscribes to the language, which the options read.
  useTranslation();

  return (
    <View style={styles.row}>
      <NumberField
        rules={AMOUNT_RULES}
        style={styles.amount}
        {...numberProps}
      />
      <SelectField
        name={unitName}
        label={unitLabel}
        options={getEnumOptions(unitEnumName, PRICE_UNITS)}
        style={styles.unit}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md },
  amount: { flex: 3 },
  unit: { flex: 2 },
});
