import {fireEvent, screen, waitFor} from '@testing-library/react-native';

import {createAccount} from '../support/api';
import {fillIn, press} from '../support/interactions';
import {navigate, renderApp} from '../support/renderApp';
import {startShooting} from '../support/shooting';

let account;

const listEvents = async () => (await account.api.get('/events')).items;

const saveAndClose = async () => {
  await press('Save');
  await waitFor(() =>
    expect(screen.queryByText('Event name')).not.toBeOnTheScreen(),
  );
};

beforeEach(async () => {
  account = await createAccount({credits: 10});
});

describe('a new event', () => {
  const renderEditor = () => renderApp({account, route: 'EventEditor'});

  it('is saved with every field', async () => {
    const preset = await account.api.post('/presets', {name: 'Ballroom'});
    await renderEditor();

    await fillIn('Event name', ' งานแต่ง <b>&</b> ');
    await press(/Date/);
    fireEvent(
      screen.getByTestId('date-picker'),
      'valueChange',
      {},
      new Date(2031, 4, 17, 23, 30),
    );
    await press('Done');
    await press(/Default preset/);
    await press('Ballroom', 'radio');
    await press('Face search', 'switch');
    await press('LINE delivery', 'switch');
    await saveAndClose();

    expect(await listEvents()).toMatchObject([
      {
        name: 'งานแต่ง <b>&</b>',
        date: '2031-05-17',
        defaultPresetId: preset.id,
        faceSearchEnabled: true,
        lineEnabled: true,
      },
    ]);
  });

  it('offers to turn on the face search that LINE needs', async () => {
    await renderEditor();
    await fillIn('Event name', 'Spring Gala');

    await press('LINE delivery', 'switch');
    await press('Turn on');
    await saveAndClose();

    expect(await listEvents()).toMatchObject([
      {faceSearchEnabled: true, lineEnabled: true},
    ]);
  });

  it('opens in the screen that asked for it', async () => {
    await renderApp({account, route: 'Ftp'});

    await press('New event');
    await fillIn('Event name', 'Spring Gala');
    await press('Save');

    expect(await screen.findByText('Create FTP login')).toBeOnTheScreen();
  });

  it.each([
    ['blank', '   ', 'Enter a name for the event.'],
    ['too long', 'x'.repeat(81), 'Use 80 characters or fewer.'],
  ])('is refused when its name is %s', async (_, name, expectedMessage) => {
    await renderEditor();

    await fillIn('Event name', name);
    await press('Save');

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  });

  it('counts an emoji as one character of its name', async () => {
    await renderEditor();

    await fillIn('Event name', '🎉'.repeat(80));
    await saveAndClose();

    expect(await listEvents()).toHaveLength(1);
  });

  it('keeps its input when saving fails', async () => {
    const {setOnline} = await renderEditor();
    await fillIn('Event name', 'Spring Gala');
    await setOnline(false);

    await press('Save');

    await screen.findByText('Can’t reach Shutterbeam.');
    expect(screen.getByDisplayValue('Spring Gala')).toBeOnTheScreen();
  });

  it('asks before typed text is discarded', async () => {
    await renderEditor();
    await fillIn('Event name', 'Spring Gala');

    await press('Close');
    await press('Keep editing');

    expect(await screen.findByDisplayValue('Spring Gala')).toBeOnTheScreen();
  });
});

describe('an existing event', () => {
  let event;

  beforeEach(async () => {
    event = await account.createEvent();
    await renderApp({
      account,
      route: 'EventEditor',
      params: {eventId: event.id},
    });
    await screen.findByDisplayValue('Spring Gala');
  });

  it('appears under its new name in the list', async () => {
    await fillIn('Event name', 'Autumn Gala');
    await saveAndClose();

    expect(await screen.findByText('Autumn Gala')).toBeOnTheScreen();
  });

  it('keeps a field that another device changed meanwhile', async () => {
    await account.api.put(`/events/${event.id}`, {lineEnabled: true});

    await fillIn('Event name', 'Autumn Gala');
    await saveAndClose();

    expect(await listEvents()).toMatchObject([{lineEnabled: true}]);
  });

  it('can be archived', async () => {
    await press('Archive event', 'switch');
    await saveAndClose();

    expect(await screen.findByText('Archived')).toBeOnTheScreen();
  });

  it('is deleted after confirmation', async () => {
    await press('Delete event');
    await press('Delete');

    expect(await screen.findByText(/No events yet/)).toBeOnTheScreen();
    expect(await listEvents()).toEqual([]);
  });

  it('is kept when the deletion is cancelled', async () => {
    await press('Delete event');
    await press('Cancel');

    await screen.findByRole('button', {name: 'Delete event', disabled: false});
    expect(await listEvents()).toHaveLength(1);
  });
});

describe('an event that is being shot', () => {
  it('ends its camera session when it is deleted', async () => {
    const {event, cameraLink} = await startShooting();
    await navigate('EventEditor', {eventId: event.id});

    await press('Delete event');
    await screen.findByText(/Deleting it ends the session/);
    await press('Delete');

    await waitFor(() => expect(cameraLink.getState().status).toBe('idle'));
  });
});
