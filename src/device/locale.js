import { getLocales } from 'react-native-localize';

export const locale = {
  /** @returns {string[]} ISO 639 codes in the user's order of preference. */
  getLanguages: () => getLocales().map(({ languageCode }) => languageCode),
};
