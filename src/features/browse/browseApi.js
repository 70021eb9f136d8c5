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
    getListingDetail: build.query({
      query: ({ id }) => ({ url: `/listings/${id}` }),
      providesTags: ['listings'],
    }),
  }),
});

export const {
  useGetListingDetailQuery,
  useGetListingPagesInfiniteQuery,
  useGetFirmPagesInfiniteQuery,
} = browseApi;
