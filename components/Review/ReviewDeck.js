import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {spacing} from '../../constants/theme';
import {useFormat} from '../../tools/i18n/useFormat';
import {REVIEW_FILTER} from '../../tools/review/useReviewQueue';
import {useServices} from '../../tools/services/ServicesProvider';
import {Button, IconButton, Row, Text} from '../common';
import ReviewCard from './ReviewCard';

const PRELOAD_COUNT = 3;

/** The first photo of a non-empty `queue`, with the buttons that decide it. */
const ReviewDeck = ({event, queue}) => {
  const {t} = useTranslation('control');
  const {formatTime} = useFormat();
  const navigation = useNavigation();
  const {haptics} = useServices();
  // A photo that has not been displayed cannot be approved.
  const [loadedIds, setLoadedIds] = useState(() => new Set());
  const photos = queue.photos.slice(0, 1 + PRELOAD_COUNT);
  const [currentPhoto] = photos;

  const decidePhoto = (photo, decision) => {
    haptics.select();
    queue.decidePhoto(photo, decision);
  };

  const openPhoto = photo =>
    navigation.navigate('PhotoViewer', {
      eventId: event.id,
      filter: REVIEW_FILTER,
      photoId: photo.id,
    });

  return (
    <>
      <View style={styles.cards}>
        {/* The last child is drawn on top. */}
        {[...photos].reverse().map(photo => (
          <ReviewCard
            key={photo.id}
            photo={photo}
            caption={`${photo.fileName} · ${formatTime(photo.takenAt, event.timeZone)}`}
            isCurrent={photo === currentPhoto}
            isLoaded={loadedIds.has(photo.id)}
            onLoad={() => setLoadedIds(ids => new Set(ids).add(photo.id))}
            onDecide={decision => decidePhoto(photo, decision)}
            onOpen={() => openPhoto(photo)}
          />
        ))}
      </View>
      <Text variant="caption" color="textMuted" align="center">
        {t('review.swipeHint')}
      </Text>
      <Row style={styles.buttons}>
        <Button
          variant="danger"
          icon="eye-off-outline"
          title={t('review.hide')}
          onPress={() => decidePhoto(currentPhoto, 'hide')}
          style={styles.decision}
        />
        <IconButton
          icon="arrow-undo-outline"
          label={t('common:actions.undo')}
          disabled={!queue.canUndo}
          onPress={queue.undoDecision}
        />
        <Button
          icon="checkmark"
          title={t('review.approve')}
          disabled={!loadedIds.has(currentPhoto.id)}
          onPress={() => decidePhoto(currentPhoto, 'approve')}
          style={styles.decision}
        />
      </Row>
    </>
  );
};

const styles = StyleSheet.create({
  cards: {flex: 1, minHeight: 220, zIndex: 1},
  buttons: {alignItems: 'center'},
  decision: {flex: 1, minHeight: 56, paddingHorizontal: spacing.sm},
});

export default ReviewDeck;
