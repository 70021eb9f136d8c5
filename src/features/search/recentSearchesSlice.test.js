import { recentSearchesSlice, searchUsed } from './recentSearchesSlice';

const recordSearches = queries =>
  queries
    .map(query => searchUsed(query))
    .reduce(recentSearchesSlice.reducer, undefined).queries;

test('a repeated search moves to the front, whatever its case', () => {
  expect(recordSearches(['kota', 'marble', 'Kota'])).toEqual([
    'Kota',
    'marble',
  ]);
});

test('only the eight latest searches are kept', () => {
  expect(recordSearches([...'abcdefghi'])).toEqual([...'ihgfedcb']);
});
