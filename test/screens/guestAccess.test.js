import {screen, waitFor} from '@testing-library/react-native';
import sharp from 'sharp';

import {createAccount, createJpeg} from '../support/api';
import {createGuest} from '../support/guest';
import {fillIn, press} from '../support/interactions';
import {renderApp} from '../support/renderApp';

let account;
let event;
let guest;

const updateEvent = fields => account.api.put(`/events/${event.id}`, fields);
const renderScreen = (route = 'GuestAccess') =>
  renderApp({account, route, params: {eventId: event.id}});
const expectGuestStatus = (path, status) =>
  waitFor(async () => expect(await guest.getStatus(path)).toBe(status));

const submitPin = async pin => {
  await press(/Guests need a PIN/, 'radio');
  await fillIn('PIN', pin);
  await press('Save');
};

beforeEach(async () => {
  account = await createAccount({credits: 10});
  event = await account.createEvent();
  guest = createGuest(event);
});

describe('the PIN', () => {
  it('locks the gallery', async () => {
    await renderScreen();

    await submitPin('4821');

    await screen.findByText('4821');
    await expect(guest.listPhotoIds()).rejects.toThrow('pin_not_entered');
  });

  it.each(['48 21', '４８２１', '๔๘๒๑'])('reads %s as 4821', async pin => {
    await renderScreen();

    await submitPin(pin);

    expect(await screen.findByText('4821')).toBeOnTheScreen();
  });

  it('is refused when it has three digits', async () => {
    await renderScreen();

    await submitPin('482');

    expect(await screen.findByText('Enter 4 to 8 digits.')).toBeOnTheScreen();
  });

  it('stays in its field when the save fails', async () => {
    const {setOnline} = await renderScreen();
    await screen.findByText('Who can see the gallery');
    await setOnline(false);

    await submitPin('4821');

    await screen.findAllByText('Can’t reach Shutterbeam.');
    expect(screen.getByLabelText('PIN')).toHaveDisplayValue('4821');
  });

  it('is no longer asked once the gallery is opened to everyone', async () => {
    await updateEvent({accessMode: 'pin', pin: '4821'});
    await renderScreen();

    await press(/Anyone with the link/, 'radio');
    await press('Open gallery');

    await expectGuestStatus('/photos', 200);
  });
});

describe('the own-photos mode', () => {
  it('warns about searches for other people and names face search', async () => {
    await renderScreen();

    await press(/only their own photos/, 'radio');

    expect(
      await screen.findByText(
        /Anyone who has a picture of a person.*also turns on face search/s,
      ),
    ).toBeOnTheScreen();
  });

  it('shows no photo to a guest who has not searched', async () => {
    const photo = await account.uploadPhoto(event.id);
    await renderScreen();

    await press(/only their own photos/, 'radio');
    await press('Turn on');

    await expectGuestStatus(`/photos/${photo.id}/download`, 404);
  });

  it('locks face search in the event editor and says why', async () => {
    await updateEvent({accessMode: 'own_photos', faceSearchEnabled: true});

    await renderScreen('EventEditor');

    await screen.findByText(/^Face search must stay on/);
    expect(screen.getByRole('switch', {name: 'Face search'})).toBeDisabled();
  });
});

it('warns in the event editor that face search off deletes face data', async () => {
  await updateEvent({faceSearchEnabled: true});
  await renderScreen('EventEditor');

  await press('Face search', 'switch');

  expect(await screen.findByText(/^Saving deletes/)).toBeOnTheScreen();
});

describe('a disabled guest link', () => {
  it('is enabled from its banner', async () => {
    await updateEvent({shareEnabled: false});
    await renderScreen();

    await press('Enable link');

    await expectGuestStatus('/photos', 200);
  });
});

describe('the slideshow link', () => {
  it('stops working when it is reset', async () => {
    const {slideshowUrl} = await updateEvent({accessMode: 'pin', pin: '4821'});
    const path = `/photos?${slideshowUrl.split('?')[1]}`;
    await expectGuestStatus(path, 200);
    await renderScreen();

    await press(/Private link for the venue screen/);
    await press('Reset slideshow link');
    await screen.findByText('Reset the slideshow link?');
    await press('Reset slideshow link');

    await screen.findByText('Slideshow link reset');
    expect(await guest.getStatus(path)).toBe(403);
  });
});

describe('downloads', () => {
  it('are refused when they are off', async () => {
    const photo = await account.uploadPhoto(event.id);
    await renderScreen();

    await press(/^Off/, 'radio');

    await expectGuestStatus(`/photos/${photo.id}/download`, 403);
  });

  it('are 2048 px wide at the reduced size', async () => {
    const data = await createJpeg({width: 3000, height: 2000});
    const photo = await account.uploadPhoto(event.id, {data});
    await renderScreen();

    await press(/^2048 px/, 'radio');

    await waitFor(async () => {
      const image = sharp(await guest.download(photo));
      expect((await image.metadata()).width).toBe(2048);
    });
  });

  it('include the whole gallery once Download all is on', async () => {
    await account.uploadPhoto(event.id);
    await expectGuestStatus('/download', 403);
    await renderScreen();

    await press('Download all', 'switch');

    await expectGuestStatus('/download', 200);
  });
});
