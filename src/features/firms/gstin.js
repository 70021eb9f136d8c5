import { GST_STATE_CODES } from '../../constants';
import { countCharacters, normalizeDigits } from '../../utils';

const GSTIN_LENGTH = 15;
const RADIX = 36;
const GSTIN_PATTERN = /^[0-9]{2}[A-Z]{5}[0-9]{4}[A-Z][1-9A-Z]Z[0-9A-Z]$/;
const SEPARATORS =
  /[\s\-\u00AD\u200B-\u200F\u2010-\u2015\u202A-\u202E\u2060-\u2069\u2212]/g;

const normalizeGstin = input =>
  normalizeDigits(input.normalize('NFKC'))
    .replace(SEPARATORS, '')
    .replace(/[a-z]/g, letter => letter.toUpperCase());

/** Computes the Luhn mod 36 check character of `body`, the first 14 characters of a GSTIN. */
export const computeCheckCharacter = body => {
  const sum = Array.from(body)
    .map((character, index) => parseInt(character, RADIX) * ((index % 2) + 1))
    .map(product => Math.floor(product / RADIX) + (product % RADIX))
    .reduce((total, digitSum) => total + digitSum, 0);
  return ((RADIX - (sum % RADIX)) % RADIX).toString(RADIX).toUpperCase();
};

export const getGstinStateCode = gstin => gstin.slice(0, 2);

export const hasFullGstinLength = input =>
  countCharacters(normalizeGstin(input)) >= GSTIN_LENGTH;

/**
 * Parses a GSTIN as people type or paste it. `error` is translated under `errors.<code>`.
 *
 * @returns {{gstin: string} | {error: string}}
 */
export const parseGstin = input => {
  const gstin = normalizeGstin(input);
  if (countCharacters(gstin) !== GSTIN_LENGTH) {
    return { error: 'gstin_length' };
  }
  if (!GSTIN_PATTERN.test(gstin)) {
    return { error: 'gstin_format' };
  }
  if (!GST_STATE_CODES.includes(getGstinStateCode(gstin))) {
    return { error: 'gstin_state_code' };
  }
  if (!gstin.endsWith(computeCheckCharacter(gstin.slice(0, -1)))) {
    return { error: 'gstin_checksum' };
  }
  return { gstin };
};
