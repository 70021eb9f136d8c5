import { createSlice, nanoid } from '@reduxjs/toolkit';
import { limits } from '../../constants';

/**
 * The changes `{id, listing, isSaved}` that the account does not have yet: oldest first, and one
 * per listing. While signed out they are the whole shortlist, so sending them is the merge.
 */
export const shortlistSlice = createSlice({
  name: 'shortlistChanges',
  initialState: [],
  reducers: {
    shortlistChanged: {
      prepare: ({ listing, isSaved }) => ({
        payload: { id: nanoid(), listing, isSaved },
      }),
      reducer: (changes, { payload: change }) => [
        ...changes.filter(({ listing }) => listing.id !== change.listing.id),
        change,
      ],
    },
    /** Removing a listing while signed out must not remove it from the account later. */
    signedOutListingRemoved: (changes, { payload: listingId }) =>
      changes.filter(({ listing }) => listing.id !== listingId),
    shortlistChangesSettled: (changes, { payload: changeIds }) =>
      changes.filter(change => !changeIds.includes(change.id)),
  },
  selectors: { selectShortlistChanges: changes => changes },
});

export const {
  shortlistChanged,
  shortlistChangesSettled,
  signedOutListingRemoved,
} = shortlistSlice.actions;
export const { selectShortlistChanges } = shortlistSlice.selectors;

/** Returns `listings`, which are last added first, with `changes` applied. */
export const applyShortlistChanges = (listings, changes) => [
  ...changes
    .filter(change => change.isSaved)
    .map(change => change.listing)
    .reverse(),
  ...listings.filter(
    ({ id }) => !changes.some(change => change.listing.id === id),
  ),
];

/** Returns `changes` without the additions that `accountListings` has no capacity for. Those stay queued. */
export const getSendableChanges = (accountListings, changes) => {
  const isInAccount = change =>
    accountListings.some(({ id }) => id === change.listing.id);
  const removalCount = changes.filter(
    change => !change.isSaved && isInAccount(change),
  ).length;
  const capacity =
    limits.shortlist.maxLength - accountListings.length + removalCount;
  const excessAdditions = changes
    .filter(change => change.isSaved && !isInAccount(change))
    .slice(Math.max(0, capacity));
  return changes.filter(change => !excessAdditions.includes(change));
};
