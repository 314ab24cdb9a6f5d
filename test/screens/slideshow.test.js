import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';

import {createAccount} from '../support/api';
import {fillIn, press} from '../support/interactions';
import {renderApp} from '../support/renderApp';
import {fakeImageLoader, findSlide, querySlide} from '../support/slideshow';

const WAITING_TITLE = 'Photos are on their way';

let account;
let event;

const renderRoute = route =>
  renderApp({account, route, params: {eventId: event.id}});
const addPhoto = fields => account.uploadPhoto(event.id, fields);
const updateEvent = fields => account.api.put(`/events/${event.id}`, fields);
const updateSettings = fields =>
  account.api.put(`/events/${event.id}/slideshow`, fields);
const queryGuestQrCode = () =>
  screen.queryByRole('img', {name: 'QR code of the guest link'});

const waitForSavedSettings = expected =>
  waitFor(async () =>
    expect(
      await account.api.get(`/events/${event.id}/slideshow`),
    ).toMatchObject(expected),
  );

beforeEach(async () => {
  fakeImageLoader();
  account = await createAccount({credits: 10});
  event = await account.createEvent();
});

describe('slideshow setup', () => {
  const renderSetup = () => renderRoute('SlideshowSetup');

  const failToSaveGrid = async () => {
    const app = await renderSetup();
    await screen.findByText(WAITING_TITLE);
    await screen.findByRole('radio', {name: 'Grid'});
    await app.setOnline(false);
    await press('Grid', 'radio');
    await screen.findByText('Changes not saved');
    return app;
  };

  it('saves every change of a quick series', async () => {
    await renderSetup();

    await press('Grid', 'radio');
    await press('Ivory', 'radio');
    await press('Gold', 'radio');
    await press('Show QR code', 'switch');

    await waitForSavedSettings({
      template: 'grid',
      bgColor: '#F6F0E4',
      accentColor: '#D4A94A',
      showQr: false,
    });
  });

  it('saves the interval', async () => {
    await renderSetup();
    const slider = await screen.findByLabelText('Interval');

    await act(async () =>
      fireEvent(slider, 'accessibilityAction', {
        nativeEvent: {actionName: 'increment'},
      }),
    );

    await waitForSavedSettings({intervalSec: 7});
  });

  it('saves a custom colour as it was typed', async () => {
    await renderSetup();

    await press('Custom accent', 'radio');
    await fillIn('Hex code', ' c8a24b');
    await press('Use this color');

    await waitForSavedSettings({accentColor: '#C8A24B'});
  });

  it('explains an invalid colour', async () => {
    await renderSetup();

    await press('Custom background', 'radio');
    await fillIn('Hex code', 'teal');
    await press('Use this color');

    expect(await screen.findByText(/Enter six characters/)).toBeOnTheScreen();
  });

  it('previews the chosen template', async () => {
    const photos = [await addPhoto(), await addPhoto()];
    await renderSetup();

    await press('Grid', 'radio');

    await waitFor(() =>
      expect(screen.getAllByTestId(/^slide-/)).toHaveLength(photos.length),
    );
  });

  it('keeps a change that failed, and saves it on Retry', async () => {
    const {setOnline} = await failToSaveGrid();

    await setOnline(true);
    await press('Retry');

    await waitForSavedSettings({template: 'grid'});
  });

  it('asks before leaving with a change that failed', async () => {
    await failToSaveGrid();

    await press('Back');

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });

  it('copies the link of the venue screen', async () => {
    const {services} = await renderSetup();
    const copy = jest.spyOn(services.clipboard, 'copy');

    await press('Venue screen');
    await press('Copy link');

    expect(copy).toHaveBeenCalledWith(event.slideshowUrl);
  });

  it('resets the link of a restricted event', async () => {
    const {slideshowUrl} = await updateEvent({accessMode: 'pin', pin: '2468'});
    await renderSetup();
    await press('Venue screen');

    await press('Reset slideshow link');
    await screen.findByText('Reset the slideshow link?');
    const buttons = screen.getAllByRole('button', {
      name: 'Reset slideshow link',
    });
    await act(async () => fireEvent.press(buttons.at(-1)));
    await screen.findByText('Slideshow link reset');

    await expect(account.api.get(slideshowUrl)).rejects.toMatchObject({
      status: 403,
    });
  });
});

describe('the slideshow player', () => {
  const renderPlayer = async () => {
    const app = await renderRoute('SlideshowPlayer');
    await screen.findByRole('button', {name: 'Slideshow controls'});
    return app;
  };

  const pressControl = async (name, role) => {
    if (!screen.queryByRole('button', {name: 'Close'})) {
      await press('Slideshow controls');
    }
    await press(name, role);
  };

  const readDeviceState = ({keepAwake, orientation}) => ({
    isAwake: keepAwake.activeTags.size > 0,
    lock: orientation.lock,
  });

  it('keeps the screen awake and in landscape', async () => {
    const {services} = await renderPlayer();

    expect(readDeviceState(services)).toEqual({
      isAwake: true,
      lock: 'landscape',
    });
  });

  it('releases the screen when it closes', async () => {
    const {services} = await renderPlayer();

    await pressControl('Close');

    expect(readDeviceState(services)).toEqual({
      isAwake: false,
      lock: 'default',
    });
  });

  it('shows the QR code on request', async () => {
    await updateSettings({showQr: false});
    await renderPlayer();
    expect(queryGuestQrCode()).not.toBeOnTheScreen();

    await pressControl('Show QR code', 'switch');

    expect(queryGuestQrCode()).toBeOnTheScreen();
  });

  it('drops a photo that is hidden', async () => {
    const photo = await addPhoto();
    await renderPlayer();
    await findSlide(photo);

    await account.api.put(`/photos/${photo.id}`, {isHidden: true});

    await screen.findByText(WAITING_TITLE);
    await waitFor(() => expect(querySlide(photo)).not.toBeOnTheScreen());
  });

  it('plays without the QR code while the link is disabled', async () => {
    const photo = await addPhoto();
    await updateEvent({shareEnabled: false});

    await renderPlayer();
    await findSlide(photo);

    expect(queryGuestQrCode()).not.toBeOnTheScreen();
  });

  it('keeps playing when the network fails', async () => {
    await updateSettings({intervalSec: 3});
    const [older, newer] = [await addPhoto(), await addPhoto()];
    const {setOnline} = await renderPlayer();
    await findSlide(newer);
    await findSlide(older);

    await setOnline(false);
    await findSlide(newer);

    expect(await findSlide(older)).toBeOnTheScreen();
  });

  it('stops when the event is deleted', async () => {
    await renderPlayer();

    await account.api.delete(`/events/${event.id}`);

    expect(
      await screen.findByText('This event has been deleted.'),
    ).toBeOnTheScreen();
  });
});
