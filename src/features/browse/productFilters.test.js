import {
  EMPTY_FILTERS,
  getActiveFilters,
  getFilterParams,
} from './productFilters';

test('sends no parameter for empty filters', () => {
  expect(getFilterParams(EMPTY_FILTERS)).toEqual({});
});

test.each([
  [{ min: '₹ ५०', max: '1,200' }, '50-1200', '₹50–1,200'],
  [{ min: '', max: '85.5' }, '-85.5', 'Up to ₹85.50'],
  [{ min: '200', max: ' ' }, '200-', '₹200 and above'],
])(
  'sends the price range %j as %s and labels it %s',
  (price, expectedParam, expectedLabel) => {
    const filters = { ...EMPTY_FILTERS, price };
    expect(getFilterParams(filters)).toEqual({ price: expectedParam });
    expect(getActiveFilters(filters)).toEqual([
      { name: 'price', label: expectedLabel },
    ]);
  },
);

test('ignores the stone type once a stone category is chosen', () => {
  expect(
    getFilterParams({
      ...EMPTY_FILTERS,
      category: 'marble',
      stoneType: 'granite',
    }),
  ).toEqual({ category: 'marble' });
});
