import { useState } from 'react';
import { ScrollView, useWindowDimensions } from 'react-native';
import {
  ContactButtons,
  ShareButton,
  ShortlistButton,
} from '../../components/actions';
import {
  ErrorState,
  getQueryState,
  Header,
  Screen,
  usePullToRefresh,
} from '../../components/common';
import { TrustActions } from '../../components/trust';
import { sizes } from '../../constants';
import { canEstimateCost } from '../../features/browse/costEstimate';
import { useGetListingQuery, useListSimilarListingsQuery } from '../../store';
import { SeeInRoomButton } from '../Visualizer/SeeInRoomButton';
import { CostEstimate } from './CostEstimate';
import { GalleryHeader } from './GalleryHeader';
import { ListingBody } from './ListingBody';
import { GALLERY_ASPECT_RATIO } from './ListingGallery';
import { ListingSkeleton } from './ListingSkeleton';
import { SimilarProducts } from './SimilarProducts';

const LoadedListing = ({ listing, similarQuery, onRefresh }) => {
  const { width } = useWindowDimensions();
  const refreshControl = usePullToRefresh(onRefresh);
  const [isHeaderSolid, setIsHeaderSolid] = useState(false);

  const handleScroll = ({ nativeEvent }) =>
    setIsHeaderSolid(
      nativeEvent.contentOffset.y >
        width / GALLERY_ASPECT_RATIO - 2 * sizes.header,
    );

  return (
    <Screen
      floatingHeader
      header={
        <GalleryHeader title={listing.title} isSolid={isHeaderSolid}>
          <ShareButton variant="floating" listing={listing} />
          <ShortlistButton listing={listing} />
        </GalleryHeader>
      }
      footer={<ContactButtons firm={listing.firm} listing={listing} />}
    >
      <ScrollView
        refreshControl={refreshControl}
        keyboardShouldPersistTaps="handled"
        scrollEventThrottle={32}
        onScroll={handleScroll}
      >
        <ListingBody
          listing={listing}
          galleryAction={
            listing.kind === 'product' && (
              <SeeInRoomButton listingId={listing.id} />
            )
          }
        >
          {canEstimateCost(listing) && <CostEstimate listing={listing} />}
        </ListingBody>
        <TrustActions firmId={listing.firm.id} listingId={listing.id} />
        {listing.kind === 'product' && <SimilarProducts query={similarQuery} />}
      </ScrollView>
    </Screen>
  );
};

/** Product Detail and Service Detail. */
export const ListingDetailScreen = ({ route }) => {
  const { listingId } = route.params;
  const query = useGetListingQuery(
    { id: listingId },
    { refetchOnMountOrArgChange: true },
  );
  const similarQuery = useListSimilarListingsQuery({ id: listingId });
  const state = getQueryState(query);

  if (state === 'loading') {
    return (
      <Screen floatingHeader header={<GalleryHeader />}>
        <ListingSkeleton />
      </Screen>
    );
  }
  if (state === 'failed') {
    return (
      <Screen header={<Header />} scrollable>
        <ErrorState error={query.error} onRetry={query.refetch} />
      </Screen>
    );
  }
  return (
    <LoadedListing
      key={listingId}
      listing={query.currentData}
      similarQuery={similarQuery}
      onRefresh={query.refetch}
    />
  );
};
