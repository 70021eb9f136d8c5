import { formatPrice, formatQuantity, formatRupees } from './prices';

test.each([
  [155760, '₹1,55,760'],
  [85.5, '₹85.50'],
])('formats %p rupees as %s', (amount, expected) => {
  expect(formatRupees(amount)).toBe(expected);
});

test.each([
  [{ priceMin: 180, priceMax: 240, priceUnit: 'sqft' }, '₹180–240 / sq ft'],
  [{ priceMin: 145, priceMax: 145, priceUnit: 'sqft' }, '₹145 / sq ft'],
  [{ priceMin: null, priceMax: 9000, priceUnit: 'trip' }, '₹9,000 / trip'],
  [{ priceMin: null, priceMax: null, priceUnit: 'sqft' }, 'Price on request'],
])('formats %j as %s', (listing, expected) => {
  expect(formatPrice(listing)).toBe(expected);
});

test.each([
  [1, '1 ton'],
  [1200, '1,200 tons'],
])('formats a quantity of %p as %s', (quantity, expected) => {
  expect(formatQuantity(quantity, 'ton')).toBe(expected);
});
