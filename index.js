import {registerRootComponent} from 'expo';

import App from './App';
import {createAccountServices} from './tools/services/account';
import {createCameraServices} from './tools/services/camera';
import {combineServices} from './tools/services/combineServices';
import {getApiBaseUrl} from './tools/services/getApiBaseUrl';
import {createMediaServices} from './tools/services/media';
import {createNotificationsServices} from './tools/services/notifications';
import {createPlatformServices} from './tools/services/platform';
import {createUploadsServices} from './tools/services/uploads';

const services = combineServices({apiBaseUrl: getApiBaseUrl()}, [
  createPlatformServices,
  createMediaServices,
  createCameraServices,
  createUploadsServices,
  createAccountServices,
  createNotificationsServices,
]);

const Root = () => <App services={services} />;

registerRootComponent(Root);
