import {useTranslation} from 'react-i18next';

import {useUploadQueue} from '../../tools/stores/UploadsProvider';
import {useConfirm} from '../common';

/** Returns a function that deletes halted photos from the phone, after a confirmation. */
export const useDiscardPhotos = () => {
  const {t} = useTranslation('uploads');
  const confirm = useConfirm();
  const queue = useUploadQueue();

  return async ids => {
    const isConfirmed = await confirm({
      title: t('discard.title', {count: ids.length}),
      message: t('discard.message'),
      confirmLabel: t('discard.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await queue.discardPhotos(ids);
    }
  };
};
