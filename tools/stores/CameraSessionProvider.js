import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useStore} from 'zustand';

import {LinkStatus} from '../../modules/camera-link/src';
import {createRequiredContext} from '../createRequiredContext';
import {useServices} from '../services/ServicesProvider';
import {useIsAppActive} from '../useIsAppActive';
import {useAuth, useSignOutListener} from './AuthProvider';
import {createCameraSessionStore, isLinkDown} from './cameraSessionStore';
import {useUploadQueue, useUploadStatus} from './UploadsProvider';

const KEEP_AWAKE_TAG = 'cameraSession';

const [CameraSessionContext, useCameraSessionStore] = createRequiredContext(
  'CameraSessionProvider',
);

/** Selects from the state and actions of cameraSessionStore.js. */
export const useCameraSession = selector =>
  useStore(useCameraSessionStore(), selector);

/** Keeps the screen on, and on Android the app running, from Connect until End session. */
const useForegroundLocks = store => {
  const {t} = useTranslation('camera');
  const {backgroundService, keepAwake} = useServices();
  const isAppActive = useIsAppActive();
  const eventName = useStore(
    store,
    state => state.session?.eventName ?? state.pendingEvent?.name,
  );
  const statusKey = useStore(store, ({link}) => {
    if (isLinkDown(link)) {
      return 'disconnected';
    }
    return link.status === LinkStatus.CONNECTED ? 'connected' : 'connecting';
  });
  const isRunning = eventName !== undefined;

  useEffect(() => {
    if (!isRunning) {
      return undefined;
    }
    keepAwake.activate(KEEP_AWAKE_TAG);
    return () => {
      keepAwake.deactivate(KEEP_AWAKE_TAG);
      backgroundService.stop();
    };
  }, [isRunning, backgroundService, keepAwake]);

  // Android refuses to start the service from the background, so isAppActive repeats the call.
  useEffect(() => {
    if (isRunning) {
      backgroundService.start({
        channelName: t('notification.channel'),
        title: eventName,
        text: t(`notification.${statusKey}`),
      });
    }
  }, [isRunning, isAppActive, eventName, statusKey, backgroundService, t]);
};

/** Vibrates when the link drops, and again when its retries end. */
const useDisconnectVibration = store => {
  const {vibration} = useServices();
  useEffect(
    () =>
      store.subscribe(({link}, {link: previousLink}) => {
        const hasDropped =
          link.status === LinkStatus.RECONNECTING &&
          previousLink.status === LinkStatus.CONNECTED;
        const hasTimedOut =
          link.status === LinkStatus.DISCONNECTED &&
          previousLink.status === LinkStatus.RECONNECTING;
        if (hasDropped || hasTimedOut) {
          vibration.vibrate();
        }
      }),
    [store, vibration],
  );
};

/** Owns the capture session, so that it keeps running on every screen. */
const CameraSessionProvider = ({children}) => {
  const {cameraLink, crashReporter, storage, timers} = useServices();
  const userId = useAuth(state => state.user?.id);
  const queue = useUploadQueue();
  const {isStorageFull} = useUploadStatus();
  const isAppActive = useIsAppActive();
  const [store] = useState(() =>
    createCameraSessionStore({
      cameraLink,
      queue,
      storage,
      timers,
      userId,
      onError: error => crashReporter.report(error),
    }),
  );

  useEffect(() => store.getState().start(), [store]);

  useEffect(() => {
    cameraLink.setPaused(isStorageFull);
  }, [cameraLink, isStorageFull]);

  // iOS suspends a locked app, and the retry period may have elapsed meanwhile.
  useEffect(() => {
    if (isAppActive) {
      store.getState().reconnect();
    }
  }, [store, isAppActive]);

  // After an expired token, the session resumes at the next sign-in.
  useSignOutListener(
    ({reason}) => reason !== 'expired' && store.getState().endSession(),
  );

  useForegroundLocks(store);
  useDisconnectVibration(store);

  return <CameraSessionContext value={store}>{children}</CameraSessionContext>;
};

export default CameraSessionProvider;
