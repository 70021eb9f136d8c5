import { addTagTypes, api } from './generated/endpoints';

export * from './generated/endpoints';
export { fetchExistingResources } from './multiQuery';
export { buildPagedQuery, getPagedItems } from './pagedQuery';

/** Refetches the queries in use and discards the others' results. */
export const refetchAllQueries = () => api.util.invalidateTags(addTagTypes);
