import {useTranslation} from 'react-i18next';

import {useDeleteEvent} from '../../tools/api/events';
import {useIsShooting} from '../../tools/events/useIsShooting';
import {useCameraSession} from '../../tools/stores/CameraSessionProvider';
import {Button, useConfirm, useErrorToast, useToast} from '../common';

const DeleteEventButton = ({event, onDeleted}) => {
  const {t} = useTranslation('events');
  const confirm = useConfirm();
  const showToast = useToast();
  const showError = useErrorToast();
  const deletion = useDeleteEvent(event.id);
  const isShooting = useIsShooting(event.id);
  const endSession = useCameraSession(state => state.endSession);

  const deleteEvent = async () => {
    await deletion.mutateAsync();
    showToast(t('editor.deleted'));
    onDeleted();
    if (isShooting) {
      await endSession();
    }
  };

  const handlePress = async () => {
    const lossMessage =
      event.photoCount > 0
        ? t('editor.deleteMessage', {count: event.photoCount})
        : t('editor.deleteEmptyMessage');
    const isConfirmed = await confirm({
      title: t('editor.deleteTitle', {name: event.name}),
      message: isShooting
        ? `${t('editor.deleteEndsSession')}\n\n${lossMessage}`
        : lossMessage,
      confirmLabel: t('common:actions.delete'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await deleteEvent().catch(showError);
    }
  };

  return (
    <Button
      variant="danger"
      icon="trash-outline"
      title={t('editor.delete')}
      isLoading={deletion.isPending}
      onPress={handlePress}
    />
  );
};

export default DeleteEventButton;
