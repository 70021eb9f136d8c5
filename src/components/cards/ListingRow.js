import { StyleSheet, View } from 'react-native';
import { colors, radii, sizes, spacing } from '../../constants';
import { useOpenListing } from '../../features/browse/useOpenListing';
import { getCityName } from '../../features/city/cities';
import { useCityId } from '../../features/city/useCityId';
import { useTranslation } from 'react-i18next';
import { formatPrice, joinDetails } from '../../utils';
import { Card, Icon, PriceText, RemoteImage, Text } from '../common';
import { VerifiedFirmName } from './VerifiedFirmName';

/** A full-width card for an item of GET /listings. `onOpen` runs before the listing opens. */
export const ListingRow = ({ listing, onOpen }) => {
  // Subscribes to the language, which the formatters read.
  useTranslation();
  const openListing = useOpenListing();
  const cityId = useCityId();
  const otherCity = listing.city !== cityId && getCityName(listing.city);

  const handlePress = () => {
    onOpen?.();
    openListing(listing.id);
  };

  return (
    <Card
      label={listing.title}
      accessibilityHint={joinDetails([
        listing.firmName,
        otherCity,
        formatPrice(listing),
      ])}
      onPress={handlePress}
      style={styles.card}
    >
      <RemoteImage url={listing.thumbnailUrl} style={styles.thumbnail} />
      <View style={styles.text}>
        <Text variant="label" numberOfLines={2}>
          {listing.title}
        </Text>
        <VerifiedFirmName name={listing.firmName} />
        {otherCity && (
          <View style={styles.city}>
            <Icon
              name="map-marker-outline"
              size="xs"
              color={colors.textSecondary}
            />
            <Text
              variant="caption"
              color={colors.textSecondary}
              numberOfLines={1}
              style={styles.cityName}
            >
              {otherCity}
            </Text>
          </View>
        )}
        <PriceText
          variant="label"
          priceMin={listing.priceMin}
          priceMax={listing.priceMax}
          priceUnit={listing.priceUnit}
        />
      </View>
      <Icon name="chevron-right" color={colors.text} />
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  thumbnail: {
    width: sizes.thumbnail,
    height: sizes.thumbnail,
    borderRadius: radii.thumbnail,
  },
  text: { flex: 1, gap: spacing.xxs },
  city: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  cityName: { flexShrink: 1 },
});
