import fc from 'fast-check';
import referenceCases from '../../../server/tests/fixtures/gstin.json';
import { computeCheckCharacter, parseGstin } from './gstin';

const PROPERTY_OPTIONS = { seed: 1 };
const validGstin = fc
  .stringMatching(/^(0[1-9]|1[0-9]|3[0-8])[A-Z]{5}[0-9]{4}[A-Z][1-9A-Z]Z$/)
  .map(body => body + computeCheckCharacter(body));

test.each(referenceCases)(
  'agrees with the server: $description',
  ({ input, normalized, error }) => {
    expect(parseGstin(input)).toEqual({ gstin: normalized, error });
  },
);

test('full-width characters and Devanagari digits are read as ASCII', () => {
  expect(parseGstin('२७ＡＡＰＦＵ0939F1ZV').gstin).toBe('27AAPFU0939F1ZV');
});

test('case and separators are ignored', () => {
  const separators = fc.constantFrom(
    ' ',
    '-',
    '\u2013',
    '\u00A0',
    '\u200B',
    '\u202A',
    '\uFEFF',
  );
  fc.assert(
    fc.property(
      validGstin,
      fc.nat(15),
      separators,
      (gstin, index, separator) => {
        const input = gstin.slice(0, index) + separator + gstin.slice(index);
        expect(parseGstin(input.toLowerCase())).toEqual({ gstin });
      },
    ),
    PROPERTY_OPTIONS,
  );
});

test('any single substitution is refused', () => {
  const substitutes = fc.stringMatching(/^[0-9A-Z]$/);
  fc.assert(
    fc.property(
      validGstin,
      fc.nat(14),
      substitutes,
      (gstin, index, substitute) => {
        fc.pre(gstin[index] !== substitute);
        const input =
          gstin.slice(0, index) + substitute + gstin.slice(index + 1);
        expect(parseGstin(input).error).toBeDefined();
      },
    ),
    PROPERTY_OPTIONS,
  );
});
