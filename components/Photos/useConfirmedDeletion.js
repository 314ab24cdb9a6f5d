import {useTranslation} from 'react-i18next';

import {useDeletePhotos} from '../../tools/api/photos';
import {useConfirm, useErrorToast, useToast} from '../common';

/** `deletePhotos(photoIds)` asks first and resolves to whether it deleted. */
export const useConfirmedDeletion = eventId => {
  const {t} = useTranslation('events');
  const confirm = useConfirm();
  const showToast = useToast();
  const showError = useErrorToast();
  const deletion = useDeletePhotos(eventId);

  const deletePhotos = async photoIds => {
    const count = photoIds.length;
    const isConfirmed = await confirm({
      title: t('photo.deleteTitle', {count}),
      message: t('photo.deleteMessage', {count}),
      confirmLabel: t('common:actions.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) {
      return false;
    }
    try {
      await deletion.mutateAsync(photoIds);
      showToast(t('photo.deleted', {count}));
      return true;
    } catch (error) {
      showError(error);
      return false;
    }
  };

  return {deletePhotos, isDeleting: deletion.isPending};
};
