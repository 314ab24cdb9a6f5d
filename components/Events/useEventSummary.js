import {useTranslation} from 'react-i18next';

import {getToday} from '../../tools/events/calendarDates';
import {useFormat} from '../../tools/i18n/useFormat';

/** Returns a line such as "Sat 23 Jan · 486 photos". */
export const useEventSummary = ({date, photoCount}) => {
  const {t} = useTranslation('events');
  const {formatDate} = useFormat();
  const today = getToday();
  const isThisYear = date.slice(0, 4) === today.slice(0, 4);

  const dateText =
    date === today
      ? t('list.sections.today')
      : formatDate(date, isThisYear ? 'weekday' : 'medium');
  const countText =
    photoCount > 0
      ? t('common:photoCount', {count: photoCount})
      : t('list.noPhotos');
  return `${dateText} · ${countText}`;
};
