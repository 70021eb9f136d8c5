import { listingDraftsSlice } from '../features/catalogue/listingDraftsSlice';
import { citySlice } from '../features/city/citySlice';
import { contactQueueSlice } from '../features/contact/contactQueueSlice';
import { seenResponsesSlice } from '../features/enquiries/seenResponsesSlice';
import { onboardingSlice } from '../features/firms/onboardingSlice';
import { preferencesSlice } from '../features/preferences/preferencesSlice';
import { recentSearchesSlice } from '../features/search/recentSearchesSlice';
import { shortlistSlice } from '../features/shortlist/shortlistSlice';

/** Persisted, and kept after sign-out. */
export const deviceReducers = {
  city: citySlice.reducer,
  preferences: preferencesSlice.reducer,
};

/** Persisted, and reset by sign-out. */
export const privateReducers = {
  recentSearches: recentSearchesSlice.reducer,
  contactQueue: contactQueueSlice.reducer,
  seenResponses: seenResponsesSlice.reducer,
  shortlistChanges: shortlistSlice.reducer,
  listingDrafts: listingDraftsSlice.reducer,
  onboarding: onboardingSlice.reducer,
};
