/** Supported languages; `name` is written in the language itself. */
export const languages = [
  {code: 'en', name: 'English'},
  {code: 'th', name: 'ไทย'},
  {code: 'ja', name: '日本語'},
];

export const defaultLanguage = 'en';
