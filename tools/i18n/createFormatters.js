import {parseISO} from 'date-fns/parseISO';

const DATE_STYLES = {
  short: {day: 'numeric', month: 'short'},
  weekday: {weekday: 'short', day: 'numeric', month: 'short'},
  medium: {day: 'numeric', month: 'short', year: 'numeric'},
  full: {weekday: 'short', day: 'numeric', month: 'short', year: 'numeric'},
  long: {day: 'numeric', month: 'long', year: 'numeric'},
};
const TIME_STYLE = {hour: 'numeric', minute: '2-digit'};
const BYTE_UNITS = ['B', 'KB', 'MB', 'GB', 'TB'];

// parseISO reads a date without a time as local midnight, so the day is kept.
const parseDate = value =>
  typeof value === 'string' ? parseISO(value) : new Date(value);

// Hermes throws for a timeZone that the operating system lacks, such as
// Europe/Kyiv on older phones. The device's time zone then applies.
const createDateFormat = (locale, options) => {
  try {
    return new Intl.DateTimeFormat(locale, options);
  } catch {
    return new Intl.DateTimeFormat(locale, {...options, timeZone: undefined});
  }
};

/**
 * Creates the formatters for `locale`. Date arguments are ISO strings, Dates or
 * epoch milliseconds; `timeZone` defaults to the device's.
 */
export const createFormatters = (locale, t) => {
  const numberFormat = new Intl.NumberFormat(locale, {
    maximumFractionDigits: 1,
  });
  const formatInstant = (value, options) =>
    createDateFormat(locale, options).format(parseDate(value));

  return {
    locale,
    formatNumber: value => numberFormat.format(value),
    /** @param {keyof DATE_STYLES} style */
    formatDate: (value, style = 'medium', timeZone) =>
      formatInstant(value, {...DATE_STYLES[style], timeZone}),
    formatTime: (value, timeZone) =>
      formatInstant(value, {...TIME_STYLE, timeZone}),
    formatDateTime: (value, timeZone) =>
      formatInstant(value, {...DATE_STYLES.medium, ...TIME_STYLE, timeZone}),
    formatBytes: byteCount => {
      const exponent = Math.min(
        BYTE_UNITS.length - 1,
        Math.floor(Math.log10(Math.max(byteCount, 1)) / 3),
      );
      const amount = numberFormat.format(byteCount / 1000 ** exponent);
      return `${amount} ${BYTE_UNITS[exponent]}`;
    },
    formatDuration: milliseconds => {
      const totalMinutes = Math.max(1, Math.round(milliseconds / 60_000));
      const hours = Math.floor(totalMinutes / 60);
      const key = hours > 0 ? 'duration.hours' : 'duration.minutes';
      return t(key, {hours, minutes: totalMinutes % 60});
    },
  };
};
