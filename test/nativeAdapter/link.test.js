import {CHUNK_SIZE} from '../../modules/camera-link/src/ptp/bytes';
import {createFixture} from '../camera/support/createFixture';
import {createPhotoBytes, hashBytes} from '../camera/support/photos';
import {createMockedAdapter} from './createMockedAdapter';
import {implementNativeModules} from './implementNativeModules';

const COMBINATIONS = ['android', 'ios'].flatMap(system => [
  [system, 'canon', 'wifi'],
  [system, 'nikon', 'hotspot'],
  [system, 'nikon', `${system}-usb`],
  [system, 'sony-remote', 'wifi'],
  [system, 'sony-remote', `${system}-usb`],
]);

/** Connects the real link to the simulator through the real adapter of `system`. */
const connectThroughAdapter = async (system, profileName, medium) => {
  const fixture = await createFixture(profileName, {medium});
  const adapter = createMockedAdapter(system);
  const nativeModules = implementNativeModules(adapter, fixture.platform);
  const {network, usb, timers} = adapter;
  fixture.createLink({network, usb, timers});
  await fixture.connect();
  return {...fixture, ...nativeModules};
};

describe.each(COMBINATIONS)('on %s with %s over %s', (...combination) => {
  it('delivers a byte-identical photo', async () => {
    const {camera, waitForPhoto} = await connectThroughAdapter(...combination);
    const bytes = createPhotoBytes(1, 1.5 * CHUNK_SIZE);

    const photo = await waitForPhoto(camera.takePhoto(bytes));

    expect(hashBytes(photo.bytes)).toBe(hashBytes(bytes));
  });

  it('holds no native handle after a reconnection and a disconnect', async () => {
    const {endpoint, getOpenHandleCount, link, waitForState} =
      await connectThroughAdapter(...combination);
    const reconnecting = waitForState({status: 'reconnecting'});
    endpoint.dropConnection();
    await reconnecting;
    await waitForState({status: 'connected'});

    await link.disconnect();

    expect(getOpenHandleCount()).toBe(0);
  });
});
