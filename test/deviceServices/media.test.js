import {NativeModules} from 'react-native';

import {createMediaServices} from '../../tools/services/media';
import {expoModules} from './nativeModules';

const {ExpoMediaLibraryNext, ExponentImagePicker} = expoModules;
const {photoLibrary, viewCapture} = createMediaServices();
const CARD_URI = 'file:///cache/card.png';

const saveCard = granted => {
  ExpoMediaLibraryNext.requestPermissionsAsync.mockResolvedValue({granted});
  return photoLibrary.save(CARD_URI);
};

it('saves an image to the library', async () => {
  expect(await saveCard(true)).toBe(true);
  expect(ExpoMediaLibraryNext.Asset.create).toHaveBeenCalledWith(CARD_URI);
});

it('asks only for write access', async () => {
  await saveCard(true);

  const [isWriteOnly] =
    ExpoMediaLibraryNext.requestPermissionsAsync.mock.lastCall;
  expect(isWriteOnly).toBe(true);
});

it('saves nothing when write access is denied', async () => {
  expect(await saveCard(false)).toBe(false);
  expect(ExpoMediaLibraryNext.Asset.create).not.toHaveBeenCalled();
});

it('picks nothing when the user cancels', async () => {
  ExponentImagePicker.launchImageLibraryAsync.mockResolvedValue({
    canceled: true,
    assets: null,
  });

  expect(await photoLibrary.pick()).toEqual([]);
});

it('captures a view as a temporary PNG file', async () => {
  const viewTag = 42;

  await viewCapture.capture(viewTag);

  expect(NativeModules.RNViewShot.captureRef).toHaveBeenCalledWith(
    viewTag,
    expect.objectContaining({format: 'png', result: 'tmpfile'}),
  );
});
