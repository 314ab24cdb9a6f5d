import fc from 'fast-check';

import {encodePhoto} from './support/FakeDevice';
import {
  advanceTime,
  CAMERA,
  EVENTS_BY_USER,
  LARGE_BYTES,
  launchPhone,
  SLOW_BYTES_PER_MS,
  SMALL_BYTES,
} from './support/FakePhone';
import {createRefusal} from './support/FakeServer';

const SEED = 20270111;
const RUN_COUNT = 300;
const TIMEOUT_MS = 120_000;

const getHash = shot => `hash of ${encodePhoto(shot.content, shot.byteCount)}`;
const getDoomedEvent = userId => EVENTS_BY_USER[userId][1];

const FAULTS = [
  'lost_response',
  'stall',
  'reset',
  'grading',
  createRefusal(500, 'internal_error'),
];

/** Each step has its arguments' arbitraries, a weight, and its effect on the phone and model. */
const STEPS = {
  capture: {
    weight: 8,
    arbitraries: [fc.nat(1), fc.constantFrom(SMALL_BYTES, LARGE_BYTES)],
    run: async ({phone, model}, eventIndex, byteCount) => {
      const eventId = EVENTS_BY_USER[phone.userId][eventIndex];
      const sessionId = model.sessionIds.get(eventId);
      const shot = await phone.capture({eventId, sessionId, byteCount});
      model.shots.push({...shot, userId: phone.userId});
    },
  },
  killDuringCapture: {
    weight: 2,
    arbitraries: [fc.nat(14)],
    run: async ({phone, model}, callCount) => {
      const shot = phone.createShot({byteCount: LARGE_BYTES});
      const expected = {...shot, userId: phone.userId, isOptional: true};
      model.shots.push(expected);
      phone.process.killAfterCalls(callCount);
      phone
        .writeShot(shot)
        .then(file => file.commit())
        .then(() => (expected.isOptional = false));
      await advanceTime(0);
      await phone.launch();
    },
  },
  killLater: {
    weight: 2,
    arbitraries: [fc.nat(25)],
    run: async ({phone}, callCount) => {
      phone.process.killAfterCalls(callCount);
      await advanceTime(3000);
      await phone.launch();
    },
  },
  wait: {
    weight: 8,
    arbitraries: [fc.constantFrom(10, 80, 400, 1500, 8000, 70_000)],
    run: (context, durationMs) => advanceTime(durationMs),
  },
  injectFaults: {
    weight: 3,
    arbitraries: [fc.array(fc.constantFrom(...FAULTS), {maxLength: 8})],
    run: ({phone}, faults) => phone.server.faults.push(...faults),
  },
  changeNetwork: {
    weight: 2,
    arbitraries: [fc.record({isOnline: fc.boolean(), isWifi: fc.boolean()})],
    run: ({phone}, network) => phone.setNetwork(network),
  },
  changeServerReachability: {
    weight: 1,
    arbitraries: [fc.boolean()],
    run: ({phone}, isReachable) => (phone.server.isReachable = isReachable),
  },
  changeRate: {
    weight: 2,
    arbitraries: [fc.constantFrom(SLOW_BYTES_PER_MS, 100_000)],
    run: ({phone}, bytesPerMs) => (phone.server.bytesPerMs = bytesPerMs),
  },
  changeSettings: {
    weight: 2,
    arbitraries: [
      fc.record({
        mode: fc.constantFrom('live', 'live', 'offline'),
        isProxyFirst: fc.boolean(),
        isWifiOnly: fc.boolean(),
      }),
    ],
    run: ({phone}, settings) => phone.queue.updateSettings(settings),
  },
  changeBalance: {
    weight: 1,
    arbitraries: [fc.constantFrom(0, 1, 100)],
    run: ({phone}, balance) => phone.server.balances.set(phone.userId, balance),
  },
  switchUser: {
    weight: 1,
    arbitraries: [fc.constantFrom('ada', 'ben')],
    run: ({phone}, userId) => phone.signIn(userId),
  },
  startSession: {
    weight: 2,
    arbitraries: [fc.nat(1)],
    run: async ({phone, model}, eventIndex) => {
      const eventId = EVENTS_BY_USER[phone.userId][eventIndex];
      await phone.queue.endSession(model.sessionIds.get(eventId));
      const sessionId = await phone.queue.startSession({eventId, ...CAMERA});
      model.sessionIds.set(eventId, sessionId);
    },
  },
  hidePhoto: {
    weight: 2,
    arbitraries: [fc.nat()],
    run: async ({phone, model}, number) => {
      const photo = phone.photos[number % phone.photos.length];
      if (photo) {
        const isNamed = ({fileName}) => fileName === photo.fileName;
        const shot = model.shots.find(isNamed);
        shot.isHidden = true;
        shot.mustStayInvisible ??= !phone.server.photos.some(isNamed);
        await phone.queue.setHidden(photo.id, true);
      }
    },
  },
  retryAll: {
    weight: 1,
    arbitraries: [],
    run: ({phone}) => phone.queue.retryAll(),
  },
  deleteEvent: {
    weight: 1,
    arbitraries: [],
    run: ({phone, model}) => {
      const eventId = getDoomedEvent(phone.userId);
      for (const shot of model.shots) {
        // A photo that was delivered goes with its event, unless the phone still has a copy.
        shot.isOptional ||=
          shot.eventId === eventId && isDelivered(phone, getHash(shot));
      }
      phone.server.deleteEvent(eventId);
    },
  },
};

const isDelivered = (phone, sha256) =>
  phone.server.photos.some(
    photo =>
      photo.sha256 === sha256 && photo.status === 'ready' && photo.originalKey,
  );

const stepArbitrary = fc.oneof(
  ...Object.entries(STEPS).map(([name, {weight, arbitraries}]) => ({
    weight,
    arbitrary: fc.tuple(fc.constant(name), ...arbitraries),
  })),
);

/** Removes every obstacle, and does by hand what the Uploads screen offers. */
const drainQueues = async (phone, model) => {
  phone.server.faults = [];
  phone.server.bytesPerMs = 100_000;
  phone.setNetwork({isOnline: true, isWifi: true});
  for (const [userId, [survivingEventId]] of Object.entries(EVENTS_BY_USER)) {
    phone.server.balances.set(userId, 1000);
    if (phone.userId !== userId) {
      await phone.signIn(userId);
    }
    await phone.queue.setMode('live');
    for (const sessionId of model.sessionIds.values()) {
      await phone.queue.endSession(sessionId);
    }
    for (let round = 0; round < 3; round += 1) {
      await advanceTime(100_000);
      const orphanIds = phone.photos
        .filter(photo => photo.error === 'event_not_found')
        .map(photo => photo.id);
      await phone.queue.movePhotos(orphanIds, survivingEventId);
      await phone.queue.retryAll();
    }
  }
};

const expectDelivered = (phone, shot) => {
  const {server} = phone;
  const photos = server.photos.filter(({sha256}) => sha256 === getHash(shot));
  if (shot.isOptional && photos.length === 0) {
    return;
  }
  const isMoved = !server.ownersByEvent.has(shot.eventId);
  expect(photos).toEqual([
    expect.objectContaining({
      userId: shot.userId,
      eventId: isMoved ? EVENTS_BY_USER[shot.userId][0] : shot.eventId,
      sessionId: (!isMoved && shot.sessionId) || null,
      status: 'ready',
      originalCount: 1,
      isHidden: Boolean(shot.isHidden),
      ...(shot.mustStayInvisible && {wasVisible: false}),
    }),
  ]);
};

const runScenario = async steps => {
  jest.clearAllTimers();
  const phone = await launchPhone();
  const model = {shots: [], sessionIds: new Map()};
  const prematureRemovals = [];
  phone.device.onRemove = path => {
    const hash = `hash of ${phone.device.disk.get(path)}`;
    const shot = model.shots.find(candidate => getHash(candidate) === hash);
    const isExcused = shot?.isOptional || isDelivered(phone, hash);
    if (path.includes('/originals/') && !isExcused) {
      prematureRemovals.push(path);
    }
  };

  for (const [name, ...parameters] of steps) {
    await STEPS[name].run({phone, model}, ...parameters);
    await advanceTime(0);
    const activeUploads = phone.server.uploads.filter(item => item.isActive());
    expect(activeUploads.length).toBeLessThanOrEqual(3);
  }
  await drainQueues(phone, model);

  expect(prematureRemovals).toEqual([]);
  model.shots.forEach(shot => expectDelivered(phone, shot));
  for (const {userId, eventId} of phone.server.uploads) {
    expect(EVENTS_BY_USER[userId]).toContain(eventId);
  }
  expect(phone.device.listFiles('originals')).toEqual([]);
  expect(phone.device.listKeys('photo')).toEqual([]);
  expect(phone.errors).toEqual([]);
};

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it(
  'delivers every original exactly once, to its own event and user, under any sequence of captures, faults, switches and restarts',
  () =>
    fc.assert(
      fc.asyncProperty(
        fc.array(stepArbitrary, {minLength: 5, maxLength: 60, size: 'max'}),
        runScenario,
      ),
      {seed: SEED, numRuns: RUN_COUNT},
    ),
  TIMEOUT_MS,
);
