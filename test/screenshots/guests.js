const path = require('node:path');
const sharp = require('sharp');

const {createAccount, createJpeg} = require('../support/api');
const {samplePhotos} = require('./support/samplePhotos');

const SELFIE_PATH = path.join(__dirname, '../photos/portrait_astronaut.jpg');
const PHOTO_COUNT = 20;
const PHOTO_INTERVAL_MS = 25 * 60 * 1000;
const DAY_MS = 24 * 60 * 60 * 1000;
const EVENT_NAMES = {
  en: 'Spring Gala',
  th: 'งานเลี้ยงฉลองมงคลสมรส ณ ริมแม่น้ำเจ้าพระยา',
  ja: '春のガラパーティー',
};

/** Uploads the sample photos over two days, some cropped to portrait. */
const uploadGallery = (account, event) => {
  const uploads = Array.from({length: PHOTO_COUNT}, async (_, index) => {
    const size = index % 5 === 2 ? [800, 1200] : [1200, 800];
    const age = index * PHOTO_INTERVAL_MS + (index > 11 ? DAY_MS : 0);
    return account.uploadPhoto(event.id, {
      data: await sharp(samplePhotos[index % samplePhotos.length])
        .resize(...size, {position: 'top'})
        .toBuffer(),
      takenAt: new Date(Date.parse(`${event.date}T21:30Z`) - age).toISOString(),
    });
  });
  return Promise.all(uploads);
};

module.exports = async ({capture, createContext, language}) => {
  const messages = require(
    `../../server/shutterbeam/guests/translations/${language}.json`,
  );
  const account = await createAccount({credits: 1000});
  const event = await account.createEvent({
    name: EVENT_NAMES[language],
    faceSearchEnabled: true,
  });
  const updateEvent = fields => account.api.put(`/events/${event.id}`, fields);
  await account.api.put('/branding', {
    studioName: 'Northlight Studio',
    studioUrl: 'https://example.com',
  });

  const context = await createContext({isMobile: true});
  const page = await context.newPage();
  const press = key =>
    page
      .getByRole('button', {name: messages[key], exact: true})
      .first()
      .click();
  const closeSheet = () =>
    page.locator('dialog[open] [data-close]').first().click();
  const chooseSelfie = files =>
    page.locator('#library-input').setInputFiles(files);
  // These settings make an open page reload itself.
  const reopenWith = async fields => {
    await page.goto('about:blank');
    await updateEvent(fields);
    await page.goto(event.shareUrl);
  };

  await page.goto(event.shareUrl);
  await capture(page, 'empty');
  await press('search.title');
  await page.getByRole('checkbox').check();
  await chooseSelfie(SELFIE_PATH);
  await page.getByText(messages['mine.empty_title']).waitFor();
  await capture(page, 'no-matches');
  await context.clearCookies();

  await page.goto('about:blank');
  const photos = await uploadGallery(account, event);
  await reopenWith({coverPhotoId: photos[1].id, downloadAllEnabled: true});
  await account.uploadPhoto(event.id, {
    data: samplePhotos.at(-1),
    takenAt: `${event.date}T21:45:00Z`,
  });
  await page.locator('#all-panel [data-action=show-new]').waitFor();
  await capture(page, 'gallery');

  await press('time.title');
  await capture(page, 'jump-to-time');
  await page.locator('.hour').nth(1).click();
  await page.locator('#photos').evaluate(element => element.scrollIntoView());
  await capture(page, 'jumped');
  await page.route('**/photos?*', route => route.abort(), {times: 1});
  await page.locator('[data-action=clear-hour]').click();
  await capture(page, 'load-error');
  await press('common.retry');
  await press('download.title');
  await capture(page, 'download-all');
  await closeSheet();

  await page.locator('.tile').nth(1).click();
  await capture(page, 'viewer');
  await press('viewer.request_removal');
  await capture(page, 'removal-request');
  await closeSheet();
  await page.evaluate(() => {
    navigator.canShare = () => true;
  });
  await press('viewer.save');
  await page.getByRole('button', {name: messages['save.to_photos']}).waitFor();
  await capture(page, 'save');

  await page.goto(`${event.shareUrl}?tab=mine`);
  await page.locator('#photos').evaluate(element => element.scrollIntoView());
  await capture(page, 'my-photos-intro');
  await press('search.title');
  await capture(page, 'search');
  await page.getByRole('checkbox').check();
  await chooseSelfie({
    name: 'wall.jpg',
    mimeType: 'image/jpeg',
    buffer: await createJpeg(),
  });
  await page.getByText(messages['errors.no_face']).waitFor();
  await capture(page, 'retake');

  // Holds the search for a picture, and offers two other photos as near matches.
  await page.route('**/face-search', async route => {
    await capture(page, 'searching');
    await route.continue();
  });
  await page.route('**/my-photos', async route => {
    const results = await (await route.fetch()).json();
    const {items} = await account.api.get(`${event.shareUrl}/photos`);
    await route.fulfill({json: {...results, candidates: items.slice(3, 6)}});
  });
  await chooseSelfie(SELFIE_PATH);
  await page.getByText(messages['mine.candidates_title']).waitFor();
  await capture(page, 'my-photos');
  await page.unrouteAll();
  await press('mine.options');
  await capture(page, 'my-photos-options');
  await press('mine.delete');
  await capture(page, 'delete-face-data');
  await press('mine.delete');
  await page.getByText(messages['mine.deleted']).waitFor();

  await page.goto(event.shareUrl);
  await page.locator('summary').click();
  await context.setOffline(true);
  await page.getByText(messages['gallery.offline']).waitFor();
  await capture(page, 'offline');
  await context.setOffline(false);

  await page.goto(`${event.shareUrl}/privacy`);
  await capture(page, 'privacy');
  await reopenWith({accessMode: 'own_photos'});
  await capture(page, 'own-photos');
  await reopenWith({accessMode: 'link', date: '2020-01-01'});
  await page.getByRole('tab', {name: messages['gallery.tab_mine']}).click();
  await capture(page, 'search-ended');
  await reopenWith({accessMode: 'pin', pin: '2468'});
  await page.getByRole('textbox').fill('1357');
  await press('pin.submit');
  await capture(page, 'pin');
  await reopenWith({shareEnabled: false});
  await capture(page, 'unavailable');
};
