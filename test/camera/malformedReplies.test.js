import fc from 'fast-check';
import {CameraError} from '../../modules/camera-link/src/CameraError';
import {parseCanonEvents} from '../../modules/camera-link/src/drivers/canon/parseCanonEvents';
import {
  parseNikonEvents,
  parseNikonExtendedEvents,
} from '../../modules/camera-link/src/drivers/nikon/nikonDatasets';
import {
  parseSonyContents,
  parseSonyProperties,
} from '../../modules/camera-link/src/drivers/sony/sonyDatasets';
import {
  CanonOperation,
  NikonOperation,
  Operation,
  SonyOperation,
} from '../../modules/camera-link/src/ptp/codes';
import {
  parseDate,
  parseDeviceInfo,
  parseObjectInfo,
  parseUint32Array,
} from '../../modules/camera-link/src/ptp/datasets';
import {createSimulatedCamera} from './simulator/createSimulatedCamera';
import {join, u32, u64} from './simulator/encoding';
import {
  closeFixtures,
  createConnectedFixture,
  createFixture,
} from './support/createFixture';
import {createPhotoBytes} from './support/photos';

const SEED = 15_740;
const SHORT_TIMEOUT_MS = 250;
const corruptLength = fc.oneof(
  fc.constantFrom(0, 7, 8, 11, 12, 2 ** 31, 2 ** 32 - 1),
  fc.nat({max: 8000}),
);

/** Called after `connect`, where a timeout on a busy machine only costs one more reconnect. */
const shortenTimeouts = ({timers}) => {
  timers.setTimeout = (callback, delayMs) =>
    setTimeout(callback, Math.min(delayMs, SHORT_TIMEOUT_MS));
};

const checkWithFixtures = (numRuns, ...propertyArguments) =>
  fc.assert(fc.asyncProperty(...propertyArguments).afterEach(closeFixtures), {
    seed: SEED,
    numRuns,
  });

describe('framing', () => {
  it('reassembles PTP/IP packets under any split of the stream', () =>
    checkWithFixtures(
      25,
      fc.constantFrom('canon', 'nikon', 'sony-remote', 'sony-transfer'),
      fc.array(fc.integer({min: 1, max: 700}), {minLength: 1}),
      fc.integer({min: 1, max: 6000}),
      async (profile, readSizes, byteCount) => {
        const {camera, connect, platform, waitForPhoto} =
          await createFixture(profile);
        let readCount = 0;
        platform.limitReadSize = () =>
          readSizes[readCount++ % readSizes.length];
        const bytes = createPhotoBytes(SEED, byteCount);
        await connect();

        const photo = await waitForPhoto(camera.takePhoto(bytes));

        expect(photo.bytes.equals(bytes)).toBe(true);
      },
    ));

  it('reassembles USB containers under any transfer size and file size', () =>
    checkWithFixtures(
      40,
      fc.integer({min: 1, max: 8}),
      fc.integer({min: 1, max: 12}),
      fc.integer({min: -14, max: 2}),
      async (transferPacketCount, filePacketCount, sizeOffset) => {
        const {camera, endpoint, listStatuses, waitForPhoto} =
          await createConnectedFixture('nikon', {medium: 'android-usb'});
        endpoint.maxTransferSize = transferPacketCount * 512;
        const bytes = createPhotoBytes(
          SEED,
          filePacketCount * 512 + sizeOffset,
        );

        const photo = await waitForPhoto(camera.takePhoto(bytes));

        expect(photo.bytes.equals(bytes)).toBe(true);
        expect(listStatuses()).not.toContain('reconnecting');
      },
    ));

  it.each([
    ['wifi', [0, 1, 3]],
    ['android-usb', [0, 1]],
  ])(
    'delivers an intact photo after any corrupt length field on %s',
    (medium, headerIndexes) =>
      checkWithFixtures(
        25,
        fc.constantFrom(
          Operation.GET_OBJECT_INFO,
          Operation.GET_PARTIAL_OBJECT,
        ),
        fc.constantFrom(...headerIndexes),
        corruptLength,
        async (operationCode, headerIndex, length) => {
          const {camera, endpoint, platform, sink, waitForPhoto} =
            await createConnectedFixture('nikon', {medium});
          shortenTimeouts(platform);
          endpoint.faults.corruptNextReply(operationCode, parts => {
            parts[headerIndex].writeUInt32LE(length);
            return parts;
          });
          const bytes = createPhotoBytes(SEED);

          await waitForPhoto(camera.takePhoto(bytes));

          expect(sink.photos.map(photo => photo.bytes.equals(bytes))).toEqual([
            true,
          ]);
        },
      ),
  );
});

describe('a bad reply to a download', () => {
  const createEmptyDataPacket = ([, header]) =>
    join(u32(12), u32(0x0a), header.subarray(8));

  it.each([
    ['stalls midway', 'timeout', parts => parts.slice(0, 2)],
    [
      'announces a terabyte',
      'protocol_error',
      ([start]) => [join(start.subarray(0, 12), u64(2 ** 40))],
    ],
    [
      'belongs to another transaction',
      'protocol_error',
      ([start, ...rest]) => [start.fill(0xee, 8, 12), ...rest],
    ],
    [
      'is a run of empty packets',
      'protocol_error',
      parts => [parts[0], ...Array(100).fill(createEmptyDataPacket(parts))],
    ],
    ['holds no data', 'protocol_error', parts => parts.slice(-1)],
  ])('that %s ends in %s and a reconnect', async (_, errorCode, corrupt) => {
    const {deliverPhoto, endpoint, platform, sink, states} =
      await createConnectedFixture('nikon');
    if (errorCode === 'timeout') {
      shortenTimeouts(platform);
    }
    endpoint.faults.corruptNextReply(Operation.GET_PARTIAL_OBJECT, corrupt);

    await deliverPhoto();

    expect(states).toContainEqual(
      expect.objectContaining({status: 'reconnecting', errorCode}),
    );
    expect(sink.discardCount).toBeGreaterThan(0);
  });

  it('is not committed when it is shorter than its ObjectInfo', async () => {
    const {camera, sink, takePhoto, waitForState} =
      await createConnectedFixture('sony-remote');
    camera.handlers.set(Operation.GET_OBJECT, () => Buffer.alloc(100));

    takePhoto();
    await waitForState({status: 'reconnecting', errorCode: 'protocol_error'});

    expect(sink.photos).toEqual([]);
  });

  it('stops blocking later photos after three failures', async () => {
    const {deliverPhoto, endpoint, sink, takePhoto, waitForState} =
      await createConnectedFixture('nikon');
    Array.from({length: 3}).forEach(() =>
      endpoint.faults.corruptNextReply(Operation.GET_PARTIAL_OBJECT, parts =>
        parts.slice(-1),
      ),
    );
    takePhoto();
    await waitForState({warnings: ['import_required']});

    const fileName = await deliverPhoto();

    expect(sink.listNames()).toEqual([fileName]);
  });
});

describe('datasets', () => {
  const recordReply = (profile, setupRequests, createRequest) => {
    const camera = createSimulatedCamera(profile);
    setupRequests.forEach(([code, ...parameters]) =>
      camera.handle({code, parameters}),
    );
    camera.takePhoto(createPhotoBytes(SEED), {timeMs: 10 ** 12});
    const [code, ...parameters] = createRequest(
      camera.getHandle(camera.objects.at(-1)),
    );
    return camera.handle({code, parameters}).data;
  };
  const open = [Operation.OPEN_SESSION, 1];
  const recordNikon = createRequest =>
    recordReply('nikon', [open], createRequest);
  const recordSony = createRequest =>
    recordReply(
      'sony-transfer',
      [[SonyOperation.OPEN_SESSION, 1, 2]],
      createRequest,
    );

  it.each(
    [
      [parseDeviceInfo, recordNikon(() => [Operation.GET_DEVICE_INFO])],
      [parseUint32Array, recordNikon(() => [Operation.GET_STORAGE_IDS])],
      [parseObjectInfo, recordNikon(id => [Operation.GET_OBJECT_INFO, id])],
      [parseNikonEvents, recordNikon(() => [NikonOperation.GET_EVENT])],
      [
        parseNikonExtendedEvents,
        recordNikon(() => [NikonOperation.GET_EVENT_EXTENDED]),
      ],
      [
        parseCanonEvents,
        recordReply('canon', [open, [CanonOperation.SET_EVENT_MODE, 1]], () => [
          CanonOperation.GET_EVENT,
        ]),
      ],
      [
        parseSonyProperties,
        recordSony(() => [SonyOperation.GET_ALL_PROPERTIES]),
      ],
      [
        parseSonyContents,
        recordSony(() => [SonyOperation.GET_CONTENT_LIST, 0, 0, 100, 1]),
      ],
    ].map(([parse, bytes]) => [parse.name, parse, bytes]),
  )('%s throws only protocol errors on damaged data', (_, parse, original) => {
    const findError = bytes => {
      try {
        parse(bytes);
        return null;
      } catch (error) {
        return error instanceof CameraError ? error.code : error;
      }
    };
    expect(findError(original)).toBeNull();

    fc.assert(
      fc.property(
        fc.nat({max: original.length - 4}),
        corruptLength,
        fc.nat({max: original.length * 2}),
        (offset, value, byteCount) => {
          const bytes = Buffer.from(original);
          bytes.writeUInt32LE(value, offset);

          expect([null, 'protocol_error']).toContain(
            findError(bytes.subarray(0, byteCount)),
          );
        },
      ),
      {seed: SEED, numRuns: 1000},
    );
  });

  it.each([
    ['20260509T183015', '2026-05-09T18:30:15'],
    ['20260509T183015.5', '2026-05-09T18:30:15'],
    ['20260509T183015Z', '2026-05-09T18:30:15Z'],
    ['20260509T183015.0+0700', '2026-05-09T18:30:15+07:00'],
    ['00000000T000000', null],
    ['', null],
  ])('reads the date "%s" as %s', (text, expected) => {
    expect(parseDate(text)).toBe(expected);
  });

  it('drops the directory from a file name', () => {
    const camera = createSimulatedCamera('nikon');
    const object = {storageId: 1, format: 1, timeMs: 0, fileName: '../A.JPG'};

    expect(parseObjectInfo(camera.encodeObjectInfo(object)).fileName).toBe(
      'A.JPG',
    );
  });
});
