import {getRandomBytes} from 'expo-crypto';
import {Vibration} from 'react-native';

import {createNativeAdapter} from '../../../modules/camera-link';
import {createCameraLink} from '../../../modules/camera-link/src';
import {createBrightness} from './createBrightness';

// Long pulses, because a haptic tap is too faint to notice in a pocket.
const ALERT_PATTERN_MS = [0, 500, 500, 500, 500, 500];

export const createCameraServices = ({storage}) => {
  const {network, usb, timers, backgroundService} = createNativeAdapter();
  return {
    cameraLink: createCameraLink({
      network,
      usb,
      timers,
      storage,
      getRandomBytes,
    }),
    timers,
    backgroundService,
    brightness: createBrightness(),
    vibration: {vibrate: () => Vibration.vibrate(ALERT_PATTERN_MS)},
  };
};
