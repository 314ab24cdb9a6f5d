import {createFormatters} from '../tools/i18n/createFormatters';

it('formats in the device’s time zone when timeZone is unknown', () => {
  const {formatTime} = createFormatters('en-GB');
  const time = '2027-01-11T18:30:00Z';

  expect(formatTime(time, 'Not/AZone')).toBe(formatTime(time));
});
