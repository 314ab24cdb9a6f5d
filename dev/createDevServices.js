import {Platform} from 'react-native';

import {combineServices} from '../tools/services/combineServices';
import {getApiBaseUrl} from '../tools/services/getApiBaseUrl';
import {createAccountServices} from './services/account';
import {createCameraServices} from './services/camera';
import {createNotificationsServices} from './services/notifications';

// Each set is required on demand because it throws on import elsewhere.
const loadBrowserFactories = () => ({
  ...require('./services/platform'),
  ...require('./services/media'),
  ...require('./services/uploads'),
});

const loadDeviceFactories = () => ({
  ...require('../tools/services/platform'),
  ...require('../tools/services/media'),
  ...require('../tools/services/uploads'),
});

/**
 * The camera, billing and push are always stand-ins. A development build uses
 * the device for the rest, and the browser preview uses stand-ins for that too.
 */
export const createDevServices = () => {
  const {createPlatformServices, createMediaServices, createUploadsServices} =
    Platform.OS === 'web' ? loadBrowserFactories() : loadDeviceFactories();

  return combineServices({apiBaseUrl: getApiBaseUrl()}, [
    createPlatformServices,
    createMediaServices,
    createCameraServices,
    createUploadsServices,
    createAccountServices,
    createNotificationsServices,
  ]);
};
