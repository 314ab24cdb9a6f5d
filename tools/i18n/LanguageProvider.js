import {getLocales} from 'expo-localization';
import {useEffect, useState} from 'react';
import {I18nextProvider, useTranslation} from 'react-i18next';

import {defaultLanguage, languages} from '../../constants/languages';
import {useServices} from '../services/ServicesProvider';
import {createI18n} from './createI18n';

const STORAGE_KEY = 'language';

const getDeviceLanguage = () =>
  getLocales()
    .map(locale => locale.languageCode)
    .find(code => languages.some(language => language.code === code)) ??
  defaultLanguage;

/** Provides i18next in the saved language, or else in the device's. */
const LanguageProvider = ({children}) => {
  const {storage} = useServices();
  const [i18n, setI18n] = useState(null);

  useEffect(() => {
    storage
      .getItem(STORAGE_KEY)
      .catch(() => null)
      .then(language => setI18n(createI18n(language ?? getDeviceLanguage())));
  }, [storage]);

  return i18n && <I18nextProvider i18n={i18n}>{children}</I18nextProvider>;
};

export const useLanguage = () => {
  const {storage} = useServices();
  const {i18n} = useTranslation();

  const setLanguage = async language => {
    await i18n.changeLanguage(language);
    await storage.setItem(STORAGE_KEY, language);
  };

  return {language: i18n.language, languages, setLanguage};
};

export default LanguageProvider;
