/**
 * Defines an infinite query over a route that returns `{items, nextCursor}`.
 * The hook's argument is sent as the query string.
 *
 * @example
 * getListingPages: buildPagedQuery(build, { url: '/listings', providesTags: ['listings'] })
 *
 * @param {{url: string | ((argument: object) => {url: string, params?: object})}} options
 *   A function builds a request with path parameters. Other options go to
 *   `build.infiniteQuery`.
 */
export const buildPagedQuery = (build, { url, ...options }) =>
  build.infiniteQuery({
    infiniteQueryOptions: {
      initialPageParam: null,
      getNextPageParam: lastPage => lastPage.nextCursor,
    },
    query: ({ queryArg, pageParam }) => {
      const request =
        typeof url === 'function' ? url(queryArg) : { url, params: queryArg };
      return { ...request, params: { ...request.params, cursor: pageParam } };
    },
    ...options,
  });

/** Flattens an infinite query's `data`, which is undefined before the first page. */
export const getPagedItems = data =>
  data?.pages.flatMap(page => page.items) ?? [];
