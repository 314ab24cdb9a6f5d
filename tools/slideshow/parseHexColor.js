/**
 * Returns `text` as #RRGGBB, or null. It accepts three or six digits in either
 * case, with or without the #, and full-width characters.
 */
export const parseHexColor = text => {
  const match = /^#?([\dA-F]{3}|[\dA-F]{6})$/.exec(
    text.normalize('NFKC').replace(/\s/g, '').toUpperCase(),
  );
  if (!match) {
    return null;
  }
  const [, digits] = match;
  return `#${digits.length === 3 ? digits.replace(/./g, '$&$&') : digits}`;
};
