import {createFormatters} from '../tools/i18n/createFormatters';
import {createI18n} from '../tools/i18n/createI18n';

const formatters = createFormatters('en-GB', createI18n('en').t);

it('formats a calendar date as the same day', () => {
  expect(formatters.formatDate('2027-01-01', 'long')).toBe('1 January 2027');
});

it('formats a time in the given time zone', () => {
  expect(formatters.formatTime('2027-01-11T10:05:00Z', 'Asia/Tokyo')).toBe(
    '19:05',
  );
});

it.each([
  [0, '0 B'],
  [8_740_000, '8.7 MB'],
])('formats %d bytes as %s', (byteCount, expected) => {
  expect(formatters.formatBytes(byteCount)).toBe(expected);
});

it('formats a duration in hours and minutes', () => {
  expect(formatters.formatDuration(105 * 60_000)).toBe('1 h 45 min');
});

it('formats in the device’s time zone when timeZone is unknown', () => {
  const {formatTime} = createFormatters('en-GB');
  const time = '2027-01-11T18:30:00Z';

  expect(formatTime(time, 'Not/AZone')).toBe(formatTime(time));
});
