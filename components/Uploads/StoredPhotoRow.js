import {Image} from 'expo-image';
import {memo, useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {spacing} from '../../constants/theme';
import {useErrorMessage} from '../../tools/i18n/useErrorMessage';
import {useFormat} from '../../tools/i18n/useFormat';
import {
  useUploadProgress,
  useUploadQueue,
  useUploadStatus,
} from '../../tools/stores/UploadsProvider';
import {Stage} from '../../tools/uploads/photoRecord';
import {IconButton, ProgressBar} from '../common';
import PhotoRow from './PhotoRow';
import {useDiscardPhotos} from './useDiscardPhotos';

/** Returns the key, under `reasons`, of what an unhalted photo is waiting for. */
const getWaitReason = (photo, isSending, queueStatus) => {
  const isOriginalDue = photo.stage === Stage.PROXY_SENT;
  if (isSending) {
    return isOriginalDue ? 'sendingOriginal' : 'sending';
  }
  if (photo.status === 'processing') {
    return 'processing';
  }
  if (queueStatus.mode === 'offline') {
    return 'offlineMode';
  }
  if (!queueStatus.isOnline) {
    return 'noConnection';
  }
  if (photo.isAwaitingRetry) {
    return 'retrying';
  }
  if (isOriginalDue) {
    return queueStatus.areOriginalsHeld ? 'originalNeedsWifi' : 'originalDue';
  }
  if (photo.status === 'captured') {
    return 'noCredits';
  }
  const needsWifi = queueStatus.areOriginalsHeld && !photo.canProxy;
  return needsWifi ? 'needsWifi' : 'queued';
};

/** A photo that the phone still holds. */
const StoredPhotoRow = ({photo}) => {
  const {id, fileName, thumbnailUri, isHalted, isHidden} = photo;
  const {t} = useTranslation('uploads');
  const {formatBytes, formatDateTime} = useFormat();
  const getErrorMessage = useErrorMessage();
  const discardPhotos = useDiscardPhotos();
  const queue = useUploadQueue();
  const queueStatus = useUploadStatus();
  const progress = useUploadProgress(id);

  useEffect(() => queue.requestThumbnail(id), [queue, id]);

  const isSending = progress !== null || photo.status === 'uploading';
  const reason = isHalted
    ? getErrorMessage({code: photo.error})
    : t(`reasons.${getWaitReason(photo, isSending, queueStatus)}`);
  const details = [
    photo.takenAt && formatDateTime(photo.takenAt),
    formatBytes(photo.byteCount),
  ];

  return (
    <PhotoRow
      status={photo.status}
      title={fileName}
      reason={reason}
      detail={details.filter(Boolean).join(' · ')}
      image={
        thumbnailUri && (
          <Image
            source={{uri: thumbnailUri}}
            cachePolicy="memory"
            style={StyleSheet.absoluteFill}
          />
        )
      }
      actions={
        <>
          {photo.canRetry && (
            <IconButton
              icon="refresh"
              color="accent"
              label={t('actions.retry', {fileName})}
              onPress={() => queue.retry(id)}
            />
          )}
          {isHalted ? (
            <IconButton
              icon="trash-outline"
              color="textMuted"
              label={t('actions.discard', {fileName})}
              onPress={() => discardPhotos([id])}
            />
          ) : (
            <IconButton
              icon={isHidden ? 'eye-off' : 'eye-outline'}
              color={isHidden ? 'warning' : 'textMuted'}
              label={t(isHidden ? 'actions.unhide' : 'actions.hide', {
                fileName,
              })}
              onPress={() => queue.setHidden(id, !isHidden)}
            />
          )}
        </>
      }>
      {isSending && (
        <ProgressBar
          label={fileName}
          progress={progress ?? 0}
          style={styles.progress}
        />
      )}
    </PhotoRow>
  );
};

const styles = StyleSheet.create({
  progress: {marginVertical: spacing.xs, marginRight: spacing.xs},
});

export default memo(StoredPhotoRow);
