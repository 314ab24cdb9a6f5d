// The server removes spaces and converts full-width and Thai digits to ASCII.
const PIN_PATTERN = /^[0-9０-９๐-๙]{4,8}$/;

/** Returns the react-hook-form rules of the gallery's PIN. */
export const getPinRules = t => ({
  validate: pin =>
    PIN_PATTERN.test(pin.replace(/\s/g, '')) || t('control:pin.invalid'),
});
