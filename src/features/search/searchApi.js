import { api, buildPagedQuery } from '../../store';

export const searchApi = api.injectEndpoints({
  endpoints: build => ({
    getSearchPages: buildPagedQuery(build, {
      url: '/search',
      providesTags: ['listings', 'firms'],
    }),
  }),
});

export const { useGetSearchPagesInfiniteQuery } = searchApi;
