import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';
import {
  fireGestureHandler,
  getByGestureTestId,
} from 'react-native-gesture-handler/jest-utils';

import {openTab} from '../../tools/navigation';
import {createAccount} from '../support/api';
import {createLargeJpeg} from '../support/createLargeJpeg';
import {press} from '../support/interactions';
import {renderApp} from '../support/renderApp';
import {
  expectThumbnails,
  findConnectedStatus,
  startShooting,
} from '../support/shooting';

const openShoot = () => act(async () => openTab('Shoot'));

const listPhotos = async ({account, event}) =>
  (await account.api.get(`/events/${event.id}/photos`)).items;

/** An uploadFile service that reports `fraction` and then waits to be aborted. */
const createStalledUpload =
  fraction =>
  ({onProgress, signal}) =>
    new Promise((resolve, reject) => {
      onProgress(fraction);
      signal.addEventListener('abort', () => reject(new Error('Aborted')));
    });

describe('without a session', () => {
  it('asks for an event and then for a camera', async () => {
    const account = await createAccount();
    await account.createEvent({name: 'Spring Gala'});
    await renderApp({account});
    await openShoot();
    await screen.findByText('Which event are you shooting?');

    await press(/Spring Gala/);

    expect(await screen.findByText('Connect camera')).toBeOnTheScreen();
  });

  it('offers to create an event when there is none', async () => {
    await renderApp({account: await createAccount()});

    await openShoot();

    expect(
      await screen.findByText('Create an event to start shooting'),
    ).toBeOnTheScreen();
  });

  it('starts with a cached event and no network', async () => {
    const account = await createAccount({credits: 10});
    await account.createEvent({name: 'Spring Gala'});
    const {services, setOnline, restart} = await renderApp({account});
    await openShoot();
    await waitFor(async () =>
      expect([...services.storage.items.values()].join()).toContain(
        'Spring Gala',
      ),
    );
    await setOnline(false);
    await restart();
    await openShoot();

    await press(/Spring Gala/);
    await press('Find camera');
    await findConnectedStatus();
    await act(() => services.cameraLink.takePhoto());

    await expectThumbnails(1, 'Captured');
  });
});

describe('photos', () => {
  it('counts every shot and shows the last 10', async () => {
    const {takePhotos} = await startShooting();
    await press('Offline', 'radio');

    await takePhotos(12);

    await screen.findByLabelText('12 photos this session');
    await expectThumbnails(10, 'Captured');
    expect(screen.getByLabelText('Pending: 12')).toBeOnTheScreen();
  });

  it('uploads the shots of Offline mode after the switch to Live', async () => {
    const {takePhotos} = await startShooting();
    await press('Offline', 'radio');
    await takePhotos(2);
    await expectThumbnails(2, 'Captured');

    await press('Live', 'radio');

    await expectThumbnails(2, 'Ready');
  });

  it('shows the upload progress of the latest photo', async () => {
    const overrideServices = () => ({
      uploadFile: createStalledUpload(0.64),
    });
    const {takePhotos} = await startShooting({overrideServices});

    await takePhotos(1);

    expect(await screen.findByText('IMG_0001 · 64%')).toBeOnTheScreen();
  });

  it('counts an original that is still to send after its proxy', async () => {
    const overrideServices = ({uploadFile}) => ({
      uploadFile: request =>
        request.fields.variant === 'proxy'
          ? uploadFile(request)
          : createStalledUpload(0)(request),
    });
    const {takePhotos} = await startShooting({
      overrideServices,
      linkOptions: {loadPhoto: createLargeJpeg},
    });

    await takePhotos(1);

    expect(
      await screen.findByText('1 original still to send'),
    ).toBeOnTheScreen();
  });

  it('shows why a photo failed', async () => {
    const loadPhoto = () => new TextEncoder().encode('not an image');
    const {takePhotos} = await startShooting({linkOptions: {loadPhoto}});

    await takePhotos(1);

    await expectThumbnails(1, 'Failed');
    expect(screen.getByText(/JPEG, HEIF/)).toBeOnTheScreen();
  });

  it('hides a ready photo with one tap', async () => {
    const app = await startShooting();
    await app.takePhotos(1);
    await expectThumbnails(1, 'Ready');

    await press('Hide from guests');

    await waitFor(async () =>
      expect(await listPhotos(app)).toMatchObject([{isHidden: true}]),
    );
  });

  it('uploads a photo that was hidden offline as hidden', async () => {
    const app = await startShooting();
    await app.setOnline(false);
    await app.takePhotos(1);
    await press('Hide from guests');
    await expectThumbnails(1, 'Captured, Hidden');

    await app.setOnline(true);

    await expectThumbnails(1, 'Ready, Hidden');
    expect(await listPhotos(app)).toMatchObject([{isHidden: true}]);
  });

  it('hides the selected photo and not a newer shot', async () => {
    const {takePhotos} = await startShooting();
    await press('Offline', 'radio');
    await takePhotos(1);
    await press('IMG_0001.JPG, Captured');
    await takePhotos(1);
    await expectThumbnails(2, 'Captured');

    await press('Hide from guests');

    expect(
      await screen.findByLabelText('IMG_0001.JPG, Captured, Hidden'),
    ).toBeOnTheScreen();
  });

  it('hides a thumbnail on a long press', async () => {
    const {takePhotos} = await startShooting();
    await press('Offline', 'radio');
    await takePhotos(2);
    await expectThumbnails(2, 'Captured');

    fireEvent(screen.getByLabelText('IMG_0001.JPG, Captured'), 'longPress');

    expect(
      await screen.findByLabelText('IMG_0001.JPG, Captured, Hidden'),
    ).toBeOnTheScreen();
  });
});

describe('camera notices', () => {
  it('fetches the missed photos when the offer is accepted', async () => {
    const {cameraLink} = await startShooting();
    await act(() => cameraLink.offerMissedPhotos(3));

    await press('Fetch 3 new photos');

    await expectThumbnails(3, 'Ready');
  });

  it('withdraws the offer when it is skipped', async () => {
    const {cameraLink} = await startShooting();
    await act(() => cameraLink.offerMissedPhotos(3));

    await press('Skip');
    await press('Leave on the card');

    await waitFor(() =>
      expect(screen.queryByText(/Fetch 3/)).not.toBeOnTheScreen(),
    );
  });

  it('warns when shots are RAW only', async () => {
    const linkOptions = {timing: {jpegTimeoutMs: 0}};
    const {takePhotos} = await startShooting({linkOptions});

    await takePhotos(1, {format: 'raw'});

    expect(await screen.findByText(/shooting RAW only/)).toBeOnTheScreen();
  });

  it('offers import after a drop when the camera cannot list its card', async () => {
    const linkOptions = {canListCard: false, timing: {retryIntervalMs: 20}};
    const {cameraLink} = await startShooting({linkOptions});

    cameraLink.dropLink();
    cameraLink.restoreLink();

    await screen.findByText('Some photos may be only on the card');
    expect(
      screen.getByRole('button', {name: 'Import photos'}),
    ).toBeOnTheScreen();
  });
});

describe('pocket mode', () => {
  const slide = translationX =>
    act(async () =>
      fireGestureHandler(getByGestureTestId('unlockSlider'), [{translationX}]),
    );

  it('dims the screen', async () => {
    const {services} = await startShooting();

    await press('Pocket mode');

    await waitFor(() => expect(services.brightness.isDimmed).toBe(true));
  });

  it('stays locked after a short drag', async () => {
    await startShooting();
    await press('Pocket mode');

    await slide(60);

    expect(screen.getByText('Slide to unlock')).toBeOnTheScreen();
  });

  it('restores the brightness after a drag along the whole track', async () => {
    const {services} = await startShooting();
    await press('Pocket mode');

    await slide(400);

    await waitFor(() => expect(services.brightness.isDimmed).toBe(false));
    expect(screen.queryByText('Slide to unlock')).not.toBeOnTheScreen();
  });

  it('can be left with a screen reader', async () => {
    await startShooting();
    await press('Pocket mode');

    fireEvent(
      screen.getByLabelText('Leave pocket mode'),
      'accessibilityAction',
    );

    expect(screen.queryByText('Slide to unlock')).not.toBeOnTheScreen();
  });
});
