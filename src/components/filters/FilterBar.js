import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { colors } from '../../constants';
import { translateForCity } from '../../features/city/scope';
import { useCityId } from '../../features/city/useCityId';
import { Chip, ChipRow } from '../common';

/** The white row of chips under a list's header. */
export const FilterBar = ({ children }) => (
  <ChipRow style={styles.bar}>{children}</ChipRow>
);

export const RemovableChip = ({ label, onRemove }) => {
  const { t } = useTranslation();
  return (
    <Chip
      label={label}
      accessibilityLabel={t('products.removeFilter', { filter: label })}
      trailingIcon="close"
      onPress={onRemove}
    />
  );
};

/** Shows a widened `scope`, and narrows it to the city again when pressed. */
export const ScopeChip = ({ scope, onChange }) => {
  const cityId = useCityId();
  if (!cityId || scope === 'city') {
    return null;
  }
  return (
    <RemovableChip
      label={translateForCity(`city.scope.${scope}`, cityId)}
      onRemove={() => onChange('city')}
    />
  );
};

const styles = StyleSheet.create({
  bar: { backgroundColor: colors.card },
});
