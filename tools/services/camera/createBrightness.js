import * as Brightness from 'expo-brightness';
import {Platform} from 'react-native';

const DIMMED_BRIGHTNESS = 0.02;

/** `dim` resolves to the function that restores the brightness. */
export const createBrightness = () => ({
  dim: async () => {
    const previousBrightness = await Brightness.getBrightnessAsync();
    await Brightness.setBrightnessAsync(DIMMED_BRIGHTNESS);
    // Android overrides the brightness for this window only; iOS changes the device's setting.
    return () =>
      Platform.OS === 'android'
        ? Brightness.restoreSystemBrightnessAsync()
        : Brightness.setBrightnessAsync(previousBrightness);
  },
});
