// The production intervals, on fake timers. The fake camera runs under the real link logic.

import {FakeStorage} from '../support/fakes/FakeStorage';
import {createFakeCameraLink} from './FakeCameraLink';
import {createPhotoSink} from './support/createPhotoSink';
import {createPhotoBytes} from './support/photos';

const POLL_INTERVAL_MS = 50;

let link;
let sink;

const connect = () =>
  link.connect('canon', 'wifi', {
    inventoryKey: 'event-1',
    createFile: sink.createFile,
  });

const dropLink = async () => {
  link.dropLink();
  await jest.advanceTimersByTimeAsync(POLL_INTERVAL_MS);
};

const getStatusAfter = async delayMs => {
  await jest.advanceTimersByTimeAsync(delayMs);
  return link.getState().status;
};

beforeEach(async () => {
  jest.useFakeTimers();
  sink = createPhotoSink();
  link = createFakeCameraLink({loadPhoto: createPhotoBytes});
  await connect();
  await jest.advanceTimersByTimeAsync(0);
});

afterEach(async () => {
  await link.disconnect();
  jest.useRealTimers();
});

it('retries a dropped link every 5 seconds', async () => {
  await dropLink();
  await jest.advanceTimersByTimeAsync(10_000);
  link.restoreLink();

  expect(await getStatusAfter(4_999)).toBe('reconnecting');
  expect(await getStatusAfter(1)).toBe('connected');
});

it('gives up after 2 minutes', async () => {
  await dropLink();

  expect(await getStatusAfter(119_999)).toBe('reconnecting');
  expect(await getStatusAfter(1)).toBe('disconnected');
});

it('makes one more attempt after a suspension that outlasted the retries', async () => {
  await dropLink();
  link.restoreLink();

  jest.setSystemTime(Date.now() + 10 * 60_000);

  expect(await getStatusAfter(5_000)).toBe('connected');
});

it('fetches the missed photos on a manual reconnect', async () => {
  await dropLink();
  const fileName = await link.takePhoto();
  await jest.advanceTimersByTimeAsync(120_000);
  link.restoreLink();

  await link.reconnect();
  await jest.advanceTimersByTimeAsync(POLL_INTERVAL_MS);

  expect(sink.listNames()).toEqual([fileName]);
});

it('returns to disconnected when a manual reconnect fails', async () => {
  await dropLink();
  await jest.advanceTimersByTimeAsync(120_000);

  await expect(link.reconnect()).rejects.toMatchObject({code: 'not_found'});

  expect(link.getState().status).toBe('disconnected');
});

it('leaves no timer after a disconnect during the retries', async () => {
  await dropLink();

  await link.disconnect();

  expect(jest.getTimerCount()).toBe(0);
});

it('cancels a connect that a second one overtakes', async () => {
  link.holdNextConnect('pairing');
  const first = connect().catch(error => error.code);
  await jest.advanceTimersByTimeAsync(0);

  await connect();

  expect(await first).toBe('canceled');
  expect(link.getState().status).toBe('connected');
});

describe('the fake camera', () => {
  it('refuses pairing once', async () => {
    link.refusePairing();

    await expect(connect()).rejects.toMatchObject({code: 'pairing_refused'});
    await expect(connect()).resolves.toMatchObject({brand: 'canon'});
  });

  it('offers missed photos', async () => {
    await link.offerMissedPhotos(3);
    await jest.advanceTimersByTimeAsync(POLL_INTERVAL_MS);

    expect(link.getState().missedPhotoCount).toBe(3);
  });

  it('continues its numbering after a restart', async () => {
    const options = {
      loadPhoto: createPhotoBytes,
      storage: new FakeStorage(),
    };
    await createFakeCameraLink(options).takePhoto();

    expect(await createFakeCameraLink(options).takePhoto()).toBe(
      'IMG_0002.JPG',
    );
  });
});
