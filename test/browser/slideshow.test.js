const jsQR = require('jsqr');
const sharp = require('sharp');

const {createAccount} = require('../support/api');
const {waitUntil} = require('../support/waitUntil');
const {
  getButton,
  listAccessibilityViolations,
  setUpGuestBrowser,
} = require('./support/guestBrowser');

const INTERVAL_MS = 30_000;
const PIN_ACCESS = {accessMode: 'pin', pin: '2468'};

const openPage = setUpGuestBrowser({viewport: {width: 1280, height: 720}});
let account;
let event;

const addPhoto = () => account.uploadPhoto(event.id);
const updateEvent = fields => account.api.put(`/events/${event.id}`, fields);
const updateSettings = fields =>
  account.api.put(`/events/${event.id}/slideshow`, fields);
const getSlide = (page, photo) =>
  page.locator(`.slide:not(.outgoing)[data-photo-id="${photo.id}"]`);

/** Opens the slideshow on a new photo. */
const openWithPhoto = async ({url = event.slideshowUrl, ...options} = {}) => {
  const photo = await addPhoto();
  const page = await openPage(url, options);
  await getSlide(page, photo).waitFor();
  return {page, photo};
};

const pressControl = async (page, name) => {
  await page.mouse.click(640, 360);
  await getButton(page, name).click();
};

const getQrCode = page => page.getByAltText('QR code of the gallery');

const decodeQrCode = async page => {
  const {data, info} = await sharp(await getQrCode(page).screenshot())
    .ensureAlpha()
    .raw()
    .toBuffer({resolveWithObject: true});
  return jsQR(new Uint8ClampedArray(data), info.width, info.height)?.data;
};

beforeAll(async () => {
  account = await createAccount({credits: 1000});
});

beforeEach(async () => {
  event = await account.createEvent();
  await updateSettings({template: 'single', intervalSec: INTERVAL_MS / 1000});
});

describe('the venue screen', () => {
  it('acceptance check 9: a photo that becomes ready appears within one interval', async () => {
    await Promise.all([addPhoto(), addPhoto()]);
    const page = await openPage('about:blank');
    await page.clock.install({time: 0});
    await page.clock.pauseAt(INTERVAL_MS);
    await page.goto(event.slideshowUrl);
    await page.locator('.slide').waitFor();
    await pressControl(page, 'Full screen');
    await page.waitForFunction(() => document.fullscreenElement);
    // The socket opens from a timer.
    await page.clock.runFor(1);

    const photo = await addPhoto();
    await waitUntil(async () =>
      (await page.requests()).some(request => request.url().includes(photo.id)),
    );
    await page.clock.runFor(INTERVAL_MS - 1000);

    await getSlide(page, photo).waitFor();
    expect(await getSlide(page, photo).getByText('New').isVisible()).toBe(true);
  });

  it('has an empty state that passes axe', async () => {
    const page = await openPage(event.slideshowUrl);
    await page.getByText('Photos are on their way').waitFor();

    expect(await listAccessibilityViolations(page)).toEqual([]);
  });

  it.each([
    ['hidden', path => account.api.put(path, {isHidden: true})],
    ['deleted', path => account.api.delete(path)],
  ])('drops a photo that is %s', async (_name, withdrawPhoto) => {
    const {page, photo} = await openWithPhoto();

    await withdrawPhoto(`/photos/${photo.id}`);
    await page.getByText('Photos are on their way').waitFor();

    expect(await page.locator('.slide').count()).toBe(0);
  });

  it('follows a change of settings', async () => {
    await addPhoto();
    const {page} = await openWithPhoto();

    await updateSettings({template: 'grid', bgColor: '#FFFFFF'});
    await page.locator('.slide:not(.outgoing)').nth(1).waitFor();

    const color = await page
      .getByRole('heading', {level: 1})
      .evaluate(heading => getComputedStyle(heading).color);
    expect(color).toBe('rgb(0, 0, 0)');
  });

  it('catches up on photos and settings after reconnecting', async () => {
    const {page} = await openWithPhoto();
    await page.context().setOffline(true);
    await page.getByText('Reconnecting…').waitFor();
    await updateSettings({template: 'grid'});
    const photo = await addPhoto();

    await page.context().setOffline(false);
    await page.locator('[data-template=grid]').waitFor();
    await getSlide(page, photo).waitFor();

    expect(await page.getByText('Reconnecting…').isVisible()).toBe(false);
  });

  it('keeps playing offline', async () => {
    await updateSettings({intervalSec: 3});
    const older = await addPhoto();
    const {page, photo: newer} = await openWithPhoto();
    await getSlide(page, older).waitFor();

    await page.context().setOffline(true);
    await getSlide(page, newer).waitFor();
    await getSlide(page, older).waitFor();

    expect(await page.getByText('Reconnecting…').isVisible()).toBe(true);
  });

  it('shows a QR code of the gallery, without the slideshow token', async () => {
    const {slideshowUrl} = await updateEvent(PIN_ACCESS);

    const {page} = await openWithPhoto({url: slideshowUrl});

    expect(await decodeQrCode(page)).toBe(event.shareUrl);
  });

  it('hides the QR code on request', async () => {
    const {page} = await openWithPhoto();

    await pressControl(page, 'Show QR code');

    expect(await getQrCode(page).isVisible()).toBe(false);
  });

  it('stops when the event becomes restricted and it has no token', async () => {
    const {page} = await openWithPhoto();

    await updateEvent({accessMode: 'own_photos', faceSearchEnabled: true});
    await page.getByRole('heading', {name: 'Event not available'}).waitFor();

    expect(await page.locator('.slide').count()).toBe(0);
  });

  it('stops while the link is disabled, and resumes by itself', async () => {
    const {page, photo} = await openWithPhoto();
    await updateEvent({shareEnabled: false});
    await page.getByRole('heading', {name: 'Event not available'}).waitFor();

    await updateEvent({shareEnabled: true});
    await getSlide(page, photo).waitFor();

    expect(await page.locator('.slide').count()).toBe(1);
  });

  it('requests a wake lock', async () => {
    const page = await openPage('about:blank');
    await page.addInitScript(() => {
      navigator.wakeLock.request = type => {
        window.wakeLockType = type;
        return Promise.resolve();
      };
    });

    await page.goto(event.slideshowUrl);

    expect(await page.evaluate('wakeLockType')).toBe('screen');
  });

  it.each([
    ['no-preference', true],
    ['reduce', false],
  ])(
    'with reduced motion set to %s, zooms: %s',
    async (reducedMotion, expected) => {
      await updateSettings({template: 'ken-burns'});

      const {page} = await openWithPhoto({reducedMotion});

      const isZooming = await page
        .getByAltText('Event photo')
        .evaluate(image => image.getAnimations().length > 0);
      expect(isZooming).toBe(expected);
    },
  );

  it.each([
    ['th-TH', 'สแกนเพื่อดูรูป'],
    ['ja-JP', 'スキャンして写真を見る'],
  ])('is translated for %s', async (locale, caption) => {
    const page = await openPage(event.slideshowUrl, {locale});

    expect(await page.getByText(caption).isVisible()).toBe(true);
  });
});
