import {useEffect, useEffectEvent, useRef} from 'react';

import {LinkStatus} from '../../modules/camera-link/src';
import {useApi} from '../api/ApiProvider';
import {isKnownKind, openDestination} from '../notifications/destinations';
import {useNotifier} from '../notifications/useNotifier';
import {useServices} from '../services/ServicesProvider';
import {useAuth, useSignOutListener} from './AuthProvider';
import {useCameraSession} from './CameraSessionProvider';
import {isLinkDown} from './cameraSessionStore';

const useServerMessages = notifier => {
  const {pushService} = useServices();
  const api = useApi();
  const userId = useAuth(state => state.user?.id);

  useEffect(
    () =>
      pushService.onMessage(
        message => isKnownKind(message.kind) && notifier.show(message),
      ),
    [pushService, notifier],
  );

  useEffect(
    () => pushService.register({api, userId}),
    [pushService, api, userId],
  );
};

/** Shows "Camera disconnected" from the end of the link's retries until it is back. */
const useCameraMessages = notifier => {
  const session = useCameraSession(state => state.session);
  const isConnected = useCameraSession(
    state => state.link.status === LinkStatus.CONNECTED,
  );
  const isDown = useCameraSession(state => isLinkDown(state.link));
  // The message about the current connection. Null until the camera connects, and
  // once it is shown, so that a failed reconnection does not repeat it.
  const unsentMessage = useRef(null);

  const handleConnection = useEffectEvent(() => {
    const {eventId, eventName} = session;
    unsentMessage.current = {kind: 'camera_disconnected', eventId, eventName};
    notifier.dismiss(unsentMessage.current);
    // The phone is about to go into a pocket, where the prompt could not be shown.
    notifier.requestPermission();
  });

  const handleDisconnection = useEffectEvent(() => {
    if (unsentMessage.current) {
      notifier.show(unsentMessage.current);
      unsentMessage.current = null;
    }
  });

  const handleSessionEnd = useEffectEvent(({eventId}) => {
    unsentMessage.current = null;
    notifier.dismiss({kind: 'camera_disconnected', eventId});
  });

  useEffect(() => {
    return session ? () => handleSessionEnd(session) : undefined;
  }, [session]);

  useEffect(() => {
    if (session && isConnected) {
      handleConnection();
    } else if (session && isDown) {
      handleDisconnection();
    }
  }, [session, isConnected, isDown]);
};

/** Turns the server's messages and a lost camera into notifications, and handles their taps. */
const NotificationsProvider = ({children}) => {
  const {localNotifications} = useServices();
  const notifier = useNotifier();

  useServerMessages(notifier);
  useCameraMessages(notifier);
  useEffect(
    () => localNotifications.onPress(openDestination),
    [localNotifications],
  );
  useSignOutListener(() => localNotifications.dismissAll());

  return children;
};

export default NotificationsProvider;
