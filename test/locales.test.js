import {languages} from '../constants/languages';
import en from '../locales/en';
import ja from '../locales/ja';
import th from '../locales/th';

const RESOURCES = {en, ja, th};
const PLURAL_SUFFIX = /_(zero|one|two|few|many|other)$/;

const flattenMessages = (messages, prefix = '') =>
  Object.entries(messages).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [[prefix + key, value]]
      : flattenMessages(value, `${prefix}${key}.`),
  );

const messagesByLanguage = Object.fromEntries(
  languages.map(({code}) => [code, new Map(flattenMessages(RESOURCES[code]))]),
);

/** Every key of any language, with the plural forms that `language` needs. */
const listExpectedKeys = language => {
  const {pluralCategories} = new Intl.PluralRules(language).resolvedOptions();
  const keys = Object.values(messagesByLanguage)
    .flatMap(messages => [...messages.keys()])
    .flatMap(key =>
      PLURAL_SUFFIX.test(key)
        ? pluralCategories.map(form => key.replace(PLURAL_SUFFIX, `_${form}`))
        : [key],
    );
  return [...new Set(keys)];
};

const listPlaceholders = (message = '') =>
  [...new Set(message.match(/(?<={{)\w+/g))].sort().join();

describe.each(languages.map(({code}) => code))('the %s locale', language => {
  const messages = messagesByLanguage[language];

  it('has a text for every key', () => {
    const missingKeys = listExpectedKeys(language).filter(
      key => !messages.get(key),
    );

    expect(missingKeys).toEqual([]);
  });

  it('uses the same placeholders as English', () => {
    const differentKeys = [...messages.keys()].filter(
      key =>
        listPlaceholders(messages.get(key)) !==
        listPlaceholders(messagesByLanguage.en.get(key)),
    );

    expect(differentKeys).toEqual([]);
  });
});
