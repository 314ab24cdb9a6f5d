import {useTranslation} from 'react-i18next';

import {isConnectionError} from '../../tools/api/errors';
import {useErrorMessage} from '../../tools/i18n/useErrorMessage';
import EmptyState from './EmptyState';

/** Fills its parent when loading failed and there is no cached data. */
const ErrorState = ({error, onRetry}) => {
  const {t} = useTranslation();
  const getErrorMessage = useErrorMessage();
  return (
    <EmptyState
      icon={
        isConnectionError(error)
          ? 'cloud-offline-outline'
          : 'alert-circle-outline'
      }
      title={t('loadFailed')}
      message={getErrorMessage(error)}
      actionLabel={t('actions.retry')}
      actionIcon="refresh"
      actionVariant="secondary"
      onAction={onRetry}
    />
  );
};

export default ErrorState;
