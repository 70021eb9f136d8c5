import { citySlice } from '../features/city/citySlice';
import { preferencesSlice } from '../features/preferences/preferencesSlice';
import { recentSearchesSlice } from '../features/search/recentSearchesSlice';

/** Persisted, and kept after sign-out. */
export const deviceReducers = {
  city: citySlice.reducer,
  preferences: preferencesSlice.reducer,
};

/** Persisted, and reset by sign-out. */
export const privateReducers = {
  recentSearches: recentSearchesSlice.reducer,
};
