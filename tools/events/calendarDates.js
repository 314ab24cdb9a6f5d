import {lightFormat} from 'date-fns/lightFormat';

/** Returns the day of `date` on this device, in the API's YYYY-MM-DD form. */
export const formatCalendarDate = date => lightFormat(date, 'yyyy-MM-dd');

export const getToday = () => formatCalendarDate(new Date());

export const getDeviceTimeZone = () =>
  new Intl.DateTimeFormat().resolvedOptions().timeZone;
