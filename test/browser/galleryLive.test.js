const {
  DEVICES,
  getButton,
  getTile,
  listAccessibilityViolations,
  listTileIds,
  setUpGalleries,
  setUpGuestBrowser,
  waitForImage,
} = require('./support/guestBrowser');

const createGallery = setUpGalleries();

describe.each(DEVICES)('an open gallery on a %s', (_name, device) => {
  const openPage = setUpGuestBrowser(device);
  let gallery;

  const openWithPhoto = async () => {
    const photo = await gallery.addPhoto();
    const page = await openPage(gallery.url);
    await waitForImage(page, photo);
    return {page, photo};
  };

  beforeEach(async () => {
    gallery = await createGallery();
  });

  it('has an empty state that passes axe', async () => {
    const page = await openPage(gallery.url);
    await page.getByText('Photos are on their way').waitFor();

    expect(await listAccessibilityViolations(page)).toEqual([]);
  });

  it('shows the first photo by itself', async () => {
    const page = await openPage(gallery.url);

    await waitForImage(page, await gallery.addPhoto());

    expect(await page.getByText('Photos are on their way').isVisible()).toBe(
      false,
    );
  });

  it('holds later photos behind a button', async () => {
    const {page, photo} = await openWithPhoto();

    await gallery.addPhoto();
    await gallery.addPhoto();
    await getButton(page, '2 new photos').waitFor();

    expect(await listTileIds(page)).toEqual([photo.id]);
  });

  it('shows the new photos when that button is pressed', async () => {
    const {page, photo} = await openWithPhoto();
    const newPhoto = await gallery.addPhoto();

    await getButton(page, '1 new photo').click();

    expect(await listTileIds(page)).toEqual([newPhoto.id, photo.id]);
  });

  it('drops a hidden photo from the grid and the cover', async () => {
    const {page, photo} = await openWithPhoto();

    await gallery.hidePhoto(photo);
    await getTile(page, photo).waitFor({state: 'detached'});
    await page.locator('#cover-picture img').waitFor({state: 'hidden'});

    expect(await page.locator(`img[src*="${photo.id}"]:visible`).count()).toBe(
      0,
    );
  });

  it('says that it is offline, and catches up afterwards', async () => {
    const {page} = await openWithPhoto();
    const banner = page.getByText('You’re offline');
    await page.context().setOffline(true);
    await banner.waitFor();
    await gallery.addPhoto();
    expect(await getButton(page, '1 new photo').isVisible()).toBe(false);

    await page.context().setOffline(false);
    await getButton(page, '1 new photo').waitFor();

    expect(await banner.isVisible()).toBe(false);
  });

  it('turns into "Event not available" when the link is disabled', async () => {
    const {page} = await openWithPhoto();

    await gallery.update({shareEnabled: false});
    await page.getByRole('heading', {name: 'Event not available'}).waitFor();

    expect(await listAccessibilityViolations(page)).toEqual([]);
  });

  it('asks for a PIN that the photographer adds, and then shows the photos', async () => {
    const {page, photo} = await openWithPhoto();

    await gallery.update({accessMode: 'pin', pin: '2468'});
    await page.getByLabel('PIN').fill('2468');
    expect(await listAccessibilityViolations(page)).toEqual([]);
    await getButton(page, 'Open the gallery').click();
    await waitForImage(page, photo);

    expect(await listTileIds(page)).toEqual([photo.id]);
  });

  it('follows a new event name, as text', async () => {
    const {page} = await openWithPhoto();
    const name = `<img src=x onerror=alert(1)>${'W'.repeat(50)}`;

    await gallery.update({name});
    await page.getByRole('heading', {name}).waitFor();

    expect(
      await page.evaluate(() => document.body.scrollWidth),
    ).toBeLessThanOrEqual(device.viewport.width);
  });
});
