// Hermes has no Intl.PluralRules, which i18next requires.
import 'intl-pluralrules';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import * as en from './en';
import * as hi from './hi';

export const LANGUAGES = ['en', 'hi'];

export const i18n = createInstance();

i18n.use(initReactI18next).init({
  resources: { en: { translation: { ...en } }, hi: { translation: { ...hi } } },
  lng: 'en',
  fallbackLng: 'en',
  supportedLngs: LANGUAGES,
  initAsync: false,
  // React Native renders strings as text, so HTML escaping would be visible.
  interpolation: { escapeValue: false },
});
