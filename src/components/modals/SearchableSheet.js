import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { limits, spacing } from '../../constants';
import { normalizeSearchText } from '../../utils';
import { Button } from '../common/Button';
import { OptionList } from '../common/OptionList';
import { SearchInput } from '../common/SearchInput';
import { BottomSheet } from './BottomSheet';

const filterByLabel = (options, query) => {
  const normalizedQuery = normalizeSearchText(query);
  return options.filter(option =>
    normalizeSearchText(option.label).includes(normalizedQuery),
  );
};

/** Picks from a long list. `searchOptions(query)` replaces the default match on the labels of `options`. */
export const SearchableSheet = ({
  visible,
  title,
  options,
  searchOptions,
  selectedValues,
  multiple = false,
  onSelect,
  onClose,
}) => {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');

  const handleClose = () => {
    setQuery('');
    onClose();
  };

  const handleSelect = value => {
    onSelect(value);
    if (!multiple) {
      handleClose();
    }
  };

  return (
    <BottomSheet
      visible={visible}
      title={title}
      onClose={handleClose}
      fullHeight
      footer={
        multiple && <Button label={t('common.done')} onPress={handleClose} />
      }
    >
      <SearchInput
        outlined
        placeholder={t('common.search')}
        maxLength={limits.optionQuery.maxLength}
        value={query}
        onChangeText={setQuery}
        style={styles.search}
      />
      {visible && (
        <OptionList
          options={
            searchOptions ? searchOptions(query) : filterByLabel(options, query)
          }
          query={query}
          selectedValues={selectedValues}
          multiple={multiple}
          onSelect={handleSelect}
        />
      )}
    </BottomSheet>
  );
};

const styles = StyleSheet.create({
  search: { marginHorizontal: spacing.gutter },
});
