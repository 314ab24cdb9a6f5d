import {screen, waitFor} from '@testing-library/react-native';

import {createAccount, createClient} from '../support/api';
import {fillIn, press} from '../support/interactions';
import {listMail} from '../support/mail';
import {navigate, renderApp} from '../support/renderApp';
import {expectThumbnails, startShooting} from '../support/shooting';
import {waitUntil} from '../support/waitUntil';

const openSettings = async () => {
  const account = await createAccount({displayName: 'Studio North'});
  return {account, ...(await renderApp({account, route: 'Settings'}))};
};

const findSignIn = () => screen.findByRole('button', {name: 'Sign in'});

const getProfileStatus = account =>
  account.api.get('/users/me').then(
    () => 200,
    error => error.status,
  );

describe('the profile', () => {
  it('shows a new name after saving', async () => {
    await openSettings();
    await press(/Edit profile/);

    await fillIn('Name', 'Studio South');
    await press('Save');

    expect(await screen.findByText('Studio South')).toBeVisible();
  });

  it('needs the password for a new address', async () => {
    const {account} = await openSettings();
    await press(/Edit profile/);

    await fillIn('Contact email', `new-${account.email}`);
    await fillIn('Password', 'wrong password');
    await press('Save');

    expect(
      await screen.findByText('That password is incorrect.'),
    ).toBeVisible();
  });

  it('saves the name after a change of address was undone', async () => {
    const {account} = await openSettings();
    await press(/Edit profile/);
    await fillIn('Contact email', `new-${account.email}`);
    await fillIn('Contact email', account.email);

    await fillIn('Name', 'Studio South');
    await press('Save');

    expect(await screen.findByText('Profile saved')).toBeVisible();
  });

  it('sends the confirmation mail again', async () => {
    const {account} = await openSettings();

    await press('Resend');

    await screen.findByText(`Link sent to ${account.email}`);
    await waitUntil(async () => (await listMail(account.email)).length === 2);
  });
});

describe('the language', () => {
  const chooseThai = async () => {
    await press(/Language/);
    await press('ไทย', 'radio');
  };

  it('changes the screens', async () => {
    await openSettings();

    await chooseThai();

    expect(await screen.findByText('ออกจากระบบ')).toBeVisible();
  });

  it('changes the language of mail', async () => {
    const {account} = await openSettings();

    await chooseThai();

    await waitFor(async () =>
      expect((await account.api.get('/users/me')).language).toBe('th'),
    );
  });
});

it('opens the privacy policy of the server', async () => {
  const {services} = await openSettings();

  await press('Privacy policy', 'link');

  expect(services.linking.openedUrls).toEqual([
    `${services.apiBaseUrl}/privacy?lang=en`,
  ]);
});

it('changes the password and stays signed in', async () => {
  const {account, restart} = await openSettings();
  await press('Change password');

  await fillIn('Current password', account.password);
  await fillIn('New password', 'a different password');
  await press('Save password');
  await screen.findByText('Password changed');
  await restart();

  expect(await screen.findByText(/No events yet/)).toBeVisible();
  const login = {email: account.email, password: 'a different password'};
  expect(await createClient().post('/auth/login', login)).toHaveProperty(
    'token',
  );
});

describe('signing out', () => {
  it('revokes the token', async () => {
    const {account} = await openSettings();

    await press('Sign out');
    await press('Yes, sign out');

    await findSignIn();
    await waitFor(async () =>
      expect(await getProfileStatus(account)).toBe(401),
    );
  });

  it('warns about photos that are not uploaded yet', async () => {
    const {takePhotos} = await startShooting({credits: 0});
    await takePhotos(2);
    await expectThumbnails(2, 'Captured');
    await navigate('Settings');

    await press('Sign out');

    expect(
      await screen.findByText(/^2 photos haven’t been uploaded/),
    ).toBeVisible();
  });

  it('works with no network', async () => {
    const {setOnline} = await openSettings();
    await setOnline(false);

    await press('Sign out');
    await press('Yes, sign out');

    expect(await findSignIn()).toBeVisible();
  });
});

describe('deleting the account', () => {
  const requestDeletion = async password => {
    await press('Delete account');
    await fillIn('Password', password);
    await press('Delete my account');
  };

  it('deletes it after confirmation', async () => {
    const {account} = await openSettings();

    await requestDeletion(account.password);
    await press('Delete for good');

    await screen.findByText('Your account has been deleted.');
    expect(await getProfileStatus(account)).toBe(401);
  });

  it('keeps it when the confirmation is cancelled', async () => {
    const {account} = await openSettings();

    await requestDeletion(account.password);
    await press('Cancel');

    expect(await getProfileStatus(account)).toBe(200);
  });
});
