import { useTranslation } from 'react-i18next';
import { FirmCard, ListingRow } from '../../components/cards';
import { PagedList, StateView } from '../../components/common';
import { getCityName } from '../../features/city/cities';
import { useGetSearchPagesInfiniteQuery } from '../../features/search/searchApi';
import { CategoryRow } from './CategoryRow';
import { ResultsSummary } from './ResultsSummary';

const ROW_RENDERERS = {
  products: (item, onOpen) => <ListingRow listing={item} onOpen={onOpen} />,
  firms: (item, onOpen) => <FirmCard firm={item} onOpen={onOpen} />,
  categories: (item, onOpen) => <CategoryRow category={item} onOpen={onOpen} />,
};

const NoMatches = ({ tab, cityId, isCityInQuery, onSearchAllIndia }) => {
  const { t } = useTranslation();

  if (!cityId) {
    return (
      <StateView
        icon="magnify"
        title={t('search.noMatches')}
        body={t(`search.hints.${tab}`)}
      />
    );
  }
  return (
    <StateView
      icon="map-search-outline"
      title={t('search.noMatchesInCity', { city: getCityName(cityId) })}
      body={t(isCityInQuery ? 'search.hints.removeCity' : 'search.hints.widen')}
      actionLabel={t('search.searchAllIndia')}
      onAction={isCityInQuery ? undefined : onSearchAllIndia}
    />
  );
};

/** Each set of parameters has its own cache entry, so a late response cannot replace a newer one. */
export const SearchResults = ({
  queryText,
  tab,
  selectedCityId,
  isAllIndia,
  onChangeIsAllIndia,
  onOpenResult,
}) => {
  const { t } = useTranslation();
  const hasCityChoice = Boolean(selectedCityId) && tab !== 'categories';
  const city = hasCityChoice && !isAllIndia ? selectedCityId : undefined;
  const params = { q: queryText, tab, city };
  const query = useGetSearchPagesInfiniteQuery(params);
  const {
    items = [],
    correctedQuery,
    queryCity,
  } = query.currentData?.pages[0] ?? {};
  const searchedCityId = queryCity ?? city;
  const scopeActionLabel = isAllIndia
    ? t('search.onlyCity', { city: getCityName(selectedCityId) })
    : t('search.searchAllIndia');

  return (
    <PagedList
      key={JSON.stringify(params)}
      query={query}
      renderItem={({ item }) => ROW_RENDERERS[tab](item, onOpenResult)}
      header={
        items.length > 0 && (
          <ResultsSummary
            tab={tab}
            shownQuery={correctedQuery ?? queryText}
            cityId={searchedCityId}
            isCityInQuery={Boolean(queryCity)}
            actionLabel={hasCityChoice && !queryCity && scopeActionLabel}
            onAction={() => onChangeIsAllIndia(!isAllIndia)}
          />
        )
      }
      empty={
        <NoMatches
          tab={tab}
          cityId={searchedCityId}
          isCityInQuery={Boolean(queryCity)}
          onSearchAllIndia={() => onChangeIsAllIndia(true)}
        />
      }
    />
  );
};
