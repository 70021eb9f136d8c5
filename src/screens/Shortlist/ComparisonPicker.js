import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button, OptionRow, RemoteImage } from '../../components/common';
import { BottomSheet } from '../../components/modals';
import { limits, radii, sizes, spacing } from '../../constants';
import { formatPrice, joinDetails, toggleValue } from '../../utils';

const { minLength, maxLength } = limits.comparedListings;

/** A sheet that picks the listings to compare from a shortlist too long to compare whole. */
export const ComparisonPicker = ({ visible, listings, onCompare, onClose }) => {
  const { t } = useTranslation();
  const [pickedIds, setPickedIds] = useState([]);
  const listingIds = pickedIds.filter(id =>
    listings.some(listing => listing.id === id),
  );
  const isValid =
    listingIds.length >= minLength && listingIds.length <= maxLength;

  const toggleListing = id => setPickedIds(toggleValue(listingIds, id));

  const footer = (
    <Button
      label={
        isValid
          ? t('shortlist.compareCount', { listingCount: listingIds.length })
          : t('shortlist.pickRange', limits.comparedListings)
      }
      disabled={!isValid}
      onPress={() => onCompare(listingIds)}
    />
  );

  return (
    <BottomSheet
      visible={visible}
      title={t('shortlist.pickTitle')}
      footer={footer}
      contentStyle={styles.list}
      onClose={onClose}
    >
      {listings.map(listing => (
        <View key={listing.id} style={styles.row}>
          <RemoteImage url={listing.thumbnailUrl} style={styles.thumbnail} />
          <OptionRow
            role="checkbox"
            label={listing.title}
            description={joinDetails([formatPrice(listing), listing.firmName])}
            selected={listingIds.includes(listing.id)}
            onPress={() => toggleListing(listing.id)}
            style={styles.option}
          />
        </View>
      ))}
    </BottomSheet>
  );
};

const styles = StyleSheet.create({
  list: { gap: spacing.xs },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  thumbnail: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    borderRadius: radii.thumbnail,
  },
  option: { flex: 1 },
});
