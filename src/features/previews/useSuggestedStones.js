import { getPagedItems } from '../../store';
import { useGetListingPagesInfiniteQuery } from '../browse/browseApi';
import { getScopeParams } from '../city/scope';
import { useCityId } from '../city/useCityId';
import { useShortlist } from '../shortlist/useShortlist';
import { createListingStone, deduplicateStones, isFlooring } from './stones';

/** Returns the shortlisted stones, then the newest that are delivered to the buyer's city. */
export const useSuggestedStones = () => {
  const { listings: shortlistedListings } = useShortlist();
  const query = useGetListingPagesInfiniteQuery({
    kind: 'product',
    ...getScopeParams(useCityId(), 'delivery_state'),
  });
  const listings = [
    ...shortlistedListings,
    ...getPagedItems(query.currentData),
  ];

  return {
    stones: deduplicateStones(
      listings.filter(isFlooring).map(createListingStone),
    ),
    query,
  };
};
