import { buildComparisonRows, findCheapestListing } from './comparison';

const createListing = fields => ({
  city: 'pune',
  firm: { name: 'Stone House' },
  priceUnit: 'sqft',
  specs: [],
  ...fields,
});

describe('buildComparisonRows', () => {
  test('omits a row that no listing fills', () => {
    const rows = buildComparisonRows([
      createListing({ thicknessMm: 18 }),
      createListing(),
    ]);
    expect(rows.map(row => row.label)).toEqual([
      'Seller',
      'Thickness',
      'Location',
    ]);
  });

  test('aligns specification keys that differ in case', () => {
    const rows = buildComparisonRows([
      createListing({ specs: [{ key: 'Slab size', value: '8 × 4 ft' }] }),
      createListing(),
      createListing({ specs: [{ key: 'slab SIZE', value: '9 × 5 ft' }] }),
    ]);
    expect(rows).toContainEqual({
      label: 'Slab size',
      values: ['8 × 4 ft', null, '9 × 5 ft'],
    });
  });
});

describe('findCheapestListing', () => {
  const cheapest = createListing({ priceMin: 70 });

  test('ignores a price on request', () => {
    const listings = [
      createListing({ priceMin: null }),
      createListing({ priceMin: 90 }),
      cheapest,
    ];
    expect(findCheapestListing(listings)).toBe(cheapest);
  });

  test.each([
    ['a tie', { priceMin: 70 }],
    ['mixed units', { priceMin: 9000, priceUnit: 'ton' }],
    ['a single price', { priceMin: null }],
  ])('returns null for %s', (description, fields) => {
    expect(findCheapestListing([cheapest, createListing(fields)])).toBeNull();
  });
});
