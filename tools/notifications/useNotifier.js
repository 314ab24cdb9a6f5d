import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {AppState} from 'react-native';

import {useServices} from '../services/ServicesProvider';
import {useToast} from '../stores/FeedbackProvider';
import {openDestination} from './destinations';

// A later notification of one kind and event replaces the earlier one.
const getIdentifier = ({kind, eventId}) => `${kind}:${eventId}`;

/**
 * Shows and dismisses messages of `{kind, eventId, eventName}`. Without the
 * permission, a message appears as a toast. The functions never reject.
 */
export const useNotifier = () => {
  const {t} = useTranslation('notifications');
  const {crashReporter, localNotifications} = useServices();
  const showToast = useToast();

  return useMemo(() => {
    const reportError = error => crashReporter.report(error);

    const requestPermission = async () => {
      if (AppState.currentState !== 'background') {
        await localNotifications.requestPermission(t('channel'));
      }
    };

    const show = async ({kind, eventId, eventName}) => {
      const data = {kind, eventId};
      const title = t(`${kind}.title`);
      await requestPermission();
      const isShown = await localNotifications.show({
        identifier: getIdentifier(data),
        title,
        body: t(`${kind}.body`, {event: eventName}),
        data,
      });
      if (!isShown) {
        showToast(title, {
          tone: 'warning',
          actionLabel: t('view'),
          onAction: () => openDestination(data),
        });
      }
    };

    return {
      requestPermission: () => requestPermission().catch(reportError),
      show: message => show(message).catch(reportError),
      dismiss: message =>
        localNotifications.dismiss(getIdentifier(message)).catch(reportError),
    };
  }, [crashReporter, localNotifications, showToast, t]);
};
