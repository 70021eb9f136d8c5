import { useTranslation } from 'react-i18next';
import {
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import {
  Card,
  PriceText,
  RemoteImage,
  StatusChip,
  Text,
  Touchable,
} from '../../components/common';
import { colors, radii, spacing } from '../../constants';
import { useOpenListing } from '../../features/browse/useOpenListing';
import {
  buildComparisonRows,
  findCheapestListing,
} from '../../features/shortlist/comparison';

/** With more than two listings, part of the third shows that the table scrolls. */
const SCROLLING_COLUMN_COUNT = 2.3;
const PHOTO_ASPECT_RATIO = 1.16;

const ListingHeading = ({ listing, isCheapest, width }) => {
  const { t } = useTranslation();
  const openListing = useOpenListing();

  return (
    <Touchable
      label={listing.title}
      onPress={() => openListing(listing.id)}
      style={[styles.cell, styles.heading, { width }]}
    >
      <View>
        <RemoteImage
          url={listing.images[0]?.thumbnailUrl}
          style={styles.photo}
        />
        {isCheapest && (
          <StatusChip
            tone="green"
            label={t('shortlist.lowestPrice')}
            style={styles.chip}
          />
        )}
      </View>
      <Text variant="label" numberOfLines={3} style={styles.title}>
        {listing.title}
      </Text>
      <PriceText
        priceMin={listing.priceMin}
        priceMax={listing.priceMax}
        priceUnit={listing.priceUnit}
      />
    </Touchable>
  );
};

/** One column per listing. Each cell repeats its label, which so stays in view while scrolling sideways. */
export const ComparisonTable = ({ listings }) => {
  const { width: windowWidth } = useWindowDimensions();
  const width =
    (windowWidth - 2 * spacing.gutter) /
    Math.min(listings.length, SCROLLING_COLUMN_COUNT);
  const cheapestListing = findCheapestListing(listings);

  return (
    <ScrollView horizontal contentContainerStyle={styles.content}>
      <Card padded={false}>
        <View style={styles.row}>
          {listings.map(listing => (
            <ListingHeading
              key={listing.id}
              listing={listing}
              isCheapest={listing === cheapestListing}
              width={width}
            />
          ))}
        </View>
        {buildComparisonRows(listings).map(({ label, values }, rowIndex) => (
          <View key={rowIndex} style={[styles.row, styles.dividedRow]}>
            {values.map((value, index) => (
              <View
                key={listings[index].id}
                accessible
                accessibilityHint={listings[index].title}
                style={[styles.cell, { width }]}
              >
                <Text variant="caption" color={colors.textSecondary}>
                  {label}
                </Text>
                <Text weight="semibold" numberOfLines={4}>
                  {value ?? '–'}
                </Text>
              </View>
            ))}
          </View>
        ))}
      </Card>
    </ScrollView>
  );
};

const styles = StyleSheet.create({
  content: { alignItems: 'flex-start', padding: spacing.gutter },
  row: { flexDirection: 'row' },
  dividedRow: { borderTopWidth: 1, borderTopColor: colors.divider },
  cell: { padding: spacing.sm },
  heading: { gap: spacing.xs },
  photo: { aspectRatio: PHOTO_ASPECT_RATIO, borderRadius: radii.thumbnail },
  chip: {
    position: 'absolute',
    left: spacing.xs,
    bottom: spacing.xs,
    marginRight: spacing.sm,
  },
  title: { flexGrow: 1 },
});
