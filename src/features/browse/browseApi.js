import { api, buildPagedQuery } from '../../store';

export const browseApi = api.injectEndpoints({
  endpoints: build => ({
    getListingPages: buildPagedQuery(build, {
      url: '/listings',
      providesTags: ['listings'],
    }),
    getFirmPages: buildPagedQuery(build, {
      url: '/firms',
      providesTags: ['firms'],
    }),
  }),
});

export const { useGetListingPagesInfiniteQuery, useGetFirmPagesInfiniteQuery } =
  browseApi;
