import {DeviceEventEmitter, NativeModules, Platform} from 'react-native';

import {createNetwork} from '../../tools/services/platform/network';

const RETRY_INTERVAL_MS = 5000;

/** Only Android reports its own opinion of the internet connection. */
const createNativeState = ({type = 'wifi', isValidated = true} = {}) => ({
  type,
  isConnected: type !== 'none',
  ...(Platform.OS === 'android' && {isInternetReachable: isValidated}),
});

const changeNetwork = async options => {
  DeviceEventEmitter.emit(
    'netInfo.networkStatusDidChange',
    createNativeState(options),
  );
  await jest.advanceTimersByTimeAsync(0);
};

const startNetwork = async () => {
  const network = createNetwork('https://api.example.com');
  await jest.advanceTimersByTimeAsync(0);
  return network;
};

beforeEach(() => {
  jest.useFakeTimers();
  globalThis.fetch = jest.fn(async () => ({status: 204}));
  NativeModules.RNCNetInfo.getCurrentState.mockResolvedValue(
    createNativeState(),
  );
});

it('probes only our own API', async () => {
  await startNetwork();

  expect(new Set(fetch.mock.calls.map(([url]) => url))).toEqual(
    new Set(['https://api.example.com/health/live']),
  );
});

it('is offline on a WiFi network that does not reach the API', async () => {
  const network = await startNetwork();
  fetch.mockRejectedValue(new Error('No route to host'));

  await changeNetwork();

  expect(network.isOnline()).toBe(false);
});

it('is offline behind a captive portal', async () => {
  fetch.mockResolvedValue({status: 200});

  expect((await startNetwork()).isOnline()).toBe(false);
});

it('is offline in airplane mode', async () => {
  const network = await startNetwork();

  await changeNetwork({type: 'none', isValidated: false});

  expect(network.isOnline()).toBe(false);
});

it('is online when the API answers on a network that the system has not validated', async () => {
  const network = await startNetwork();

  await changeNetwork({isValidated: false});

  expect(network.isOnline()).toBe(true);
});

it('stays offline after a network change until the API answers', async () => {
  fetch.mockRejectedValue(new Error('Connection refused'));
  const network = await startNetwork();
  fetch.mockReturnValue(new Promise(() => {}));

  await changeNetwork({type: 'cellular'});

  expect(network.isOnline()).toBe(false);
});

it('returns online by itself when the API answers again', async () => {
  fetch.mockRejectedValue(new Error('Connection refused'));
  const network = await startNetwork();
  fetch.mockResolvedValue({status: 204});

  await jest.advanceTimersByTimeAsync(RETRY_INTERVAL_MS);

  expect(network.isOnline()).toBe(true);
});

it('notifies subscribers of a change from WiFi to mobile data', async () => {
  const network = await startNetwork();
  const wifiStates = [];
  network.subscribe(() => wifiStates.push(network.isWifi()));

  await changeNetwork({type: 'cellular'});

  expect(wifiStates).toEqual([false]);
});
