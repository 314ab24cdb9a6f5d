import {DEFAULT_TIMING} from '../../modules/camera-link/src/constants';
import {encodeParameters} from '../../modules/camera-link/src/ptp/bytes';
import {
  CanonDestination,
  CanonDisplay,
  CanonOperation,
  CanonProperty,
  NikonMedia,
  NikonProperty,
  SonyDestination,
  SonyProperty,
  SonyTransferFormat,
  SonyTransferSize,
} from '../../modules/camera-link/src/ptp/codes';
import {PtpSession} from '../../modules/camera-link/src/ptp/PtpSession';
import {waitUntil} from '../support/waitUntil';
import {createConnectedFixture} from './support/createFixture';
import {findForbiddenRequests} from './support/findForbiddenRequests';
import {systemTimers} from './systemTimers';

const {CAPTURE_DESTINATION, DISPLAY_OUTPUT} = CanonProperty;
const {RECORDING_MEDIA, APPLICATION_MODE} = NikonProperty;
const {SAVE_DESTINATION, TRANSFER_FORMAT, TRANSFER_SIZE} = SonyProperty;

const connectWithProperties = (profile, properties, options) =>
  createConnectedFixture(profile, {camera: {properties, ...options}});

describe('the allowlist', () => {
  it.each([
    ['DeleteObject', 'nikon', 0x100b, [1]],
    ['FormatStore', 'canon', 0x100f, [1]],
    ['InitiateCapture', 'sony', 0x100e, [0, 0]],
    ['SetUILock', 'canon', 0x911b, []],
    [
      'a host-only Canon',
      'canon',
      0x9110,
      [],
      encodeParameters([12, 0xd11c, 4]),
    ],
    ['ChangeCameraMode', 'nikon', 0x90c2, [1]],
    ['a memory-only Nikon', 'nikon', 0x1016, [0xd10b], Uint8Array.of(1)],
    ['a Sony code, live view on a Nikon', 'nikon', 0x9201, [1, 0, 0]],
    ['a host-only Sony', 'sony', 0x9205, [0xd222], Uint8Array.of(1, 0)],
    ['the override of the dials', 'sony', 0x9205, [0xd25a], Uint8Array.of(1)],
    ['the transfer-only session', 'sony', 0x9210, [1, 1]],
    ['a vendor code before the brand is known', null, 0x9114, [1]],
  ])('stops %s before the transport', async (_, brand, ...request) => {
    const transport = {execute: jest.fn()};
    const session = new PtpSession(transport, {
      timers: systemTimers,
      timing: DEFAULT_TIMING,
    });
    session.brand = brand;

    await expect(session.request(...request)).rejects.toThrow('not allowed');
    expect(transport.execute).not.toHaveBeenCalled();
  });
});

describe.each([
  [
    'canon',
    CAPTURE_DESTINATION,
    CanonDestination.HOST,
    CanonDestination.CARD_2,
  ],
  ['nikon', RECORDING_MEDIA, NikonMedia.MEMORY, NikonMedia.CARD],
  [
    'sony-remote',
    SAVE_DESTINATION,
    SonyDestination.HOST,
    SonyDestination.HOST_AND_CARD,
  ],
  [
    'sony-transfer',
    SAVE_DESTINATION,
    SonyDestination.HOST,
    SonyDestination.CARD,
  ],
])('a %s that starts host-only', (profile, property, hostValue, cardValue) => {
  it('is switched to its card', async () => {
    const {camera} = await connectWithProperties(profile, {
      [property]: hostValue,
    });

    expect(camera.properties.get(property)).toBe(cardValue);
  });

  it('is not switched back on disconnect', async () => {
    const {camera, link} = await connectWithProperties(profile, {
      [property]: hostValue,
    });

    await link.disconnect();

    expect(camera.properties.get(property)).toBe(cardValue);
    expect(findForbiddenRequests(camera)).toEqual([]);
  });
});

describe.each([
  ['canon', DISPLAY_OUTPUT, CanonDisplay.NONE, CanonDisplay.CAMERA, {}],
  ['nikon', APPLICATION_MODE, 0, 1, {isLegacy: true}],
  [
    'sony-remote',
    TRANSFER_SIZE,
    SonyTransferSize.REDUCED,
    SonyTransferSize.ORIGINAL,
    {},
  ],
  [
    'sony-remote',
    TRANSFER_FORMAT,
    SonyTransferFormat.RAW,
    SonyTransferFormat.JPEG,
    {},
  ],
  [
    'sony-transfer',
    SAVE_DESTINATION,
    SonyDestination.HOST_AND_CARD,
    SonyDestination.CARD,
    {},
  ],
])('%s property %i', (profile, property, original, changed, options) => {
  it('is changed for the session and restored on disconnect', async () => {
    const {camera, link} = await connectWithProperties(
      profile,
      {[property]: original},
      options,
    );
    expect(camera.properties.get(property)).toBe(changed);

    await link.disconnect();

    expect(camera.properties.get(property)).toBe(original);
  });

  it('is restored even after the link has dropped once', async () => {
    const {camera, endpoint, link, waitForState} = await connectWithProperties(
      profile,
      {[property]: original},
      options,
    );
    endpoint.dropConnection();
    await waitForState({status: 'reconnecting'});
    await waitForState({status: 'connected'});

    await link.disconnect();

    expect(camera.properties.get(property)).toBe(original);
  });
});

it('leaves the viewfinder of a Canon DSLR alone', async () => {
  const {camera} = await connectWithProperties(
    'canon',
    {[DISPLAY_OUTPUT]: CanonDisplay.NONE},
    {model: 'Canon EOS 5D Mark IV'},
  );

  expect(camera.properties.get(DISPLAY_OUTPUT)).toBe(CanonDisplay.NONE);
});

it('takes a Nikon out of application mode on disconnect', async () => {
  const {camera, link} = await createConnectedFixture('nikon');
  expect(camera.isInApplicationMode).toBe(true);

  await link.disconnect();

  expect(camera.isInApplicationMode).toBe(false);
});

it('corrects a Canon that turns host-only during the session', async () => {
  const {camera} = await createConnectedFixture('canon');

  camera.setProperty(CAPTURE_DESTINATION, CanonDestination.HOST);
  await waitUntil(
    () => camera.properties.get(CAPTURE_DESTINATION) !== CanonDestination.HOST,
  );

  expect(camera.properties.get(CAPTURE_DESTINATION)).toBe(
    CanonDestination.CARD_2,
  );
});

it.each(['canon', 'nikon'])(
  'saves every host-only file of a %s, even RAW and while paused',
  async profile => {
    const {link, sink, takePhoto, waitForPhoto} =
      await createConnectedFixture(profile);
    link.setPaused(true);

    const fileNames = [
      takePhoto({isHostOnly: true, formats: ['raw']}),
      takePhoto({isHostOnly: true}),
    ];
    await waitForPhoto(fileNames[1]);

    expect(sink.listNames()).toEqual(fileNames);
  },
);

it('saves a RAW file of a Sony that turned host-only during the session', async () => {
  const {camera, takePhoto, waitForPhoto} =
    await createConnectedFixture('sony-remote');

  camera.properties.set(SAVE_DESTINATION, SonyDestination.HOST);
  const fileName = takePhoto({formats: ['raw']});

  expect(await waitForPhoto(fileName)).toMatchObject({
    fileName: 'DSC00001.ARW',
  });
});

it('does not release a host-only Canon file that the phone failed to store', async () => {
  const {camera, sink, takePhoto, waitForState} =
    await createConnectedFixture('canon');
  sink.failure = {step: 'commit', code: 'storage_full'};

  takePhoto({isHostOnly: true});
  await waitForState({warnings: ['storage_full']});

  expect(camera.requests.map(({code}) => code)).not.toContain(
    CanonOperation.TRANSFER_COMPLETE,
  );
});

describe('keep-alive', () => {
  it('asks a Canon to stay on', async () => {
    const {camera, deliverPhoto} = await createConnectedFixture('canon');

    await deliverPhoto();

    expect(camera.requests.map(({code}) => code)).toContain(
      CanonOperation.KEEP_DEVICE_ON,
    );
  });

  it('answers a ping from the camera', async () => {
    const {endpoint} = await createConnectedFixture('sony-remote');

    endpoint.sendPing();

    expect(await waitUntil(() => endpoint.pongCount)).toBe(1);
  });

  it('closes the session and both sockets on disconnect', async () => {
    const {camera, endpoint, link} = await createConnectedFixture('nikon');

    await link.disconnect();

    expect(camera.isSessionOpen).toBe(false);
    expect(await waitUntil(() => endpoint.socketCount === 0)).toBe(true);
  });
});
