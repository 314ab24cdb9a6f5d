const sharp = require('sharp');

const {createAccount} = require('../support/api');
const {samplePhotos} = require('./support/samplePhotos');

const FADE_MS = 700;
const LONG_NAME =
  'The Twenty-Fifth Annual Riverside Community Foundation Awards Dinner and Dance';
const LOOKS = [
  {template: 'ken-burns', bgColor: '#010914', accentColor: '#00A0E9'},
  {template: 'grid', bgColor: '#F6F0E4', accentColor: '#D4A94A'},
  {template: 'single', bgColor: '#3A0F1F', accentColor: '#F0789A'},
];

module.exports = async helpers => {
  const {createContext, navigate, openApp, t} = helpers;
  const account = await createAccount({credits: 1000});
  const event = await account.createEvent({faceSearchEnabled: true});
  const eventPath = `/events/${event.id}`;
  const updateEvent = fields => account.api.put(eventPath, fields);
  const updateSettings = fields =>
    account.api.put(`${eventPath}/slideshow`, fields);
  const addPhoto = async index =>
    account.uploadPhoto(event.id, {
      data: await sharp(samplePhotos[index % samplePhotos.length])
        .resize(...(index === 3 ? [1000, 1500] : [1500, 1000]), {
          position: 'top',
        })
        .toBuffer(),
    });
  const capture = async (page, name) => {
    await page.waitForTimeout(FADE_MS);
    await helpers.capture(page, name);
  };

  const app = await openApp({account});
  const upright = app.viewportSize();
  const sides = Object.values(upright);
  const rotated = {width: Math.max(...sides), height: Math.min(...sides)};
  const press = (key, role = 'button') =>
    app
      .getByRole(role, {name: t(key), exact: true})
      .last()
      .click();
  const waitForSlides = (page, {template}) =>
    page
      .locator('[data-testid^=slide-]:visible')
      .nth(template === 'grid' ? 4 : 0)
      .waitFor();
  const showControls = async () => {
    const name = t('slideshow:player.controls');
    await app.getByRole('button', {name, expanded: false}).click();
  };

  const venueContext = await createContext({
    viewport: {width: 1920, height: 1080},
    deviceScaleFactor: 1,
  });
  const venue = await venueContext.newPage();
  await updateSettings({intervalSec: 30});
  await venue.goto(event.slideshowUrl);
  await capture(venue, 'venue-empty');
  await app.route(
    '**/slideshow',
    async route => {
      await capture(app, 'setup-loading');
      await route.abort();
    },
    {times: 1},
  );
  await app.route('**/slideshow/photos', route => route.abort());
  await navigate(app, 'SlideshowSetup', {eventId: event.id});
  await app.getByText(t('loadFailed')).waitFor();
  await capture(app, 'setup-error');
  await press('actions.retry');
  await app.getByText(t('slideshow:previewFailed')).waitFor();
  await capture(app, 'setup-preview-error');
  await press('slideshow:play');
  await app.getByText(t('loadFailed')).waitFor();
  await capture(app, 'player-error');
  await app.unrouteAll();
  await press('actions.retry');
  await app.getByRole('switch').last().waitFor();
  await capture(app, 'player-empty');
  await showControls();
  await press('actions.close');
  await app.getByText(t('slideshow:waiting.title')).waitFor();
  await capture(app, 'setup-empty');

  await Promise.all([0, 1, 2, 3, 4].map(addPhoto));
  for (const look of LOOKS) {
    await updateSettings(look);
    const name = t(`slideshow:templates.${look.template}`);
    await app.getByRole('radio', {name, checked: true}).waitFor();
    await waitForSlides(app, look);
    await capture(app, `setup-${look.template}`);
    await capture(venue, `venue-${look.template}`);
    await press('slideshow:play');
    await app.setViewportSize(rotated);
    await waitForSlides(app, look);
    await capture(app, `player-${look.template}`);
    await showControls();
    await press('actions.close');
    await app.setViewportSize(upright);
  }

  await updateSettings(LOOKS[1]);
  await updateEvent({name: LONG_NAME});
  await venue.getByText(LONG_NAME).waitFor();
  for (const [width, height] of [
    [3840, 2160],
    [320, 568],
    [568, 320],
  ]) {
    await venue.setViewportSize({width, height});
    await capture(venue, `venue-${width}`);
  }
  await venue.setViewportSize({width: 1920, height: 1080});
  await venueContext.setOffline(true);
  await venue.keyboard.press('Tab');
  await venue.locator('#qr-button').click();
  await capture(venue, 'venue-offline-without-qr');
  await venueContext.setOffline(false);

  await press('slideshow:custom.bgColor', 'radio');
  await app.getByRole('textbox').fill('teal');
  await press('slideshow:custom.apply');
  await capture(app, 'custom-color');
  await press('actions.close');
  await press('slideshow:venue.title');
  await capture(app, 'venue-link');
  await updateEvent({accessMode: 'pin', pin: '2468'});
  await app.getByText(t('slideshow:venue.private')).waitFor();
  await capture(app, 'venue-link-private');
  await capture(venue, 'venue-unavailable');
  await updateEvent({shareEnabled: false});
  await app.getByText(t('slideshow:venue.disabled')).waitFor();
  await capture(app, 'venue-link-disabled');
  await press('events:share.enable');
  await app.getByText(t('slideshow:venue.private')).waitFor();
  await press('actions.close');

  await app.route('**/events/**', route => route.abort());
  await press('slideshow:colors.forest', 'radio');
  await app.getByRole('alert').last().waitFor();
  await capture(app, 'setup-save-failed');
  await press('slideshow:play');
  await app.setViewportSize(rotated);
  await showControls();
  await capture(app, 'player-offline');
  await app.setViewportSize(upright);
  await capture(app, 'player-upright');
};
