import { showErrorToast } from '../../components/modals';
import { limits } from '../../constants';
import { selectUser } from '../auth/authSlice';
import { selectShortlist } from './shortlistApi';
import { shortlistChanged, signedOutListingRemoved } from './shortlistSlice';

export const selectIsShortlisted = (state, listingId) =>
  selectShortlist(state).some(listing => listing.id === listingId);

const convertToCard = ({ firm, images, ...listing }) =>
  firm
    ? { ...listing, firmName: firm.name, thumbnailUrl: images[0]?.thumbnailUrl }
    : listing;

/** Adds or removes `listing`, which is an item of GET /listings or a listing's detail. */
export const toggleShortlist = listing => (dispatch, getState) => {
  const state = getState();
  const isSaved = !selectIsShortlisted(state, listing.id);

  if (isSaved && selectShortlist(state).length >= limits.shortlist.maxLength) {
    showErrorToast({ code: 'shortlist_full' });
  } else if (isSaved || selectUser(state)) {
    dispatch(shortlistChanged({ listing: convertToCard(listing), isSaved }));
  } else {
    dispatch(signedOutListingRemoved(listing.id));
  }
};
