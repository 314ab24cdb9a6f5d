import {act, screen, waitFor} from '@testing-library/react-native';

import {navigationRef} from '../../tools/navigation';
import PollingPushService from '../../tools/services/notifications/PollingPushService';
import {createAccount} from '../support/api';
import {press} from '../support/interactions';
import {createLineEvent, linkGuest, waitForSends} from '../support/line';
import {createTestServices, navigate, renderApp} from '../support/renderApp';
import {startShooting} from '../support/shooting';

const listShown = services => [...services.localNotifications.shown.values()];

const findNotification = services =>
  waitFor(() => {
    expect(listShown(services)).toHaveLength(1);
    return listShown(services)[0];
  });

const expectRoute = route =>
  waitFor(() => expect(navigationRef.getCurrentRoute()).toMatchObject(route));

const pressNotification = async services => {
  const notification = await findNotification(services);
  await act(async () => services.localNotifications.press(notification));
};

describe('a message from the server', () => {
  let event;
  let services;

  const emit = kind => act(async () => services.pushService.emit(kind, event));

  beforeEach(async () => {
    const account = await createAccount();
    event = await account.createEvent();
    ({services} = await renderApp({account}));
  });

  it('is shown with the name of its event', async () => {
    await act(() => services.pushService.emitNext());

    expect(await findNotification(services)).toMatchObject({
      title: 'LINE send failed',
      body: expect.stringContaining('Spring Gala'),
    });
  });

  it.each([
    ['line_send_failed', 'Line', {tab: 'history'}],
    ['line_quota_exhausted', 'Line', {tab: 'stats'}],
    ['ftp_photo_refused', 'Ftp', {}],
    ['removal_requested', 'Review', {tab: 'requests'}],
  ])('of kind %s opens %s of its event', async (kind, name, params) => {
    await emit(kind);

    await pressNotification(services);

    await expectRoute({name, params: {eventId: event.id, ...params}});
  });

  it('about low credits opens Credits', async () => {
    await emit('credits_low');

    await pressNotification(services);

    await expectRoute({name: 'Credits'});
  });

  it('opens its screen when the tap launches the app', async () => {
    await emit('line_send_failed');
    const notification = await findNotification(services);
    screen.unmount();

    services.localNotifications.press(notification);
    await renderApp({services});

    await expectRoute({name: 'Line'});
  });

  it('becomes a toast when notifications are refused', async () => {
    services.localNotifications.answer = false;
    await emit('line_send_failed');
    await screen.findByText('LINE send failed');

    await press('View');

    await expectRoute({name: 'Line'});
  });

  it('of an unknown kind is ignored', async () => {
    await emit('added_in_a_later_version');
    await emit('credits_low');

    expect((await findNotification(services)).data.kind).toBe('credits_low');
  });
});

it('reports a failed send through the real feed', async () => {
  const account = await createAccount({credits: 1000});
  const event = await createLineEvent(account);
  await linkGuest(event, {name: event.id, failure: 'invalid_token'});
  await waitForSends(account, event, 1);
  const services = await createTestServices({account});
  await services.storage.setItem(`notificationCursor.${account.user.id}`, '0');
  services.pushService = new PollingPushService(services);

  await renderApp({services});

  expect((await findNotification(services)).title).toBe('LINE send failed');
});

describe('"Camera disconnected"', () => {
  let app;

  beforeEach(async () => {
    app = await startShooting({
      linkOptions: {timing: {retryIntervalMs: 20, retryDurationMs: 100}},
    });
    app.cameraLink.dropLink();
  });

  it('is shown when the retries end', async () => {
    const {title} = await findNotification(app.services);

    expect(title).toBe('Camera disconnected');
  });

  it('opens Shoot', async () => {
    await navigate('Line', {eventId: app.event.id});

    await pressNotification(app.services);

    await expectRoute({name: 'Shoot'});
  });

  it('is dismissed when the camera is back', async () => {
    await findNotification(app.services);
    app.cameraLink.restoreLink();

    await press('Reconnect');

    await waitFor(() => expect(listShown(app.services)).toEqual([]));
  });
});
