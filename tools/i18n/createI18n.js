// Hermes has no Intl.PluralRules, which i18next needs.
import 'intl-pluralrules';

import {createInstance} from 'i18next';

import {defaultLanguage} from '../../constants/languages';
import en from '../../locales/en';
import ja from '../../locales/ja';
import th from '../../locales/th';

export const namespaces = Object.keys(en);

export const createI18n = language => {
  const i18n = createInstance({
    lng: language,
    fallbackLng: defaultLanguage,
    resources: {en, ja, th},
    ns: namespaces,
    defaultNS: 'common',
    initAsync: false,
    // React renders text without interpreting markup.
    interpolation: {escapeValue: false},
  });
  i18n.init();
  return i18n;
};
