import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import { spacing } from '../../constants';
import { Divider } from './Divider';
import { OptionRow } from './OptionRow';
import { StateView } from './StateView';

/** A long list of `{value, label, description?}` options that were matched against `query`. */
export const OptionList = ({
  options,
  query,
  selectedValues,
  multiple = false,
  onSelect,
  header,
  footer,
}) => {
  const { t } = useTranslation();

  return (
    <FlatList
      data={options}
      keyExtractor={option => option.value}
      renderItem={({ item }) => (
        <OptionRow
          label={item.label}
          description={item.description}
          role={multiple ? 'checkbox' : 'radio'}
          selected={selectedValues.includes(item.value)}
          onPress={() => onSelect(item.value)}
        />
      )}
      ItemSeparatorComponent={Divider}
      ListHeaderComponent={header}
      ListFooterComponent={footer}
      ListEmptyComponent={
        <StateView
          icon="magnify"
          title={t('common.form.noOptions', { query: query.trim() })}
          body={t('common.form.noOptionsBody')}
        />
      }
      initialNumToRender={15}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
};

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.gutter, paddingVertical: spacing.sm },
});
