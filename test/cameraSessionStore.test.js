import {ErrorCode, LinkStatus} from '../modules/camera-link/src';
import {
  createCameraSessionStore,
  MAX_RESUME_INTERVAL_MS,
} from '../tools/stores/cameraSessionStore';
import {createFakeCameraLink} from './camera/FakeCameraLink';
import {systemTimers} from './camera/systemTimers';
import {FakeStorage} from './support/fakes/FakeStorage';

const EVENT = {id: 'event-1', name: 'Spring Gala'};
const REQUEST = {brand: 'nikon', transport: 'wifi'};
const START_TIME = '2027-01-11T18:00:00.000Z';

let cameraLink;
let queue;
let storage;
let stopStore;

/** Starts the store as an app launch does, and stops the previous one. */
const launch = async (userId = 'user-1') => {
  stopStore?.();
  const store = createCameraSessionStore({
    cameraLink,
    queue,
    storage,
    timers: systemTimers,
    userId,
    onError: error => {
      throw error;
    },
  });
  stopStore = store.getState().start();
  await jest.advanceTimersByTimeAsync(0);
  return store;
};

const launchConnected = async () => {
  const store = await launch();
  await store.getState().connect(EVENT, REQUEST);
  return store;
};

/** Moves the clock without running timers, as a suspension does. */
const suspend = durationMs => jest.setSystemTime(Date.now() + durationMs);

beforeEach(() => {
  jest.useFakeTimers({now: new Date(START_TIME)});
  storage = new FakeStorage();
  cameraLink = createFakeCameraLink({
    loadPhoto: () => Uint8Array.of(1),
    timing: {pollIntervalMs: 10_000},
  });
  queue = {
    startSession: jest.fn(async () => 'session-1'),
    endSession: jest.fn(async () => {}),
    createFile: jest.fn(async () => ({write() {}, commit() {}, discard() {}})),
  };
});

afterEach(() => {
  stopStore();
  stopStore = undefined;
  jest.useRealTimers();
});

describe('connect', () => {
  let finishStartSession;

  const connectUntilStartSession = async store => {
    queue.startSession.mockReturnValue(
      new Promise(resolve => {
        finishStartSession = () => resolve('session-1');
      }),
    );
    const connecting = store.getState().connect(EVENT, REQUEST);
    await jest.advanceTimersByTimeAsync(0);
    return {connecting};
  };

  it('gives the session id to a photo that arrives before the session is stored', async () => {
    await connectUntilStartSession(await launch());
    await cameraLink.takePhoto();
    await jest.advanceTimersByTimeAsync(10_000);

    finishStartSession();
    await jest.advanceTimersByTimeAsync(0);

    expect(queue.createFile).toHaveBeenCalledWith(
      expect.objectContaining({eventId: EVENT.id, sessionId: 'session-1'}),
    );
  });

  it('ends a session that is canceled while it is being stored', async () => {
    const store = await launch();
    const {connecting} = await connectUntilStartSession(store);

    store.getState().cancelConnect();
    finishStartSession();

    await expect(connecting).rejects.toMatchObject({code: ErrorCode.CANCELED});
    expect(queue.endSession).toHaveBeenCalledWith('session-1');
  });

  it('disconnects the camera when the session cannot be stored', async () => {
    const store = await launch();
    queue.startSession.mockRejectedValue(new Error('ENOSPC'));

    await expect(store.getState().connect(EVENT, REQUEST)).rejects.toThrow(
      'ENOSPC',
    );
    expect(cameraLink.getState().status).toBe(LinkStatus.IDLE);
  });
});

describe('resuming', () => {
  it('does not resume the session of another user', async () => {
    await launchConnected();

    const store = await launch('user-2');

    expect(store.getState().session).toBeNull();
  });

  it('does not resume a session that was ended', async () => {
    await (await launchConnected()).getState().endSession();

    const store = await launch();

    expect(store.getState().session).toBeNull();
  });

  it('resumes a long session in which no photo was taken', async () => {
    await launchConnected();
    await jest.advanceTimersByTimeAsync(2 * MAX_RESUME_INTERVAL_MS);

    const store = await launch();

    expect(store.getState().link.status).toBe(LinkStatus.CONNECTED);
  });

  it('ends a session at its last activity when the app was closed for too long', async () => {
    await launchConnected();
    suspend(MAX_RESUME_INTERVAL_MS + 1);

    await launch();

    expect(queue.endSession).toHaveBeenCalledWith('session-1', START_TIME);
  });

  it('fetches none of the photos taken during a long suspension', async () => {
    await launchConnected();
    cameraLink.dropLink();
    await cameraLink.takePhoto();
    cameraLink.restoreLink();
    suspend(MAX_RESUME_INTERVAL_MS + 1);

    await jest.advanceTimersByTimeAsync(60_000);

    expect(queue.createFile).not.toHaveBeenCalled();
  });

  it('fetches the photos taken during a short suspension', async () => {
    await launchConnected();
    cameraLink.dropLink();
    await cameraLink.takePhoto();
    cameraLink.restoreLink();
    suspend(MAX_RESUME_INTERVAL_MS / 2);

    await jest.advanceTimersByTimeAsync(60_000);

    expect(queue.createFile).toHaveBeenCalledTimes(1);
  });
});
