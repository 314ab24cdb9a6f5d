const axios = require('axios');

const {createAccount, createClient} = require('../support/api');
const {waitForLinkMail} = require('../support/mail');
const {getStack} = require('../support/stack');

const LONG_NAME = 'Northern Lights Wedding and Event Photography Collective';

const pressButton = (page, name) =>
  page.getByRole('button', {name, exact: true}).last().click();
const fillField = (page, label, text) =>
  page.getByLabel(label, {exact: true}).last().fill(text);
const scrollToText = (page, text) =>
  page.getByText(text, {exact: true}).last().scrollIntoViewIfNeeded();
const configureBilling = (page, state) =>
  page.evaluate(
    changes => Object.assign(globalThis.shutterbeam.services.billing, changes),
    {standInsUrl: getStack().standInsUrl, ...state},
  );

const captureSignIn = async ({openApp, capture, t}) => {
  const account = await createAccount();
  const page = await openApp();
  await page.getByText(t('account:signIn.or'), {exact: true}).waitFor();
  await capture(page, 'sign-in');

  // Each size and language needs its own address, because reset mail is rate-limited.
  const email = `studio.${account.user.id.slice(0, 4)}@example.com`;
  await fillField(page, t('account:fields.email'), email);
  await fillField(page, t('account:fields.password'), 'wrong password');
  await pressButton(page, t('account:signIn.signIn'));
  await page.getByText(t('account:errors.invalid_credentials')).waitFor();
  await capture(page, 'sign-in-refused');

  await pressButton(page, t('account:signIn.forgotPassword'));
  await capture(page, 'reset-password');
  await pressButton(page, t('account:resetPassword.send'));
  await page.getByText(t('account:resetPassword.sentTitle')).waitFor();
  await capture(page, 'reset-password-sent');
  await pressButton(page, t('account:resetPassword.backToSignIn'));

  await page
    .getByRole('radio', {name: t('account:signIn.createAccount')})
    .click();
  await fillField(page, t('account:fields.password'), 'short');
  await pressButton(page, t('account:signIn.createAccount'));
  await capture(page, 'create-account-errors');

  await account.api.post('/auth/logout');
  const expiredPage = await openApp({account});
  await expiredPage.getByText(t('account:signIn.expired')).waitFor();
  await capture(expiredPage, 'sign-in-expired');
};

const captureCredits = async ({openApp, navigate, capture, t}) => {
  const account = await createAccount();
  const page = await openApp({account});
  const buyPack = async (index, nextOutcome) => {
    await configureBilling(page, {nextOutcome});
    await page.getByRole('button', {name: /\$/}).nth(index).click();
  };
  const reopenCredits = async () => {
    await navigate(page, 'Events');
    await navigate(page, 'Credits');
  };

  await navigate(page, 'Credits');
  await page.getByText(t('account:ledger.empty')).waitFor();
  await capture(page, 'credits-empty');

  await fillField(page, t('account:promo.label'), 'DEV10');
  await pressButton(page, t('account:promo.redeem'));
  await page.getByText(t('account:credits.states.low')).waitFor();
  await fillField(page, t('account:promo.label'), 'EXPIRED');
  await pressButton(page, t('account:promo.redeem'));
  await buyPack(1, 'pending');
  await capture(page, 'credits-low-pending-expired');
  await fillField(page, t('account:promo.label'), '');

  await buyPack(2, 'purchased');
  await page.getByText(t('account:ledger.purchase')).waitFor();
  for (const name of [LONG_NAME, 'Spring Gala']) {
    const event = await account.createEvent({name});
    await Promise.all([0, 1, 2].map(() => account.uploadPhoto(event.id)));
  }
  await reopenCredits();
  await page.getByText(t('account:ledger.promo')).waitFor();
  await page.getByText(/\+2,000/).waitFor();
  await capture(page, 'credits');
  await scrollToText(page, t('account:ledger.promo'));
  await capture(page, 'credits-history');

  await page.route(`${getStack().apiUrl}/**`, route => route.abort());
  await buyPack(0, 'purchased');
  await page.getByText(t('account:packs.undeliveredTitle')).waitFor();
  await reopenCredits();
  await capture(page, 'credits-offline-undelivered');
};

const captureCreditsLoading = async ({openApp, navigate, capture, t}) => {
  const page = await openApp({account: await createAccount()});
  let failRequests;
  const failure = new Promise(resolve => {
    failRequests = resolve;
  });
  await page.route(/\/credits\/(packs|ledger)/, route =>
    failure.then(() => route.abort()),
  );
  await navigate(page, 'Credits');
  await capture(page, 'credits-loading');

  failRequests();
  await page.getByText(t('errors.network_error')).nth(1).waitFor();
  await capture(page, 'credits-failed');
};

const captureRefund = async ({openApp, navigate, capture, t}) => {
  const account = await createAccount();
  const storeUrl = `${getStack().standInsUrl}/app_store`;
  const order = {productId: 'credits_100', accountId: account.user.id};
  const {data} = await axios.post(`${storeUrl}/orders`, order);
  await account.api.post('/credits/purchases', {
    ...order,
    ...data,
    store: 'apple',
  });
  await account.uploadPhoto((await account.createEvent()).id);
  await axios.post(`${storeUrl}/refunds`, data);

  const page = await openApp({account});
  await configureBilling(page, {isAvailable: false});
  await navigate(page, 'Credits');
  await page.getByText(t('account:ledger.refund')).waitFor();
  await capture(page, 'credits-negative-no-store');
};

const captureSettings = async ({openApp, navigate, capture, t}) => {
  const account = await createAccount({credits: 1000, displayName: LONG_NAME});
  const page = await openApp({account});
  await navigate(page, 'Settings');
  await capture(page, 'settings');
  await scrollToText(page, t('account:deletion.title'));
  await capture(page, 'settings-end');

  await page.getByText(t('account:settings.language')).click();
  await capture(page, 'language');
  await pressButton(page, t('actions.close'));
  await page.getByText(t('account:signOut.action')).click();
  await capture(page, 'sign-out');
  await pressButton(page, t('actions.cancel'));

  await navigate(page, 'ChangePassword');
  await capture(page, 'change-password');
  await navigate(page, 'DeleteAccount');
  await capture(page, 'delete-account');
  await navigate(page, 'EditProfile');
  await fillField(
    page,
    t('account:profile.contactEmail'),
    'studio@example.com',
  );
  await capture(page, 'edit-profile');

  // A user without a name cannot be rendered.
  const brokenUser = {...account.user, displayName: null};
  const brokenPage = await openApp({account: {...account, user: brokenUser}});
  await navigate(brokenPage, 'Settings');
  await brokenPage.getByText(t('account:crash.title')).waitFor();
  await capture(brokenPage, 'crash');
};

const captureWebPages = async ({createContext, capture, language}) => {
  const {email, api} = await createAccount();
  await api.put('/users/me', {language});
  await createClient().post('/auth/password-reset', {email});
  const page = await (await createContext()).newPage();

  const mail = await waitForLinkMail(email, 'reset-password');
  await page.setContent(mail.html);
  await capture(page, 'mail');
  await page.goto(mail.link);
  await capture(page, 'web-reset-password');
  await page.locator('[name=password]').fill('a different password');
  await page.getByRole('button').click();
  await capture(page, 'web-password-changed');
  await page.goto(mail.link);
  await capture(page, 'web-expired-link');

  await page.goto(`${getStack().apiUrl}/account/delete`);
  await capture(page, 'web-request-deletion');
  await page.getByRole('textbox').fill(email);
  await page.getByRole('button').click();
  await page.goto((await waitForLinkMail(email, 'delete-account')).link);
  await capture(page, 'web-confirm-deletion');
};

module.exports = async helpers => {
  await captureSignIn(helpers);
  await captureCredits(helpers);
  await captureCreditsLoading(helpers);
  await captureRefund(helpers);
  await captureSettings(helpers);
  await captureWebPages(helpers);
};
