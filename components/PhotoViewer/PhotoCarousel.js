import {useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {colors, spacing} from '../../constants/theme';
import {useEvent} from '../../tools/api/events';
import {isAwaitingReview} from '../../tools/api/photoList';
import {useFormat} from '../../tools/i18n/useFormat';
import {
  Header,
  IconButton,
  Pill,
  Row,
  Screen,
  SegmentedControl,
} from '../common';
import PhotoActions from './PhotoActions';
import PhotoDetailsSheet from './PhotoDetailsSheet';
import PhotoPager from './PhotoPager';

const RENDITIONS = ['original_preview', 'graded'];

/** The viewer for a non-empty list of `photos`. */
const PhotoCarousel = ({photos, initialPhotoId, onEndReached}) => {
  const {t} = useTranslation('events');
  const {formatDateTime} = useFormat();
  const pagerRef = useRef(null);
  const [requestedIndex, setIndex] = useState(() =>
    Math.max(
      0,
      photos.findIndex(photo => photo.id === initialPhotoId),
    ),
  );
  const [rendition, setRendition] = useState('graded');
  const [areDetailsOpen, setAreDetailsOpen] = useState(false);
  const [areControlsHidden, setAreControlsHidden] = useState(false);
  // Deleting the last photo leaves the index past the end.
  const index = Math.min(requestedIndex, photos.length - 1);
  const photo = photos[index];
  const event = useEvent(photo.eventId).data;
  const isFullscreen = areControlsHidden && photo.status === 'ready';
  const isCover = event?.coverPhotoId === photo.id;

  const footer = (
    <Row style={styles.footer}>
      <Row style={[styles.footerGroup, styles.controls]}>
        <IconButton
          icon="chevron-back"
          label={t('viewer.previous')}
          disabled={index === 0}
          onPress={() => pagerRef.current.scrollToIndex(index - 1)}
        />
        <SegmentedControl
          label={t('viewer.version')}
          options={RENDITIONS.map(value => ({
            value,
            label: t(`viewer.${value}`),
          }))}
          value={rendition}
          onChange={setRendition}
          style={styles.toggle}
        />
        <IconButton
          icon="chevron-forward"
          label={t('viewer.next')}
          disabled={index === photos.length - 1}
          onPress={() => pagerRef.current.scrollToIndex(index + 1)}
        />
      </Row>
      <PhotoActions
        photo={photo}
        isCover={isCover}
        style={styles.footerGroup}
        onShowDetails={() => setAreDetailsOpen(true)}
      />
    </Row>
  );

  return (
    <Screen footer={!isFullscreen && footer} style={styles.screen}>
      {!isFullscreen && (
        <Header
          leading="close"
          title={photo.fileName}
          subtitle={formatDateTime(photo.takenAt, event?.timeZone)}
        />
      )}
      <PhotoPager
        ref={pagerRef}
        photos={photos}
        index={index}
        rendition={rendition}
        onIndexChange={setIndex}
        onEndReached={onEndReached}
        onPress={() => setAreControlsHidden(isHidden => !isHidden)}
        onLoadError={() => setAreControlsHidden(false)}
      />
      <Row aria-live="polite" style={styles.badges}>
        {photo.isHidden && (
          <Pill tone="warning" icon="eye-off" label={t('photo.hidden')} />
        )}
        {isAwaitingReview(photo) && (
          <Pill
            tone="warning"
            icon="time-outline"
            label={t('photo.awaitingReview')}
          />
        )}
        {isCover && (
          <Pill tone="accent" icon="star" label={t('viewer.cover')} />
        )}
      </Row>
      <PhotoDetailsSheet
        photo={photo}
        timeZone={event?.timeZone}
        isVisible={areDetailsOpen}
        onClose={() => setAreDetailsOpen(false)}
      />
    </Screen>
  );
};

const styles = StyleSheet.create({
  screen: {backgroundColor: colors.black},
  // The two groups share one line where the screen is wide enough.
  footer: {flexWrap: 'wrap', gap: spacing.md},
  footerGroup: {flexGrow: 1, flexShrink: 1, flexBasis: 320},
  controls: {justifyContent: 'center'},
  toggle: {flex: 1, maxWidth: 280},
  badges: {
    position: 'absolute',
    bottom: spacing.sm,
    alignSelf: 'center',
    pointerEvents: 'none',
  },
});

export default PhotoCarousel;
