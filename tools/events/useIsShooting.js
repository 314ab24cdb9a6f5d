import {useCameraSession} from '../stores/CameraSessionProvider';

/** Returns whether this phone has a running camera session for `eventId`. */
export const useIsShooting = eventId =>
  useCameraSession(state => state.session?.eventId === eventId);
