/**
 * The tests in this directory run each library's own JavaScript, once as Android and once as iOS.
 * Only the native modules beneath it are replaced: by jest-expo, and here where a test needs
 * their results or jest-expo has none.
 */
import {NativeModules} from 'react-native';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

// jest-expo imitates Expo Go, whereas the app runs only as its own build.
jest.mock('expo', () => ({
  ...jest.requireActual('expo'),
  isRunningInExpoGo: () => false,
  registerRootComponent: jest.fn(),
}));

// The native mock of expo-crypto returns no digests and no random values.
jest.mock('expo-crypto', () => {
  const {createHash, randomUUID, webcrypto} = require('node:crypto');
  return {
    ...jest.requireActual('expo-crypto'),
    digest: (algorithm, bytes) => webcrypto.subtle.digest(algorithm, bytes),
    digestStringAsync: async (algorithm, text, {encoding}) =>
      createHash(algorithm).update(text).digest(encoding),
    getRandomValues: array => webcrypto.getRandomValues(array),
    randomUUID,
  };
});

const mockFunctions = (...names) =>
  Object.fromEntries(names.map(name => [name, jest.fn(async () => {})]));

/** `emit` calls the latest listener of an event, so that earlier tests' services stay idle. */
const createEmitter = () => {
  const listenersByEvent = new Map();
  return {
    addListener: (eventName, listener) => {
      listenersByEvent.set(eventName, listener);
      return {remove: () => listenersByEvent.delete(eventName)};
    },
    removeListeners: () => {},
    emit: (eventName, body) => listenersByEvent.get(eventName)(body),
  };
};

class NativeAsset {
  static create = jest.fn();
  getId() {}
}

class NativeClass {
  release() {}
}

export const expoModules = {
  CameraBackground: createEmitter(),
  CameraNetwork: {},
  CameraUsb: {},
  ExpoBrightness: mockFunctions(
    'getBrightnessAsync',
    'restoreSystemBrightnessAsync',
    'setBrightnessAsync',
  ),
  ExpoHaptics: mockFunctions('notificationAsync', 'selectionAsync'),
  ExpoIap: {
    ...createEmitter(),
    ...mockFunctions(
      'consumePurchaseAndroid',
      'fetchProducts',
      'finishTransaction',
      'getAvailableItems',
      'getPendingTransactionsIOS',
      'initConnection',
      'requestPurchase',
    ),
  },
  ExpoImageManipulator: {manipulate: jest.fn()},
  ExpoKeepAwake: mockFunctions('activate', 'deactivate'),
  ExpoMediaLibraryNext: {
    Album: NativeClass,
    Asset: NativeAsset,
    Query: NativeClass,
    ...mockFunctions('requestPermissionsAsync'),
  },
  ExponentImagePicker: mockFunctions('launchImageLibraryAsync'),
  ExpoNotificationChannelGroupManager: {},
  ExpoNotificationChannelManager: mockFunctions('setNotificationChannelAsync'),
  ExpoNotificationPermissionsModule: mockFunctions(
    'getPermissionsAsync',
    'requestPermissionsAsync',
  ),
  ExpoNotificationScheduler: mockFunctions('scheduleNotificationAsync'),
  ExpoNotificationsEmitter: {
    ...createEmitter(),
    clearLastNotificationResponse: jest.fn(),
    getLastNotificationResponse: jest.fn(),
  },
  ExpoScreenOrientation: mockFunctions('lockAsync'),
  ExpoSecureStore: {
    AFTER_FIRST_UNLOCK: 7,
    ...mockFunctions(
      'deleteValueWithKeyAsync',
      'getValueWithKeyAsync',
      'setValueWithKeyAsync',
    ),
  },
  ExpoWebBrowser: mockFunctions('openAuthSessionAsync', 'openBrowserAsync'),
};

Object.assign(globalThis.expo.modules, expoModules);

NativeModules.RNCNetInfo.getCurrentState.mockResolvedValue({
  type: 'none',
  isConnected: false,
});
NativeModules.RNCDatePicker = {};
NativeModules.RNCMaterialDatePicker = {};
NativeModules.RNCMaterialTimePicker = {};
NativeModules.RNCTimePicker = {};
NativeModules.RNViewShot = mockFunctions('captureRef');

beforeEach(() => {
  jest.clearAllMocks();
});
