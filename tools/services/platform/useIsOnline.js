import {useSyncExternalStore} from 'react';

import {useServices} from '../ServicesProvider';

export const useIsOnline = () => {
  const {network} = useServices();
  return useSyncExternalStore(network.subscribe, network.isOnline);
};
