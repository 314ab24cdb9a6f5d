const {createJpeg} = require('../support/api');
const {
  DEVICES,
  captureDownload,
  getButton,
  listAccessibilityViolations,
  openViewer,
  readImageWidth,
  setUpGalleries,
  setUpGuestBrowser,
  waitForViewer,
} = require('./support/guestBrowser');

const LINE_USER_AGENT = 'Mozilla/5.0 (iPhone) Mobile/15E148 Safari Line/15.0.0';

const createGallery = setUpGalleries();
let gallery;
let photos;

beforeEach(async () => {
  gallery = await createGallery();
  photos = await Promise.all(
    ['งานแต่ง.JPG', 'second.jpg', 'third.jpg'].map(async (fileName, index) =>
      gallery.addPhoto({
        fileName,
        data: await createJpeg({width: index ? 600 : 2400}),
        takenAt: `2027-01-10T1${5 - index}:00:00Z`,
      }),
    ),
  );
});

const waitUntilClosed = page =>
  page.locator('.pswp').waitFor({state: 'detached'});

const openFirstPhoto = async (openPage, options) => {
  const page = await openPage(gallery.url, options);
  await openViewer(page, photos[0]);
  return page;
};

describe.each(DEVICES)('the viewer on a %s', (_name, device) => {
  const openPage = setUpGuestBrowser(device);

  it('passes axe', async () => {
    const page = await openFirstPhoto(openPage);

    expect(await listAccessibilityViolations(page)).toEqual([]);
  });

  it('moves to the next photo and puts its link in the address bar', async () => {
    const page = await openFirstPhoto(openPage);

    await page.keyboard.press('ArrowRight');
    await waitForViewer(page, photos[1]);

    expect(page.url()).toBe(`${gallery.url}?photo=${photos[1].id}`);
  });

  it('closes with the Back button', async () => {
    const page = await openFirstPhoto(openPage);

    await page.goBack();
    await waitUntilClosed(page);

    expect(page.url()).toBe(gallery.url);
  });

  it('opens from a shared link to one photo', async () => {
    const page = await openFirstPhoto(openPage);
    await getButton(page, 'Share link').click();
    await page.getByText('Link copied').waitFor();

    const link = await page.evaluate(() => navigator.clipboard.readText());
    const otherPage = await openPage(link);
    await waitForViewer(otherPage, photos[0]);

    expect(await otherPage.locator('.pswp__caption').textContent()).toBe(
      'Sun 10 Jan · 15:00',
    );
  });

  it('downloads the photo at full size under its own name', async () => {
    const page = await openFirstPhoto(openPage);

    const {fileName, path} = await captureDownload(page, () =>
      getButton(page, 'Save').click(),
    );

    expect([fileName, await readImageWidth(path)]).toEqual([
      'งานแต่ง.jpg',
      2400,
    ]);
  });

  it('closes when its photo is hidden', async () => {
    const page = await openFirstPhoto(openPage);

    await gallery.hidePhoto(photos[0]);
    await waitUntilClosed(page);

    expect(await page.locator('#toast').textContent()).toBe(
      'That photo is no longer available.',
    );
  });

  it('skips a neighbour that was hidden while it is open', async () => {
    const page = await openFirstPhoto(openPage);

    await gallery.hidePhoto(photos[1]);
    await page
      .locator(`.pswp img[src*="${photos[1].id}"]`)
      .first()
      .waitFor({state: 'detached'});
    await waitForViewer(page, photos[0]);
    await page.keyboard.press('ArrowRight');
    await waitForViewer(page, photos[2]);

    expect(page.url()).toContain(photos[2].id);
  });

  it('sends a removal request, keeping the reason after a failure', async () => {
    const page = await openFirstPhoto(openPage);
    await getButton(page, 'Ask to remove').click();
    await page
      .getByLabel('Reason (optional)')
      .pressSequentially('Eyes closed, zzz');
    await page.route('**/removal-request', route => route.abort(), {times: 1});
    await getButton(page, 'Send request').click();
    await page.getByText('Can’t reach the gallery').waitFor();
    expect(await listAccessibilityViolations(page)).toEqual([]);

    await getButton(page, 'Send request').click();
    await page.getByText('Your request was sent').waitFor();

    expect(await gallery.listRemovalRequests()).toMatchObject([
      {photo: {id: photos[0].id}, reason: 'Eyes closed, zzz'},
    ]);
  });
});

describe('saving on a phone', () => {
  const openPage = setUpGuestBrowser(DEVICES[0][1]);

  it('hands the file to the share sheet from a second tap', async () => {
    const page = await openFirstPhoto(openPage);
    // Chromium on Linux has no share sheet.
    await page.evaluate(() => {
      navigator.canShare = () => true;
      navigator.share = ({files}) => {
        window.sharedFile = {name: files[0].name, type: files[0].type};
        return Promise.resolve();
      };
    });

    await getButton(page, 'Save').click();
    await getButton(page, 'Save to Photos').click();

    expect(await page.evaluate('sharedFile')).toEqual({
      name: 'งานแต่ง.jpg',
      type: 'image/jpeg',
    });
  });

  it("offers a long press and the system browser inside LINE's browser", async () => {
    const page = await openFirstPhoto(openPage, {userAgent: LINE_USER_AGENT});

    await getButton(page, 'Save').click();
    await page.getByText('Press and hold the photo').waitFor();

    expect(
      await page
        .getByRole('link', {name: 'Open in browser'})
        .getAttribute('href'),
    ).toBe(`${gallery.url}?photo=${photos[0].id}&openExternalBrowser=1`);
  });

  it('offers Retry when the download fails', async () => {
    const page = await openFirstPhoto(openPage);
    await page.route('**/download', route => route.abort(), {times: 1});
    await getButton(page, 'Save').click();

    const {fileName} = await captureDownload(page, () =>
      getButton(page, 'Retry').click(),
    );

    expect(fileName).toBe('งานแต่ง.jpg');
  });

  it('has no Save button when downloads are off', async () => {
    await gallery.update({downloadSize: 'off'});

    const page = await openFirstPhoto(openPage);

    expect(await getButton(page, 'Save').count()).toBe(0);
  });

  it('downloads all photos as a ZIP named after the event', async () => {
    await gallery.update({name: '結婚式', downloadAllEnabled: true});
    const page = await openPage(gallery.url);
    await getButton(page, 'Download all').click();

    const {fileName} = await captureDownload(page, () =>
      page.getByRole('link', {name: 'Download ZIP'}).click(),
    );

    expect(fileName).toBe('結婚式.zip');
  });
});
