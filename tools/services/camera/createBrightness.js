import * as Brightness from 'expo-brightness';
import {Platform} from 'react-native';

const DIMMED_BRIGHTNESS = 0.02;

// Android overrides the brightness for this window only; iOS changes the device's setting.
const createRestoreFunction = async () => {
  if (Platform.OS === 'android') {
    return Brightness.restoreSystemBrightnessAsync;
  }
  const previousBrightness = await Brightness.getBrightnessAsync();
  return () => Brightness.setBrightnessAsync(previousBrightness);
};

/** `dim` resolves to the function that restores the brightness. */
export const createBrightness = () => ({
  dim: async () => {
    const restoreBrightness = await createRestoreFunction();
    await Brightness.setBrightnessAsync(DIMMED_BRIGHTNESS);
    return restoreBrightness;
  },
});
