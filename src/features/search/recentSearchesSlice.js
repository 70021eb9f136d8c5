import { createSlice } from '@reduxjs/toolkit';

const MAX_RECENT_SEARCHES = 8;

const omitQuery = (queries, omittedQuery) =>
  queries.filter(query => query.toLowerCase() !== omittedQuery.toLowerCase());

export const recentSearchesSlice = createSlice({
  name: 'recentSearches',
  initialState: { queries: [] },
  reducers: {
    searchUsed: ({ queries }, { payload: query }) => ({
      queries: [query, ...omitQuery(queries, query)].slice(
        0,
        MAX_RECENT_SEARCHES,
      ),
    }),
    recentSearchRemoved: ({ queries }, { payload: query }) => ({
      queries: omitQuery(queries, query),
    }),
    recentSearchesCleared: () => ({ queries: [] }),
  },
  selectors: { selectRecentSearches: state => state.queries },
});

export const { recentSearchRemoved, recentSearchesCleared, searchUsed } =
  recentSearchesSlice.actions;
export const { selectRecentSearches } = recentSearchesSlice.selectors;
