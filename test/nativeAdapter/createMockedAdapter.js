import {AppRegistry, PermissionsAndroid} from 'react-native';

import {createAndroidAdapter} from '../../modules/camera-link/adapters/createAndroidAdapter';
import {createIosAdapter} from '../../modules/camera-link/adapters/createIosAdapter';
import {createNativeModuleMocks} from './createNativeModuleMocks';

jest.mock('react-native', () => ({
  AppRegistry: {registerHeadlessTask: jest.fn()},
  PermissionsAndroid: {RESULTS: {GRANTED: 'granted'}, request: jest.fn()},
}));

const ADAPTER_FACTORIES = {
  android: createAndroidAdapter,
  ios: createIosAdapter,
};

/** Returns the adapter's members, each mocked module by name, and the headless tasks by key. */
export const createMockedAdapter = platform => {
  const {mocks, requireModule} = createNativeModuleMocks(platform);
  const headlessTasks = {};
  AppRegistry.registerHeadlessTask.mockImplementation((taskKey, getTask) => {
    headlessTasks[taskKey] = getTask();
  });
  const adapter = ADAPTER_FACTORIES[platform](requireModule);
  return {...adapter, ...mocks, PermissionsAndroid, headlessTasks};
};
