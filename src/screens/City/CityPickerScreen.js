import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDispatch } from 'react-redux';
import {
  Chip,
  ChipRow,
  Divider,
  Header,
  OptionList,
  OptionRow,
  Screen,
  SearchInput,
  SectionHeader,
  Text,
} from '../../components/common';
import { colors, limits, spacing } from '../../constants';
import { getCityName, searchCityOptions } from '../../features/city/cities';
import { cityChosen } from '../../features/city/citySlice';
import { useCityId } from '../../features/city/useCityId';
import { LocateCityRow } from './LocateCityRow';

const FEATURED_HUB_IDS = [
  'kishangarh',
  'makrana',
  'rajsamand',
  'udaipur',
  'jalore',
  'kota',
  'ongole',
  'hosur',
];

const CityShortcuts = ({ cityId, onSelect }) => {
  const { t } = useTranslation();

  return (
    <View>
      <LocateCityRow onLocate={onSelect} />
      <Divider />
      <OptionRow
        label={t('city.allIndia')}
        description={t('city.allIndiaDescription')}
        selected={cityId === null}
        onPress={() => onSelect(null)}
      />
      <Divider />
      <SectionHeader title={t('city.stoneMarkets')} style={styles.section} />
      <ChipRow style={styles.hubs}>
        {FEATURED_HUB_IDS.map(hubId => (
          <Chip
            key={hubId}
            label={getCityName(hubId)}
            selected={hubId === cityId}
            onPress={() => onSelect(hubId)}
          />
        ))}
      </ChipRow>
      <SectionHeader title={t('city.allCities')} />
    </View>
  );
};

export const CityPickerScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const cityId = useCityId();
  const [query, setQuery] = useState('');

  const handleSelect = selectedCityId => {
    // A location lookup can finish after the user has left this screen.
    if (navigation.isFocused()) {
      dispatch(cityChosen(selectedCityId));
      navigation.goBack();
    }
  };

  return (
    <Screen
      light
      header={
        <Header title={t('city.title')}>
          <SearchInput
            placeholder={t('city.searchPlaceholder')}
            maxLength={limits.optionQuery.maxLength}
            value={query}
            onChangeText={setQuery}
            style={styles.search}
          />
        </Header>
      }
    >
      <OptionList
        options={searchCityOptions(query)}
        query={query}
        selectedValues={[cityId]}
        footer={
          <Text
            variant="caption"
            color={colors.textSecondary}
            align="center"
            style={styles.credit}
          >
            {t('city.credit')}
          </Text>
        }
        onSelect={handleSelect}
        header={
          query.trim() === '' ? (
            <CityShortcuts cityId={cityId} onSelect={handleSelect} />
          ) : null
        }
      />
    </Screen>
  );
};

const styles = StyleSheet.create({
  search: { marginHorizontal: spacing.gutter, marginBottom: spacing.md },
  section: { marginTop: spacing.sm, marginBottom: -spacing.sm },
  credit: { paddingVertical: spacing.xl },
  hubs: { marginHorizontal: -spacing.gutter },
});
