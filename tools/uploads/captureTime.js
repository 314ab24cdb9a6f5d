/** The server's range for EXIF times. A clock that was never set gives a year outside it. */
const MIN_YEAR = 1971;
const MAX_YEAR = 2199;

export const isPlausibleYear = year => year >= MIN_YEAR && year <= MAX_YEAR;

/** Returns a camera's `time` as an ISO instant, or null if it is absent or impossible. */
export const normalizeCameraTime = time => {
  const date = new Date(time ?? NaN);
  return isPlausibleYear(date.getUTCFullYear()) ? date.toISOString() : null;
};
