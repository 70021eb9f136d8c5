import { preferencesSlice } from '../features/preferences/preferencesSlice';

/** Persisted, and kept after sign-out. */
export const deviceReducers = {
  preferences: preferencesSlice.reducer,
};

/** Persisted, and reset by sign-out. */
export const privateReducers = {};
