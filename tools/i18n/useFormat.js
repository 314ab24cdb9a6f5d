import {getLocales} from 'expo-localization';
import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';

import {createFormatters} from './createFormatters';

// The device's region decides day order and 12 or 24 hours, as in en-GB.
const getLocaleTag = language =>
  getLocales().find(locale => locale.languageCode === language)?.languageTag ??
  language;

export const useFormat = () => {
  const {t, i18n} = useTranslation();
  const {language} = i18n;
  return useMemo(
    () => createFormatters(getLocaleTag(language), t),
    [language, t],
  );
};
