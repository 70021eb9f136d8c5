import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FirmCard } from '../../components/cards';
import {
  Chip,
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
import { FIRM_TYPES } from '../../constants';
import { useGetFirmPagesInfiniteQuery } from '../../features/browse/browseApi';
import { getScopeParams } from '../../features/city/scope';
import { useCityId } from '../../features/city/useCityId';
import { SearchIconButton } from '../Search/SearchEntry';

export const FirmDirectoryScreen = () => {
  const { t } = useTranslation();
  const cityId = useCityId();
  const [type, setType] = useState(undefined);
  const [scope, setScope] = useState('city');
  const params = { type, ...getScopeParams(cityId, scope) };
  const query = useGetFirmPagesInfiniteQuery(params);
  const scopeSuggestions = (
    <ScopeSuggestions scope={scope} onChange={setScope} />
  );

  return (
    <Screen
      header={
        <Header
          title={t('firms.directoryTitle')}
          actions={
            <>
              <CityButton />
              <SearchIconButton tab="firms" />
            </>
          }
        />
      }
    >
      <FilterBar>
        <ScopeChip scope={scope} onChange={setScope} />
        <Chip
          label={t('common.all')}
          selected={!type}
          onPress={() => setType(undefined)}
        />
        {FIRM_TYPES.map(firmType => (
          <Chip
            key={firmType}
            label={t(`enums.firmType.${firmType}`)}
            selected={firmType === type}
            onPress={() => setType(firmType)}
          />
        ))}
      </FilterBar>
      <PagedList
        key={JSON.stringify(params)}
        query={query}
        renderItem={({ item }) => <FirmCard firm={item} />}
        footer={scopeSuggestions}
        empty={
          <>
            <StateView
              icon="storefront-outline"
              title={t('firms.emptyTitle')}
              body={t('firms.emptyBody')}
              actionLabel={t('firms.showAllTypes')}
              onAction={type && (() => setType(undefined))}
            />
            {scopeSuggestions}
          </>
        }
      />
    </Screen>
  );
};
