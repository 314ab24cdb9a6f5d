import {useNavigation} from '@react-navigation/native';

import {openTab} from '../../tools/navigation';
import {useCameraSession} from '../../tools/stores/CameraSessionProvider';

/** `openShoot` returns to the event's running session, or starts connecting. */
export const useOpenShoot = eventId => {
  const navigation = useNavigation();
  const isShooting = useCameraSession(
    state => state.session?.eventId === eventId,
  );
  const openShoot = () =>
    isShooting
      ? openTab('Shoot')
      : navigation.navigate('ConnectCamera', {eventId});
  return {isShooting, openShoot};
};
