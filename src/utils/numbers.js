const DEVANAGARI_ZERO = 0x0966;
const CURRENCY_PREFIX = /^(?:₹|rs\.?|inr|रु\.?|रू\.?)/i;
const CURRENCY_SUFFIX = /\/-$/;
const INVISIBLE_CHARACTERS = /[\u200B-\u200F\u202A-\u202E\u2060\uFEFF]/g;
// The last group must have three digits, so that "85,50" is not read as 8550.
const DECIMAL_NUMBER =
  /^-?(?:(?:\d+|\d{1,3}(?:[, ]\d{2,3})*[, ]\d{3})(?:\.\d*)?|\.\d+)$/;

const indianNumberFormat = new Intl.NumberFormat('en-IN', {
  maximumFractionDigits: 2,
});

/** Replaces Devanagari digits with ASCII digits. */
export const normalizeDigits = text =>
  text.replace(/[०-९]/g, digit =>
    String(digit.charCodeAt(0) - DEVANAGARI_ZERO),
  );

/**
 * Parses typed input such as "1,20,000", "₹ 85.50" or "१२००".
 * Returns null for blank input and NaN for input that is not a number.
 */
export const parseNumber = input => {
  const text = normalizeDigits(String(input ?? ''))
    .replace(INVISIBLE_CHARACTERS, '')
    .replace(/\s+/g, ' ')
    .trim();
  if (text === '') {
    return null;
  }
  const numeral = text
    .replace(CURRENCY_PREFIX, '')
    .replace(CURRENCY_SUFFIX, '')
    .trim();
  return DECIMAL_NUMBER.test(numeral)
    ? Number(numeral.replace(/[, ]/g, ''))
    : NaN;
};

/** Formats with Indian digit grouping: 155760 becomes "1,55,760". */
export const formatNumber = value => indianNumberFormat.format(value);

export const clamp = (value, min, max) => Math.min(Math.max(value, min), max);
