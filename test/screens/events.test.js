import {screen, waitFor} from '@testing-library/react-native';

import {getToday} from '../../tools/events/calendarDates';
import {createAccount} from '../support/api';
import {fillIn, press} from '../support/interactions';
import {renderApp} from '../support/renderApp';

const OFFLINE_MESSAGE = 'Can’t reach Shutterbeam.';

const waitForCachedText = (storage, text) =>
  waitFor(() => expect([...storage.items.values()].join()).toContain(text));

let account;

beforeEach(async () => {
  account = await createAccount({credits: 10});
});

it('lists an event with its date, photo count and status', async () => {
  const event = await account.createEvent({date: '2020-03-14'});
  await account.uploadPhoto(event.id);

  await renderApp({account});

  const row = await screen.findByRole('button', {name: /Spring Gala/});
  expect(row).toHaveTextContent(/14 Mar 2020 · 1 photo/);
  expect(row).toHaveTextContent(/Active/);
});

it('shows the balance', async () => {
  await renderApp({account});

  expect(
    await screen.findByRole('button', {name: '10 credits'}),
  ).toBeOnTheScreen();
});

it('finds events by a part of their name', async () => {
  await account.createEvent({name: 'Spring Gala'});
  await account.createEvent({name: 'Riverside Wedding'});
  await renderApp({account});

  await press('Search');
  await fillIn('Search events', ' wedd');

  expect(await screen.findByText('Riverside Wedding')).toBeOnTheScreen();
  expect(screen.queryByText('Spring Gala')).toBeNull();
});

it('searches the cached list while offline', async () => {
  await account.createEvent({name: 'Spring Gala'});
  await account.createEvent({name: 'Riverside Wedding'});
  const {setOnline} = await renderApp({account});
  await press('Search');
  await setOnline(false);

  await fillIn('Search events', 'GALA');

  await screen.findByText(OFFLINE_MESSAGE);
  expect(screen.getByText('Spring Gala')).toBeOnTheScreen();
  expect(screen.queryByText('Riverside Wedding')).toBeNull();
});

it('opens offline with the cached list and a Retry banner', async () => {
  await account.createEvent();
  const {services, setOnline, restart} = await renderApp({account});
  await waitForCachedText(services.storage, 'Spring Gala');

  await setOnline(false);
  await restart();

  expect(await screen.findByText(OFFLINE_MESSAGE)).toBeOnTheScreen();
  expect(screen.getByRole('button', {name: 'Retry'})).toBeOnTheScreen();
  expect(screen.getByText('Spring Gala')).toBeOnTheScreen();
});

it('opens a cached event while offline', async () => {
  await account.createEvent({date: getToday()});
  const {setOnline} = await renderApp({account});
  await screen.findByText('Spring Gala');
  await setOnline(false);

  await press(/Spring Gala/);

  expect(await screen.findByText('Slideshow')).toBeOnTheScreen();
});

it('loads the list when Retry is pressed after a failure', async () => {
  await account.createEvent();
  const {services, setOnline, restart} = await renderApp({account});
  await setOnline(false);
  await restart();
  await screen.findByText(OFFLINE_MESSAGE);

  // No listener is notified, so only Retry can cause the request.
  services.network.online = true;
  await press('Retry');

  await waitFor(() =>
    expect(screen.queryByText(OFFLINE_MESSAGE)).not.toBeOnTheScreen(),
  );
  expect(await screen.findByText('Spring Gala')).toBeOnTheScreen();
});

it('returns to Sign in when the token is rejected', async () => {
  const {services} = await renderApp({account: {...account, token: 'expired'}});

  expect(await screen.findByLabelText('Password')).toBeOnTheScreen();
  expect(await services.secureStorage.getAllKeys()).toEqual([]);
});
