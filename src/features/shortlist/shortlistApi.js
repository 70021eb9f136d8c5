import { createSelector } from '@reduxjs/toolkit';
import { api, fetchExistingResources } from '../../store';
import {
  applyShortlistChanges,
  getSendableChanges,
  selectShortlistChanges,
} from './shortlistSlice';

export const shortlistApi = api
  .enhanceEndpoints({
    endpoints: { getShortlist: { providesTags: ['shortlist', 'listings'] } },
  })
  .injectEndpoints({
    endpoints: build => ({
      getComparedListings: build.query({
        queryFn: (listingIds, _queryApi, _options, baseQuery) =>
          fetchExistingResources(
            baseQuery,
            listingIds.map(id => `/listings/${id}`),
          ),
        providesTags: ['listings'],
      }),
    }),
  });

export const { useGetComparedListingsQuery, useGetShortlistQuery } =
  shortlistApi;

const selectAccountShortlist = createSelector(
  [shortlistApi.endpoints.getShortlist.select()],
  ({ data }) => data?.items ?? [],
);

export const selectSendableChanges = createSelector(
  [selectAccountShortlist, selectShortlistChanges],
  getSendableChanges,
);

/** The account's shortlist with the unsent changes applied, last added first. */
export const selectShortlist = createSelector(
  [selectAccountShortlist, selectShortlistChanges],
  applyShortlistChanges,
);
