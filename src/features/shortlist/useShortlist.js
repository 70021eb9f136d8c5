import { useMemo } from 'react';
import { useSelector } from 'react-redux';
import { useListListingCardsQuery } from '../../store';
import { useCurrentUser } from '../auth/useCurrentUser';
import { selectShortlist, useGetShortlistQuery } from './shortlistApi';

const REFETCH_ON_MOUNT = { refetchOnMountOrArgChange: true };

/**
 * Returns the shortlist, signed in or out, as a query result for PagedList. `listings` holds its
 * cards, last added first, and is empty until they are loaded.
 */
export const useShortlist = () => {
  const isSignedIn = Boolean(useCurrentUser());
  const savedListings = useSelector(selectShortlist);
  const accountQuery = useGetShortlistQuery(undefined, {
    ...REFETCH_ON_MOUNT,
    skip: !isSignedIn,
  });
  // The cards stored on the phone are refreshed, which also drops hidden listings.
  const cardQuery = useListListingCardsQuery(
    { ids: savedListings.map(listing => listing.id).join(',') },
    { ...REFETCH_ON_MOUNT, skip: isSignedIn || savedListings.length === 0 },
  );

  const query = isSignedIn ? accountQuery : cardQuery;
  const listings = cardQuery.currentData?.items ?? savedListings;
  const isLoaded =
    !isSignedIn ||
    accountQuery.currentData !== undefined ||
    listings.length > 0;
  const currentData = useMemo(
    () => (isLoaded ? { items: listings } : undefined),
    [isLoaded, listings],
  );

  return {
    ...query,
    currentData,
    listings,
    refetch: () => (query.isUninitialized ? undefined : query.refetch()),
  };
};
