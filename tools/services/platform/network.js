import NetInfo from '@react-native-community/netinfo';

/**
 * Online means that the API answers: a camera's WiFi is connected but has no
 * route to the internet. The state is online until the first probe ends.
 */
export const createNetwork = apiBaseUrl => {
  const listeners = new Set();
  let isOnline = true;
  let isWifi = false;

  NetInfo.configure({
    reachabilityUrl: `${apiBaseUrl}/health/live`,
    reachabilityMethod: 'GET',
    reachabilityTest: async response => response.status === 204,
    reachabilityLongTimeout: 30_000,
    useNativeReachability: false,
  });
  NetInfo.addEventListener(state => {
    // isInternetReachable is null while a probe is in progress.
    const isNowOnline = state.isInternetReachable ?? isOnline;
    const isNowWifi = state.type === 'wifi' || state.type === 'ethernet';
    if (isNowOnline !== isOnline || isNowWifi !== isWifi) {
      isOnline = isNowOnline;
      isWifi = isNowWifi;
      listeners.forEach(listener => listener(isOnline));
    }
  });

  return {
    isOnline: () => isOnline,
    isWifi: () => isWifi,
    /** Calls `listener(isOnline)` when isOnline or isWifi changes. */
    subscribe: listener => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    /** Probes now, for example after a request failed without a response. */
    refresh: () => NetInfo.refresh(),
  };
};
