import {readFile} from 'node:fs/promises';
import path from 'node:path';
import sharp from 'sharp';

import {createAccount} from '../support/api';
import {
  BUNDLE_TIMEOUT_MS,
  navigatePreview,
  openPreview,
} from '../support/preview';
import {setUpPreviewBrowser} from '../support/previewBrowser';

const SAMPLE_DATA_DIRECTORY = process.env.SAMPLE_DATA_DIRECTORY;

const resources = setUpPreviewBrowser();

/** Returns a 6000 x 4000 JPEG whose EXIF orientation makes it a portrait. */
const loadRotatedJpeg = () =>
  SAMPLE_DATA_DIRECTORY
    ? readFile(
        path.join(
          SAMPLE_DATA_DIRECTORY,
          'photos/sony_a7m3_mpo_dcf_adobe_rgb.jpg',
        ),
      )
    : sharp(path.join(__dirname, '../photos/coffee.jpg'))
        .resize(6000, 4000)
        .withMetadata({orientation: 8})
        .toBuffer();

const shootFile = async (appPage, buffer) => {
  await appPage.getByRole('button', {name: 'Fake camera menu'}).click();
  const fileChooser = appPage.waitForEvent('filechooser');
  await appPage.getByRole('button', {name: 'Shoot a file…'}).click();
  await (
    await fileChooser
  ).setFiles({name: 'DSC00001.JPG', mimeType: 'image/jpeg', buffer});
};

it(
  'shows a 24 MP shot upright in an open guest page, for one credit',
  async () => {
    const {browser, preview} = resources;
    const account = await createAccount({credits: 10});
    const event = await account.createEvent();
    const guestPage = await browser.newPage();
    await guestPage.goto(event.shareUrl);
    const context = await browser.newContext({locale: 'en-GB'});
    const appPage = await openPreview(context, preview.url, {account});
    await navigatePreview(appPage, 'ConnectCamera', {eventId: event.id});
    await appPage.getByRole('button', {name: 'Find camera'}).click();
    await appPage.getByText(/Connected/).waitFor();

    await shootFile(appPage, await loadRotatedJpeg());

    const size = await guestPage
      .locator('.tile img')
      .evaluate(image =>
        image.decode().then(() => [image.naturalWidth, image.naturalHeight]),
      );
    expect(size).toEqual([341, 512]);
    expect(await account.api.get('/credits')).toMatchObject({balance: 9});
  },
  BUNDLE_TIMEOUT_MS,
);
