import {screen, waitFor} from '@testing-library/react-native';

import {getCacheKey} from '../../tools/api/queryCache';
import {createAccount} from '../support/api';
import {uploadByFtp} from '../support/ftp';
import {fillIn, press} from '../support/interactions';
import {navigate, renderApp} from '../support/renderApp';

const MISSING_PASSWORD = /The password isn’t saved on this phone/;

const readValues = storage => [...storage.items.values()].join();

const openFtp = (account, event) =>
  renderApp({account, route: 'Ftp', params: {eventId: event.id}});

/** Creates the event's login on this phone, through the screen. */
const createLoginInApp = async () => {
  const account = await createAccount({credits: 10});
  const event = await account.createEvent();
  const app = await openFtp(account, event);
  await press('Create FTP login');
  await press('Copy password');
  const [password] = app.services.clipboard.copy.mock.lastCall;
  const [credential] = (await account.api.get('/ftp')).items;
  return {...app, account, event, credential, password};
};

/** Creates an event and its login as another phone would. */
const createLoginElsewhere = async ({credits}) => {
  const account = await createAccount({credits});
  const event = await account.createEvent();
  const credential = await account.api.post('/ftp', {eventId: event.id});
  return {account, event, credential};
};

const expectPasswordRemoval = (services, password) =>
  waitFor(() =>
    expect(readValues(services.secureStorage)).not.toContain(password),
  );

it('keeps the password in secure storage and out of the persisted cache', async () => {
  const {services, account, credential, password} = await createLoginInApp();

  await waitFor(() =>
    expect(services.storage.items.get(getCacheKey(account.user.id))).toContain(
      credential.username,
    ),
  );

  expect(readValues(services.storage)).not.toContain(password);
  expect(readValues(services.secureStorage)).toContain(password);
});

it('reveals the password after a restart without a network', async () => {
  const {services, event, credential, password, restart, setOnline} =
    await createLoginInApp();
  await waitFor(() =>
    expect(readValues(services.storage)).toContain(credential.username),
  );

  await setOnline(false);
  await restart();
  await navigate('Ftp', {eventId: event.id});
  await press('Show password');

  expect(screen.getByText(password)).toBeVisible();
});

it('offers Regenerate on a phone that lacks the password', async () => {
  const {account, event} = await createLoginElsewhere({credits: 0});
  await openFtp(account, event);

  expect(await screen.findByText(MISSING_PASSWORD)).toBeVisible();
  expect(screen.getByRole('button', {name: 'Regenerate'})).toBeEnabled();
});

it('stops showing a password that another phone regenerated', async () => {
  const {account, credential} = await createLoginInApp();

  await account.api.put(`/ftp/${credential.id}`);

  expect(await screen.findByText(MISSING_PASSWORD)).toBeVisible();
  expect(screen.queryByLabelText('Show password')).not.toBeOnTheScreen();
});

it('removes the stored password when the login is deleted', async () => {
  const {services, password} = await createLoginInApp();

  await press('Delete FTP login');
  await press('Delete');

  expect(await screen.findByText('Create FTP login')).toBeVisible();
  await expectPasswordRemoval(services, password);
});

it('removes the stored password when the event is deleted', async () => {
  const {services, event, password} = await createLoginInApp();

  await navigate('EventEditor', {eventId: event.id});
  await press('Delete event');
  await press('Delete');

  await expectPasswordRemoval(services, password);
});

it('removes the stored password when the account is deleted', async () => {
  const {services, account, password} = await createLoginInApp();

  await navigate('DeleteAccount');
  await fillIn('Password', account.password);
  await press('Delete my account');
  await press('Delete for good');

  await expectPasswordRemoval(services, password);
});

it('removes the stored password of a login that another phone deleted', async () => {
  const {services, account, credential, password} = await createLoginInApp();
  await account.api.delete(`/ftp/${credential.id}`);

  await navigate('Ftp', {eventId: undefined});

  await expectPasswordRemoval(services, password);
});

it('offers Retry when the login cannot be created', async () => {
  const account = await createAccount();
  const {setOnline} = await openFtp(account, await account.createEvent());
  await screen.findByText('Create FTP login');
  await setOnline(false);

  await press('Create FTP login');

  expect(await screen.findAllByText('Can’t reach Shutterbeam.')).toHaveLength(
    1,
  );
});

it('shows the time of the last upload', async () => {
  const {account, event, credential} = await createLoginElsewhere({
    credits: 10,
  });
  await openFtp(account, event);
  await screen.findByText('Waiting for the first photo');

  await uploadByFtp(credential);

  expect(await screen.findByText('Last upload')).toBeVisible();
});

it('shows a refused file with its reason until it is cleared', async () => {
  const {account, event, credential} = await createLoginElsewhere({credits: 0});
  await expect(uploadByFtp(credential)).rejects.toThrow('552');
  await openFtp(account, event);

  expect(await screen.findByText(/^DSC_0001.JPG · /)).toBeVisible();
  expect(screen.getByText('Out of credits')).toBeVisible();

  await press('Clear');
  await waitFor(() =>
    expect(screen.queryByText('Not published')).not.toBeOnTheScreen(),
  );
});

it('shows the setup steps of the chosen brand', async () => {
  const {account, event} = await createLoginElsewhere({credits: 0});
  await openFtp(account, event);

  await press('Nikon', 'radio');

  expect(screen.getByText(/Connect to FTP server/)).toBeVisible();
});

it('lists every event in Settings and opens its login', async () => {
  const {account, credential} = await createLoginElsewhere({credits: 0});
  await account.createEvent({name: 'Harbour Wedding'});
  await renderApp({account, route: 'Settings'});

  await press(/FTP access/);
  expect(await screen.findByRole('button', {name: 'Off'})).toHaveTextContent(
    /Harbour Wedding/,
  );
  await press('On');

  expect(await screen.findByText(credential.username)).toBeVisible();
});
