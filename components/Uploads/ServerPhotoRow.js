import {useTranslation} from 'react-i18next';

import {useResolveFailedPhotos} from '../../tools/api/uploads';
import {useErrorMessage} from '../../tools/i18n/useErrorMessage';
import {useFormat} from '../../tools/i18n/useFormat';
import {IconButton, useConfirm, useErrorToast} from '../common';
import PhotoRow from './PhotoRow';

/** A processing or failed photo that came by FTP or from another phone. */
const ServerPhotoRow = ({photo}) => {
  const {fileName, status} = photo;
  const {t} = useTranslation('uploads');
  const {formatDateTime} = useFormat();
  const getErrorMessage = useErrorMessage();
  const confirm = useConfirm();
  const onError = useErrorToast();
  const {mutate, isPending} = useResolveFailedPhotos();
  const isFailed = status === 'failed';

  const resolvePhoto = action =>
    mutate({photoIds: [photo.id], action}, {onError});

  const deletePhoto = async () => {
    const isConfirmed = await confirm({
      title: t('deletePhoto.title'),
      message: t('deletePhoto.message', {fileName}),
      confirmLabel: t('common:actions.delete'),
      isDestructive: true,
    });
    if (isConfirmed) {
      resolvePhoto('delete');
    }
  };

  return (
    <PhotoRow
      status={status}
      title={fileName}
      reason={
        isFailed
          ? getErrorMessage({code: photo.error ?? 'render_failed'})
          : t('reasons.processing')
      }
      detail={formatDateTime(photo.takenAt)}
      actions={
        isFailed && (
          <>
            <IconButton
              icon="refresh"
              color="accent"
              disabled={isPending}
              label={t('actions.retry', {fileName})}
              onPress={() => resolvePhoto('retry')}
            />
            <IconButton
              icon="trash-outline"
              color="textMuted"
              disabled={isPending}
              label={t('actions.delete', {fileName})}
              onPress={deletePhoto}
            />
          </>
        )
      }
    />
  );
};

export default ServerPhotoRow;
