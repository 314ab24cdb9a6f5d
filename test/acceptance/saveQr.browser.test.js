// Runs in the browser preview, because Jest's renderer draws no pixels.
import jsQR from 'jsqr';
import sharp from 'sharp';

import {createAccount} from '../support/api';
import {
  BUNDLE_TIMEOUT_MS,
  navigatePreview,
  openPreview,
} from '../support/preview';
import {setUpPreviewBrowser} from '../support/previewBrowser';

const resources = setUpPreviewBrowser();

it(
  'acceptance check 8: Save QR to Photos saves a print-size card that decodes to the link',
  async () => {
    const {browser, preview} = resources;
    const account = await createAccount();
    const event = await account.createEvent({faceSearchEnabled: true});
    const context = await browser.newContext({deviceScaleFactor: 3});
    const page = await openPreview(context, preview.url, {account});
    await navigatePreview(page, 'EventDetail', {
      eventId: event.id,
      screen: 'Share',
    });

    // The preview's photo library is the download directory.
    const download = page.waitForEvent('download');
    await page.getByRole('button', {name: 'Save QR to Photos'}).click();
    const {data, info} = await sharp(await (await download).path())
      .ensureAlpha()
      .raw()
      .toBuffer({resolveWithObject: true});

    expect(jsQR(data, info.width, info.height)?.data).toBe(event.shareUrl);
    expect(info.width).toBeGreaterThanOrEqual(1800);
  },
  BUNDLE_TIMEOUT_MS,
);
