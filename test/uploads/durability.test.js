import {importFiles} from '../../tools/uploads/importFiles';
import {advanceTime, CAMERA, launchPhone} from './support/FakePhone';

let phone;

const startSession = () =>
  phone.queue.startSession({eventId: 'gala', ...CAMERA});

const deleteRecords = () =>
  phone.device
    .listKeys('photo')
    .forEach(key => phone.device.values.delete(key));

beforeEach(async () => {
  jest.useFakeTimers();
  phone = await launchPhone();
});

afterEach(() => jest.useRealTimers());

describe('a restart', () => {
  it('resumes an upload that it interrupted', async () => {
    await phone.capture();
    await advanceTime(10);
    await phone.launch();
    await advanceTime(2000);

    expect(phone.server.photos).toMatchObject([{status: 'ready'}]);
  });

  it('keeps the mode and the settings', async () => {
    const settings = {mode: 'offline', isProxyFirst: false, isWifiOnly: true};
    await phone.queue.updateSettings(settings);
    await phone.launch();

    expect(phone.queue.view.getStatus()).toMatchObject(settings);
  });

  it('recovers a complete file without a record into its event', async () => {
    await phone.queue.setMode('offline');
    await phone.capture({eventId: 'fair'});
    deleteRecords();
    await phone.launch();

    expect(phone.photos).toMatchObject([{eventId: 'fair', fileName: '1.JPG'}]);
  });

  it('recovers a file whose record is unreadable', async () => {
    await phone.queue.setMode('offline');
    await phone.capture();
    phone.device.values.set(phone.device.listKeys('photo')[0], '{"id":');
    await phone.launch();

    expect(phone.photos).toMatchObject([
      {fileName: '1.JPG', status: 'captured'},
    ]);
  });

  it('keeps a recovered photo hidden', async () => {
    await phone.queue.setMode('offline');
    await phone.capture();
    await phone.queue.setHidden(phone.photos[0].id, true);
    deleteRecords();
    await phone.launch();

    expect(phone.photos).toMatchObject([{isHidden: true}]);
  });

  it('asks for an event when the manifest is lost as well', async () => {
    await phone.queue.setMode('offline');
    await phone.capture();
    deleteRecords();
    phone.device.disk.delete(phone.device.listFiles('manifests')[0]);
    await phone.launch();

    expect(phone.counts.orphaned).toBe(1);
  });

  it('starts, and keeps the file, when one file cannot be recovered', async () => {
    await phone.queue.setMode('offline');
    await phone.captureMany(2);
    deleteRecords();
    jest.spyOn(phone.device, 'readFile').mockImplementationOnce(() => {
      throw new Error('Input/output error');
    });
    await phone.launch();

    expect(phone.photos).toMatchObject([{fileName: '2.JPG'}]);
    expect(phone.device.listFiles('originals')).toHaveLength(2);
  });

  it('deletes a file that was never committed', async () => {
    await phone.writeShot(phone.createShot());
    await phone.launch();

    expect([...phone.device.disk.keys()]).toEqual([]);
  });
});

describe('signing out', () => {
  beforeEach(async () => {
    await phone.capture();
    await phone.signIn('ben');
    await advanceTime(100_000);
  });

  it('gives the next user none of the photos', () => {
    expect(phone.photos).toEqual([]);
    expect(phone.server.photos).toEqual([]);
  });

  it('keeps the photos until their user signs in again', async () => {
    await phone.signIn('ada');
    await advanceTime(2000);

    expect(phone.server.photos).toMatchObject([
      {userId: 'ada', status: 'ready'},
    ]);
  });
});

describe('deleting the account', () => {
  it('erases the photos and records, also of an upload in progress', async () => {
    await phone.captureMany(5, {sessionId: await startSession()});
    await advanceTime(80);
    await phone.queue.eraseAll();
    await advanceTime(5000);

    expect([
      ...phone.device.disk.keys(),
      ...phone.device.values.keys(),
    ]).toEqual([]);
  });

  it("leaves another user's photos on the phone", async () => {
    await phone.capture();
    await phone.signIn('ben');
    await phone.queue.eraseAll();
    await phone.signIn('ada');

    expect(phone.photos).toHaveLength(1);
  });
});

describe('a capture session', () => {
  it('reaches the server before its photos when it started offline', async () => {
    phone.setNetwork({isOnline: false});
    const sessionId = await startSession();
    await phone.capture({sessionId});
    await phone.launch();
    phone.setNetwork({isOnline: true});
    await advanceTime(2000);

    expect(phone.server.uploads).toHaveLength(1);
    expect(phone.server.photos).toMatchObject([{sessionId}]);
  });

  it('can be ended after a restart', async () => {
    const sessionId = await startSession();
    await advanceTime(1000);
    await phone.launch();
    await phone.queue.endSession(sessionId, '2027-01-11T20:00:00.000Z');
    await advanceTime(1000);

    expect(phone.server.sessions.get(sessionId).endedAt).toBe(
      '2027-01-11T20:00:00.000Z',
    );
  });

  it('keeps its counts and latest thumbnails across a restart', async () => {
    const sessionId = await startSession();
    await phone.captureMany(12, {sessionId});
    await advanceTime(5000);
    await phone.launch();

    const {view} = phone.queue;
    expect(view.getCounts(sessionId)).toMatchObject({total: 12, ready: 12});
    expect(view.getRecentPhotos(sessionId)).toMatchObject(
      [12, 11, 10, 9, 8, 7, 6, 5, 4, 3].map(number => ({
        fileName: `${number}.JPG`,
        thumbnailUri: expect.any(String),
      })),
    );
  });

  it('keeps the previews of its last ten ready photos only', async () => {
    await phone.captureMany(15, {sessionId: await startSession()});
    await advanceTime(5000);

    expect(phone.device.listFiles('previews')).toHaveLength(10);
  });

  it('leaves nothing on the phone after its end and a restart', async () => {
    const sessionId = await startSession();
    await phone.captureMany(2, {sessionId});
    await phone.queue.endSession(sessionId);
    await advanceTime(5000);
    await phone.launch();

    expect([
      ...phone.device.disk.keys(),
      ...phone.device.values.keys(),
    ]).toEqual([]);
  });

  it('does not hold back its photos when it was deleted on the server', async () => {
    const sessionId = await startSession();
    await advanceTime(1000);
    phone.server.sessions.clear();
    await phone.capture({sessionId});
    await advanceTime(2000);

    expect(phone.queue.view.getCounts(sessionId).ready).toBe(1);
  });
});

describe('a full phone', () => {
  const isStorageFull = () => phone.queue.view.getStatus().isStorageFull;

  it('refuses a new photo, which then stays on the camera', async () => {
    phone.device.freeBytes = 1000;

    await expect(phone.capture()).rejects.toMatchObject({code: 'storage_full'});
    expect(isStorageFull()).toBe(true);
  });

  it('is reported when the disk fills during a write', async () => {
    const file = await phone.queue.createFile(phone.createShot());
    phone.device.freeBytes = 0;

    await expect(file.write(new Uint8Array(8))).rejects.toMatchObject({
      code: 'storage_full',
    });
  });

  it('clears its warning once there is space', async () => {
    phone.device.freeBytes = 1000;
    await phone.capture().catch(() => {});
    phone.device.freeBytes = 64e9;
    await advanceTime(6000);

    expect(isStorageFull()).toBe(false);
  });
});

describe('an import', () => {
  const pickFile = (fileName, overrides) => ({
    fileName,
    byteCount: 100,
    copyTo: async path => phone.device.disk.set(path, fileName),
    ...overrides,
  });

  it('continues after a file that cannot be read', async () => {
    const copyTo = () => Promise.reject(new Error('The card was removed'));
    const pickedFiles = [pickFile('a.jpg', {copyTo}), pickFile('b.jpg')];

    expect(await importFiles(phone.queue, 'gala', pickedFiles)).toEqual({
      importedCount: 1,
      failedNames: ['a.jpg'],
      isStorageFull: false,
    });
  });

  it('ends at the first file that does not fit', async () => {
    const pickedFiles = [
      pickFile('a.jpg'),
      pickFile('b.jpg', {byteCount: 1e12}),
      pickFile('c.jpg'),
    ];

    expect(await importFiles(phone.queue, 'gala', pickedFiles)).toMatchObject({
      importedCount: 1,
      isStorageFull: true,
    });
  });
});
