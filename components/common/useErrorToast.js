import {useCallback} from 'react';

import {useErrorMessage} from '../../tools/i18n/useErrorMessage';
import {useToast} from '../../tools/stores/FeedbackProvider';

/** Returns a function that shows an error as a toast; it suits `onError`. */
export const useErrorToast = () => {
  const showToast = useToast();
  const getErrorMessage = useErrorMessage();
  return useCallback(
    error => showToast(getErrorMessage(error), {tone: 'danger'}),
    [showToast, getErrorMessage],
  );
};
