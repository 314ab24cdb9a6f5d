import {
  advanceTime,
  LARGE_BYTES,
  launchPhone,
  SLOW_BYTES_PER_MS,
} from './support/FakePhone';

let phone;

const captureLarge = (count = 1) =>
  phone.captureMany(count, {byteCount: LARGE_BYTES});

const listActiveVariants = () =>
  phone.server.uploads
    .filter(upload => upload.isActive())
    .map(upload => upload.variant)
    .sort();

beforeEach(async () => {
  jest.useFakeTimers();
  phone = await launchPhone();
});

afterEach(() => jest.useRealTimers());

describe('on a fast network', () => {
  it('sends a proxy of a large photo while no rate is known', async () => {
    await captureLarge();
    await advanceTime(3000);

    expect(phone.listUploads()).toEqual(['proxy 1.JPG', 'original 1.JPG']);
  });

  it('sends only the original once the rate is known', async () => {
    await captureLarge();
    await advanceTime(3000);
    await captureLarge();
    await advanceTime(3000);

    expect(phone.listUploads().slice(2)).toEqual(['original 2.JPG']);
  });

  it('sends proxies when the queued originals add up to more than 3 seconds', async () => {
    await captureLarge();
    await advanceTime(3000);
    await phone.queue.setMode('offline');
    await captureLarge(100);
    await phone.queue.setMode('live');
    await advanceTime(10);

    expect(listActiveVariants()).toEqual(['proxy', 'proxy', 'proxy']);
  });
});

describe('on a slow network', () => {
  beforeEach(() => {
    phone.server.bytesPerMs = SLOW_BYTES_PER_MS;
  });

  it('shows a photo as ready while its original is still on the phone', async () => {
    await captureLarge();
    await advanceTime(2000);

    expect(phone.counts).toMatchObject({
      ready: 1,
      unsentOriginals: 1,
      unsent: 1,
    });
    expect(phone.device.listFiles('originals')).toHaveLength(1);
  });

  it('keeps two slots for proxies beside one original', async () => {
    await captureLarge(3);
    await advanceTime(2000);
    await captureLarge(4);
    await advanceTime(100);

    expect(listActiveVariants()).toEqual(['original', 'proxy', 'proxy']);
  });

  it('sends each original once, in capture order', async () => {
    await captureLarge(5);
    await advanceTime(60_000);

    expect(
      phone.listUploads().filter(text => text.startsWith('original')),
    ).toEqual([1, 2, 3, 4, 5].map(number => `original ${number}.JPG`));
  });

  it('sends a small photo as it is, without waiting for the large originals', async () => {
    await captureLarge(2);
    await advanceTime(2000);
    await phone.capture();
    await advanceTime(2000);

    expect(phone.listUploads()).toContain('original 3.JPG');
    expect(phone.counts.ready).toBe(3);
  });

  it('sends the originals at a balance of 0', async () => {
    phone.server.balances.set('ada', 2);
    await captureLarge(2);
    await advanceTime(2000);
    phone.queue.setBalance(0);
    await advanceTime(30_000);

    expect(phone.counts).toMatchObject({ready: 2, stored: 0});
  });

  it('sends the original after a proxy whose response was lost', async () => {
    phone.server.faults = ['lost_response'];
    await captureLarge();
    await advanceTime(30_000);

    expect(phone.server.photos).toMatchObject([{originalCount: 1}]);
  });

  it('sends the original alone when the phone cannot resize it', async () => {
    phone.device.canResize = false;
    await captureLarge();
    await advanceTime(30_000);

    expect(phone.listUploads()).toEqual(['original 1.JPG']);
  });

  it('sends no proxy when previews first is off', async () => {
    await phone.queue.updateSettings({isProxyFirst: false});
    await captureLarge(3);
    await advanceTime(100);

    expect(listActiveVariants()).toEqual(['original', 'original', 'original']);
  });
});

describe('with originals on WiFi only', () => {
  beforeEach(async () => {
    phone.setNetwork({isWifi: false});
    await phone.queue.updateSettings({isWifiOnly: true});
    await captureLarge();
    await advanceTime(60_000);
  });

  it('sends only the proxy on mobile data', () => {
    expect(phone.listUploads()).toEqual(['proxy 1.JPG']);
  });

  it('sends the original on WiFi', async () => {
    phone.setNetwork({isWifi: true});
    await advanceTime(2000);

    expect(phone.counts).toMatchObject({ready: 1, stored: 0});
  });
});
