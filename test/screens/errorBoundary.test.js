import {screen} from '@testing-library/react-native';

import {createAccount} from '../support/api';
import {press} from '../support/interactions';
import {renderApp} from '../support/renderApp';

jest.mock('../../components/EditProfile', () => () => {
  throw new Error('Rendering failed');
});

const crashApp = async () => {
  const account = await createAccount();
  // React logs every error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const {services} = await renderApp({account, route: 'EditProfile'});
  await screen.findByText('Something went wrong');
  return {account, services};
};

it('reports a rendering error with the user id', async () => {
  const {account, services} = await crashApp();

  expect(services.crashReporter.reports).toEqual([
    {error: new Error('Rendering failed'), userId: account.user.id},
  ]);
});

it('returns to Events, still signed in, on Restart', async () => {
  await crashApp();

  await press('Restart');

  expect(await screen.findByText(/No events yet/)).toBeVisible();
});
