import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {spacing} from '../../constants/theme';
import {useChangeSelection} from '../../tools/api/photos';
import {Button, Row, useErrorToast, useToast} from '../common';
import {useConfirmedDeletion} from './useConfirmedDeletion';

const VISIBILITY_ACTIONS = {
  hide: {icon: 'eye-off-outline', toastKey: 'control:hidden'},
  unhide: {icon: 'eye-outline', toastKey: 'control:unhidden'},
};

const VisibilityButton = ({eventId, action, photos, onDone}) => {
  const {t} = useTranslation('events');
  const showToast = useToast();
  const showError = useErrorToast();
  const change = useChangeSelection(eventId, action);
  const {icon, toastKey} = VISIBILITY_ACTIONS[action];

  const changePhotos = async () => {
    await change.mutateAsync(photos.map(photo => photo.id));
    showToast(t(toastKey, {count: photos.length}));
    onDone();
  };

  return (
    <Button
      variant="secondary"
      icon={icon}
      title={t(`viewer.${action}`)}
      disabled={photos.length === 0}
      isLoading={change.isPending}
      onPress={() => changePhotos().catch(showError)}
      style={styles.button}
    />
  );
};

/** Hides, unhides or deletes the selected `photos`, then calls `onDone`. */
const SelectionActions = ({eventId, photos, onDone}) => {
  const {t} = useTranslation('events');
  const {deletePhotos, isDeleting} = useConfirmedDeletion(eventId);

  const deleteSelection = async () => {
    if (await deletePhotos(photos.map(photo => photo.id))) {
      onDone();
    }
  };

  return (
    <Row style={styles.row}>
      <VisibilityButton
        eventId={eventId}
        action="hide"
        photos={photos.filter(photo => !photo.isHidden)}
        onDone={onDone}
      />
      <VisibilityButton
        eventId={eventId}
        action="unhide"
        photos={photos.filter(photo => photo.isHidden)}
        onDone={onDone}
      />
      <Button
        variant="danger"
        icon="trash-outline"
        title={t('common:actions.delete')}
        aria-label={t('gallery.deleteSelection')}
        disabled={photos.length === 0}
        isLoading={isDeleting}
        onPress={deleteSelection}
        style={styles.button}
      />
    </Row>
  );
};

const styles = StyleSheet.create({
  row: {flexWrap: 'wrap'},
  button: {flexGrow: 1, paddingHorizontal: spacing.sm},
});

export default SelectionActions;
