import {useTranslation} from 'react-i18next';

import {useRemovalRequests} from '../../tools/api/removalRequests';
import {useFocusedQueryOptions} from '../../tools/api/useFocusedQueryOptions';
import {useReviewQueue} from '../../tools/review/useReviewQueue';
import {Header, Screen, TabStrip, useUnsavedChangesGuard} from '../common';
import ApproveAllButton from './ApproveAllButton';
import RemovalRequests from './RemovalRequests';
import WaitingPhotos from './WaitingPhotos';

const ReviewTabs = ({event, tab, onTabChange}) => {
  const {t} = useTranslation('control');
  const queue = useReviewQueue(event.id);
  const requests = useRemovalRequests(event.id, useFocusedQueryOptions());
  const counts = {photos: queue.waitingCount, requests: requests.items.length};

  useUnsavedChangesGuard(queue.failedChanges.length > 0);

  const tabs = Object.entries(counts).map(([key, count]) => ({
    key,
    title:
      count > 0
        ? t('review.countedTab', {title: t(`review.tabs.${key}`), count})
        : t(`review.tabs.${key}`),
  }));

  return (
    <Screen>
      <Header
        title={t('review.title')}
        subtitle={event.name}
        right={
          tab === 'photos' &&
          queue.waitingCount > 0 && (
            <ApproveAllButton eventId={event.id} queue={queue} />
          )
        }
      />
      <TabStrip
        tabs={tabs}
        navigationState={{
          index: tabs.findIndex(({key}) => key === tab),
          routes: tabs,
        }}
        onChange={onTabChange}
        // A horizontal swipe belongs to the photo.
        swipeEnabled={false}
        renderTab={key =>
          key === 'photos' ? (
            <WaitingPhotos event={event} queue={queue} />
          ) : (
            <RemovalRequests event={event} query={requests} />
          )
        }
      />
    </Screen>
  );
};

export default ReviewTabs;
