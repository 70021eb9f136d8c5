import { createSlice } from '@reduxjs/toolkit';

export const citySlice = createSlice({
  name: 'city',
  // A null `cityId` means all of India. `isChosen` is false until a city is picked or located.
  initialState: { cityId: null, isChosen: false },
  reducers: {
    cityChosen: (state, { payload: cityId }) => ({ cityId, isChosen: true }),
    /** The result of a background lookup, which never replaces the user's choice. */
    cityDetected: (state, { payload: cityId }) =>
      state.isChosen ? state : { cityId, isChosen: true },
  },
  selectors: {
    selectCityId: state => state.cityId,
    selectIsCityChosen: state => state.isChosen,
  },
});

export const { cityChosen, cityDetected } = citySlice.actions;
export const { selectCityId, selectIsCityChosen } = citySlice.selectors;
