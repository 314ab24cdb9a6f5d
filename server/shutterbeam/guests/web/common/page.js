import i18next from 'i18next';

import {getElement} from './dom';

/** The values that the server rendered into the page. */
export const pageData = JSON.parse(getElement('page-data').textContent);

export const language = document.documentElement.lang;

i18next.init({
  lng: language,
  resources: {[language]: {translation: pageData.messages}},
  initAsync: false,
  keySeparator: false,
  // The catalogs have the server's {placeholder} syntax, and results are set as text.
  interpolation: {prefix: '{', suffix: '}', escapeValue: false},
});

export const {t} = i18next;

/** Translates a plural message that has a {number} placeholder. */
export const formatCount = (key, count) =>
  t(key, {count, number: count.toLocaleString(language)});
