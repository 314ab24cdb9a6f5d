const axe = require('axe-core');
const sharp = require('sharp');

const {createAccount} = require('../../support/api');
const {launchBrowser} = require('../../support/browser');

const TIMEOUT_MS = 30_000;

/** Rows for `describe.each`: a name and the options of a browser context. */
const DEVICES = [
  [
    'phone',
    {viewport: {width: 390, height: 844}, hasTouch: true, isMobile: true},
  ],
  ['desktop', {viewport: {width: 1440, height: 900}}],
];

/**
 * Registers hooks that give each test a new browser profile, and fail it on an
 * uncaught error or a Content-Security-Policy violation. Returns a function
 * that opens a URL in a further profile.
 */
const setUpGuestBrowser = deviceOptions => {
  let browser;
  let problems;

  beforeAll(async () => {
    browser = await launchBrowser();
  });
  afterAll(() => browser.close());
  beforeEach(() => {
    problems = [];
  });
  afterEach(async () => {
    await Promise.all(browser.contexts().map(context => context.close()));
    expect(problems).toEqual([]);
  });

  return async (url, options) => {
    const context = await browser.newContext({
      locale: 'en-GB',
      permissions: ['clipboard-read', 'clipboard-write'],
      ...deviceOptions,
      ...options,
    });
    context.setDefaultTimeout(TIMEOUT_MS);
    context.on('weberror', error => problems.push(error.error().stack));
    context.on('console', message => {
      if (message.text().includes('Content Security Policy')) {
        problems.push(message.text());
      }
    });
    const page = await context.newPage();
    await page.goto(url);
    return page;
  };
};

/** Creates an event, and functions that act on it as its owner. */
const createGallery = async (account, fields) => {
  const event = await account.createEvent(fields);
  return {
    event,
    url: event.shareUrl,
    addPhoto: photoFields => account.uploadPhoto(event.id, photoFields),
    hidePhoto: photo =>
      account.api.put(`/photos/${photo.id}`, {isHidden: true}),
    listRemovalRequests: async () =>
      (await account.api.get(`/events/${event.id}/removal-requests`)).items,
    update: changes => account.api.put(`/events/${event.id}`, changes),
  };
};

/** Registers a hook that creates one account, and returns a factory of its galleries. */
const setUpGalleries = () => {
  let account;
  beforeAll(async () => {
    account = await createAccount({credits: 1000});
  });
  return fields => createGallery(account, fields);
};

const getButton = (page, name) => page.getByRole('button', {name, exact: true});

const getTile = (page, photo) =>
  page.locator(`.tile[data-photo-id="${photo.id}"]:visible`);

const waitForImage = (page, photo) =>
  getTile(page, photo).locator('img.loaded').waitFor();

const listTileIds = page =>
  page
    .locator('.tile:visible')
    .evaluateAll(tiles => tiles.map(tile => tile.dataset.photoId));

/** Waits until the viewer has finished opening, and shows `photo`. */
const waitForViewer = async (page, photo) => {
  await page
    .locator(`.pswp__item[aria-hidden=false] img[src*="${photo.id}/graded"]`)
    .waitFor();
  await waitForAnimations(page);
};

const openViewer = async (page, photo) => {
  await getTile(page, photo).click();
  await waitForViewer(page, photo);
};

const waitForAnimations = page =>
  page.evaluate(() =>
    Promise.allSettled(
      document
        .getAnimations()
        .filter(({effect}) => effect.getTiming().iterations !== Infinity)
        .map(animation => animation.finished),
    ),
  );

/** Runs `trigger`, and resolves to the download that it starts. */
const captureDownload = async (page, trigger) => {
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    trigger(),
  ]);
  return {fileName: download.suggestedFilename(), path: await download.path()};
};

const readImageWidth = async path => (await sharp(path).metadata()).width;

/** Resolves to each axe rule that the page violates, with the elements at fault. */
const listAccessibilityViolations = async page => {
  await waitForAnimations(page);
  await page.evaluate(axe.source);
  const {violations} = await page.evaluate('axe.run()');
  return violations.map(({id, nodes}) => [id, ...nodes.map(node => node.html)]);
};

module.exports = {
  DEVICES,
  captureDownload,
  getButton,
  getTile,
  listAccessibilityViolations,
  listTileIds,
  openViewer,
  readImageWidth,
  setUpGalleries,
  setUpGuestBrowser,
  waitForImage,
  waitForViewer,
};
