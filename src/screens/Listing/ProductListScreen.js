import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { ProductCard, ProductGridSkeleton } from '../../components/cards';
import {
  Chip,
  Header,
  PagedList,
  Screen,
  StateView,
} from '../../components/common';
import {
  FilterBar,
  ProductFilterSheet,
  RemovableChip,
  ScopeChip,
  ScopeSuggestions,
  SortChip,
} from '../../components/filters';
import { PRODUCT_CATEGORIES } from '../../constants';
import { useGetListingPagesInfiniteQuery } from '../../features/browse/browseApi';
import {
  EMPTY_FILTERS,
  getActiveFilters,
  getFilterParams,
} from '../../features/browse/productFilters';
import { cityChosen } from '../../features/city/citySlice';
import {
  formatScopedTitle,
  getScopeParams,
  SCOPES,
} from '../../features/city/scope';
import { useCityId } from '../../features/city/useCityId';
import { SearchIconButton } from '../Search/SearchEntry';

const EmptyProducts = ({ hasFilters, onClearFilters }) => {
  const { t } = useTranslation();

  return hasFilters ? (
    <StateView
      icon="filter-remove-outline"
      title={t('products.noMatchesTitle')}
      body={t('products.noMatchesBody')}
      actionLabel={t('products.clearFilters')}
      onAction={onClearFilters}
    />
  ) : (
    <StateView
      icon="layers-outline"
      title={t('products.emptyTitle')}
      body={t('products.emptyBody')}
    />
  );
};

const ProductList = ({ initialCategory, initialScope, firmId }) => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const cityId = useCityId();
  const [filters, setFilters] = useState({
    ...EMPTY_FILTERS,
    category: initialCategory,
  });
  const [scope, setScope] = useState(initialScope);
  const [sort, setSort] = useState('newest');
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  const params = {
    kind: 'product',
    sort,
    ...getFilterParams(filters),
    ...(firmId ? { firmId } : getScopeParams(cityId, scope)),
  };
  const query = useGetListingPagesInfiniteQuery(params);
  const activeFilters = getActiveFilters(filters);
  // The title already names the category.
  const filterChips = activeFilters.filter(
    ({ name }) => firmId || name !== 'category',
  );
  const subject = t(
    filters.category
      ? `enums.category.${filters.category}`
      : 'products.subject',
  );
  const scopeSuggestions = !firmId && (
    <ScopeSuggestions scope={scope} onChange={setScope} />
  );

  const handleApply = ({
    cityId: selectedCityId,
    scope: selectedScope,
    ...selectedFilters
  }) => {
    if (selectedCityId !== cityId) {
      dispatch(cityChosen(selectedCityId));
    }
    setScope(selectedScope);
    setFilters(selectedFilters);
    setIsSheetOpen(false);
  };

  return (
    <Screen
      header={
        <Header
          title={
            firmId
              ? t('products.catalogue')
              : formatScopedTitle(subject, cityId, scope)
          }
          actions={<SearchIconButton />}
        />
      }
    >
      <FilterBar>
        <Chip
          selected
          icon="tune-variant"
          label={
            filterChips.length > 0
              ? t('products.filtersWithCount', {
                  filterCount: filterChips.length,
                })
              : t('products.filters')
          }
          onPress={() => setIsSheetOpen(true)}
        />
        <SortChip sort={sort} onChange={setSort} />
        <ScopeChip scope={scope} onChange={setScope} />
        {filterChips.map(({ name, label }) => (
          <RemovableChip
            key={name}
            label={label}
            onRemove={() =>
              setFilters({ ...filters, [name]: EMPTY_FILTERS[name] })
            }
          />
        ))}
      </FilterBar>
      <PagedList
        key={JSON.stringify(params)}
        query={query}
        numColumns={2}
        renderItem={({ item }) => <ProductCard listing={item} />}
        skeleton={<ProductGridSkeleton />}
        footer={scopeSuggestions}
        empty={
          <>
            <EmptyProducts
              hasFilters={activeFilters.length > 0}
              onClearFilters={() => setFilters(EMPTY_FILTERS)}
            />
            {scopeSuggestions}
          </>
        }
      />
      {isSheetOpen && (
        <ProductFilterSheet
          initialValues={{ ...filters, cityId, scope }}
          showCity={!firmId}
          onApply={handleApply}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </Screen>
  );
};

export const ProductListScreen = ({ route }) => {
  const { category, scope, firmId } = route.params ?? {};

  // A link can carry unknown values, and can replace the params of the open screen.
  return (
    <ProductList
      key={[category, scope, firmId].join()}
      initialCategory={PRODUCT_CATEGORIES.includes(category) ? category : null}
      initialScope={SCOPES.includes(scope) ? scope : 'city'}
      firmId={firmId}
    />
  );
};
