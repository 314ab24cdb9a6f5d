import {randomUUID} from 'node:crypto';

import {screen} from '@testing-library/react-native';

import {createAccount} from '../support/api';
import {fillIn, press} from '../support/interactions';
import {waitForLinkMail} from '../support/mail';
import {renderApp} from '../support/renderApp';

const findEmptyEvents = () => screen.findByText(/No events yet/);

const signIn = async ({email, password}) => {
  await fillIn('Email', email);
  await fillIn('Password', password);
  await press('Sign in');
};

const register = async ({email, password = 'a long password'}) => {
  await press('Create account', 'radio');
  await fillIn('Name', 'Studio North');
  await fillIn('Email', email);
  await fillIn('Password', password);
  await press('Create account');
};

describe('email sign-in', () => {
  it('opens Events, ignoring case and spaces in the address', async () => {
    const {email, password} = await createAccount();
    await renderApp();

    await signIn({email: ` ${email.toUpperCase()} `, password});

    expect(await findEmptyEvents()).toBeVisible();
  });

  it('explains a wrong password and keeps the address', async () => {
    const {email} = await createAccount();
    await renderApp();

    await signIn({email, password: 'wrong password'});

    await screen.findByText('The email or password is incorrect.');
    expect(screen.getByLabelText('Email')).toHaveDisplayValue(email);
  });

  it('explains an address that only the server refuses', async () => {
    await renderApp();

    await signIn({email: 'two..dots@example.com', password: 'a long password'});

    expect(await screen.findByText(/Enter an email address/)).toBeVisible();
  });

  it('succeeds on Retry after a network failure', async () => {
    const account = await createAccount();
    const app = await renderApp();
    await app.setOnline(false);
    await signIn(account);
    await screen.findByText('Can’t reach Shutterbeam.');

    await app.setOnline(true);
    await press('Retry');

    expect(await findEmptyEvents()).toBeVisible();
  });

  it('says why a revoked session returned to Sign in', async () => {
    const account = await createAccount();
    await account.api.post('/auth/logout');

    await renderApp({account});

    expect(await screen.findByText(/You’ve been signed out/)).toBeVisible();
  });
});

describe('creating an account', () => {
  it('opens Events', async () => {
    await renderApp();

    await register({email: `${randomUUID()}@example.com`});

    expect(await findEmptyEvents()).toBeVisible();
  });

  it('asks for a longer password', async () => {
    await renderApp();

    await register({email: 'studio@example.com', password: 'short'});

    expect(await screen.findByText('Use at least 8 characters.')).toBeVisible();
  });

  it('explains that an address is taken', async () => {
    const {email} = await createAccount();
    await renderApp();

    await register({email});

    expect(await screen.findByText(/already exists/)).toBeVisible();
  });
});

describe('social sign-in', () => {
  it('opens Events', async () => {
    await renderApp();

    await press('Continue with Google');

    expect(await findEmptyEvents()).toBeVisible();
  });

  it('shows no error when it is cancelled', async () => {
    const {services} = await renderApp();
    services.socialSignIn.identity = null;

    await press('Continue with Google');

    await screen.findByRole('button', {name: /Google/, disabled: false});
    expect(screen.queryByText(/try again/)).toBeNull();
  });
});

it('mails a reset link to the address typed on Sign in', async () => {
  const {email} = await createAccount();
  await renderApp();
  await fillIn('Email', email);

  await press('Forgot password?');
  await press('Send link');

  expect(await screen.findByText('Check your email')).toBeVisible();
  const mail = await waitForLinkMail(email, 'reset-password');
  expect(mail.subject).toBe('Reset your password');
});
