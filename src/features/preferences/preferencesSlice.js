import { createSlice } from '@reduxjs/toolkit';

export const preferencesSlice = createSlice({
  name: 'preferences',
  // A null language follows the phone.
  initialState: { language: null },
  reducers: {
    languageSelected: (state, { payload: language }) => {
      state.language = language;
    },
  },
  selectors: { selectLanguage: state => state.language },
});

export const { languageSelected } = preferencesSlice.actions;
export const { selectLanguage } = preferencesSlice.selectors;
