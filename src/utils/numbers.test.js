import fc from 'fast-check';
import { formatNumber, parseNumber } from './numbers';

test.each([
  ['1,20,000', 120000],
  ['120,000', 120000],
  ['1 20 000', 120000],
  ['₹ 85.50', 85.5],
  ['Rs. 1,200/-', 1200],
  ['१,२००.५', 1200.5],
  ['\u200E 42\u00A0', 42],
  ['.5', 0.5],
  ['12.', 12],
  ['-5', -5],
  [18, 18],
])('parses %p as %p', (input, expected) => {
  expect(parseNumber(input)).toBe(expected);
});

test.each(['', '  ', null, undefined])(
  'parses blank input %p as null',
  input => {
    expect(parseNumber(input)).toBeNull();
  },
);

test.each([
  'abc',
  '85,50',
  '1.2.3',
  '1e5',
  '0x10',
  'Infinity',
  '₹',
  '10-20',
  '12 sq ft',
])('rejects %p', input => {
  expect(parseNumber(input)).toBeNaN();
});

test('groups digits in lakhs and crores', () => {
  expect(formatNumber(12345678.5)).toBe('1,23,45,678.5');
});

test('parses every formatted amount back to its value', () => {
  fc.assert(
    fc.property(fc.integer({ min: 0, max: 1e12 }), paise => {
      expect(parseNumber(`₹${formatNumber(paise / 100)}`)).toBe(paise / 100);
    }),
    { seed: 1 },
  );
});
