import {screen} from '@testing-library/react-native';

import {createAccount} from '../support/api';
import {fillIn, press} from '../support/interactions';
import {renderApp} from '../support/renderApp';

it('acceptance check 7: an expired code shows an "expired" error and leaves the balance', async () => {
  const account = await createAccount({credits: 10});
  await renderApp({account, route: 'Credits'});

  await fillIn('Promo code', 'EXPIRED');
  await press('Redeem');

  expect(await screen.findByText('This code has expired.')).toBeVisible();
  expect(screen.getByLabelText('Balance: 10 credits')).toBeVisible();
  expect((await account.api.get('/credits')).balance).toBe(10);
});
