import { useLayoutEffect } from 'react';
import { useSelector } from 'react-redux';
import { useDevice } from '../../components/providers/DeviceContext';
import { i18n, LANGUAGES } from '../../i18n';
import { selectLanguage } from './preferencesSlice';

/** Applies the selected language, or else the phone's first supported one. */
export const useLanguageSync = () => {
  const { locale } = useDevice();
  const selectedLanguage = useSelector(selectLanguage);

  useLayoutEffect(() => {
    const phoneLanguage = locale
      .getLanguages()
      .find(language => LANGUAGES.includes(language));
    i18n.changeLanguage(selectedLanguage ?? phoneLanguage ?? LANGUAGES[0]);
  }, [locale, selectedLanguage]);
};
