import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '../../constants';
import { useOpenListing } from '../../features/browse/useOpenListing';
import { getCityName } from '../../features/city/cities';
import { useCityId } from '../../features/city/useCityId';
import { formatPrice, formatThickness, joinDetails } from '../../utils';
import { ShortlistButton } from '../actions/ShortlistButton';
import {
  Card,
  Grid,
  ImagePill,
  PriceText,
  RemoteImage,
  Skeleton,
  SkeletonGroup,
  Text,
} from '../common';
import { VerifiedFirmName } from './VerifiedFirmName';

const PHOTO_ASPECT_RATIO = 1.16;

/** A grid card for an item of GET /listings. It names the city when that is not the buyer's. */
export const ProductCard = memo(({ listing }) => {
  const { t } = useTranslation();
  const openListing = useOpenListing();
  const cityId = useCityId();
  const details =
    joinDetails([
      listing.finish && t(`enums.finish.${listing.finish}`),
      listing.thicknessMm && formatThickness(listing.thicknessMm),
    ]) || t(`enums.category.${listing.categoryId}`);

  return (
    <View style={styles.fill}>
      <Card
        padded={false}
        label={listing.title}
        accessibilityHint={joinDetails([
          details,
          formatPrice(listing),
          listing.firmName,
        ])}
        onPress={() => openListing(listing.id)}
        style={styles.fill}
      >
        <View>
          <RemoteImage url={listing.thumbnailUrl} style={styles.photo} />
          {listing.city !== cityId && (
            <ImagePill label={getCityName(listing.city)} style={styles.city} />
          )}
        </View>
        <View style={styles.text}>
          <Text variant="label" numberOfLines={2}>
            {listing.title}
          </Text>
          <Text
            variant="caption"
            color={colors.textSecondary}
            numberOfLines={1}
            style={styles.fill}
          >
            {details}
          </Text>
          <PriceText
            priceMin={listing.priceMin}
            priceMax={listing.priceMax}
            priceUnit={listing.priceUnit}
          />
          <VerifiedFirmName name={listing.firmName} />
        </View>
      </Card>
      <ShortlistButton listing={listing} style={styles.heart} />
    </View>
  );
});

export const ProductGrid = ({ listings }) => (
  <Grid>
    {listings.map(listing => (
      <ProductCard key={listing.id} listing={listing} />
    ))}
  </Grid>
);

export const ProductGridSkeleton = ({ cardCount = 6 }) => (
  <SkeletonGroup>
    <Grid>
      {Array.from({ length: cardCount }, (_, index) => (
        <Card key={index} padded={false}>
          <Skeleton height="auto" radius={0} style={styles.photo} />
          <View style={[styles.text, styles.skeletonText]}>
            <Skeleton width="85%" />
            <Skeleton width="60%" />
            <Skeleton width="45%" height={spacing.lg} />
            <Skeleton width="70%" />
          </View>
        </Card>
      ))}
    </Grid>
  </SkeletonGroup>
);

const styles = StyleSheet.create({
  fill: { flexGrow: 1 },
  photo: { aspectRatio: PHOTO_ASPECT_RATIO },
  heart: { position: 'absolute', top: spacing.xxs, right: spacing.xxs },
  city: {
    position: 'absolute',
    left: spacing.sm,
    bottom: spacing.sm,
    marginRight: spacing.lg,
  },
  text: { flexGrow: 1, gap: spacing.xxs, padding: spacing.gridGap },
  skeletonText: { gap: spacing.sm },
});
