import {useNavigation, usePreventRemove} from '@react-navigation/native';
import {useRef} from 'react';
import {useTranslation} from 'react-i18next';

import {useConfirm} from '../../tools/stores/FeedbackProvider';

/**
 * Asks before the screen closes while `isDirty`. Returns `allowLeaving`; call
 * it after a save or delete, before navigating away.
 */
export const useUnsavedChangesGuard = isDirty => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const isLeavingAllowed = useRef(false);

  usePreventRemove(isDirty, async ({data}) => {
    const shouldLeave =
      isLeavingAllowed.current ||
      (await confirm({
        title: t('unsavedChanges.title'),
        message: t('unsavedChanges.message'),
        confirmLabel: t('unsavedChanges.discard'),
        cancelLabel: t('unsavedChanges.keepEditing'),
        isDestructive: true,
      }));
    if (shouldLeave) {
      navigation.dispatch(data.action);
    }
  });

  return () => {
    isLeavingAllowed.current = true;
  };
};
