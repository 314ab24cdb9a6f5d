import {useNavigation} from '@react-navigation/native';

import {useIsShooting} from '../../tools/events/useIsShooting';
import {openTab} from '../../tools/navigation';

/** `openShoot` returns to the event's running session, or starts connecting. */
export const useOpenShoot = eventId => {
  const navigation = useNavigation();
  const isShooting = useIsShooting(eventId);
  const openShoot = () =>
    isShooting
      ? openTab('Shoot')
      : navigation.navigate('ConnectCamera', {eventId});
  return {isShooting, openShoot};
};
