import {CHUNK_SIZE} from '../../modules/camera-link/src/ptp/bytes';
import {Operation, Response} from '../../modules/camera-link/src/ptp/codes';
import {createConnectedFixture, createFixture} from './support/createFixture';
import {findForbiddenRequests} from './support/findForbiddenRequests';
import {createPhotoBytes, hashBytes} from './support/photos';

const NETWORK_MEDIA = ['wifi', 'hotspot'];
const ALL_MEDIA = [...NETWORK_MEDIA, 'android-usb', 'ios-usb'];
const COMBINATIONS = [
  ...NETWORK_MEDIA.map(medium => ['canon', medium]),
  ...['nikon', 'sony-remote', 'sony-transfer'].flatMap(profile =>
    ALL_MEDIA.map(medium => [profile, medium]),
  ),
];
const PROFILE_NAMES = ['canon', 'nikon', 'sony-remote', 'sony-transfer'];
/** With its 12-byte header, the last of these fills its final USB packet exactly. */
const FILE_SIZES = [2.5 * CHUNK_SIZE, CHUNK_SIZE, 1, 4096 - 12];

it.each(COMBINATIONS)(
  'delivers byte-identical photos from %s over %s',
  async (profile, medium) => {
    const {camera, sink, waitForPhoto} = await createConnectedFixture(profile, {
      medium,
    });
    const shots = FILE_SIZES.map(size => createPhotoBytes(size, size));

    const fileNames = shots.map(bytes => camera.takePhoto(bytes));
    await Promise.all(fileNames.map(waitForPhoto));

    expect(sink.photos.map(({bytes}) => hashBytes(bytes))).toEqual(
      shots.map(hashBytes),
    );
    expect(findForbiddenRequests(camera)).toEqual([]);
  },
);

describe.each(PROFILE_NAMES)('%s', profile => {
  it('leaves the photos that were on the card before the event', async () => {
    const {connect, deliverPhoto, sink, takePhoto} =
      await createFixture(profile);
    Array.from({length: 130}).forEach(() => takePhoto());
    await connect();

    const fileName = await deliverPhoto();

    expect(sink.listNames()).toEqual([fileName]);
  });

  it('delivers only the JPEG of a RAW+JPEG shot', async () => {
    const {deliverPhoto, sink} = await createConnectedFixture(profile);

    const first = await deliverPhoto({formats: ['raw', 'jpeg']});
    const second = await deliverPhoto();

    expect(sink.listNames()).toEqual([first, second]);
  });

  it('delivers a shot once when two cards record it', async () => {
    const {deliverPhoto, sink} = await createConnectedFixture(profile, {
      camera: {cardCount: 2},
    });

    const fileNames = [await deliverPhoto(), await deliverPhoto()];

    expect(sink.listNames()).toEqual(fileNames);
  });

  it('writes a large photo in pieces of at most 1 MiB', async () => {
    const {camera, sink, waitForPhoto} = await createConnectedFixture(profile);

    await waitForPhoto(camera.takePhoto(createPhotoBytes(0, 3 * CHUNK_SIZE)));

    expect(sink.largestWriteSize).toBeLessThanOrEqual(CHUNK_SIZE);
  });
});

it('reports the name, size and capture time of a photo', async () => {
  const {link, deliverPhoto} = await createConnectedFixture('canon');
  const onPhoto = jest.fn();
  link.onPhoto(onPhoto);

  await deliverPhoto({timeMs: Date.UTC(2026, 4, 9, 18, 30, 15)});

  expect(onPhoto).toHaveBeenCalledWith({
    fileName: 'IMG_0001.JPG',
    byteCount: 3000,
    takenAt: new Date(2026, 4, 9, 18, 30, 15).toISOString(),
  });
});

it('accepts the iOS completion arguments in either order', async () => {
  const {connect, deliverPhoto, endpoint} = await createFixture('nikon', {
    medium: 'ios-usb',
  });
  endpoint.isResponseFirst = true;
  await connect();

  expect(await deliverPhoto()).toBe('DSC_0001.JPG');
});

it('disconnects while iOS holds a transaction back', async () => {
  const {connect, endpoint, link} = await createFixture('nikon', {
    medium: 'ios-usb',
    timing: {closeTimeoutMs: 10},
  });
  const device = endpoint.open();
  endpoint.open = () => device;
  await connect();
  await new Promise(onHeld => {
    device.sendCommand = () => new Promise(() => onHeld());
  });

  await link.disconnect();

  expect(link.getState().status).toBe('idle');
});

it('repeats a request that the camera answers with busy', async () => {
  const {camera, deliverPhoto, listStatuses} =
    await createConnectedFixture('canon');
  const handler = jest
    .fn(camera.handlers.get(Operation.GET_PARTIAL_OBJECT))
    .mockReturnValueOnce({code: Response.DEVICE_BUSY});
  camera.handlers.set(Operation.GET_PARTIAL_OBJECT, handler);

  await deliverPhoto();

  expect(listStatuses()).not.toContain('reconnecting');
});

describe('format warnings', () => {
  it.each([
    ...PROFILE_NAMES.map(profile => ['raw', profile, 'raw_only']),
    ['heif', 'canon', 'heif_only'],
  ])(
    'warns when a %s shot of %s has no JPEG',
    async (format, profile, code) => {
      const {sink, takePhoto, waitForState} =
        await createConnectedFixture(profile);

      takePhoto({formats: [format]});
      await waitForState({warnings: [code]});

      expect(sink.photos).toEqual([]);
    },
  );

  it('clears the warning at the next JPEG', async () => {
    const {deliverPhoto, link, takePhoto, waitForState} =
      await createConnectedFixture('nikon');
    takePhoto({formats: ['raw']});
    await waitForState({warnings: ['raw_only']});

    await deliverPhoto();

    expect(link.getState().warnings).toEqual([]);
  });

  it.each([[['raw', 'jpeg']], [['jpeg', 'raw']]])(
    'does not warn for a shot written as %j',
    async formats => {
      const {deliverPhoto, states, takePhoto} =
        await createConnectedFixture('nikon');

      takePhoto({formats});
      await deliverPhoto();

      expect(states.flatMap(({warnings}) => warnings)).toEqual([]);
    },
  );
});

describe('when the phone cannot store a photo', () => {
  it.each([
    ['createFile', 'storage_full', 'storage_full'],
    ['write', 'storage_full', 'storage_full'],
    ['commit', 'EIO', 'save_failed'],
  ])(
    'warns when %s fails with %s, then retries',
    async (step, code, warning) => {
      const fixture = await createConnectedFixture('canon');
      fixture.sink.failure = {step, code};
      const fileName = fixture.takePhoto();
      await fixture.waitForState({warnings: [warning]});

      fixture.sink.failure = null;
      await fixture.waitForPhoto(fileName);

      expect(fixture.link.getState().warnings).toEqual([]);
      expect(fixture.listStatuses()).not.toContain('reconnecting');
    },
  );

  it('keeps photos on the card while paused and fetches them on resume', async () => {
    const {link, sink, takePhoto, waitForPhoto, waitForState} =
      await createConnectedFixture('nikon');
    link.setPaused(true);
    const fileNames = [takePhoto(), takePhoto()];
    await waitForState({pendingPhotoCount: 2});
    expect(sink.photos).toEqual([]);

    link.setPaused(false);
    await waitForPhoto(fileNames[1]);

    expect(sink.listNames()).toEqual(fileNames);
  });

  it('empties a Sony buffer while paused and asks for an import', async () => {
    const {camera, link, takePhoto, waitForState} =
      await createConnectedFixture('sony-remote');
    link.setPaused(true);

    takePhoto();
    await waitForState({warnings: ['import_required']});

    expect(camera.bufferedObjects).toEqual([]);
  });
});

describe('a queued photo that the camera no longer serves', () => {
  const queuePhoto = async () => {
    const fixture = await createConnectedFixture('canon');
    fixture.link.setPaused(true);
    const fileName = fixture.takePhoto();
    await fixture.waitForState({pendingPhotoCount: 1});
    return {...fixture, fileName};
  };

  it('is dropped without a warning when it was deleted', async () => {
    const {camera, fileName, link, waitForState} = await queuePhoto();
    camera.deleteFile(fileName);

    link.setPaused(false);

    expect(await waitForState({pendingPhotoCount: 0})).toMatchObject({
      status: 'connected',
      warnings: [],
    });
  });

  it('asks for an import when it is still on the card', async () => {
    const {camera, link, waitForState} = await queuePhoto();
    camera.handlers.set(Operation.GET_PARTIAL_OBJECT, () => ({
      code: Response.GENERAL_ERROR,
    }));

    link.setPaused(false);

    expect(await waitForState({pendingPhotoCount: 0})).toMatchObject({
      status: 'connected',
      warnings: ['import_required'],
    });
  });
});
