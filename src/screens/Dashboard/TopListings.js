import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  ListGroup,
  ListRow,
  RemoteImage,
  SectionHeader,
} from '../../components/common';
import { radii, sizes } from '../../constants';
import { useOpenListing } from '../../features/browse/useOpenListing';
import { joinDetails } from '../../utils';

const COUNT_FIELDS = ['callCount', 'whatsappCount', 'enquiryCount'];

/** The listings that drew most contact. Renders nothing without any. */
export const TopListings = ({ listings }) => {
  const { t } = useTranslation();
  const openListing = useOpenListing();
  const describeContact = listing =>
    joinDetails(
      COUNT_FIELDS.map(
        field =>
          listing[field] > 0 &&
          t(`dashboard.top.${field}`, { count: listing[field] }),
      ),
    );

  return listings.length === 0 ? null : (
    <View>
      <SectionHeader title={t('dashboard.top.title')} />
      <ListGroup>
        {listings.map(listing => (
          <ListRow
            key={listing.id}
            leading={
              <RemoteImage
                url={listing.thumbnailUrl}
                style={styles.thumbnail}
              />
            }
            title={listing.title}
            maxTitleLines={2}
            subtitle={describeContact(listing)}
            onPress={() => openListing(listing.id)}
          />
        ))}
      </ListGroup>
    </View>
  );
};

const styles = StyleSheet.create({
  thumbnail: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    borderRadius: radii.thumbnail,
  },
});
