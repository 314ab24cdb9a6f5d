import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {radii, scaleSize, sizes, spacing} from '../../constants/theme';
import {useErrorMessage} from '../../tools/i18n/useErrorMessage';
import {
  useUploadProgress,
  useUploadQueue,
} from '../../tools/stores/UploadsProvider';
import {
  Banner,
  Card,
  Icon,
  Pill,
  ProgressBar,
  Text,
  Touchable,
  useErrorToast,
} from '../common';
import LocalThumbnail from './LocalThumbnail';
import {useToggleHidden} from './useToggleHidden';

const PhotoStatus = ({photo}) => {
  const {t} = useTranslation('camera');
  const progress = useUploadProgress(photo.id);
  const isUploading = photo.status === 'uploading' && progress !== null;
  const status = isUploading
    ? `${Math.floor(progress * 100)}%`
    : t(`uploads:status.${photo.status}`);
  const label = `${photo.fileName.replace(/\.\w+$/, '')} · ${status}`;

  return (
    <>
      <View style={styles.statusRow}>
        <Pill
          isOverPhoto
          icon={isUploading ? 'cloud-upload-outline' : undefined}
          label={label}
          style={styles.pill}
        />
        {photo.isHidden && (
          <Pill
            isOverPhoto
            tone="warning"
            icon="eye-off"
            label={t('photo.isHidden')}
          />
        )}
      </View>
      {isUploading && (
        <ProgressBar
          progress={progress}
          label={label}
          style={styles.progress}
        />
      )}
    </>
  );
};

const PhotoFailure = ({photo}) => {
  const {t} = useTranslation();
  const queue = useUploadQueue();
  const getErrorMessage = useErrorMessage();
  const showError = useErrorToast();
  const retry = () => queue.retry(photo.id).catch(showError);
  return (
    <Banner
      tone="danger"
      message={getErrorMessage(photo.error)}
      actionLabel={t('actions.retry')}
      onAction={photo.canRetry ? retry : undefined}
      style={styles.failure}
    />
  );
};

/** The latest photo, or the selected one when `onShowLatest` is given. */
const FeaturedPhoto = ({photo, onShowLatest}) => {
  const {t} = useTranslation('camera');
  const toggleHidden = useToggleHidden();

  if (!photo) {
    return (
      <Card hasGradient style={[styles.frame, styles.empty]}>
        <Icon name="aperture-outline" size={scaleSize(44)} color="accentSoft" />
        <Text variant="header" align="center">
          {t('shoot.emptyTitle')}
        </Text>
        <Text color="textMuted" align="center">
          {t('shoot.emptyMessage')}
        </Text>
      </Card>
    );
  }
  const action = photo.isHidden ? 'show' : 'hide';
  return (
    <>
      <View style={styles.frame}>
        <LocalThumbnail photo={photo} isUncropped />
        <PhotoStatus photo={photo} />
        {onShowLatest && (
          <Touchable onPress={onShowLatest} style={styles.overlayButton}>
            <Pill
              isOverPhoto
              icon="arrow-undo"
              label={t('photo.showLatest')}
              style={styles.buttonPill}
            />
          </Touchable>
        )}
        <Touchable
          aria-label={t(`photo.${action}Label`)}
          onPress={() => toggleHidden(photo)}
          style={[styles.overlayButton, styles.hideButton]}>
          <Pill
            isOverPhoto
            icon={photo.isHidden ? 'eye' : 'eye-off'}
            label={t(`photo.${action}`)}
            style={styles.buttonPill}
          />
        </Touchable>
      </View>
      {photo.status === 'failed' && <PhotoFailure photo={photo} />}
    </>
  );
};

const styles = StyleSheet.create({
  frame: {aspectRatio: 3 / 2, borderRadius: radii.card, overflow: 'hidden'},
  empty: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.xxl,
  },
  statusRow: {
    position: 'absolute',
    left: spacing.md,
    right: spacing.md,
    bottom: spacing.md,
    flexDirection: 'row',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  pill: {flexShrink: 1},
  progress: {position: 'absolute', left: 0, right: 0, bottom: 0},
  overlayButton: {position: 'absolute', padding: spacing.sm},
  hideButton: {right: 0},
  buttonPill: {
    minHeight: sizes.touchTarget - 2 * spacing.sm,
    paddingHorizontal: spacing.md,
  },
  failure: {marginTop: spacing.sm},
});

export default FeaturedPhoto;
