import {useSyncExternalStore} from 'react';
import {AppState} from 'react-native';

const subscribe = listener => {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
};

const isAppActive = () => AppState.currentState !== 'background';

/** False while the app is in the background or the screen is locked. */
export const useIsAppActive = () =>
  useSyncExternalStore(subscribe, isAppActive);
