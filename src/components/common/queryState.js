// After these responses, cached data is something that the user may no longer see.
const REVOKING_STATUSES = [403, 404];

/** Reduces an RTK Query result to `loaded`, `loading` or `failed`. Cached data outlives a failed refetch. */
export const getQueryState = ({ currentData, error, isError, isFetching }) => {
  if (currentData !== undefined && !REVOKING_STATUSES.includes(error?.status)) {
    return 'loaded';
  }
  return isError && !isFetching ? 'failed' : 'loading';
};
