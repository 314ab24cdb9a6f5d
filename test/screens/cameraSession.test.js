import {act, screen, waitFor} from '@testing-library/react-native';

import {LinkStatus} from '../../modules/camera-link/src';
import {openTab} from '../../tools/navigation';
import {press} from '../support/interactions';
import {
  expectThumbnails,
  findConnectedStatus,
  startShooting,
} from '../support/shooting';

const SHORT_RETRIES = {timing: {retryIntervalMs: 20, retryDurationMs: 100}};

const selectTab = tabName => act(async () => openTab(tabName));

const expectSessions = ({account, event}, expectedSessions) =>
  waitFor(async () => {
    const {items} = await account.api.get(`/sessions?eventId=${event.id}`);
    expect(items).toMatchObject(expectedSessions);
  });

const endSession = async () => {
  await press('End session');
  await screen.findByText('End this session?');
  await press('End session');
  await screen.findByText('Which event are you shooting?');
};

describe('a running session', () => {
  it('keeps receiving on another screen', async () => {
    const app = await startShooting();
    await selectTab('Settings');

    await app.takePhotos(1);

    await expectSessions(app, [{readyCount: 1}]);
  });

  it('keeps the screen awake', async () => {
    const {services} = await startShooting();

    expect(services.keepAwake.activeTags.size).toBe(1);
  });

  it('runs the background service under the name of the event', async () => {
    const {services} = await startShooting();

    expect(services.backgroundService.notification).toMatchObject({
      title: 'Spring Gala',
      text: 'Receiving photos from your camera',
    });
  });

  it('leaves shots on the camera while the phone is full, and fetches them afterwards', async () => {
    const {services, takePhotos} = await startShooting();
    const getFreeBytes = jest.spyOn(services.files, 'getFreeBytes');
    getFreeBytes.mockResolvedValue(0);

    await takePhotos(1);
    await screen.findByText('Canon EOS R6 · Paused');
    getFreeBytes.mockRestore();

    await expectThumbnails(1, 'Ready');
  });
});

describe('signing out', () => {
  it('ends the session, so that the next sign-in does not resume it', async () => {
    const {account, services} = await startShooting();
    const storageKey = `cameraSession.${account.user.id}`;
    expect(await services.storage.getItem(storageKey)).not.toBeNull();
    await selectTab('Settings');

    await press('Sign out');
    await press('Yes, sign out');

    await waitFor(async () =>
      expect(await services.storage.getItem(storageKey)).toBeNull(),
    );
  });
});

describe('End session', () => {
  it('closes the session on the server', async () => {
    const app = await startShooting();

    await endSession();

    await expectSessions(app, [{endedAt: expect.any(String)}]);
  });

  it('releases the camera, the screen and the background service', async () => {
    const {cameraLink, services} = await startShooting();

    await endSession();

    expect(cameraLink.getState().status).toBe(LinkStatus.IDLE);
    expect(services.keepAwake.activeTags.size).toBe(0);
    expect(services.backgroundService.notification).toBeNull();
  });

  it('still uploads the photos that were waiting', async () => {
    const app = await startShooting();
    await app.setOnline(false);
    await app.takePhotos(2);
    await expectThumbnails(2, 'Captured');
    await endSession();

    await app.setOnline(true);

    await expectSessions(app, [{readyCount: 2}]);
  });
});

describe('a dropped link', () => {
  it('vibrates and shows that it is reconnecting', async () => {
    const {cameraLink, services} = await startShooting();

    cameraLink.dropLink();

    await screen.findByText('Canon EOS R6 · Reconnecting…');
    expect(services.vibration.count).toBe(1);
  });

  it('vibrates again and shows "Camera disconnected" when the retries end', async () => {
    const {cameraLink, services} = await startShooting({
      linkOptions: SHORT_RETRIES,
    });

    cameraLink.dropLink();

    await screen.findByText('Camera disconnected');
    expect(services.vibration.count).toBe(2);
  });

  it('fetches the shots taken meanwhile after Reconnect', async () => {
    const {cameraLink, takePhotos} = await startShooting({
      linkOptions: SHORT_RETRIES,
    });
    cameraLink.dropLink();
    await screen.findByText('Camera disconnected');
    await takePhotos(2);
    cameraLink.restoreLink();

    await press('Reconnect');

    await expectThumbnails(2, 'Ready');
  });
});

describe('after the app is killed', () => {
  it('resumes the same session and fetches the shots taken meanwhile', async () => {
    const app = await startShooting();
    await app.takePhotos(1);
    await expectThumbnails(1, 'Ready');
    app.cameraLink.dropLink();
    await app.takePhotos(1);
    app.cameraLink.restoreLink();

    await app.restart();
    await selectTab('Shoot');

    await expectThumbnails(2, 'Ready');
    await expectSessions(app, [{readyCount: 2, endedAt: null}]);
  });

  it('offers Reconnect when the camera is out of reach', async () => {
    const {cameraLink, restart} = await startShooting();
    cameraLink.dropLink();
    await restart();
    await selectTab('Shoot');
    await screen.findByText('Camera disconnected');
    cameraLink.restoreLink();

    await press('Reconnect');

    expect(await findConnectedStatus()).toBeOnTheScreen();
  });
});
