import { createSelector } from '@reduxjs/toolkit';
import { api } from '../../store';
import {
  applyShortlistChanges,
  selectShortlistChanges,
} from './shortlistSlice';

/** Fetches each listing's detail, and omits those that are no longer visible. */
const fetchComparedListings = async (
  listingIds,
  queryApi,
  options,
  baseQuery,
) => {
  const results = await Promise.all(
    listingIds.map(id => baseQuery({ url: `/listings/${id}` })),
  );
  const visibleResults = results.filter(({ error }) => error?.status !== 404);
  return (
    visibleResults.find(({ error }) => error) ?? {
      data: visibleResults.map(({ data }) => data),
    }
  );
};

export const shortlistApi = api
  .enhanceEndpoints({
    endpoints: { getShortlist: { providesTags: ['shortlist', 'listings'] } },
  })
  .injectEndpoints({
    endpoints: build => ({
      getComparedListings: build.query({
        queryFn: fetchComparedListings,
        providesTags: ['listings'],
      }),
    }),
  });

export const { useGetComparedListingsQuery, useGetShortlistQuery } =
  shortlistApi;

/** The account's shortlist with the unsent changes applied, last added first. */
export const selectShortlist = createSelector(
  [shortlistApi.endpoints.getShortlist.select(), selectShortlistChanges],
  ({ data }, changes) => applyShortlistChanges(data?.items ?? [], changes),
);
