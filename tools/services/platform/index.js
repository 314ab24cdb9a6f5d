import AsyncStorage from '@react-native-async-storage/async-storage';
import DatePicker from '@react-native-community/datetimepicker';
import * as Device from 'expo-device';
import * as Haptics from 'expo-haptics';
import {activateKeepAwakeAsync, deactivateKeepAwake} from 'expo-keep-awake';
import {lockAsync, OrientationLock} from 'expo-screen-orientation';
import * as SecureStore from 'expo-secure-store';

import {linking} from './linking';
import {createNetwork} from './network';

// Uploads continue while the phone is locked, so secrets must stay readable.
const SECURE_OPTIONS = {keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK};

const DEFAULT_ORIENTATION =
  Device.deviceType === Device.DeviceType.TABLET
    ? OrientationLock.DEFAULT
    : OrientationLock.PORTRAIT_UP;

export const createPlatformServices = ({apiBaseUrl}) => ({
  storage: AsyncStorage,
  /** Keys must match /^[\w.-]+$/. */
  secureStorage: {
    getItem: key => SecureStore.getItemAsync(key, SECURE_OPTIONS),
    setItem: (key, value) =>
      SecureStore.setItemAsync(key, value, SECURE_OPTIONS),
    removeItem: key => SecureStore.deleteItemAsync(key, SECURE_OPTIONS),
  },
  network: createNetwork(apiBaseUrl),
  keepAwake: {
    activate: tag => activateKeepAwakeAsync(tag),
    deactivate: tag => deactivateKeepAwake(tag),
  },
  haptics: {
    /** @param {'success' | 'warning' | 'error'} type */
    notify: type => Haptics.notificationAsync(type),
    select: () => Haptics.selectionAsync(),
  },
  orientation: {
    lockLandscape: () => lockAsync(OrientationLock.LANDSCAPE),
    unlock: () => lockAsync(OrientationLock.DEFAULT),
    /** Restores the default: portrait on phones, any orientation on tablets. */
    reset: () => lockAsync(DEFAULT_ORIENTATION),
  },
  linking,
  DatePicker,
});
