import {screen} from '@testing-library/react-native';

import {createAccount} from '../support/api';
import {LOGIN_DENIED, uploadByFtp} from '../support/ftp';
import {press} from '../support/interactions';
import {renderApp} from '../support/renderApp';
import {waitUntil} from '../support/waitUntil';

const MASK = '••••••••••••';

const copyLogin = async clipboard => {
  const login = {};
  for (const name of ['host', 'port', 'username', 'password']) {
    await press(`Copy ${name}`);
    [login[name]] = clipboard.copy.mock.lastCall;
  }
  return login;
};

it('acceptance check 11: after Regenerate the old password no longer works and the new one is masked', async () => {
  const account = await createAccount({credits: 10});
  const event = await account.createEvent();
  const {services} = await renderApp({
    account,
    route: 'Ftp',
    params: {eventId: event.id},
  });
  await press('Create FTP login');
  const oldLogin = await copyLogin(services.clipboard);
  await uploadByFtp(oldLogin, {fileName: 'BEFORE.JPG'});
  await press('Show password');
  expect(screen.getByText(oldLogin.password)).toBeVisible();

  await press('Regenerate password');
  await press('Regenerate');
  await screen.findByText('New password ready. Enter it on each camera.');
  const newLogin = await copyLogin(services.clipboard);

  expect(screen.getByText(MASK)).toBeVisible();
  expect(screen.queryByText(newLogin.password)).not.toBeOnTheScreen();
  await expect(uploadByFtp(oldLogin)).rejects.toMatchObject({
    code: LOGIN_DENIED,
  });
  await uploadByFtp(newLogin, {fileName: 'AFTER.JPG'});
  const photos = await waitUntil(async () => {
    const {items} = await account.api.get(`/events/${event.id}/photos`);
    return items.every(photo => photo.status === 'ready') && items;
  });
  expect(photos.map(photo => photo.fileName).sort()).toEqual([
    'AFTER.JPG',
    'BEFORE.JPG',
  ]);
});
