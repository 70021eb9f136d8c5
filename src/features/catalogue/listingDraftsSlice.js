import { createSlice } from '@reduxjs/toolkit';
import { catalogueApi } from './catalogueApi';

/**
 * The editor's unsaved work by listing id. `changes` holds the form values that differ from the
 * stored listing, or from an empty form if `isNew`.
 *
 * @typedef {{listingId: string, isNew: boolean, changes: object}} LocalDraft
 */
export const listingDraftsSlice = createSlice({
  name: 'listingDrafts',
  initialState: {},
  reducers: {
    draftChanged: (state, { payload: draft }) => {
      if (Object.keys(draft.changes).length > 0) {
        state[draft.listingId] = draft;
      } else {
        delete state[draft.listingId];
      }
    },
    draftRemoved: (state, { payload: listingId }) => {
      delete state[listingId];
    },
  },
  extraReducers: builder =>
    builder.addMatcher(
      catalogueApi.endpoints.applyBulkAction.matchFulfilled,
      (state, { meta }) => {
        const { action, ids } = meta.arg.originalArgs.bulkRequest;
        for (const listingId of ids) {
          if (action === 'delete') {
            delete state[listingId];
          } else if (state[listingId]) {
            state[listingId].isNew = false;
          }
        }
      },
    ),
  selectors: {
    selectDraft: (state, listingId) => state[listingId],
    selectLatestNewDraft: state =>
      Object.values(state)
        .filter(draft => draft.isNew)
        .pop(),
  },
});

export const { draftChanged, draftRemoved } = listingDraftsSlice.actions;
export const { selectDraft, selectLatestNewDraft } =
  listingDraftsSlice.selectors;
