import {act, screen, waitFor} from '@testing-library/react-native';
import axios from 'axios';

import {createAccount} from '../support/api';
import {fillIn, press} from '../support/interactions';
import {createTestServices, navigate, renderApp} from '../support/renderApp';
import {expectThumbnails, startShooting} from '../support/shooting';
import {getStack} from '../support/stack';

const SMALL_PACK = 'Buy 100 credits for $4.99';

const findBalance = text => screen.findByLabelText(`Balance: ${text}`);

const openCredits = async ({credits, ...billingState} = {}) => {
  const account = await createAccount({credits});
  const services = await createTestServices({account});
  Object.assign(services.billing, billingState);
  const app = await renderApp({services, route: 'Credits'});
  return {...app, account, billing: services.billing};
};

/** Starts the app with a paid purchase that it has not seen yet. */
const openWithUnfinishedPurchase = async account => {
  const services = await createTestServices({account});
  const {billing} = services;
  const {purchase} = await billing.purchase('credits_100', account.user.id);
  return {
    billing,
    purchase,
    start: () => renderApp({services, route: 'Credits'}),
  };
};

describe('the balance', () => {
  it('warns when it is low', async () => {
    await openCredits({credits: 10});

    expect(await screen.findByText(/Running low/)).toBeVisible();
  });

  it('stays readable with no network', async () => {
    const app = await openCredits({credits: 1000});
    await findBalance('1,000 credits');
    await navigate('Events');

    await app.setOnline(false);
    await navigate('Credits');

    await screen.findAllByText('Can’t reach Shutterbeam.');
    expect(await findBalance('1,000 credits')).toBeVisible();
  });
});

describe('a promo code', () => {
  it('adds its credits', async () => {
    await openCredits();

    await fillIn('Promo code', ' dev10 ');
    await press('Redeem');

    expect(await findBalance('10 credits')).toBeVisible();
  });

  it.each([
    ['UNKNOWN', 'We don’t know this code. Check the spelling.'],
    ['DEV10', 'You’ve already used this code.'],
  ])('%s is refused with its reason', async (code, expectedMessage) => {
    await openCredits({credits: 10});

    await fillIn('Promo code', code);
    await press('Redeem');

    expect(await screen.findByText(expectedMessage)).toBeVisible();
  });
});

it('lists the photos of one event and day as one row', async () => {
  const account = await createAccount({credits: 10});
  const event = await account.createEvent();
  await account.uploadPhoto(event.id);
  await account.uploadPhoto(event.id);

  await renderApp({account, route: 'Credits'});

  expect(await screen.findByText('−2')).toBeVisible();
});

it('shows earlier history on request', async () => {
  const account = await createAccount({credits: 10});
  const services = await createTestServices({account});
  for (let index = 0; index < 20; index += 1) {
    const order = {productId: 'credits_100', accountId: account.user.id};
    const purchase = await services.billing.payOrder(order);
    await account.api.post('/credits/purchases', purchase);
    await services.billing.finish(purchase);
  }
  await renderApp({services, route: 'Credits'});

  await press('Show earlier');

  expect(await screen.findByText('Free credits')).toBeVisible();
});

describe('a purchase', () => {
  it.each(['apple', 'google'])('adds its credits through %s', async store => {
    await openCredits({store});

    await press(SMALL_PACK);

    expect(await findBalance('100 credits')).toBeVisible();
  });

  it('resumes the photos that waited for credits', async () => {
    const {takePhotos} = await startShooting({credits: 0});
    await takePhotos(2);
    await expectThumbnails(2, 'Captured');
    await navigate('Credits');

    await press(SMALL_PACK);

    await findBalance('98 credits');
    await navigate('Shoot');
    await expectThumbnails(2, 'Ready');
  });

  it('is finished with the store after the grant', async () => {
    const {billing} = await openCredits();

    await press(SMALL_PACK);

    await findBalance('100 credits');
    expect(await billing.getUnfinishedPurchases()).toEqual([]);
  });

  it('shows no error when it is cancelled', async () => {
    await openCredits({nextOutcome: 'cancelled'});

    await press(SMALL_PACK);

    await screen.findByRole('button', {name: SMALL_PACK, disabled: false});
    expect(screen.queryByText(/try again/)).toBeNull();
  });

  it('explains a failure of the store', async () => {
    await openCredits({nextOutcome: 'failed'});

    await press(SMALL_PACK);

    expect(await screen.findByText(/couldn’t complete/)).toBeVisible();
  });

  it('clears its error when the user leaves the tab', async () => {
    await openCredits({nextOutcome: 'failed'});
    await press(SMALL_PACK);
    await screen.findByText(/couldn’t complete/);

    await navigate('Events');
    await navigate('Credits');

    expect(screen.queryByText(/couldn’t complete/)).toBeNull();
  });

  it('is granted when its pending payment completes', async () => {
    const {billing} = await openCredits({nextOutcome: 'pending'});
    await press(SMALL_PACK);
    await screen.findByText('Waiting for your payment');

    await act(() => billing.approvePendingOrders());

    await findBalance('100 credits');
    expect(screen.queryByText('Waiting for your payment')).toBeNull();
  });

  it('stays unfinished while the server is unreachable, and arrives later', async () => {
    const app = await openCredits();
    await screen.findByRole('button', {name: SMALL_PACK});
    await app.setOnline(false);
    await press(SMALL_PACK);
    await screen.findByText('Your credits are on their way');
    expect(await app.billing.getUnfinishedPurchases()).toHaveLength(1);

    await app.setOnline(true);

    expect(await findBalance('100 credits')).toBeVisible();
  });

  it('is recovered when the app starts', async () => {
    const {start} = await openWithUnfinishedPurchase(await createAccount());

    await start();

    expect(await findBalance('100 credits')).toBeVisible();
  });

  it('is taken back when the store refunds it', async () => {
    const account = await createAccount();
    const {billing, purchase, start} =
      await openWithUnfinishedPurchase(account);
    await axios.post(`${getStack().standInsUrl}/app_store/refunds`, purchase);

    await start();

    expect(await screen.findByText('Purchase refunded')).toBeVisible();
    await waitFor(async () =>
      expect(await billing.getUnfinishedPurchases()).toEqual([]),
    );
    expect((await account.api.get('/credits')).balance).toBe(0);
  });
});

it('offers Retry when the store is unavailable', async () => {
  const {billing} = await openCredits({isAvailable: false});
  await screen.findByText('Can’t reach the store right now.');

  billing.isAvailable = true;
  await press('Retry');

  expect(await screen.findByRole('button', {name: SMALL_PACK})).toBeVisible();
});
