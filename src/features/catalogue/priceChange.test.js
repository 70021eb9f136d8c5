import { applyPriceChange, parsePriceChange } from './priceChange';

test('a decrease is sent as a negative number', () => {
  expect(
    parsePriceChange({
      direction: 'decrease',
      basis: 'amount',
      size: '₹ 1,200',
    }),
  ).toEqual({ amount: -1200 });
});

test('a percentage rounds half a paisa up, as the server does', () => {
  expect(applyPriceChange(85.5, { percent: 5 })).toBe(89.78);
});

test('an amount is added without floating-point error', () => {
  expect(applyPriceChange(0.1, { amount: 0.2 })).toBe(0.3);
});
