import {act, screen, waitFor} from '@testing-library/react-native';

import {createAccount} from './api';
import {press} from './interactions';
import {createTestServices, renderApp} from './renderApp';
import {createCameraServices} from './services/camera';

/**
 * Opens Connect camera for a new event of a new account. `linkOptions` go to
 * the FakeCameraLink, and `overrideServices(services)` returns replacements.
 * Resolves to renderApp's result, `account`, `event`,
 * `cameraLink` and `takePhotos(count, options)`.
 */
export const openConnectCamera = async ({
  credits = 10,
  linkOptions,
  overrideServices,
} = {}) => {
  const account = await createAccount({credits});
  const event = await account.createEvent();
  const services = await createTestServices({account});
  Object.assign(
    services,
    createCameraServices(services, linkOptions),
    overrideServices?.(services),
  );
  const {cameraLink} = services;
  const app = await renderApp({
    services,
    route: 'ConnectCamera',
    params: {eventId: event.id},
  });

  const takePhotos = (count, options) =>
    act(async () => {
      for (let index = 0; index < count; index += 1) {
        await cameraLink.takePhoto(options);
      }
    });

  return {...app, account, event, cameraLink, takePhotos};
};

export const findConnectedStatus = () =>
  screen.findByText('Canon EOS R6 · Connected');

/** Like openConnectCamera, then connects a Canon and waits for Shoot. */
export const startShooting = async options => {
  const app = await openConnectCamera(options);
  await press('Find camera');
  await findConnectedStatus();
  return app;
};

/** Waits until Shoot has exactly `count` thumbnails, all labelled with `status`. */
export const expectThumbnails = (count, status) =>
  waitFor(() =>
    expect(
      screen
        .queryAllByLabelText(/\.JPG, /)
        .map(({props}) => props.accessibilityLabel.split('.JPG, ')[1]),
    ).toEqual(Array(count).fill(status)),
  );
