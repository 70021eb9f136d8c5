import { api, buildPagedQuery } from '../../store';

const LISTING_TAGS = ['listings', 'dashboard'];

// An autosave would otherwise reload every open list each few seconds.
const getSaveTags = (result, error, { isAutosave }) =>
  isAutosave ? [] : LISTING_TAGS;

export const catalogueApi = api
  .enhanceEndpoints({
    endpoints: {
      createListing: { invalidatesTags: getSaveTags },
      updateListing: { invalidatesTags: getSaveTags },
      applyBulkAction: { invalidatesTags: LISTING_TAGS },
    },
  })
  .injectEndpoints({
    endpoints: build => ({
      getCataloguePages: buildPagedQuery(build, {
        url: '/me/firm/listings',
        providesTags: ['listings'],
      }),
    }),
  });

export const { useGetCataloguePagesInfiniteQuery } = catalogueApi;
