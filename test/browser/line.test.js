const {createAccount} = require('../support/api');
const {
  allowLineLogin,
  createLineEvent,
  getLineUser,
  searchWithSelfie,
} = require('../support/line');
const {getStack} = require('../support/stack');
const {waitUntil} = require('../support/waitUntil');
const {
  DEVICES,
  getButton,
  listAccessibilityViolations,
  setUpGuestBrowser,
} = require('./support/guestBrowser');

const [[, PHONE]] = DEVICES;

const openPage = setUpGuestBrowser(PHONE);
let name;
let page;

const getStartLink = () =>
  page.getByRole('link', {name: 'Get my photos on LINE'});

const waitForPushes = () =>
  waitUntil(async () => {
    const {pushes} = await getLineUser(name);
    return pushes.length > 0 && pushes;
  });

beforeEach(async () => {
  const event = await createLineEvent(await createAccount({credits: 10}));
  name = `Guest ${event.id}`;
  page = await openPage(event.shareUrl);
  await searchWithSelfie(page);
  await getStartLink().click();
});

it('offers LINE again after a cancelled login', async () => {
  await getButton(page, 'Cancel').click();

  await page.getByText('Canceled. Nothing was changed.').waitFor();
  expect(await getStartLink().isVisible()).toBe(true);
});

it('unlinks with one tap', async () => {
  await allowLineLogin(page, {name});

  await getButton(page, 'Unlink').click();

  await page.getByText('LINE is unlinked.').waitFor();
  expect(await getStartLink().isVisible()).toBe(true);
});

it('delivers once a guest who declined adds the friend from the card', async () => {
  await allowLineLogin(page, {name, isFriend: false});

  await page.getByRole('link', {name: 'Add friend on LINE'}).click();
  await allowLineLogin(page, {name});

  expect(await waitForPushes()).toHaveLength(1);
});

it('delivers once LINE reports the friendship by webhook', async () => {
  await allowLineLogin(page, {name, isFriend: false});
  await page.getByText('One more step').waitFor();

  const chats = await openPage(`${getStack().standInsUrl}/line`);
  const chat = chats.locator('section', {hasText: name});
  await getButton(chat, 'Add as a friend').click();

  expect(await waitForPushes()).toHaveLength(1);
});

it('links from another browser after a confirmation', async () => {
  await getButton(page, 'Allow').waitFor();
  const otherPage = await openPage(page.url());
  await allowLineLogin(otherPage, {name});

  await getButton(otherPage, 'Yes, send my photos').click();

  await otherPage.getByText('LINE is linked').waitFor();
  expect(await waitForPushes()).toHaveLength(1);
});

it('has no accessibility violation while it asks for the friendship', async () => {
  await allowLineLogin(page, {name, isFriend: false});
  await page.getByText('One more step').waitFor();

  expect(await listAccessibilityViolations(page)).toEqual([]);
});
