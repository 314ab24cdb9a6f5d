import NetInfo from '@react-native-community/netinfo';

/**
 * Online means that the API answers: a camera's WiFi is connected but has no
 * route to the internet. The state is online until the first probe ends.
 */
export const createNetwork = apiBaseUrl => {
  const listeners = new Set();
  let isOnline = true;
  let isWifi = false;

  const updateState = (isNowOnline, isNowWifi) => {
    if (isNowOnline !== isOnline || isNowWifi !== isWifi) {
      isOnline = isNowOnline;
      isWifi = isNowWifi;
      listeners.forEach(listener => listener(isOnline));
    }
  };

  // On Android, NetInfo overwrites isInternetReachable with the system's own
  // value at each native event, and does not report an unchanged probe result.
  const handleProbeResponse = async ({status}) => {
    updateState(status === 204, isWifi);
    return isOnline;
  };

  NetInfo.configure({
    reachabilityUrl: `${apiBaseUrl}/health/live`,
    reachabilityMethod: 'GET',
    reachabilityTest: handleProbeResponse,
    reachabilityLongTimeout: 30_000,
    useNativeReachability: false,
  });
  NetInfo.addEventListener(({isInternetReachable, type}) =>
    updateState(
      // Only a response from the API sets isOnline to true.
      isOnline && isInternetReachable !== false,
      type === 'wifi' || type === 'ethernet',
    ),
  );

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
