import {waitFor} from '@testing-library/react-native';

import {createAccount} from '../support/api';
import {press} from '../support/interactions';
import {renderApp} from '../support/renderApp';

it('clears the cached photos at sign-out', async () => {
  const account = await createAccount();
  const {services} = await renderApp({account, route: 'Settings'});

  await press('Sign out');
  await press('Yes, sign out');

  await waitFor(() => expect(services.imageCache.clear).toHaveBeenCalled());
});
