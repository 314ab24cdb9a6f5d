import {advanceTime, launchPhone} from './support/FakePhone';
import {createRefusal} from './support/FakeServer';

const createServerErrors = count =>
  Array(count).fill(createRefusal(500, 'internal_error'));

let phone;

beforeEach(async () => {
  jest.useFakeTimers();
  phone = await launchPhone();
});

afterEach(() => jest.useRealTimers());

describe('order and concurrency', () => {
  it('runs three uploads at a time', async () => {
    phone.server.bytesPerMs = 10;
    await phone.captureMany(5);
    await advanceTime(1000);

    expect(phone.counts).toMatchObject({uploading: 3, queued: 2});
  });

  it('uploads in the order of capture, not of arrival', async () => {
    await phone.queue.setMode('offline');
    for (const second of [5, 2, 4, 1, 6, 3]) {
      const takenAt = `2027-01-11T18:00:0${second}Z`;
      await phone.capture({fileName: `${second}.JPG`, takenAt});
    }
    await phone.queue.setMode('live');
    await advanceTime(5000);

    expect(phone.listUploads()).toEqual(
      [1, 2, 3, 4, 5, 6].map(number => `original ${number}.JPG`),
    );
  });

  it('reports progress without announcing a change of the queue', async () => {
    phone.server.bytesPerMs = 50;
    await phone.capture();
    await advanceTime(100);
    const listener = jest.fn();
    phone.queue.view.store.subscribe(listener);
    await advanceTime(2000);

    const progress = phone.queue.view.progressStore.getState();
    expect(progress).toEqual({[phone.photos[0].id]: 0.5});
    expect(listener).not.toHaveBeenCalled();
  });

  it('leaves no timer running once everything is ready', async () => {
    await phone.captureMany(2);
    await advanceTime(5000);

    expect(phone.counts.ready).toBe(2);
    expect(jest.getTimerCount()).toBe(0);
  });
});

describe('attempts', () => {
  it('retries after 2, 4, 8, 16 and 32 seconds, then fails', async () => {
    phone.server.faults = createServerErrors(6);
    await phone.capture();
    await advanceTime(300_000);

    const times = phone.server.uploads.map(upload => upload.startedAt);
    const delays = times.slice(1).map((time, index) => time - times[index]);
    expect(delays.map(delay => Math.floor(delay / 1000))).toEqual([
      2, 4, 8, 16, 32,
    ]);
    expect(phone.photos).toMatchObject([
      {status: 'failed', error: 'internal_error'},
    ]);
  });

  it('lets other photos pass one that is waiting to retry', async () => {
    phone.server.faults = createServerErrors(1);
    await phone.captureMany(5);
    await advanceTime(1900);

    expect(phone.counts).toMatchObject({ready: 4, queued: 1});
  });

  it('uploads a failed photo after a retry by hand', async () => {
    phone.server.faults = createServerErrors(6);
    await phone.capture();
    await advanceTime(300_000);
    await phone.queue.retry(phone.photos[0].id);
    await advanceTime(2000);

    expect(phone.counts).toMatchObject({ready: 1, failed: 0});
  });

  it('retries all failed photos of one event only', async () => {
    phone.server.faults = createServerErrors(12);
    await phone.capture({eventId: 'gala'});
    await phone.capture({eventId: 'fair'});
    await advanceTime(300_000);
    await phone.queue.retryAll('gala');
    await advanceTime(2000);

    expect(phone.photos).toMatchObject([{eventId: 'fair', status: 'failed'}]);
  });

  it.each([
    [413, 'too_many_pixels'],
    [415, 'unsupported_format'],
    [422, 'corrupt_image'],
  ])('fails at once on %i, with the reason', async (status, code) => {
    phone.server.faults = [createRefusal(status, code)];
    await phone.capture();
    await advanceTime(100_000);

    expect(phone.photos).toMatchObject([{status: 'failed', error: code}]);
    expect(phone.server.uploads).toHaveLength(1);
  });

  it('fails a file over 100 MB without sending it', async () => {
    await phone.capture({byteCount: 101 * 1024 * 1024});
    await advanceTime(1000);

    expect(phone.photos).toMatchObject([{error: 'file_too_large'}]);
    expect(phone.server.uploads).toEqual([]);
  });

  it('uses an attempt when no byte has moved for a minute', async () => {
    phone.server.faults = ['stall'];
    await phone.capture();
    await advanceTime(61_000);

    expect(phone.photos).toMatchObject([
      {attempts: 1, error: 'upload_stalled'},
    ]);
  });

  it('lets a slow upload run for as long as bytes move', async () => {
    phone.server.bytesPerMs = 1;
    await phone.capture();
    await advanceTime(210_000);

    expect(phone.counts.ready).toBe(1);
    expect(phone.server.uploads).toHaveLength(1);
  });

  it('uses no attempt on an upload that a suspension interrupted', async () => {
    phone.server.faults = ['reset'];
    await phone.capture();
    await advanceTime(10);
    phone.queue.setAppActive(false);
    phone.queue.setAppActive(true);
    await advanceTime(1000);

    expect(phone.photos).toMatchObject([{status: 'queued', attempts: 0}]);
  });

  it('stops without using an attempt after a 401', async () => {
    phone.server.faults = [createRefusal(401, 'unauthorized')];
    await phone.capture();
    await advanceTime(100_000);

    expect(phone.photos).toMatchObject([{status: 'captured', attempts: 0}]);
    expect(phone.server.uploads).toHaveLength(1);
  });
});

describe('offline', () => {
  it('keeps a photo captured in Offline mode', async () => {
    await phone.queue.setMode('offline');
    await phone.capture();
    await advanceTime(100_000);

    expect(phone.counts).toMatchObject({captured: 1, queued: 0});
    expect(phone.server.uploads).toEqual([]);
  });

  it('uploads the captured photos when the network returns', async () => {
    phone.setNetwork({isOnline: false});
    await phone.captureMany(2);
    await advanceTime(100_000);
    phone.setNetwork({isOnline: true});
    await advanceTime(2000);

    expect(phone.counts.ready).toBe(2);
  });

  it('uses no attempt in an outage that the network listener has not reported', async () => {
    phone.server.isReachable = false;
    await phone.capture();
    await advanceTime(600_000);

    expect(phone.photos).toMatchObject([{status: 'captured', attempts: 0}]);
  });

  it('resumes by itself after such an outage', async () => {
    phone.server.isReachable = false;
    await phone.capture();
    await advanceTime(600_000);
    phone.server.isReachable = true;
    await advanceTime(5000);

    expect(phone.counts.ready).toBe(1);
  });
});

describe('credits', () => {
  it('sends nothing while the balance is known to be 0', async () => {
    phone.server.balances.set('ada', 0);
    phone.queue.setBalance(0);
    await phone.capture();
    await advanceTime(100_000);

    expect(phone.counts.captured).toBe(1);
    expect(phone.server.uploads).toEqual([]);
  });

  it('keeps a photo captured after a 402, with all its attempts', async () => {
    phone.server.balances.set('ada', 0);
    await phone.capture();
    await advanceTime(100_000);

    expect(phone.photos).toMatchObject([{status: 'captured', attempts: 0}]);
    expect(phone.queue.view.getStatus().isBlockedByCredits).toBe(true);
  });

  it('resumes by itself when credits arrive', async () => {
    phone.server.balances.set('ada', 0);
    await phone.capture();
    await advanceTime(100_000);
    phone.server.balances.set('ada', 1);
    await advanceTime(7000);

    expect(phone.counts.ready).toBe(1);
  });

  it('finds the photo that spent the last credit although its response was lost', async () => {
    phone.server.balances.set('ada', 1);
    phone.server.faults = ['lost_response'];
    await phone.capture();
    await advanceTime(1000);
    phone.queue.setBalance(0);
    await advanceTime(5000);

    expect(phone.counts.ready).toBe(1);
  });
});
