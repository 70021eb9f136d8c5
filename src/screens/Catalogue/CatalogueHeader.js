import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import {
  Header,
  HeaderTabs,
  SearchInput,
  Text,
  Touchable,
} from '../../components/common';
import { colors, limits, spacing } from '../../constants';

const TABS = ['all', 'published', 'draft', 'hidden'];

const getSelectionAction = selection => {
  if (selection.selectedIds === null) {
    return {
      labelKey: 'catalogue.select',
      onPress: () => selection.selectIds([]),
    };
  }
  return selection.isAllSelected
    ? {
        labelKey: 'catalogue.selectNone',
        onPress: () => selection.selectIds([]),
      }
    : { labelKey: 'catalogue.selectAll', onPress: selection.selectAll };
};

const SelectionButton = ({ selection }) => {
  const { t } = useTranslation();
  const { labelKey, onPress } = getSelectionAction(selection);

  return (
    <Touchable
      label={t(labelKey)}
      disabled={selection.isSelectingAll}
      onPress={onPress}
      style={styles.action}
    >
      {selection.isSelectingAll ? (
        <ActivityIndicator color={colors.textOnPrimary} />
      ) : (
        <Text variant="label" color={colors.textOnPrimary}>
          {t(labelKey)}
        </Text>
      )}
    </Touchable>
  );
};

export const CatalogueHeader = ({
  tab,
  searchText,
  selection,
  canSelect,
  onTabChange,
  onSearchTextChange,
}) => {
  const { t } = useTranslation();
  const { selectedIds } = selection;

  return (
    <Header
      title={
        selectedIds
          ? t('common.form.selectedCount', { count: selectedIds.length })
          : t('catalogue.title')
      }
      onBack={selectedIds ? () => selection.selectIds(null) : undefined}
      actions={canSelect && <SelectionButton selection={selection} />}
    >
      <SearchInput
        value={searchText}
        onChangeText={onSearchTextChange}
        placeholder={t('catalogue.search')}
        maxLength={limits.listingTitle.maxLength}
        style={styles.search}
      />
      <HeaderTabs
        tabs={TABS.map(value => ({
          value,
          label: t(`catalogue.tabs.${value}`),
        }))}
        value={tab}
        onChange={onTabChange}
      />
    </Header>
  );
};

const styles = StyleSheet.create({
  action: { justifyContent: 'center', paddingHorizontal: spacing.md },
  search: { marginHorizontal: spacing.gutter, marginBottom: spacing.sm },
});
