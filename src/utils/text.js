// A digit, a Latin letter, or a letter of an Indian script.
const INITIAL_CHARACTER = /[0-9A-Za-z\u00C0-\u024F\u0904-\u0D7F]/;

/** Counts Unicode code points, as the server does. */
export const countCharacters = text => Array.from(text).length;

export const hasDevanagari = text => /[\u0900-\u097F]/.test(text);

/** The first letters of the first two words: "Aravalli Marbles" becomes "AM". */
export const getInitials = name =>
  name
    .split(/\s+/)
    .map(word => word.match(INITIAL_CHARACTER)?.[0])
    .filter(Boolean)
    .slice(0, 2)
    .join('')
    .toUpperCase();

/** Joins the non-empty parts: "Polished · 18 mm". */
export const joinDetails = parts => parts.filter(Boolean).join(' · ');

/** Removes differences of case, diacritics, nukta and punctuation for matching. */
export const normalizeSearchText = text =>
  text
    .normalize('NFD')
    .replace(/[\u0300-\u036F\u093C\u200B-\u200D]/g, '')
    .replace(/\u0901/g, '\u0902')
    .replace(/[\s.,'’()-]+/g, ' ')
    .trim()
    .toLowerCase();
