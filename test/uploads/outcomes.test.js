import {advanceTime, launchPhone} from './support/FakePhone';
import {GRADING_MS} from './support/FakeServer';

let phone;

const listOriginals = () => phone.device.listFiles('originals');

const deliverPhoto = async () => {
  const shot = await phone.capture();
  await advanceTime(2000);
  return shot;
};

beforeEach(async () => {
  jest.useFakeTimers();
  phone = await launchPhone();
});

afterEach(() => jest.useRealTimers());

describe('the copy on the phone', () => {
  it('stays while the server is processing', async () => {
    await phone.capture();
    await advanceTime(GRADING_MS);

    expect(phone.counts.processing).toBe(1);
    expect(listOriginals()).toHaveLength(1);
  });

  it('is deleted with its record once the photo is ready', async () => {
    await deliverPhoto();

    expect([...phone.device.disk.keys()]).toEqual([]);
    expect(phone.device.listKeys('photo')).toEqual([]);
  });

  it('stays when the stored original has another hash', async () => {
    await phone.capture();
    await advanceTime(GRADING_MS);
    phone.server.photos[0].sha256 = 'hash of other bytes';
    await advanceTime(2000);

    expect(phone.photos).toMatchObject([
      {status: 'failed', error: 'hash_mismatch'},
    ]);
    expect(listOriginals()).toHaveLength(1);
  });

  it('is uploaded again after the server failed to process it', async () => {
    phone.server.faults = ['grading'];
    await deliverPhoto();
    await phone.queue.retryAll();
    await advanceTime(2000);

    expect(phone.server.photos).toMatchObject([{status: 'ready'}]);
  });

  it('is not counted as failed twice when the server counts it', async () => {
    phone.server.faults = ['grading'];
    await deliverPhoto();

    expect(phone.counts).toMatchObject({failed: 1, failedOnDevice: 0});
  });
});

describe('duplicates', () => {
  it('follows its own photo to ready after a lost response', async () => {
    phone.server.faults = ['lost_response'];
    await phone.capture();
    await advanceTime(5000);

    expect(phone.counts).toMatchObject({ready: 1, stored: 0});
    expect(phone.server.photos).toHaveLength(1);
  });

  it('skips a photo that the server already has', async () => {
    await phone.capture(await deliverPhoto());
    await advanceTime(2000);

    expect(phone.counts).toMatchObject({ready: 1, skipped: 1, stored: 0});
  });

  it('queues a photo once when the camera hands it over twice', async () => {
    await phone.queue.setMode('offline');
    await phone.capture(await phone.capture());

    expect(phone.counts.total).toBe(1);
    expect(listOriginals()).toHaveLength(1);
  });

  it('keeps a skipped photo whose bytes differ from those on the server', async () => {
    await phone.capture({...(await deliverPhoto()), content: 'edited'});
    await advanceTime(2000);

    expect(phone.photos).toMatchObject([
      {status: 'skipped', error: 'duplicate_photo'},
    ]);
  });

  it('skips a resend of a deleted photo', async () => {
    const shot = await deliverPhoto();
    phone.server.deletePhoto(phone.server.photos[0]);
    await phone.capture(shot);
    await advanceTime(2000);

    expect(phone.photos).toMatchObject([
      {status: 'skipped', error: 'photo_deleted'},
    ]);
  });

  it('stops following a photo that is deleted while it is processing', async () => {
    await phone.capture();
    await advanceTime(GRADING_MS);
    phone.server.deletePhoto(phone.server.photos[0]);
    await advanceTime(2000);

    expect(phone.counts).toMatchObject({skipped: 1, stored: 0});
  });
});

describe('a deleted event', () => {
  beforeEach(async () => {
    await phone.queue.setMode('offline');
    await phone.captureMany(8, {eventId: 'fair'});
    phone.server.deleteEvent('fair');
    await phone.queue.setMode('live');
    await advanceTime(2000);
  });

  const listIds = () => phone.photos.map(photo => photo.id);

  it('leaves its photos on the phone', () => {
    expect(phone.counts).toMatchObject({orphaned: 8, unsent: 8});
    expect(listOriginals()).toHaveLength(8);
  });

  it('gets no upload after the first refusals', async () => {
    await phone.capture({eventId: 'fair'});
    await advanceTime(2000);

    expect(phone.server.uploads).toHaveLength(3);
  });

  it('has photos that can move to another event', async () => {
    await phone.queue.movePhotos(listIds(), 'gala');
    await advanceTime(5000);

    expect(phone.server.photos).toMatchObject(
      Array(8).fill({eventId: 'gala', status: 'ready'}),
    );
  });

  it('has photos that can be discarded', async () => {
    await phone.queue.discardPhotos(listIds());

    expect(listOriginals()).toEqual([]);
    expect(phone.device.listKeys('photo')).toEqual([]);
  });
});

describe('hiding', () => {
  it('never shows a photo that was hidden offline, also after a restart', async () => {
    phone.setNetwork({isOnline: false});
    await phone.capture();
    await phone.queue.setHidden(phone.photos[0].id, true);
    await phone.launch();
    phone.setNetwork({isOnline: true});
    await advanceTime(2000);

    expect(phone.server.photos).toMatchObject([
      {status: 'ready', wasVisible: false},
    ]);
  });

  it('never shows a photo that was hidden during its upload', async () => {
    phone.server.bytesPerMs = 100;
    await phone.capture();
    await advanceTime(1000);
    await phone.queue.setHidden(phone.photos[0].id, true);
    await advanceTime(5000);

    expect(phone.server.photos).toMatchObject([
      {status: 'ready', wasVisible: false},
    ]);
  });

  it('hides a published photo when the network returns, also after a restart', async () => {
    await phone.capture();
    const [{id}] = phone.photos;
    await advanceTime(2000);
    phone.setNetwork({isOnline: false});
    await phone.queue.setHidden(id, true);
    await phone.launch();
    phone.setNetwork({isOnline: true});
    await advanceTime(2000);

    expect(phone.server.photos).toMatchObject([{isHidden: true}]);
  });

  it('ends with the last choice when it changes during the request', async () => {
    await phone.capture();
    const [{id}] = phone.photos;
    await advanceTime(2000);
    await phone.queue.setHidden(id, true);
    await phone.queue.setHidden(id, false);
    await advanceTime(2000);

    expect(phone.server.photos).toMatchObject([{isHidden: false}]);
  });
});
