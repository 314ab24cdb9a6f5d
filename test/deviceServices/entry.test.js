import {registerRootComponent} from 'expo';
import Constants from 'expo-constants';

import '../../index';
import {getApiBaseUrl} from '../../tools/services/getApiBaseUrl';
import {createCameraServices} from '../support/services/camera';
import {createMediaServices} from '../support/services/media';
import {createPlatformServices} from '../support/services/platform';

jest.mock('../../App', () => 'App');
jest.mock('expo-constants', () => ({
  ...jest.requireActual('expo-constants'),
  __esModule: true,
  default: {expoConfig: {extra: {apiBaseUrl: 'https://api.example.com'}}},
}));

const [Root] = registerRootComponent.mock.lastCall;
const {services} = Root().props;

afterEach(() => {
  jest.restoreAllMocks();
});

describe('production entry', () => {
  it('takes the API address from the app configuration', () => {
    expect(services.apiBaseUrl).toBe('https://api.example.com');
  });

  it.each([
    ['camera', createCameraServices],
    ['media', createMediaServices],
    ['platform', createPlatformServices],
  ])(
    'provides every %s service that screen tests replace',
    (_, createFakes) => {
      expect(Object.keys(services)).toEqual(
        expect.arrayContaining(Object.keys(createFakes(services))),
      );
    },
  );
});

it('does not start a release with an embedded address that is not HTTPS', () => {
  jest.replaceProperty(globalThis, '__DEV__', false);
  jest.replaceProperty(
    Constants.expoConfig.extra,
    'apiBaseUrl',
    'http://127.0.0.1:8000',
  );

  expect(getApiBaseUrl).toThrow('built without an https:// URL');
});
