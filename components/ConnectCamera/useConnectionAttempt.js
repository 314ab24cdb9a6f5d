import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';

import {CameraError, ErrorCode} from '../../modules/camera-link/src';
import {openTab} from '../../tools/navigation';
import {useServices} from '../../tools/services/ServicesProvider';
import {useCameraSession} from '../../tools/stores/CameraSessionProvider';
import {useConfirm} from '../common';

/**
 * Connects a camera to `event` and opens Shoot. `attempt` is null or
 * `{request, errorCode}`, where `errorCode` is null while it is in progress.
 */
export const useConnectionAttempt = event => {
  const {t} = useTranslation('camera');
  const {haptics} = useServices();
  const confirm = useConfirm();
  const session = useCameraSession(state => state.session);
  const connect = useCameraSession(state => state.connect);
  const cancelConnect = useCameraSession(state => state.cancelConnect);
  const [attempt, setAttempt] = useState(null);

  useEffect(() => cancelConnect, [cancelConnect]);

  const confirmEventChange = async () =>
    !session ||
    session.eventId === event.id ||
    confirm({
      title: t('connect.changeEvent.title'),
      message: t('connect.changeEvent.message', {
        currentEvent: session.eventName,
        nextEvent: event.name,
      }),
      confirmLabel: t('connect.changeEvent.confirm'),
    });

  const startAttempt = async request => {
    if (!(await confirmEventChange())) {
      return;
    }
    setAttempt({request, errorCode: null});
    try {
      await connect({id: event.id, name: event.name}, request);
      haptics.notify('success');
      openTab('Shoot');
    } catch (error) {
      if (error.code !== ErrorCode.CANCELED) {
        const errorCode =
          error instanceof CameraError ? error.code : 'session_not_saved';
        haptics.notify('error');
        setAttempt({request, errorCode});
      }
    }
  };

  const cancelAttempt = () => {
    cancelConnect();
    setAttempt(null);
  };

  return {attempt, startAttempt, cancelAttempt};
};
