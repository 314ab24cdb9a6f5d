import {useTranslation} from 'react-i18next';

import {useEvent} from '../tools/api/events';
import {Header, QueryState, Screen} from './common';
import ReviewTabs from './Review/ReviewTabs';

/** Route params: `eventId`, and `tab`, which is 'photos' or 'requests'. */
const Review = ({navigation, route}) => {
  const {eventId, tab = 'photos'} = route.params;
  const {t} = useTranslation('control');
  const query = useEvent(eventId);

  if (!query.data) {
    return (
      <Screen>
        <Header title={t('review.title')} />
        <QueryState query={query} />
      </Screen>
    );
  }
  return (
    <ReviewTabs
      key={eventId}
      event={query.data}
      tab={tab}
      onTabChange={nextTab => navigation.setParams({tab: nextTab})}
    />
  );
};

export default Review;
