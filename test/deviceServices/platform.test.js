import {OrientationLock} from 'expo-screen-orientation';
import {Platform} from 'react-native';

import {createBrightness} from '../../tools/services/camera/createBrightness';
import {createPlatformServices} from '../../tools/services/platform';
import {TOKEN_KEY} from '../../tools/stores/authStore';
import {expoModules} from './nativeModules';

const {
  ExpoBrightness,
  ExpoHaptics,
  ExpoKeepAwake,
  ExpoScreenOrientation,
  ExpoSecureStore,
} = expoModules;
const {haptics, keepAwake, orientation, secureStorage} = createPlatformServices(
  {apiBaseUrl: 'https://api.example.com'},
);

it('stores the token so that it is readable while the phone is locked', async () => {
  await secureStorage.setItem(TOKEN_KEY, 'token');

  expect(ExpoSecureStore.setValueWithKeyAsync).toHaveBeenCalledWith(
    'token',
    TOKEN_KEY,
    {keychainAccessible: ExpoSecureStore.AFTER_FIRST_UNLOCK},
  );
});

it.each(['activate', 'deactivate'])(
  'passes its tag to keepAwake.%s',
  async method => {
    await keepAwake[method]('slideshow');

    expect(ExpoKeepAwake[method]).toHaveBeenCalledWith('slideshow');
  },
);

it('plays a notification haptic', async () => {
  await haptics.notify('warning');

  expect(ExpoHaptics.notificationAsync).toHaveBeenCalledWith('warning');
});

it.each([
  ['lockLandscape', OrientationLock.LANDSCAPE],
  ['reset', OrientationLock.PORTRAIT_UP],
  ['unlock', OrientationLock.DEFAULT],
])(
  'sets the lock of a phone in orientation.%s',
  async (method, expectedLock) => {
    await orientation[method]();

    expect(ExpoScreenOrientation.lockAsync).toHaveBeenCalledWith(expectedLock);
  },
);

it('restores the brightness after dimming', async () => {
  ExpoBrightness.getBrightnessAsync.mockResolvedValue(0.7);
  const restoreBrightness = await createBrightness().dim();

  await restoreBrightness();

  const [nativeFunction, ...expectedArguments] = Platform.select({
    android: [ExpoBrightness.restoreSystemBrightnessAsync],
    ios: [ExpoBrightness.setBrightnessAsync, 0.7],
  });
  expect(nativeFunction).toHaveBeenLastCalledWith(...expectedArguments);
});
