import {mkdtemp, readdir, rm, writeFile} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import sharp from 'sharp';

import {QUEUE_SCOPE} from '../../tools/uploads/counts';
import {createAccount, createJpeg} from '../support/api';
import {getStack} from '../support/stack';
import {waitUntil} from '../support/waitUntil';
import {CAMERA} from '../uploads/support/FakePhone';
import {capturePhoto, startNodeQueue} from '../uploads/support/startNodeQueue';

const EXIF = {
  IFD2: {DateTimeOriginal: '2027:01:11 18:30:05', OffsetTimeOriginal: '+07:00'},
};

let directory;
let account;
let event;
let phone;
let smallJpeg;
let largeJpeg;

const launchPhone = async options => {
  phone?.queue.stop();
  const baseUrl = getStack().apiUrl;
  phone = await startNodeQueue({account, baseUrl, directory, ...options});
};

const signUp = async credits => {
  account = await createAccount({credits});
  event = await account.createEvent();
  await launchPhone();
};

const capture = overrides =>
  capturePhoto(phone.queue, {
    eventId: event.id,
    fileName: 'DSC_0001.JPG',
    takenAt: '2027-01-11T18:00:00Z',
    data: smallJpeg,
    ...overrides,
  });

const importPhoto = data =>
  phone.queue.importFile(event.id, {
    fileName: 'ภาพ 1.jpg',
    byteCount: data.length,
    copyTo: path => writeFile(join(directory, path), data),
  });

const waitForCounts = expected =>
  waitUntil(() => {
    const counts = phone.queue.view.getCounts(QUEUE_SCOPE);
    return Object.keys(expected).every(name => counts[name] === expected[name]);
  });

const listServerPhotos = async (eventId = event.id) =>
  (await account.api.get(`/events/${eventId}/photos`)).items;

const getBalance = async () => (await account.api.get('/credits')).balance;

const downloadOriginal = photo =>
  account.api.get(`/photos/${photo.id}/original`, {
    responseType: 'arraybuffer',
  });

const listOriginals = () =>
  readdir(join(directory, 'uploads/v1', account.user.id, 'originals'));

/** Sends only the proxy of what `addPhoto` adds; `setWifi(true)` releases the original. */
const sendProxyOnly = async addPhoto => {
  setWifi(false);
  await phone.queue.updateSettings({isWifiOnly: true});
  await addPhoto();
  await waitForCounts({ready: 1, unsentOriginals: 1});
};

const setWifi = isWifi => phone.queue.setNetwork({isOnline: true, isWifi});

beforeAll(async () => {
  smallJpeg = await createJpeg();
  const noise = {type: 'gaussian', mean: 128, sigma: 20};
  largeJpeg = await sharp({
    create: {width: 3000, height: 2000, channels: 3, noise},
  })
    .withExif(EXIF)
    .withMetadata({orientation: 6})
    .jpeg()
    .toBuffer();
});

beforeEach(async () => {
  directory = await mkdtemp(join(tmpdir(), 'shutterbeam-phone-'));
  await signUp(10);
});

afterEach(async () => {
  phone.queue.stop();
  await rm(directory, {recursive: true, maxRetries: 3});
});

it('delivers a photo byte for byte at one credit, then deletes its copy', async () => {
  await capture();
  await waitForCounts({ready: 1, stored: 0});

  const [photo] = await listServerPhotos();
  expect(smallJpeg.equals(await downloadOriginal(photo))).toBe(true);
  expect(await getBalance()).toBe(9);
  await waitUntil(async () => (await listOriginals()).length === 0);
});

it('creates a session that started and ended offline, with its photos', async () => {
  await phone.queue.setMode('offline');
  const sessionId = await phone.queue.startSession({
    eventId: event.id,
    ...CAMERA,
  });
  await capture({sessionId});
  await phone.queue.endSession(sessionId);
  await launchPhone({storage: phone.storage});
  await phone.queue.setMode('live');
  await waitForCounts({ready: 1});

  expect(await account.api.get(`/sessions/${sessionId}`)).toMatchObject({
    ...CAMERA,
    photoCount: 1,
    endedAt: expect.any(String),
  });
});

it('recovers photos whose records were lost with the whole key-value store', async () => {
  await phone.queue.setMode('offline');
  await capture();
  await launchPhone();
  await waitForCounts({ready: 1});

  expect(await listServerPhotos()).toMatchObject([{fileName: 'DSC_0001.JPG'}]);
});

it('charges once for a photo whose response was lost', async () => {
  let isFirstUpload = true;
  await launchPhone({
    wrapUploader: uploadFile => async request => {
      const response = await uploadFile(request);
      if (isFirstUpload) {
        isFirstUpload = false;
        throw new Error('Connection reset');
      }
      return response;
    },
  });
  await capture();
  await waitForCounts({ready: 1, stored: 0});

  expect(await getBalance()).toBe(9);
});

it('resumes after a 402 when a promo code is redeemed', async () => {
  await signUp(0);
  await capture({data: largeJpeg});
  await waitUntil(() => phone.queue.view.getStatus().isBlockedByCredits);
  await account.api.post('/credits/redeem', {code: 'DEV10'});
  await waitForCounts({ready: 1, stored: 0});

  expect(await getBalance()).toBe(9);
});

it.each([
  ['an empty file', () => Buffer.alloc(0), 'empty_file'],
  ['text', () => Buffer.from('not an image'), 'unsupported_format'],
  ['a truncated JPEG', () => largeJpeg.subarray(0, 1_200_000), 'corrupt_image'],
])('fails %s with its reason, at no cost', async (name, getData, error) => {
  await capture({data: getData()});
  await waitForCounts({failed: 1});

  expect(phone.queue.view.listPhotos()).toMatchObject([{error, attempts: 0}]);
  expect(await getBalance()).toBe(10);
});

it('signs out on a 401 and keeps the photo', async () => {
  await phone.authStore.getState().replaceToken('expired');
  await capture({data: largeJpeg});
  await waitUntil(() => phone.authStore.getState().status === 'signedOut');

  expect(await listOriginals()).toHaveLength(1);
});

it('continues with the new token when a password change revokes that of an upload', async () => {
  let passwordChange;
  const changePassword = async () => {
    const session = await account.api.put('/users/me/password', {
      currentPassword: account.password,
      newPassword: 'a different password',
    });
    await phone.authStore.getState().signIn(session);
  };
  await launchPhone({
    wrapUploader: uploadFile => async request => {
      await (passwordChange ??= changePassword());
      return uploadFile(request);
    },
  });
  await capture();

  await waitForCounts({ready: 1, stored: 0});
  expect(phone.authStore.getState().status).toBe('signedIn');
});

it.each([
  ['EXIF', {DateTimeOriginal: '9999:12:31 23:59:59'}, null],
  ['the camera', {}, '1899-12-30T00:00:00Z'],
])(
  'delivers a photo with an impossible date from %s',
  async (source, tags, takenAt) => {
    await capture({data: await createJpeg({exif: {IFD2: tags}}), takenAt});
    await waitForCounts({total: 1, waiting: 0, uploading: 0, processing: 0});

    expect(await listServerPhotos()).toMatchObject([{status: 'ready'}]);
  },
);

it('moves the photos of a deleted event to another event', async () => {
  const otherEvent = await account.createEvent({name: 'Autumn Fair'});
  const sessionId = await phone.queue.startSession({
    eventId: event.id,
    ...CAMERA,
  });
  await account.api.delete(`/events/${event.id}`);
  await capture({sessionId});
  await waitForCounts({orphaned: 1});
  const [{id}] = phone.queue.view.listPhotos();
  await phone.queue.movePhotos([id], otherEvent.id);
  await waitForCounts({ready: 1});

  expect(await listServerPhotos(otherEvent.id)).toMatchObject([
    {sessionId: null},
  ]);
});

it('keeps a photo that was hidden in the queue from guests', async () => {
  await phone.queue.setMode('offline');
  await capture({data: largeJpeg});
  await phone.queue.setHidden(phone.queue.view.listPhotos()[0].id, true);
  await phone.queue.setMode('live');
  await waitForCounts({ready: 1, stored: 0});

  const guestPage = await account.api.get(`/e/${event.shareSlug}/photos`);
  expect(guestPage.items).toEqual([]);
});

it('imports a file with its name, bytes and EXIF time', async () => {
  await importPhoto(largeJpeg);
  await waitForCounts({ready: 1, stored: 0});

  const [photo] = await listServerPhotos();
  expect(photo).toMatchObject({source: 'import', fileName: 'ภาพ 1.jpg'});
  expect(Date.parse(photo.takenAt)).toBe(Date.parse('2027-01-11T11:30:05Z'));
  expect(largeJpeg.equals(await downloadOriginal(photo))).toBe(true);
});

describe('a proxy', () => {
  it("carries the original's upright size and capture time", async () => {
    await sendProxyOnly(() => capture({data: largeJpeg}));

    const [photo] = await listServerPhotos();
    expect(photo).toMatchObject({originalKey: null, width: 2000, height: 3000});
    expect(Date.parse(photo.takenAt)).toBe(Date.parse('2027-01-11T11:30:05Z'));
  });

  it('is completed by its original at no further cost', async () => {
    await sendProxyOnly(() => capture({data: largeJpeg}));
    setWifi(true);
    await waitForCounts({ready: 1, stored: 0});

    const photos = await listServerPhotos();
    expect(photos).toHaveLength(1);
    expect(largeJpeg.equals(await downloadOriginal(photos[0]))).toBe(true);
    expect(await getBalance()).toBe(9);
  });

  it('of an import stays deleted when its original follows', async () => {
    await sendProxyOnly(() => importPhoto(largeJpeg));
    const [photo] = await listServerPhotos();
    await account.api.delete(`/photos/${photo.id}`);
    setWifi(true);
    await waitForCounts({skipped: 1, stored: 0});

    expect(await listServerPhotos()).toEqual([]);
  });
});
