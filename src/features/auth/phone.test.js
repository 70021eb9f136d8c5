import fc from 'fast-check';
import {
  formatPhoneNumber,
  parseMobileNumber,
  parsePhoneNumber,
} from './phone';

const PROPERTY_OPTIONS = { seed: 1 };

describe('parseMobileNumber', () => {
  test.each([
    ['9876543210', '+919876543210'],
    ['98765 43210', '+919876543210'],
    ['09876543210', '+919876543210'],
    ['919876543210', '+919876543210'],
    ['+91-98765-43210', '+919876543210'],
    ['0091 (98765) 43210', '+919876543210'],
    ['\u202A+91\u00A098765\u201143210\u202C', '+919876543210'],
    ['９８７６５４３２１０', '+919876543210'],
    ['९८७६५४३२१०', '+919876543210'],
    ['9123456780', '+919123456780'],
    ['09123456780', '+919123456780'],
  ])('normalises %s', (input, phone) => {
    expect(parseMobileNumber(input)).toEqual({ phone });
  });

  test.each([
    ['  ', 'required'],
    ['+9198765432101', 'phone_invalid'],
    ['88097679', 'phone_invalid'],
    ['98765O43210', 'phone_invalid'],
    ['020 2612 3456', 'phone_not_mobile'],
    ['+14155550123', 'phone_not_indian'],
    ['00971501234567', 'phone_not_indian'],
  ])('refuses "%s" with %s', (input, error) => {
    expect(parseMobileNumber(input)).toEqual({ error });
  });

  test('gives one result for every prefix and separator', () => {
    fc.assert(
      fc.property(
        fc.integer({ min: 6e9, max: 1e10 - 1 }),
        fc.constantFrom('', '0', '91', '+91', '0091'),
        fc.constantFrom('', ' ', '-', '.', '\u200B'),
        (number, prefix, separator) => {
          const input = [...`${prefix}${number}`].join(separator);
          expect(parseMobileNumber(input)).toEqual({ phone: `+91${number}` });
        },
      ),
      PROPERTY_OPTIONS,
    );
  });

  test('never truncates a number with an extra digit', () => {
    fc.assert(
      fc.property(fc.integer({ min: 6e10, max: 1e11 - 1 }), number => {
        expect(parseMobileNumber(`+91${number}`)).toEqual({
          error: 'phone_invalid',
        });
      }),
      PROPERTY_OPTIONS,
    );
  });
});

test('parsePhoneNumber accepts a landline', () => {
  expect(parsePhoneNumber('020 2612 3456')).toEqual({ phone: '+912026123456' });
});

test.each([
  ['+919876543210', '+91 98765 43210'],
  ['+912026123456', '+91 2026123456'],
])('formatPhoneNumber formats %s', (phone, expected) => {
  expect(formatPhoneNumber(phone)).toBe(expected);
});
