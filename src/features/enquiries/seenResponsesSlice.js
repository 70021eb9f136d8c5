import { createSlice } from '@reduxjs/toolkit';

/** `seenUntil` is the server time, in milliseconds, of the latest response that the buyer has seen. */
export const seenResponsesSlice = createSlice({
  name: 'seenResponses',
  initialState: { seenUntil: 0 },
  reducers: {
    responsesSeen: (state, { payload: time }) => ({
      seenUntil: Math.max(state.seenUntil, time),
    }),
  },
  selectors: { selectSeenUntil: state => state.seenUntil },
});

export const { responsesSeen } = seenResponsesSlice.actions;
export const { selectSeenUntil } = seenResponsesSlice.selectors;
