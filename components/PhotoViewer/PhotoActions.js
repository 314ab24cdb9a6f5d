import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {sizes, spacing} from '../../constants/theme';
import {useUpdateEvent} from '../../tools/api/events';
import {isAwaitingReview} from '../../tools/api/photoList';
import {useUpdatePhoto} from '../../tools/api/photos';
import {Icon, Row, Text, Touchable, useErrorToast} from '../common';
import {useConfirmedDeletion} from '../Photos/useConfirmedDeletion';

const Action = ({icon, label, color = 'textPrimary', ...props}) => (
  <Touchable aria-label={label} style={styles.action} {...props}>
    <Icon name={icon} size={sizes.iconLarge} color={color} />
    <Text variant="tabLabel" color={color} align="center">
      {label}
    </Text>
  </Touchable>
);

const PhotoActions = ({photo, isCover, onShowDetails, style}) => {
  const {t} = useTranslation('events');
  const showError = useErrorToast();
  const photoUpdate = useUpdatePhoto(photo.eventId);
  const eventUpdate = useUpdateEvent(photo.eventId);
  const {deletePhotos, isDeleting} = useConfirmedDeletion(photo.eventId);
  const canBeCover = photo.status === 'ready' && !photo.isHidden;

  const updatePhoto = fields =>
    photoUpdate.mutateAsync({id: photo.id, ...fields}).catch(showError);

  const toggleCover = () =>
    eventUpdate
      .mutateAsync({coverPhotoId: isCover ? null : photo.id})
      .catch(showError);

  return (
    <Row style={style}>
      <Action
        icon={photo.isHidden ? 'eye-outline' : 'eye-off-outline'}
        label={t(photo.isHidden ? 'viewer.unhide' : 'viewer.hide')}
        disabled={photoUpdate.isPending}
        onPress={() => updatePhoto({isHidden: !photo.isHidden})}
      />
      {isAwaitingReview(photo) ? (
        <Action
          icon="checkmark-circle-outline"
          label={t('control:review.approve')}
          color="accent"
          disabled={photoUpdate.isPending}
          onPress={() => updatePhoto({isApproved: true})}
        />
      ) : (
        <Action
          icon={isCover ? 'star' : 'star-outline'}
          label={t(isCover ? 'viewer.removeCover' : 'viewer.setCover')}
          disabled={eventUpdate.isPending || !(canBeCover || isCover)}
          onPress={toggleCover}
        />
      )}
      <Action
        icon="information-circle-outline"
        label={t('viewer.details')}
        onPress={onShowDetails}
      />
      <Action
        icon="trash-outline"
        label={t('common:actions.delete')}
        color="danger"
        disabled={isDeleting}
        onPress={() => deletePhotos([photo.id])}
      />
    </Row>
  );
};

const styles = StyleSheet.create({
  action: {
    flex: 1,
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    gap: spacing.xs,
    paddingTop: spacing.xs,
  },
});

export default PhotoActions;
