import {createAccount} from '../support/api';
import {
  allowLineLogin,
  createLineEvent,
  getLineUser,
  searchWithSelfie,
} from '../support/line';
import {
  BUNDLE_TIMEOUT_MS,
  navigatePreview,
  openPreview,
} from '../support/preview';
import {setUpPreviewBrowser} from '../support/previewBrowser';
import {waitUntil} from '../support/waitUntil';

const resources = setUpPreviewBrowser();

it(
  'acceptance check 10: a guest who linked LINE and matched a photo is one sent entry in History',
  async () => {
    const {browser, preview} = resources;
    const account = await createAccount({credits: 10});
    const event = await createLineEvent(account);
    const name = `Guest ${event.id}`;

    const guestPage = await browser.newPage({locale: 'en-GB'});
    await guestPage.goto(event.shareUrl);
    await searchWithSelfie(guestPage);
    await guestPage.getByRole('link', {name: 'Get my photos on LINE'}).click();
    await allowLineLogin(guestPage, {name});
    await guestPage.getByText('LINE is linked').waitFor();
    const imageResults = await waitUntil(async () => {
      const [push] = (await getLineUser(name)).pushes;
      const results = Object.values(push?.imageResults ?? {});
      return results.length > 0 && results;
    });

    const context = await browser.newContext({locale: 'en-GB'});
    const appPage = await openPreview(context, preview.url, {account});
    await navigatePreview(appPage, 'Line', {eventId: event.id});
    await appPage.getByRole('tab', {name: 'History'}).click();
    await appPage.getByLabel(`${name}, Sent, 1 photo,`).waitFor();

    expect(await appPage.getByLabel(/, \d+ photos?, /).count()).toBe(1);
    expect(imageResults).toEqual(['ok', 'ok']);
  },
  BUNDLE_TIMEOUT_MS,
);
