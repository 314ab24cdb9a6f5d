const {createJpeg} = require('../support/api');
const {
  DEVICES,
  getButton,
  getTile,
  listAccessibilityViolations,
  listTileIds,
  openViewer,
  setUpGalleries,
  setUpGuestBrowser,
  waitForImage,
} = require('./support/guestBrowser');

const HOUR_MS = 60 * 60 * 1000;
// More than one page of 60.
const PHOTO_COUNT = 70;
const NEWEST_TIME = Date.parse('2027-01-10T20:30:00Z');

const createGallery = setUpGalleries();
let gallery;
// Newest first, one an hour, in a mix of portrait and landscape.
let photos;

beforeAll(async () => {
  gallery = await createGallery({faceSearchEnabled: false});
  const landscape = await createJpeg({width: 600, height: 400});
  const portrait = await createJpeg({width: 400, height: 600});
  photos = await Promise.all(
    Array.from({length: PHOTO_COUNT}, (_, index) =>
      gallery.addPhoto({
        data: index % 3 ? landscape : portrait,
        takenAt: new Date(NEWEST_TIME - index * HOUR_MS).toISOString(),
      }),
    ),
  );
});

const scrollUntilVisible = (page, selector) =>
  page.waitForFunction(target => {
    window.scrollBy(0, 200);
    return document.querySelector(target)?.checkVisibility();
  }, selector);

const scrollToPhoto = (page, photo) =>
  scrollUntilVisible(page, `[data-photo-id="${photo.id}"]`);

describe.each(DEVICES)('browsing on a %s', (_name, device) => {
  const openPage = setUpGuestBrowser(device);
  const openGallery = async options => {
    const page = await openPage(gallery.url, options);
    await waitForImage(page, photos[0]);
    return page;
  };

  it('shows the newest capture first', async () => {
    const page = await openGallery();

    expect((await listTileIds(page)).slice(0, 3)).toEqual(
      photos.slice(0, 3).map(photo => photo.id),
    );
  });

  it('fills a row exactly', async () => {
    const page = await openGallery();

    const grid = await page.locator('.photo-grid').boundingBox();
    const rightEdge = await page
      .locator('.tile')
      .evaluateAll(tiles =>
        Math.max(...tiles.map(tile => tile.getBoundingClientRect().right)),
      );

    expect(rightEdge).toBeCloseTo(grid.x + grid.width, 0);
  });

  it('loads without a layout shift', async () => {
    const page = await openGallery();

    const shift = await page.evaluate(() => {
      const observer = new PerformanceObserver(() => {});
      observer.observe({type: 'layout-shift', buffered: true});
      return observer.takeRecords().reduce((sum, {value}) => sum + value, 0);
    });

    // Swapping in the font can move text by a pixel or two.
    expect(shift).toBeLessThan(0.005);
  });

  it('requests no thumbnail that is below the first screen', async () => {
    const page = await openGallery();

    const lowestTop = await page
      .locator('.tile')
      .evaluateAll(tiles =>
        Math.max(...tiles.map(tile => tile.getBoundingClientRect().top)),
      );

    expect(lowestTop).toBeLessThan(device.viewport.height);
  });

  it('loads further pages down to the oldest photo', async () => {
    const page = await openGallery();

    await scrollToPhoto(page, photos.at(-1));

    expect((await listTileIds(page)).at(-1)).toBe(photos.at(-1).id);
  });

  it('drops the tiles that are far above the screen', async () => {
    const page = await openGallery();

    await scrollToPhoto(page, photos.at(-1));

    expect(await listTileIds(page)).not.toContain(photos[1].id);
  });

  it('returns from the viewer to the last photo viewed, across pages', async () => {
    const page = await openGallery();
    await openViewer(page, photos[0]);
    for (const photo of photos.slice(1, 63)) {
      // The viewer preloads the next photo as soon as its page has arrived.
      await page
        .locator(`.pswp__item img[src*="${photo.id}"]`)
        .first()
        .waitFor({state: 'attached'});
      await page.keyboard.press('ArrowRight');
      await page.waitForURL(`**?photo=${photo.id}`);
    }

    await page.keyboard.press('Escape');
    await page.waitForURL(gallery.url);

    const {y} = await page
      .locator(`:focus[data-photo-id="${photos[62].id}"]`)
      .boundingBox();
    expect(y).toBeLessThan(device.viewport.height);
  });

  it('offers Retry when a page fails to load', async () => {
    const page = await openGallery();
    await page.route('**/photos?*', route => route.abort());
    await scrollUntilVisible(page, '.load-error');
    await page.unrouteAll();

    await getButton(page, 'Retry').click();
    await scrollToPhoto(page, photos.at(-1));

    expect(await page.locator('.load-error').isVisible()).toBe(false);
  });

  it('shows one day of a multi-day event', async () => {
    const page = await openGallery();

    await getButton(page, 'Sat 9 Jan').click();
    await waitForImage(page, photos[21]);

    expect((await listTileIds(page))[0]).toBe(photos[21].id);
  });

  it("jumps to an hour in the event's time zone", async () => {
    const page = await openGallery({timezoneId: 'Asia/Tokyo'});

    await getButton(page, 'Jump to a time').click();
    await getButton(page, '12:00 1 photo').first().click();
    await waitForImage(page, photos[8]);

    expect((await listTileIds(page))[0]).toBe(photos[8].id);
  });

  it('switches the language', async () => {
    const page = await openGallery({locale: 'th-TH'});

    await page.locator('summary', {hasText: 'ไทย'}).click();
    await page.getByRole('link', {name: '日本語'}).click();
    await page.getByRole('tab', {name: 'すべての写真'}).waitFor();

    expect(await page.locator('#photo-count').textContent()).toBe('70枚');
  });

  it('passes axe, also with the time sheet open', async () => {
    const page = await openGallery();
    expect(await listAccessibilityViolations(page)).toEqual([]);

    await getButton(page, 'Jump to a time').click();

    expect(await listAccessibilityViolations(page)).toEqual([]);
  });

  it('has a privacy page that passes axe', async () => {
    const page = await openPage(`${gallery.url}/privacy`);

    expect(await listAccessibilityViolations(page)).toEqual([]);
  });

  it('does not move when a photo arrives while the guest is scrolled down', async () => {
    const page = await openGallery();
    await scrollToPhoto(page, photos[40]);
    const boxBefore = await getTile(page, photos[40]).boundingBox();

    const photo = await gallery.addPhoto({takenAt: '2027-01-10T21:00:00Z'});
    await getButton(page, '1 new photo').waitFor();
    const boxAfter = await getTile(page, photos[40]).boundingBox();
    await gallery.hidePhoto(photo);

    expect(boxAfter).toEqual(boxBefore);
  });
});
