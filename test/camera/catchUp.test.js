import {Response, SonyOperation} from '../../modules/camera-link/src/ptp/codes';
import {waitUntil} from '../support/waitUntil';
import {createSimulatedCamera} from './simulator/createSimulatedCamera';
import {
  addNetworkCamera,
  CAMERA_HOST,
  createConnectedFixture,
  createFixture,
} from './support/createFixture';

const DAY_MS = 24 * 60 * 60 * 1000;

const takePhotos = (fixture, count, options) =>
  Array.from({length: count}, () => fixture.takePhoto(options));

/** Runs `action` while the link is down, and waits until it is up again. */
const interruptLink = async ({endpoint, waitForState}, action) => {
  endpoint.dropConnection();
  const result = action();
  await waitForState({status: 'reconnecting'});
  await waitForState({status: 'connected'});
  return result;
};

/** A body that joined the event, left it, took `count` photos and is back with an offer. */
const createOffer = async (profile, count) => {
  const fixture = await createConnectedFixture(profile);
  await fixture.link.disconnect();
  const fileNames = takePhotos(fixture, count);
  await fixture.connect();
  await fixture.waitForState({missedPhotoCount: count});
  return {...fixture, fileNames};
};

describe.each(['canon', 'nikon', 'sony-transfer'])('%s', profile => {
  it('fetches the photos taken while the link was down', async () => {
    const fixture = await createConnectedFixture(profile);
    const first = await fixture.deliverPhoto();

    const missed = await interruptLink(fixture, () => takePhotos(fixture, 3));
    await fixture.waitForPhoto(missed[2]);

    expect(fixture.sink.listNames()).toEqual([first, ...missed]);
  });

  it('offers the 37 photos that a returning body took, and fetches them on request', async () => {
    const {fileNames, link, sink, waitForPhoto} = await createOffer(
      profile,
      37,
    );
    expect(sink.photos).toEqual([]);

    link.fetchMissedPhotos();
    await Promise.all(fileNames.map(waitForPhoto));

    expect(sink.listNames()).toEqual(fileNames);
  });

  it('fetches without an offer when a session resumes after an app kill', async () => {
    const fixture = await createConnectedFixture(profile);
    const first = await fixture.deliverPhoto();
    await fixture.link.disconnect();
    const missed = fixture.takePhoto();
    fixture.createLink();

    await fixture.connect({isResuming: true});
    await fixture.waitForPhoto(missed);

    expect(fixture.sink.listNames()).toEqual([first, missed]);
  });
});

it('delivers live photos while an offer is open', async () => {
  const {deliverPhoto, link, sink} = await createOffer('canon', 2);

  const fileName = await deliverPhoto();

  expect(sink.listNames()).toEqual([fileName]);
  expect(link.getState().missedPhotoCount).toBe(2);
});

it('keeps an offer open across a dropped link', async () => {
  const fixture = await createOffer('nikon', 2);

  const missed = await interruptLink(fixture, fixture.takePhoto);
  await fixture.waitForPhoto(missed);
  await fixture.waitForState({pendingPhotoCount: 0});

  expect(fixture.sink.listNames()).toEqual([missed]);
  expect(fixture.link.getState().missedPhotoCount).toBe(2);
});

it('does not offer skipped photos again', async () => {
  const {connect, deliverPhoto, link} = await createOffer('nikon', 2);

  await link.skipMissedPhotos();
  await connect();
  await deliverPhoto();

  expect(link.getState().missedPhotoCount).toBe(0);
});

it('starts a new inventory for another event', async () => {
  const {connect, deliverPhoto, link} = await createOffer('nikon', 2);

  await connect({inventoryKey: 'event-2'});
  await deliverPhoto();

  expect(link.getState().missedPhotoCount).toBe(0);
});

it('starts a new inventory for another body in the same event', async () => {
  const {connect, link, platform, waitForPhoto} =
    await createConnectedFixture('nikon');
  const other = createSimulatedCamera('nikon', {serialNumber: '999'});
  other.takePhoto(Uint8Array.of(1));
  await addNetworkCamera(platform, other, CAMERA_HOST);

  await connect();
  await waitForPhoto(other.takePhoto(Uint8Array.of(2)));

  expect(link.getState().missedPhotoCount).toBe(0);
});

it('remembers a card of 1,200 photos across an app restart', async () => {
  const fixture = await createFixture('sony-transfer');
  Array.from({length: 1200}).forEach((_, index) =>
    fixture.takePhoto({timeMs: DAY_MS + index * 1000}),
  );
  await fixture.connect();
  await fixture.link.disconnect();
  const missed = fixture.takePhoto();
  fixture.createLink();

  await fixture.connect({isResuming: true});
  await fixture.waitForPhoto(missed);
  await fixture.deliverPhoto();

  expect(fixture.sink.photos).toHaveLength(2);
  expect(fixture.link.getState().missedPhotoCount).toBe(0);
});

it('asks before fetching older photos from a swapped card', async () => {
  const fixture = await createFixture('canon');
  fixture.takePhoto();
  await fixture.connect();

  await interruptLink(fixture, () =>
    takePhotos(fixture, 5, {timeMs: Date.now() - 7 * DAY_MS}),
  );
  await fixture.waitForState({missedPhotoCount: 5});

  expect(fixture.sink.photos).toEqual([]);
});

it('asks about a swapped card even when the first card started empty', async () => {
  const fixture = await createConnectedFixture('nikon');
  const fileName = await fixture.deliverPhoto();

  await interruptLink(fixture, () =>
    takePhotos(fixture, 5, {timeMs: Date.now() - DAY_MS}),
  );
  await fixture.waitForState({missedPhotoCount: 5});

  expect(fixture.sink.listNames()).toEqual([fileName]);
});

it('asks about a card that is swapped into a connected Sony', async () => {
  const fixture = await createConnectedFixture('sony-transfer');
  const fileName = await fixture.deliverPhoto();
  const {camera} = fixture;
  camera.deleteFile(fileName);
  camera.requests = [];
  await waitUntil(() =>
    camera.requests.some(
      ({code, parameters}) =>
        code === SonyOperation.GET_CAPTURE_DATES && parameters[0] === 1,
    ),
  );

  takePhotos(fixture, 5, {timeMs: Date.now() - DAY_MS});
  await fixture.waitForState({missedPhotoCount: 5});

  expect(fixture.sink.listNames()).toEqual([fileName]);
});

it('loses no photo when a Sony refuses a listing midway', async () => {
  const {camera, deliverPhoto, listStatuses} =
    await createConnectedFixture('sony-transfer');
  const listDates = camera.handlers.get(SonyOperation.GET_CAPTURE_DATES);
  let refusalCount = 0;
  camera.handlers.set(SonyOperation.GET_CAPTURE_DATES, request =>
    request.parameters[0] === 2 && refusalCount++ < 2
      ? {code: Response.OPERATION_NOT_SUPPORTED}
      : listDates(request),
  );

  await deliverPhoto();

  expect(listStatuses()).not.toContain('reconnecting');
});

it('reconnects and catches up while the key-value storage is full', async () => {
  const fixture = await createConnectedFixture('nikon');
  fixture.platform.storage.setItem = () => Promise.reject(new Error('Full'));

  const fileName = await interruptLink(fixture, fixture.takePhoto);
  await fixture.waitForPhoto(fileName);

  expect(fixture.sink.listNames()).toEqual([fileName]);
});

it('uploads no old photo when the first indexing is interrupted', async () => {
  const fixture = await createFixture('nikon');
  takePhotos(fixture, 100);
  fixture.endpoint.faults.cutAfter(8000);
  await expect(fixture.connect()).rejects.toMatchObject({
    code: 'connection_lost',
  });

  await fixture.connect({isResuming: true});
  const fileName = await fixture.deliverPhoto();

  expect(fixture.sink.listNames()).toEqual([fileName]);
});

it('delivers a photo taken during the first indexing', async () => {
  const fixture = await createFixture('nikon');
  takePhotos(fixture, 100);
  const connecting = fixture.connect();
  await fixture.waitForState({indexProgress: expect.anything()});

  const fileName = fixture.takePhoto();
  await connecting;
  await fixture.waitForPhoto(fileName);

  expect(fixture.sink.listNames()).toEqual([fileName]);
});

describe.each([
  ['a Sony in remote mode', 'sony-remote', {}],
  ['a Sony on iOS USB', 'sony-transfer', {medium: 'ios-usb'}],
  ['a Nikon in computer mode', 'nikon', {camera: {deniesObjectInfo: true}}],
])('%s, whose card cannot be listed,', (_, profile, options) => {
  it('delivers live photos with no warning', async () => {
    const {link, sink, takePhoto} = await createConnectedFixture(
      profile,
      options,
    );
    const delivery = new Promise(resolve => link.onPhoto(resolve));

    takePhoto();
    await delivery;

    expect(sink.photos).toHaveLength(1);
    expect(link.getState().warnings).toEqual([]);
  });

  it('asks for an import after a dropped link', async () => {
    const fixture = await createConnectedFixture(profile, options);

    await interruptLink(fixture, fixture.takePhoto);

    expect(fixture.link.getState().warnings).toEqual(['import_required']);
  });
});

describe('an automatic retry', () => {
  const timing = {retryDurationMs: 50};

  it('does not scan a shared WiFi network', async () => {
    const {endpoint, platform, waitForState} = await createConnectedFixture(
      'nikon',
      {timing},
    );
    platform.tcpRoutes.clear();
    platform.connectAttempts = [];

    endpoint.dropConnection();
    await waitForState({status: 'disconnected'});

    expect(new Set(platform.connectAttempts.map(({host}) => host))).toEqual(
      new Set([CAMERA_HOST]),
    );
  });

  it('follows a camera to its new address on the hotspot', async () => {
    const fixture = await createConnectedFixture('nikon', {medium: 'hotspot'});

    await interruptLink(fixture, () => {
      fixture.platform.tcpRoutes = new Map([
        ['172.20.10.9:15740', fixture.endpoint.port],
      ]);
    });

    expect(fixture.link.getState().camera.address).toBe('172.20.10.9:15740');
  });

  it('does not accept another body at the same address', async () => {
    const {endpoint, platform, waitForState} = await createConnectedFixture(
      'nikon',
      {timing},
    );
    const other = createSimulatedCamera('nikon', {serialNumber: '999'});
    await addNetworkCamera(platform, other, CAMERA_HOST);

    endpoint.dropConnection();

    expect(await waitForState({status: 'disconnected'})).toMatchObject({
      errorCode: 'not_found',
    });
  });
});
