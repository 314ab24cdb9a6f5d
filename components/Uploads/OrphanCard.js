import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {spacing} from '../../constants/theme';
import {useUploadQueue} from '../../tools/stores/UploadsProvider';
import {Button, Card, Row, Sheet, Text, useToast} from '../common';
import EventChoices from './EventChoices';
import {useDiscardPhotos} from './useDiscardPhotos';

/** Offers to move or discard `photos`, which belong to one deleted event. */
const OrphanCard = ({photos}) => {
  const {t} = useTranslation('uploads');
  const queue = useUploadQueue();
  const showToast = useToast();
  const discardPhotos = useDiscardPhotos();
  const [isChoosing, setIsChoosing] = useState(false);
  const ids = photos.map(photo => photo.id);
  const count = ids.length;

  const movePhotos = async event => {
    setIsChoosing(false);
    await queue.movePhotos(ids, event.id);
    showToast(t('orphans.moved', {count, eventName: event.name}));
  };

  return (
    <Card hasGradient style={styles.card}>
      <Text role="heading" variant="rowTitle">
        {t('banners.orphans.title', {count})}
      </Text>
      <Text color="textSecondary">{t('orphans.message')}</Text>
      <Row style={styles.buttons}>
        <Button
          variant="secondary"
          icon="arrow-redo-outline"
          title={t('orphans.move')}
          onPress={() => setIsChoosing(true)}
          style={styles.button}
        />
        <Button
          variant="danger"
          icon="trash-outline"
          title={t('orphans.discard')}
          onPress={() => discardPhotos(ids)}
          style={styles.button}
        />
      </Row>
      <Sheet
        isVisible={isChoosing}
        title={t('orphans.chooseEvent')}
        onClose={() => setIsChoosing(false)}>
        <EventChoices excludedId={photos[0].eventId} onChoose={movePhotos} />
      </Sheet>
    </Card>
  );
};

const styles = StyleSheet.create({
  card: {gap: spacing.xs},
  buttons: {marginTop: spacing.sm},
  button: {flexGrow: 1, flexShrink: 1},
});

export default OrphanCard;
