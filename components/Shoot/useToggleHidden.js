import {useTranslation} from 'react-i18next';

import {useServices} from '../../tools/services/ServicesProvider';
import {useUploadQueue} from '../../tools/stores/UploadsProvider';
import {useErrorToast, useToast} from '../common';

/** Returns a function that hides a recent photo from guests, or shows it again. Works offline. */
export const useToggleHidden = () => {
  const {t} = useTranslation('camera');
  const {haptics} = useServices();
  const queue = useUploadQueue();
  const showToast = useToast();
  const showError = useErrorToast();

  return async ({id, fileName, isHidden}) => {
    haptics.select();
    try {
      await queue.setHidden(id, !isHidden);
      showToast(t(isHidden ? 'photo.shown' : 'photo.hidden', {fileName}), {
        actionLabel: t('common:actions.undo'),
        onAction: () => queue.setHidden(id, isHidden).catch(showError),
      });
    } catch (error) {
      showError(error);
    }
  };
};
