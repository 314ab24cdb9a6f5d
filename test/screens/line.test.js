import {screen, waitFor} from '@testing-library/react-native';

import {createAccount} from '../support/api';
import {fillIn, press} from '../support/interactions';
import {createLineEvent, linkGuest, waitForSends} from '../support/line';
import {renderApp} from '../support/renderApp';

const MESSAGE = 'Thank you for coming!';

let account;

beforeEach(async () => {
  account = await createAccount({credits: 10});
});

const openLine = (event, tab) =>
  renderApp({account, route: 'Line', params: {eventId: event.id, tab}});

const openSettings = async fields => {
  const event = await account.createEvent({faceSearchEnabled: true, ...fields});
  return {event, ...(await openLine(event))};
};

const openFailedSend = async tab => {
  const event = await createLineEvent(account);
  const name = `Guest ${event.id}`;
  await linkGuest(event, {name, failure: 'monthly_limit'});
  await waitForSends(account, event, 1);
  await openLine(event, tab);
  return {event, name};
};

describe('Settings', () => {
  it('saves the switch, the message and the batch window', async () => {
    const {event} = await openSettings();

    await press('Send photos on LINE', 'switch');
    await fillIn('Message', MESSAGE);
    await press('5 min', 'radio');
    await press('Save');
    await screen.findByText('LINE settings saved');

    expect(
      await account.api.get(`/line/events/${event.id}/settings`),
    ).toMatchObject({
      isEnabled: true,
      messageText: MESSAGE,
      batchWindowSeconds: 300,
    });
    expect(screen.queryByRole('button', {name: 'Save'})).not.toBeOnTheScreen();
  });

  it('previews the message as it is typed', async () => {
    await openSettings();
    await screen.findByText('Here are your photos from Spring Gala.');

    await fillIn('Message', MESSAGE);

    expect(screen.getByText(MESSAGE)).toBeOnTheScreen();
  });

  it('counts an emoji as one character', async () => {
    await openSettings();

    await fillIn('Message', '🎉'.repeat(300));

    expect(screen.getByText('300 / 300')).toBeOnTheScreen();
  });

  it('keeps a message of 301 characters and says to shorten it', async () => {
    await openSettings();

    await fillIn('Message', 'x'.repeat(301));

    await screen.findByText('Shorten the message to 300 characters.');
    expect(screen.getByText('301 / 300')).toBeOnTheScreen();
  });

  it('keeps the message when the save fails', async () => {
    const {setOnline} = await openSettings();
    await fillIn('Message', MESSAGE);
    await setOnline(false);

    await press('Save');

    await screen.findAllByText('Can’t reach Shutterbeam.');
    expect(screen.getByLabelText('Message')).toHaveDisplayValue(MESSAGE);
  });

  it('explains that LINE needs face search, and switches it on', async () => {
    await openSettings({faceSearchEnabled: false});
    await screen.findByText('LINE needs face search');

    await press('Turn on');

    await waitFor(() =>
      expect(
        screen.queryByText('LINE needs face search'),
      ).not.toBeOnTheScreen(),
    );
  });
});

describe('Stats', () => {
  it('counts sent and failed messages and unique recipients', async () => {
    await openFailedSend('stats');

    expect(await screen.findByLabelText('Failed: 1')).toBeOnTheScreen();
    expect(screen.getByLabelText('Sent: 0')).toBeOnTheScreen();
    expect(screen.getByLabelText('Unique recipients: 0')).toBeOnTheScreen();
  });

  it('resends every failed message', async () => {
    await openFailedSend('stats');

    await press('Resend all');

    expect(await screen.findByLabelText('Sent: 1')).toBeOnTheScreen();
  });
});

describe('History', () => {
  it('says how guests link while nothing has been sent', async () => {
    await openLine(await account.createEvent(), 'history');

    expect(await screen.findByText('Nothing sent yet')).toBeOnTheScreen();
  });

  it('gives the reason of a failed send', async () => {
    await openFailedSend('history');

    expect(
      await screen.findByText('This month’s LINE quota was used up.'),
    ).toBeOnTheScreen();
  });

  it('resends a failed send', async () => {
    const {name} = await openFailedSend('history');

    await press(`Resend to ${name}`);

    expect(await screen.findByLabelText(/, Sent, 1 photo, /)).toBeOnTheScreen();
  });

  it('says why a send cannot be resent', async () => {
    const {event, name} = await openFailedSend('history');
    await account.api.put(`/events/${event.id}`, {lineEnabled: false});

    await press(`Resend to ${name}`);

    expect(await screen.findByText(/^Turn on LINE/)).toBeOnTheScreen();
  });
});
