import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';

import {useRemovalRequests} from '../../tools/api/removalRequests';
import {useFocusedQueryOptions} from '../../tools/api/useFocusedQueryOptions';
import {Banner} from '../common';

/** Counts the removal requests and the photos that wait for the photographer. */
const ReviewBanners = ({eventId, awaitingReviewCount = 0}) => {
  const {t} = useTranslation('control');
  const navigation = useNavigation();
  const requests = useRemovalRequests(eventId, useFocusedQueryOptions());
  const requestCount = requests.items.length;
  const openReview = tab => navigation.navigate('Review', {eventId, tab});

  return (
    <>
      {requestCount > 0 && (
        <Banner
          icon="flag-outline"
          title={t(
            requests.hasNextPage ? 'requests.lowerBound' : 'requests.count',
            {count: requestCount},
          )}
          actionLabel={t('requests.open')}
          onAction={() => openReview('requests')}
        />
      )}
      {awaitingReviewCount > 0 && (
        <Banner
          tone="accent"
          icon="time-outline"
          title={t('review.waiting', {count: awaitingReviewCount})}
          actionLabel={t('review.open')}
          onAction={() => openReview('photos')}
        />
      )}
    </>
  );
};

export default ReviewBanners;
