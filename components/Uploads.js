import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList, StyleSheet, View} from 'react-native';

import {spacing} from '../constants/theme';
import {useEvent} from '../tools/api/events';
import {useResolveFailedPhotos} from '../tools/api/uploads';
import {useUploadQueue, useUploadStatus} from '../tools/stores/UploadsProvider';
import {
  Button,
  EmptyState,
  ErrorBanner,
  ErrorState,
  Header,
  LoadingState,
  Screen,
  SegmentedControl,
  useErrorToast,
  useGutter,
} from './common';
import OrphanCard from './Uploads/OrphanCard';
import ServerPhotoRow from './Uploads/ServerPhotoRow';
import StoredPhotoRow from './Uploads/StoredPhotoRow';
import UploadBanners from './Uploads/UploadBanners';
import {useUploadRows} from './Uploads/useUploadRows';

const EMPTY_ICONS = {
  pending: 'cloud-done-outline',
  failed: 'checkmark-done-outline',
};

const renderRow = ({item: {type, photo}}) =>
  type === 'stored' ? (
    <StoredPhotoRow photo={photo} />
  ) : (
    <ServerPhotoRow photo={photo} />
  );

/** The pending and failed photos of one event, or of the whole phone. */
const Uploads = ({route}) => {
  const {eventId, filter: initialFilter = 'pending'} = route.params ?? {};
  const {t} = useTranslation('uploads');
  const gutter = useGutter();
  const onError = useErrorToast();
  const queue = useUploadQueue();
  const {isLoaded, isOnline, loadError} = useUploadStatus();
  const {data: event} = useEvent(eventId);
  const resolution = useResolveFailedPhotos();
  const {orphanGroups, ...lists} = useUploadRows(eventId);
  const [filter, setFilter] = useState(initialFilter);
  const {rows, query} = lists[filter];
  const isFailedList = filter === 'failed';

  const retryAll = () => {
    const photoIds = rows
      .filter(({type}) => type === 'server')
      .map(({photo}) => photo.id);
    queue.retryAll(eventId);
    resolution.mutate({photoIds, action: 'retry'}, {onError});
  };
  const canRetryAll =
    isFailedList &&
    rows.some(({type, photo}) => type === 'server' || photo.canRetry);

  const notices = (
    <View style={styles.notices}>
      <UploadBanners showOffline showOrphans={false} />
      {isOnline && <ErrorBanner error={query.error} onRetry={query.refetch} />}
      {isFailedList &&
        orphanGroups.map(photos => (
          <OrphanCard key={photos[0].eventId} photos={photos} />
        ))}
    </View>
  );
  const renderPlaceholder = () => {
    if (loadError) {
      return (
        <ErrorState
          error={loadError}
          onRetry={() => queue.start().catch(onError)}
        />
      );
    }
    return !isLoaded || query.isLoading ? (
      <LoadingState />
    ) : (
      <EmptyState
        icon={EMPTY_ICONS[filter]}
        title={t(`empty.${filter}.title`)}
        message={t(`empty.${filter}.message`)}
      />
    );
  };

  return (
    <Screen
      footer={
        canRetryAll && (
          <Button
            icon="refresh"
            title={t('actions.retryAll')}
            isLoading={resolution.isPending}
            onPress={retryAll}
          />
        )
      }>
      <Header
        title={t('title')}
        subtitle={eventId ? event?.name : t('settings.storedPhotos')}
      />
      <SegmentedControl
        label={t('title')}
        value={filter}
        onChange={setFilter}
        options={Object.entries(lists).map(([value, list]) => ({
          value,
          label: t(`filters.${value}`, {total: list.rows.length}),
        }))}
        style={{marginHorizontal: gutter}}
      />
      {/* Not FlashList: version 2.0.2 can throw when rows leave during a layout pass. */}
      <FlatList
        key={filter}
        data={rows}
        renderItem={renderRow}
        keyExtractor={({photo}) => photo.id}
        onEndReached={query.loadMore}
        windowSize={5}
        indicatorStyle="white"
        ListHeaderComponent={notices}
        ListEmptyComponent={renderPlaceholder()}
        contentContainerStyle={[styles.list, {paddingHorizontal: gutter}]}
      />
    </Screen>
  );
};

const styles = StyleSheet.create({
  list: {flexGrow: 1},
  notices: {gap: spacing.sm, paddingVertical: spacing.sm},
});

export default Uploads;
