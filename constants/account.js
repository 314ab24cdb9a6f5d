// These limits repeat those of the server's accounts/schemas.py.
export const MAX_NAME_LENGTH = 80;
export const MIN_PASSWORD_LENGTH = 8;
export const MAX_PASSWORD_LENGTH = 128;
export const MAX_PROMO_CODE_LENGTH = 64;

export const PROVIDERS = {
  apple: {name: 'Apple', icon: 'logo-apple'},
  google: {name: 'Google', icon: 'logo-google'},
};
