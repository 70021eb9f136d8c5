import fc from 'fast-check';
import { canEstimateCost, estimateCost } from './costEstimate';

const LISTING = {
  kind: 'product',
  stoneType: 'marble',
  priceMin: 100,
  priceMax: null,
  priceUnit: 'sqft',
  gstPercent: 18,
  thicknessMm: 18,
};
const INPUT = { areaSqft: 1200, wastagePercent: 10 };

test('adds wastage and GST', () => {
  expect(estimateCost(LISTING, INPUT)).toMatchObject({
    quantitySqft: 1320,
    min: { subtotal: 132000, gst: 23760, total: 155760 },
  });
});

test('prices both ends of a range', () => {
  const { min, max } = estimateCost({ ...LISTING, priceMax: 150 }, INPUT);
  expect([min.total, max.total]).toEqual([155760, 233640]);
});

test('adds no GST when the listing states none', () => {
  expect(estimateCost({ ...LISTING, gstPercent: null }, INPUT).min.total).toBe(
    132000,
  );
});

test('derives the weight from thickness and density', () => {
  expect(estimateCost(LISTING, INPUT).weightKg).toBeCloseTo(5960, 0);
});

test('gives no weight without a thickness', () => {
  expect(
    estimateCost({ ...LISTING, thicknessMm: null }, INPUT).weightKg,
  ).toBeNull();
});

test.each([{ priceMin: null }, { priceUnit: 'ton' }, { kind: 'service' }])(
  'is unavailable for a listing with %j',
  fields => {
    expect(canEstimateCost({ ...LISTING, ...fields })).toBe(false);
  },
);

test('rounds the quantity up by less than one square foot', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: 1, max: 500000 }),
      fc.integer({ min: 0, max: 50 }),
      (areaSqft, wastagePercent) => {
        const { quantitySqft } = estimateCost(LISTING, {
          areaSqft,
          wastagePercent,
        });
        const excessHundredths =
          quantitySqft * 100 - areaSqft * (100 + wastagePercent);
        expect(excessHundredths).toBeGreaterThanOrEqual(0);
        expect(excessHundredths).toBeLessThan(100);
      },
    ),
    { seed: 1 },
  );
});
