import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { FirmCard } from '../../components/cards';
import {
  DetailTable,
  Icon,
  PriceText,
  Text,
  TextCard,
} from '../../components/common';
import { colors, spacing } from '../../constants';
import { findCity, getCityName } from '../../features/city/cities';
import { translateForCity } from '../../features/city/scope';
import { useCityId } from '../../features/city/useCityId';
import {
  countCharacters,
  formatQuantity,
  formatThickness,
  getEnumLabel,
  joinDetails,
} from '../../utils';
import { ListingGallery } from './ListingGallery';

const MAX_LARGE_TITLE_LENGTH = 60;

const getSpecificationRows = (listing, t) => {
  const isStoneCategory = listing.categoryId === listing.stoneType;
  return [
    {
      label: t(
        listing.kind === 'service' ? 'listing.service' : 'listing.category',
      ),
      value: !isStoneCategory && getEnumLabel('category', listing.categoryId),
    },
    {
      label: t('listing.stoneType'),
      value: getEnumLabel('stoneType', listing.stoneType),
    },
    {
      label: t('listing.finish'),
      value: getEnumLabel('finish', listing.finish),
    },
    {
      label: t('listing.thickness'),
      value: listing.thicknessMm && formatThickness(listing.thicknessMm),
    },
    {
      label: t('listing.color'),
      value: getEnumLabel('color', listing.color),
    },
    {
      label: t('listing.stock'),
      value:
        Number.isFinite(listing.stockSqft) &&
        formatQuantity(listing.stockSqft, 'sqft'),
    },
    ...listing.specs.map(({ key, value }) => ({ label: key, value })),
    {
      label: t('listing.location'),
      value: listing.city !== listing.firm.city && getCityName(listing.city),
    },
  ];
};

const DeliveryNote = ({ firm }) => {
  const cityId = useCityId();
  if (
    cityId === firm.city ||
    !firm.deliveryStates?.includes(findCity(cityId)?.stateCode)
  ) {
    return null;
  }
  return (
    <View style={styles.delivery}>
      <Icon name="truck-check-outline" size="sm" color={colors.success} />
      <Text
        variant="caption"
        weight="semibold"
        color={colors.success}
        style={styles.deliveryText}
      >
        {translateForCity('listing.deliversTo', cityId)}
      </Text>
    </View>
  );
};

/**
 * A listing as buyers see it, for a scroll view without padding. `listing` has the shape of
 * GET /listings/{id}. `isPreview` disables its links; `children` follow the firm.
 */
export const ListingBody = ({
  listing,
  galleryAction,
  isPreview = false,
  children,
}) => {
  const { t } = useTranslation();
  const isService = listing.kind === 'service';
  const terms = joinDetails([
    listing.priceMin > 0 &&
      listing.gstPercent > 0 &&
      t('listing.plusGst', { gstPercent: listing.gstPercent }),
    listing.minOrder &&
      t('listing.minOrderShort', { minOrder: listing.minOrder }),
  ]);

  return (
    <View>
      <ListingGallery
        images={listing.images}
        videos={listing.videos}
        action={galleryAction}
        disabled={isPreview}
      />
      <View style={styles.content}>
        <View style={styles.summary}>
          <Text
            variant={
              countCharacters(listing.title) > MAX_LARGE_TITLE_LENGTH
                ? 'subheading'
                : 'title'
            }
            role="heading"
            selectable
          >
            {listing.title}
          </Text>
          <PriceText
            variant="title"
            priceMin={listing.priceMin}
            priceMax={listing.priceMax}
            priceUnit={listing.priceUnit}
            suffix={terms}
          />
          <DeliveryNote firm={listing.firm} />
        </View>
        <FirmCard firm={listing.firm} disabled={isPreview} />
        {children}
        <DetailTable
          title={t(isService ? 'listing.details' : 'listing.specifications')}
          rows={getSpecificationRows(listing, t)}
        />
        <TextCard
          title={t(isService ? 'listing.aboutService' : 'listing.about')}
          text={listing.description}
        />
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  content: { gap: spacing.md, padding: spacing.gutter },
  summary: { gap: spacing.sm },
  delivery: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  deliveryText: { flexShrink: 1 },
});
