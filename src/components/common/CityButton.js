import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { colors, spacing } from '../../constants';
import { getCityName } from '../../features/city/cities';
import { useCityId } from '../../features/city/useCityId';
import { ROUTES } from '../../navigation/routes';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** A header action that shows the buyer's city and opens the city picker. */
export const CityButton = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const cityId = useCityId();
  const city = cityId ? getCityName(cityId) : t('city.allIndia');

  return (
    <Touchable
      label={t('city.change', { city })}
      onPress={() => navigation.navigate(ROUTES.CityPicker)}
      style={styles.button}
    >
      <Icon name="map-marker" size="md" color={colors.gold} />
      <Text
        variant="label"
        color={colors.textOnPrimary}
        numberOfLines={1}
        style={styles.name}
      >
        {city}
      </Text>
      <Icon name="chevron-down" size="md" color={colors.textOnPrimary} />
    </Touchable>
  );
};

const styles = StyleSheet.create({
  button: {
    maxWidth: '50%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xxs,
    paddingHorizontal: spacing.sm,
  },
  name: { flexShrink: 1 },
});
