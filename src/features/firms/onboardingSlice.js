import { createSlice } from '@reduxjs/toolkit';

const initialState = { stepIndex: 0, values: null };

/** The onboarding form until it is submitted. */
export const onboardingSlice = createSlice({
  name: 'onboarding',
  initialState,
  reducers: {
    onboardingEdited: (state, { payload: values }) => {
      state.values = values;
    },
    onboardingStepOpened: (state, { payload: stepIndex }) => {
      state.stepIndex = stepIndex;
    },
    onboardingFinished: () => initialState,
  },
  selectors: {
    selectOnboardingStepIndex: state => state.stepIndex,
    selectOnboardingValues: state => state.values,
  },
});

export const { onboardingEdited, onboardingStepOpened, onboardingFinished } =
  onboardingSlice.actions;
export const { selectOnboardingStepIndex, selectOnboardingValues } =
  onboardingSlice.selectors;
