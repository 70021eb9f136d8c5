import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  Notice,
  PagedList,
  Screen,
  useBackOverride,
} from '../../components/common';
import { useGetCataloguePagesInfiniteQuery } from '../../features/catalogue/catalogueApi';
import { useCatalogueSelection } from '../../features/catalogue/useCatalogueSelection';
import { ROUTES } from '../../navigation/routes';
import { getPagedItems, useGetMyFirmQuery } from '../../store';
import { useDebouncedValue } from '../../utils/useDebouncedValue';
import { BulkActions } from './BulkActions';
import { CatalogueHeader } from './CatalogueHeader';
import { CatalogueRow } from './CatalogueRow';
import { EmptyCatalogue } from './EmptyCatalogue';

const SEARCH_DEBOUNCE_MS = 300;

export const CatalogueScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const { currentData: firm } = useGetMyFirmQuery();
  const [tab, setTab] = useState('all');
  const [searchText, setSearchText] = useState('');
  const searchQuery = useDebouncedValue(searchText.trim(), SEARCH_DEBOUNCE_MS);
  const filter = {
    status: tab === 'all' ? undefined : tab,
    q: searchQuery || undefined,
  };
  const query = useGetCataloguePagesInfiniteQuery(filter, {
    refetchOnMountOrArgChange: true,
  });
  const selection = useCatalogueSelection(filter);
  const isSelecting = selection.selectedIds !== null;
  const isSuspended = firm?.status === 'suspended';
  const items = getPagedItems(query.currentData);

  useBackOverride(isSelecting, () => selection.selectIds(null));

  // An action must never reach listings that the new filter no longer shows.
  const withSelectionCleared = setFilterValue => value => {
    setFilterValue(value);
    selection.selectIds(isSelecting ? [] : null);
  };

  const openEditor = params =>
    navigation.navigate(ROUTES.ListingEditor, params);

  const renderItem = ({ item }) => (
    <CatalogueRow
      listing={item}
      isSelecting={isSelecting}
      isSelected={selection.selectedIds?.includes(item.id)}
      refusalCode={selection.refusalCodesById[item.id]}
      isReadOnly={isSuspended}
      onOpen={() => openEditor({ listingId: item.id })}
      onDuplicate={() => openEditor({ sourceListingId: item.id })}
      onToggle={() => selection.toggleId(item.id)}
    />
  );

  const renderFooter = () => {
    if (isSuspended) {
      return <Notice tone="red" message={t('catalogue.suspended')} />;
    }
    if (isSelecting) {
      return (
        <BulkActions
          selection={selection}
          loadedListings={items}
          canPublish={firm?.isApproved}
        />
      );
    }
    return (
      <Button
        icon="plus"
        label={t('catalogue.add')}
        onPress={() => openEditor()}
      />
    );
  };

  return (
    <Screen
      header={
        <CatalogueHeader
          tab={tab}
          searchText={searchText}
          selection={selection}
          canSelect={!isSuspended && items.length > 0}
          onTabChange={withSelectionCleared(setTab)}
          onSearchTextChange={withSelectionCleared(setSearchText)}
        />
      }
      footer={renderFooter()}
    >
      <PagedList
        query={query}
        renderItem={renderItem}
        empty={
          <EmptyCatalogue
            tab={tab}
            searchQuery={searchQuery}
            onClearSearch={() => setSearchText('')}
          />
        }
      />
    </Screen>
  );
};
