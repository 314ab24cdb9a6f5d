const {createAccount} = require('../support/api');
const {
  PORTRAIT,
  allowLineLogin,
  createLineEvent,
  linkGuest,
  searchWithSelfie,
  waitForSends,
} = require('../support/line');
const {getStack} = require('../support/stack');

const GUESTS = [
  {name: 'Table 12'},
  {name: 'แขกโต๊ะ 4'},
  {name: 'Guest with a very long LINE display name', failure: 'monthly_limit'},
  {name: 'ゲスト 7'},
  {name: '^_^'},
];

const captureApp = async ({openApp, navigate, capture, t}, account, event) => {
  const emptyEvent = await account.createEvent({name: 'Autumn Dinner'});
  const page = await openApp({account});
  const captureTab = async (tab, name) => {
    await page.getByRole('tab', {name: t(`line:tabs.${tab}`)}).click();
    await capture(page, name);
  };

  await navigate(page, 'Line', {eventId: event.id});
  // The preview's photo fades in.
  await page.waitForTimeout(1500);
  await capture(page, 'settings');
  await captureTab('stats', 'stats');
  await captureTab('history', 'history');

  await navigate(page, 'Line', {eventId: emptyEvent.id});
  await captureTab('stats', 'stats-empty');
  await captureTab('history', 'history-empty');
  await captureTab('settings', 'settings-needs-face-search');
  const input = page.getByLabel(t('line:settings.message'), {exact: true});
  await input.fill('Thank you for celebrating with us tonight. '.repeat(8));
  await capture(page, 'settings-too-long');
  await input.fill('Thank you for celebrating with us tonight.');
  await page.context().setOffline(true);
  await page.getByRole('button', {name: t('actions.save')}).click();
  await capture(page, 'settings-offline');
  await page.context().setOffline(false);

  await page.route('**/line/events/*/settings', async route => {
    const response = await route.fetch();
    const json = {...(await response.json()), hasChannel: false};
    await route.fulfill({response, json});
  });
  await navigate(page, 'Line', {eventId: event.id});
  await capture(page, 'no-channel');
  await page.evaluate(() =>
    globalThis.shutterbeam.services.pushService.emitNext(),
  );
  await capture(page, 'notification-toast');
};

const captureGuestPages = async ({capture, createContext}, event) => {
  const page = await (await createContext({isMobile: true})).newPage();
  await page.goto(event.shareUrl);
  await searchWithSelfie(page);
  await capture(page, 'guest-offer');
  await page.locator('#line-start').click();
  await allowLineLogin(page, {name: 'Table 3', isFriend: false});
  await page.locator('#line-card').waitFor();
  await capture(page, 'guest-not-friend');

  await page.locator('#line-start').click();
  await page.context().clearCookies({name: 'line_state'});
  await allowLineLogin(page, {name: 'Table 3'});
  await page.locator('[value=confirm]').waitFor();
  await capture(page, 'guest-confirmation');
  await page.locator('[value=confirm]').click();
  await page.locator('#line-card').waitFor();
  await capture(page, 'guest-linked');

  await page.goto(`${getStack().apiUrl}/line/callback`);
  await capture(page, 'guest-expired');
  await page.goto(`${getStack().standInsUrl}/line`);
  await capture(page, 'stand-in');
};

module.exports = async tools => {
  const account = await createAccount({credits: 10});
  const event = await createLineEvent(account);
  await account.uploadPhoto(event.id, {data: PORTRAIT});
  for (const guest of GUESTS) {
    await linkGuest(event, guest);
  }
  await waitForSends(account, event, GUESTS.length);

  await captureApp(tools, account, event);
  await captureGuestPages(tools, event);
};
