import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {isConnectionError} from '../../tools/api/errors';
import {useErrorMessage} from '../../tools/i18n/useErrorMessage';
import Banner from './Banner';

/** Shows the translated `error`, or nothing when there is none. */
const ErrorBanner = ({error, onRetry, style}) => {
  const {t} = useTranslation();
  const getErrorMessage = useErrorMessage();
  const [isRetrying, setIsRetrying] = useState(false);
  if (!error) {
    return null;
  }

  const handleRetry = async () => {
    setIsRetrying(true);
    try {
      await onRetry();
    } finally {
      setIsRetrying(false);
    }
  };

  const isOffline = isConnectionError(error);
  return (
    <Banner
      tone={isOffline ? 'warning' : 'danger'}
      icon={isOffline ? 'cloud-offline-outline' : undefined}
      message={getErrorMessage(error)}
      actionLabel={t('actions.retry')}
      onAction={onRetry && handleRetry}
      isActionLoading={isRetrying}
      style={style}
    />
  );
};

export default ErrorBanner;
