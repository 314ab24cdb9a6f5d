const SENSITIVE_PATTERNS = [
  // URLs and URIs, which can hold a share link, a token or a photo's data.
  /\b(?:[a-z][\w+.-]*:\/\/|data:)[^\s'"]+/gi,
  // File paths.
  /[^\s'"]*\/[^\s'"]+/g,
  // Photo file names.
  /[^\s'"“‘]+\.(?:jpe?g|png|hei[cf]|hif|mpo)\b/gi,
  // Email addresses.
  /[^\s@'"]+@[^\s@'"]+/g,
  // JWTs, and any other long token.
  /eyJ[\w.-]+|\b(?=[\w-]*\d)[\w-]{24,}/g,
];

/** Removes addresses, file paths and tokens from an error message. */
export const redactText = text =>
  SENSITIVE_PATTERNS.reduce(
    (result, pattern) => result.replace(pattern, '[redacted]'),
    text,
  );
