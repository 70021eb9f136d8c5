import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ListingRow, SERVICE_CATEGORY_ICONS } from '../../components/cards';
import {
  CityButton,
  Header,
  PagedList,
  Screen,
  StateView,
} from '../../components/common';
import {
  FilterBar,
  ScopeChip,
  ScopeSuggestions,
} from '../../components/filters';
import { SERVICE_CATEGORIES } from '../../constants';
import { useGetListingPagesInfiniteQuery } from '../../features/browse/browseApi';
import { getScopeParams } from '../../features/city/scope';
import { useCityId } from '../../features/city/useCityId';

export const ServiceProvidersScreen = ({ route }) => {
  // A link with an unknown category lists every service.
  const category = SERVICE_CATEGORIES.find(id => id === route.params.category);
  const { t } = useTranslation();
  const cityId = useCityId();
  const [scope, setScope] = useState('city');
  const params = {
    kind: 'service',
    category,
    ...getScopeParams(cityId, scope),
  };
  const query = useGetListingPagesInfiniteQuery(params);
  const scopeSuggestions = (
    <ScopeSuggestions scope={scope} onChange={setScope} />
  );

  return (
    <Screen
      header={
        <Header
          title={t(category ? `enums.category.${category}` : 'services.title')}
          actions={<CityButton />}
        />
      }
    >
      {cityId && scope !== 'city' && (
        <FilterBar>
          <ScopeChip scope={scope} onChange={setScope} />
        </FilterBar>
      )}
      <PagedList
        key={JSON.stringify(params)}
        query={query}
        renderItem={({ item }) => <ListingRow listing={item} />}
        footer={scopeSuggestions}
        empty={
          <>
            <StateView
              icon={SERVICE_CATEGORY_ICONS[category] ?? 'crane'}
              title={t('services.emptyTitle')}
              body={t('services.emptyBody')}
            />
            {scopeSuggestions}
          </>
        }
      />
    </Screen>
  );
};
