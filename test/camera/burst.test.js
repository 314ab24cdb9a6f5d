import {setImmediate} from 'node:timers/promises';
import fc from 'fast-check';
import {createConnectedFixture} from './support/createFixture';
import {findForbiddenRequests} from './support/findForbiddenRequests';
import {createPhotoBytes, hashBytes} from './support/photos';

const SHOT_COUNT = 200;
const CUT_COUNT = 12;
const SEED = 20_260_509;

const sample = (arbitrary, numRuns) =>
  fc.sample(arbitrary, {seed: SEED, numRuns, unbiased: true});

const shots = sample(fc.integer({min: 20_000, max: 60_000}), SHOT_COUNT).map(
  (byteCount, index) => createPhotoBytes(index, byteCount),
);
/** Short distances cut handshakes and card listings; long ones cut downloads. */
const cutDistances = sample(
  fc.oneof(fc.nat({max: 6000}), fc.nat({max: 300_000})),
  CUT_COUNT,
);

/** Shoots RAW+JPEG to two cards, and arms the next cut whenever the last one has happened. */
const runBurst = async ({camera, endpoint: {faults}, link, sink}) => {
  const fileNames = [];
  const remainingDistances = [...cutDistances];
  const isRunning = () =>
    link.getState().status !== 'idle' &&
    new Set(sink.listNames()).size < SHOT_COUNT;
  while (isRunning()) {
    if (!faults.isCutPending && remainingDistances.length > 0) {
      faults.cutAfter(remainingDistances.pop());
    }
    if (fileNames.length < SHOT_COUNT) {
      const bytes = shots[fileNames.length];
      fileNames.push(camera.takePhoto(bytes, {formats: ['raw', 'jpeg']}));
    }
    await setImmediate();
  }
  return fileNames;
};

const toRecord = (fileName, bytes) => `${fileName} ${hashBytes(bytes)}`;

it.each([
  ['canon', 'wifi'],
  ['nikon', 'hotspot'],
  ['nikon', 'android-usb'],
  ['nikon', 'ios-usb'],
  ['sony-transfer', 'wifi'],
  ['sony-transfer', 'android-usb'],
])(
  'delivers each of 200 shots exactly once from %s over %s that is cut at random points',
  async (profile, medium) => {
    const fixture = await createConnectedFixture(profile, {
      medium,
      camera: {cardCount: 2},
    });
    const {camera, endpoint, sink} = fixture;

    const fileNames = await runBurst(fixture);
    const lastName = await fixture.deliverPhoto();
    await fixture.waitForState({pendingPhotoCount: 0});

    const burstPhotos = sink.photos.filter(item => item.fileName !== lastName);
    expect(
      burstPhotos.map(({fileName, bytes}) => toRecord(fileName, bytes)).sort(),
    ).toEqual(fileNames.map((name, index) => toRecord(name, shots[index])));
    expect(endpoint.faults.cutCount).toBe(CUT_COUNT);
    expect(findForbiddenRequests(camera)).toEqual([]);
  },
);

it('delivers each of 200 shots exactly once from a Sony buffer while the link holds', async () => {
  const {camera, sink, waitForPhoto} =
    await createConnectedFixture('sony-remote');

  const fileNames = shots.map(bytes => camera.takePhoto(bytes));
  await waitForPhoto(fileNames.at(-1));

  expect(sink.listNames()).toEqual(fileNames);
  expect(findForbiddenRequests(camera)).toEqual([]);
});

it('keeps what arrived and asks for an import when a Sony buffer is cut mid-burst', async () => {
  const {camera, endpoint, sink, waitForState} =
    await createConnectedFixture('sony-remote');
  endpoint.faults.cutAfter(1_000_000);

  const fileNames = shots.map(bytes => camera.takePhoto(bytes));
  await waitForState({status: 'connected', warnings: ['import_required']});

  expect(sink.photos.length).toBeGreaterThan(0);
  expect(
    sink.photos.map(({fileName, bytes}) => toRecord(fileName, bytes)),
  ).toEqual(
    sink.photos.map((_, index) => toRecord(fileNames[index], shots[index])),
  );
});
