import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { useDispatch } from 'react-redux';
import {
  Header,
  HeaderTabs,
  Screen,
  SearchInput,
} from '../../components/common';
import { limits } from '../../constants';
import { useCityId } from '../../features/city/useCityId';
import { searchUsed } from '../../features/search/recentSearchesSlice';
import { useSearchText } from '../../features/search/useSearchText';
import { SearchResults } from './SearchResults';
import { SearchSuggestions } from './SearchSuggestions';

const TABS = ['products', 'firms', 'categories'];

export const SearchScreen = ({ route }) => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const cityId = useCityId();
  const { text, queryText, changeText, submitText } = useSearchText();
  const [tab, setTab] = useState(
    TABS.includes(route.params?.tab) ? route.params.tab : TABS[0],
  );
  const [isAllIndia, setIsAllIndia] = useState(false);

  const handleSubmit = submittedText => {
    const submittedQuery = submitText(submittedText);
    if (submittedQuery) {
      dispatch(searchUsed(submittedQuery));
      Keyboard.dismiss();
    }
  };

  return (
    <Screen
      header={
        <Header
          center={
            <SearchInput
              autoFocus
              value={text}
              placeholder={t('search.placeholder')}
              maxLength={limits.searchQuery.maxLength}
              onChangeText={changeText}
              onSubmitEditing={() => handleSubmit(text)}
            />
          }
        >
          <HeaderTabs
            tabs={TABS.map(value => ({
              value,
              label: t(`search.tabs.${value}`),
            }))}
            value={tab}
            onChange={setTab}
          />
        </Header>
      }
    >
      {queryText ? (
        <SearchResults
          queryText={queryText}
          tab={tab}
          selectedCityId={cityId}
          isAllIndia={isAllIndia}
          onChangeIsAllIndia={setIsAllIndia}
          onOpenResult={() => dispatch(searchUsed(queryText))}
        />
      ) : (
        <SearchSuggestions tab={tab} onSelect={handleSubmit} />
      )}
    </Screen>
  );
};
