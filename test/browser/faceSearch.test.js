const fs = require('node:fs');
const path = require('node:path');
const sharp = require('sharp');

const {createJpeg} = require('../support/api');
const {
  DEVICES,
  captureDownload,
  getButton,
  getTile,
  listAccessibilityViolations,
  listTileIds,
  openViewer,
  setUpGalleries,
  setUpGuestBrowser,
  waitForImage,
} = require('./support/guestBrowser');

const readSample = name =>
  fs.readFileSync(path.join(__dirname, '../photos', `portrait_${name}.jpg`));

const GUEST = readSample('astronaut');
const OTHER_PERSON = readSample('admiral');
const SAMPLE_DATA_DIRECTORY = process.env.SAMPLE_DATA_DIRECTORY;
const itWithSampleData = SAMPLE_DATA_DIRECTORY ? it : it.skip;

const createGallery = setUpGalleries();
let gallery;
let portrait;

beforeEach(async () => {
  gallery = await createGallery({faceSearchEnabled: true});
  [portrait] = await Promise.all(
    [GUEST, OTHER_PERSON].map(data => gallery.addPhoto({data})),
  );
});

const chooseSelfie = async (page, buttonName, buffer) => {
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    getButton(page, buttonName).click(),
  ]);
  await chooser.setFiles({name: 'selfie', mimeType: 'image/jpeg', buffer});
};

const startSearch = async (page, selfie, buttonName = 'Find my photos') => {
  await getButton(page, buttonName).click();
  await page.getByRole('checkbox').check();
  await chooseSelfie(page, 'Take a selfie', selfie);
};

const waitForMatches = (page, heading = '1 photo of you') =>
  page.getByRole('heading', {name: heading}).waitFor();

describe.each(DEVICES)('face search on a %s', (_name, device) => {
  const openPage = setUpGuestBrowser(device);

  const openResults = async () => {
    const page = await openPage(gallery.url);
    await startSearch(page, GUEST);
    await waitForMatches(page);
    await waitForImage(page, portrait);
    return page;
  };

  it("shows only the guest's photos", async () => {
    expect(await listTileIds(await openResults())).toEqual([portrait.id]);
  });

  it('has results that pass axe', async () => {
    expect(await listAccessibilityViolations(await openResults())).toEqual([]);
  });

  it('asks for consent before the camera opens, and passes axe', async () => {
    const page = await openPage(gallery.url);
    await getButton(page, 'Find my photos').click();

    await getButton(page, 'Take a selfie').click();
    await page.getByText('Tick the box above').waitFor();

    expect(await listAccessibilityViolations(page)).toEqual([]);
  });

  it('asks for a retake when the selfie has no face', async () => {
    const page = await openPage(gallery.url);
    await startSearch(page, await createJpeg());
    await page.getByText('No face was found').waitFor();

    await chooseSelfie(page, 'Retake selfie', GUEST);
    await waitForMatches(page);
    await waitForImage(page, portrait);

    expect(await listTileIds(page)).toEqual([portrait.id]);
  });

  it('sends a large rotated selfie upright and reduced', async () => {
    const selfie = await sharp(GUEST)
      .resize(3000)
      .rotate(-90)
      .withMetadata({orientation: 6})
      .jpeg({quality: 100})
      .toBuffer();
    const page = await openPage(gallery.url);
    const request = page.waitForRequest('**/face-search');

    await startSearch(page, selfie);
    await waitForMatches(page);

    const sentByteCount = Number(
      await (await request).headerValue('content-length'),
    );
    expect(sentByteCount).toBeLessThan(selfie.length / 4);
  });

  itWithSampleData(
    'leaves a HEIC selfie for the server to decode',
    async () => {
      const page = await openPage(gallery.url);
      const response = page.waitForResponse('**/face-search');

      await startSearch(
        page,
        fs.readFileSync(
          path.join(SAMPLE_DATA_DIRECTORY, 'photos/iphone_8_rotated_p3.heic'),
        ),
      );

      // The photo shows no person, which only a successful decode can tell.
      expect((await (await response).json()).code).toBe('no_face');
    },
  );

  it('remembers the results on this browser', async () => {
    const page = await openResults();

    await page.reload();
    await getButton(page, 'See my photos').click();
    await waitForImage(page, portrait);

    expect(await listTileIds(page)).toEqual([portrait.id]);
  });

  it('adds a new photo of the guest as it is taken', async () => {
    const page = await openResults();

    const newPortrait = await gallery.addPhoto({data: GUEST});
    await waitForMatches(page, '2 photos of you');

    expect(await listTileIds(page)).toEqual([newPortrait.id, portrait.id]);
  });

  it('removes a wrong match', async () => {
    const page = await openResults();
    await openViewer(page, portrait);

    await getButton(page, 'Not me').click();
    await getTile(page, portrait).waitFor({state: 'detached'});
    await page.goto(`${gallery.url}?tab=mine`);
    await waitForMatches(page, 'No photos of you yet');

    expect(await listTileIds(page)).toEqual([]);
  });

  it('adds a near match that the guest confirms', async () => {
    const page = await openResults();
    // The sample portraits have no near match, so the match is presented as one.
    await page.route('**/my-photos', async route => {
      const results = await (await route.fetch()).json();
      await route.fulfill({
        json: {...results, matches: [], candidates: results.matches},
      });
    });
    await page.goto(`${gallery.url}?tab=mine`);
    await page.getByRole('heading', {name: 'Is this you?'}).waitFor();
    expect(await listAccessibilityViolations(page)).toEqual([]);
    await page.unrouteAll();

    await getButton(page, 'It’s me').click();
    await waitForMatches(page);

    expect(await page.getByText('Is this you?').isVisible()).toBe(false);
  });

  it('downloads the results as a ZIP', async () => {
    const page = await openResults();

    const download = await captureDownload(page, () =>
      page.getByRole('link', {name: 'Download my photos'}).click(),
    );

    expect(fs.readFileSync(download.path, 'latin1')).toContain(
      portrait.fileName.replace('.JPG', '.jpg'),
    );
  });

  it('opens the results in another browser through their link', async () => {
    const page = await openResults();
    await getButton(page, 'Options and privacy').click();
    await getButton(page, 'Open on another device').click();
    await page.getByText('Link copied').waitFor();

    const otherPage = await openPage(
      await page.evaluate(() => navigator.clipboard.readText()),
    );
    await waitForImage(otherPage, portrait);

    expect(await listTileIds(otherPage)).toEqual([portrait.id]);
  });

  it('forgets the guest who deletes their face data', async () => {
    const page = await openResults();

    await getButton(page, 'Options and privacy').click();
    await getButton(page, 'Delete my face data').click();
    await getButton(page, 'Delete my face data').click();
    await page.getByText('Your face data was deleted').waitFor();
    await page.reload();

    expect(await getButton(page, 'Find my photos').isVisible()).toBe(true);
  });

  it('is the only way to photos in a gallery of own photos', async () => {
    await gallery.update({accessMode: 'own_photos'});
    const page = await openPage(gallery.url);
    expect(await page.locator('img[src*="/photos/"]').count()).toBe(0);

    await startSearch(page, GUEST, 'Search with a selfie');
    await waitForImage(page, portrait);

    expect(await listTileIds(page)).toEqual([portrait.id]);
  });
});
