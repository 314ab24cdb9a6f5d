import {ReactNativeZoomableView} from '@openspacelabs/react-native-zoomable-view';
import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {colors} from '../../constants/theme';
import {useApi} from '../../tools/api/ApiProvider';
import {getPhotoSource} from '../../tools/api/photoSource';
import {useResolveFailedPhotos} from '../../tools/api/uploads';
import {useErrorMessage} from '../../tools/i18n/useErrorMessage';
import {EmptyState, LoadingState, PhotoImage, useErrorToast} from '../common';

const MAX_ZOOM = 5;

const ZoomablePhoto = ({
  photo,
  rendition,
  size,
  onPress,
  onLoadError,
  onZoomChange,
}) => {
  const {t} = useTranslation('events');
  const api = useApi();
  // The last rendition that finished loading, and whether it failed.
  const [result, setResult] = useState(null);
  const isLoading = result?.rendition !== rendition;
  const {id, version} = photo;
  const thumbnail = useMemo(
    () => getPhotoSource(api, {id, version}, 'thumbnail'),
    [api, id, version],
  );
  const scale = Math.min(size.width / photo.width, size.height / photo.height);
  const imageSize = {width: photo.width * scale, height: photo.height * scale};

  if (!isLoading && result.hasFailed) {
    return (
      <EmptyState
        icon="cloud-offline-outline"
        title={t('viewer.loadFailed')}
        actionLabel={t('common:actions.retry')}
        actionVariant="secondary"
        onAction={() => setResult(null)}
      />
    );
  }
  return (
    <>
      <ReactNativeZoomableView
        minZoom={1}
        maxZoom={MAX_ZOOM}
        zoomStep={1.5}
        contentWidth={imageSize.width}
        contentHeight={imageSize.height}
        disablePanOnInitialZoom
        visualTouchFeedbackEnabled={false}
        // The pager takes the swipe unless it is disabled by a zoom.
        onShouldBlockNativeResponder={() => false}
        onPanResponderTerminationRequest={(_, __, {zoomLevel}) =>
          zoomLevel <= 1
        }
        onSingleTap={onPress}
        onTransform={({zoomLevel}) => onZoomChange(zoomLevel > 1.01)}>
        <PhotoImage
          accessible
          accessibilityLabel={`${photo.fileName}, ${t(`viewer.${rendition}`)}`}
          photo={photo}
          rendition={rendition}
          placeholder={thumbnail}
          placeholderContentFit="cover"
          allowDownscaling={false}
          onLoad={() => setResult({rendition, hasFailed: false})}
          onError={() => {
            setResult({rendition, hasFailed: true});
            onLoadError();
          }}
          style={[imageSize, styles.image]}
        />
      </ReactNativeZoomableView>
      {isLoading && (
        <View style={styles.spinner}>
          <LoadingState />
        </View>
      )}
    </>
  );
};

const FailedPhoto = ({photo}) => {
  const {t} = useTranslation('events');
  const getErrorMessage = useErrorMessage();
  const onError = useErrorToast();
  const {mutate} = useResolveFailedPhotos();

  return (
    <EmptyState
      icon="alert-circle-outline"
      title={t('viewer.failed')}
      message={getErrorMessage(photo.error)}
      actionLabel={t('common:actions.retry')}
      actionVariant="secondary"
      onAction={() =>
        mutate({photoIds: [photo.id], action: 'retry'}, {onError})
      }
    />
  );
};

/** One page of the viewer: the photo, or the reason why it has no image. */
const PhotoPage = ({photo, size, ...props}) => {
  const {t} = useTranslation('events');

  return (
    <View style={size}>
      {photo.status === 'ready' && (
        <ZoomablePhoto photo={photo} size={size} {...props} />
      )}
      {photo.status === 'processing' && (
        <EmptyState
          icon="hourglass-outline"
          title={t('photo.processing')}
          message={t('viewer.processingMessage')}
        />
      )}
      {photo.status === 'failed' && <FailedPhoto photo={photo} />}
    </View>
  );
};

const styles = StyleSheet.create({
  image: {backgroundColor: colors.transparent},
  spinner: {...StyleSheet.absoluteFill, pointerEvents: 'none'},
});

export default PhotoPage;
