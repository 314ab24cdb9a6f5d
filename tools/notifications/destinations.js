import {navigationRef, openTab} from '../navigation';

const openScreen = (routeName, params) =>
  navigationRef.navigate(routeName, params, {pop: true});

/** For each kind of notification, opens the screen where the photographer can act on it. */
const DESTINATIONS = {
  camera_disconnected: () => openTab('Shoot'),
  credits_low: () => openTab('Credits'),
  ftp_photo_refused: eventId => openScreen('Ftp', {eventId}),
  line_quota_exhausted: eventId => openScreen('Line', {eventId, tab: 'stats'}),
  line_send_failed: eventId => openScreen('Line', {eventId, tab: 'history'}),
  removal_requested: eventId =>
    openScreen('Review', {eventId, tab: 'requests'}),
};

/** False for a kind that a newer server added. */
export const isKnownKind = kind => kind in DESTINATIONS;

/** Waits for the navigator, which is not ready when the tap launched the app. */
export const openDestination = ({kind, eventId}) => {
  if (navigationRef.isReady()) {
    DESTINATIONS[kind]?.(eventId);
    return;
  }
  const unsubscribe = navigationRef.addListener('ready', () => {
    unsubscribe();
    DESTINATIONS[kind]?.(eventId);
  });
};
