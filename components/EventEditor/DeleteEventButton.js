import {useTranslation} from 'react-i18next';

import {useDeleteEvent} from '../../tools/api/events';
import {Button, useConfirm, useErrorToast, useToast} from '../common';

const DeleteEventButton = ({event, onDeleted}) => {
  const {t} = useTranslation('events');
  const confirm = useConfirm();
  const showToast = useToast();
  const showError = useErrorToast();
  const deletion = useDeleteEvent(event.id);

  const handlePress = async () => {
    const isConfirmed = await confirm({
      title: t('editor.deleteTitle', {name: event.name}),
      message:
        event.photoCount > 0
          ? t('editor.deleteMessage', {count: event.photoCount})
          : t('editor.deleteEmptyMessage'),
      confirmLabel: t('common:actions.delete'),
      isDestructive: true,
    });
    if (isConfirmed) {
      deletion.mutateAsync().then(() => {
        showToast(t('editor.deleted'));
        onDeleted();
      }, showError);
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
