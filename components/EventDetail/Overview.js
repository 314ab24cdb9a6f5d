import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';

import {useEventStatistics} from '../../tools/api/events';
import {useFocusedQueryOptions} from '../../tools/api/useFocusedQueryOptions';
import {
  Content,
  ErrorBanner,
  IconButton,
  Screen,
  SectionLabel,
} from '../common';
import UploadBanners from '../Uploads/UploadBanners';
import EventActions from './EventActions';
import EventHeader from './EventHeader';
import EventSettings from './EventSettings';
import LatestPhotos from './LatestPhotos';
import ReviewBanners from './ReviewBanners';
import StatisticsTiles from './StatisticsTiles';
import UploadsChart from './UploadsChart';

const Overview = ({event}) => {
  const {t} = useTranslation('events');
  const navigation = useNavigation();
  const query = useEventStatistics(event.id, useFocusedQueryOptions());
  const statistics = query.data;

  return (
    <Screen>
      <EventHeader
        event={event}
        right={
          <IconButton
            icon="create-outline"
            label={t('editEvent')}
            onPress={() =>
              navigation.navigate('EventEditor', {eventId: event.id})
            }
          />
        }
      />
      <Content onRefresh={query.refetch}>
        <ErrorBanner error={query.error} onRetry={query.refetch} />
        <UploadBanners />
        <ReviewBanners
          eventId={event.id}
          awaitingReviewCount={statistics?.awaitingReviewCount}
        />
        <EventActions eventId={event.id} />
        <StatisticsTiles eventId={event.id} statistics={statistics} />
        {statistics && (
          <>
            <SectionLabel>{t('overview.uploadsPerHour')}</SectionLabel>
            <UploadsChart
              uploadsPerHour={statistics.uploadsPerHour}
              timeZone={event.timeZone}
            />
          </>
        )}
        <LatestPhotos eventId={event.id} />
        <SectionLabel>{t('overview.manage')}</SectionLabel>
        <EventSettings
          event={event}
          awaitingReviewCount={statistics?.awaitingReviewCount}
        />
      </Content>
    </Screen>
  );
};

export default Overview;
