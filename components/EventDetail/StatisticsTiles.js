import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';

import {useEventCounts} from '../../tools/stores/UploadsProvider';
import {Banner, Row, SectionLabel, StatTile} from '../common';

const GUEST_COUNTERS = ['guestViewCount', 'faceSearchCount', 'lineSendCount'];

/** Adds the photos on this phone to `statistics`, which may not be loaded. */
const StatisticsTiles = ({eventId, statistics}) => {
  const {t} = useTranslation('events');
  const navigation = useNavigation();
  const onDevice = useEventCounts(eventId);
  const pendingCount = (statistics?.pendingCount ?? 0) + onDevice.pending;
  const failedCount = (statistics?.failedCount ?? 0) + onDevice.failedOnDevice;
  const photoCount =
    statistics &&
    statistics.photoCount + onDevice.pending + onDevice.failedOnDevice;
  const openUploads = filter =>
    navigation.navigate('Uploads', {eventId, filter});

  // The server also counts originals that are waiting on another phone.
  const missingOriginalCount = Math.max(
    statistics?.missingOriginalCount ?? 0,
    onDevice.unsentOriginals,
  );

  return (
    <>
      <SectionLabel>{t('overview.photos')}</SectionLabel>
      <Row>
        <StatTile label={t('overview.photos')} value={photoCount} />
        <StatTile
          label={t('overview.uploaded')}
          value={statistics?.uploadedCount}
        />
        <StatTile
          label={t('overview.pending')}
          value={pendingCount}
          color={pendingCount > 0 ? 'warning' : undefined}
          onPress={() => openUploads('pending')}
        />
        <StatTile
          label={t('overview.failed')}
          value={failedCount}
          color={failedCount > 0 ? 'danger' : undefined}
          onPress={() => openUploads('failed')}
        />
      </Row>
      {missingOriginalCount > 0 && (
        <Banner
          tone="accent"
          icon="cloud-upload-outline"
          title={t('overview.missingOriginals', {count: missingOriginalCount})}
          message={t('overview.missingOriginalsMessage')}
        />
      )}
      <SectionLabel>{t('overview.guests')}</SectionLabel>
      <Row>
        {GUEST_COUNTERS.map(name => (
          <StatTile
            key={name}
            label={t(`overview.${name}`)}
            value={statistics?.[name]}
          />
        ))}
      </Row>
    </>
  );
};

export default StatisticsTiles;
