import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SORTS } from '../../features/browse/productFilters';
import { Chip } from '../common';
import { OptionSheet } from '../modals';

export const SortChip = ({ sort, onChange }) => {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const label = t(`products.sort.${sort}`);

  return (
    <>
      <Chip
        label={label}
        accessibilityLabel={`${t('products.sortTitle')}: ${label}`}
        trailingIcon="chevron-down"
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet
        visible={isOpen}
        title={t('products.sortTitle')}
        options={SORTS.map(value => ({
          value,
          label: t(`products.sort.${value}`),
        }))}
        value={sort}
        onSelect={onChange}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
};
