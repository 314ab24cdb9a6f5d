import {language, t} from '../common/page';

// A regional variant such as en-GB decides the order of dates and the clock.
const locale =
  navigator.languages.find(tag => tag.startsWith(language)) ?? language;

// The server sends ISO times in the event's time zone. Their date and time are
// shown as written, whatever the time zone of the guest's device.
const createFormatter = options => {
  const format = new Intl.DateTimeFormat(locale, {
    ...options,
    timeZone: 'UTC',
  });
  return isoTime => format.format(new Date(`${isoTime.slice(0, 19)}Z`));
};

export const formatDay = createFormatter({
  weekday: 'short',
  day: 'numeric',
  month: 'short',
});

export const formatTime = createFormatter({timeStyle: 'short'});

/** Returns the YYYY-MM-DD of `isoTime` in the event's time zone. */
export const getDay = isoTime => isoTime.slice(0, 10);

/** Returns the text alternative of a photo. */
export const describePhoto = ({takenAt}) =>
  t('gallery.photo_label', {
    day: formatDay(takenAt),
    time: formatTime(takenAt),
  });
