import {act, render, screen, waitFor} from '@testing-library/react-native';

import App from '../../App';
import {navigationRef} from '../../tools/navigation';
import {combineServices} from '../../tools/services/combineServices';
import {TOKEN_KEY, USER_KEY} from '../../tools/stores/authStore';
import {FakeNetwork} from './fakes/FakeNetwork';
import {createAccountServices} from './services/account';
import {createCameraServices} from './services/camera';
import {createMediaServices} from './services/media';
import {createNotificationsServices} from './services/notifications';
import {createPlatformServices} from './services/platform';
import {createUploadsServices} from './services/uploads';
import {getStack} from './stack';

const networks = [];

afterEach(() => networks.splice(0).forEach(network => network.stop()));

/** Creates the services of one phone, signed in when `account` is given. */
export const createTestServices = async ({account} = {}) => {
  const network = new FakeNetwork();
  networks.push(network);
  const apiBaseUrl = await network.start(getStack().apiUrl);
  const services = combineServices({apiBaseUrl, network}, [
    createPlatformServices,
    createMediaServices,
    createCameraServices,
    createUploadsServices,
    createAccountServices,
    createNotificationsServices,
  ]);
  if (account) {
    await services.secureStorage.setItem(TOKEN_KEY, account.token);
    await services.storage.setItem(USER_KEY, JSON.stringify(account.user));
  }
  return services;
};

export const navigate = (routeName, params) =>
  act(async () => navigationRef.navigate(routeName, params));

const launchApp = async services => {
  render(<App services={services} />);
  await waitFor(() => expect(navigationRef.isReady()).toBe(true));
};

/**
 * Renders the whole app against the test server and opens `route` with
 * `params`. Pass `services` from createTestServices to prepare them first.
 */
export const renderApp = async ({account, services, route, params} = {}) => {
  const appServices = services ?? (await createTestServices({account}));
  await launchApp(appServices);
  if (route) {
    await navigate(route, params);
  }
  return {
    services: appServices,
    setOnline: isOnline =>
      act(async () => appServices.network.setOnline(isOnline)),
    /** Kills the app and opens it again on the same phone. */
    restart: async () => {
      screen.unmount();
      await launchApp(appServices);
    },
  };
};
