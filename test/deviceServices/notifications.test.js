import {Platform} from 'react-native';

import {createLocalNotifications} from '../../tools/services/notifications/localNotifications';
import {expoModules} from './nativeModules';

const {
  ExpoNotificationPermissionsModule: Permissions,
  ExpoNotificationScheduler: Scheduler,
  ExpoNotificationsEmitter: Emitter,
} = expoModules;
const notifications = createLocalNotifications();
const NOTIFICATION = {
  identifier: 'lowCredits',
  title: 'Credits are low',
  data: {kind: 'low_credits'},
};

// The library logs that iOS has no channels.
jest.spyOn(console, 'debug').mockImplementation(() => {});

const setPermission = (status, canAskAgain = false) =>
  Permissions.getPermissionsAsync.mockResolvedValue({
    status,
    canAskAgain,
    granted: status === 'granted',
  });

it('asks for the permission the first time', async () => {
  setPermission(Platform.OS === 'android' ? 'denied' : 'undetermined', true);

  await notifications.requestPermission('Alerts');

  expect(Permissions.requestPermissionsAsync).toHaveBeenCalledTimes(1);
});

it('shows a notification at once', async () => {
  setPermission('granted');

  await notifications.show(NOTIFICATION);

  expect(Scheduler.scheduleNotificationAsync).toHaveBeenCalledWith(
    'lowCredits',
    expect.objectContaining({title: 'Credits are low'}),
    Platform.OS === 'android' ? {type: 'channel', channelId: 'alerts'} : null,
  );
});

it('reports that it showed nothing without the permission', async () => {
  setPermission('denied');

  expect(await notifications.show(NOTIFICATION)).toBe(false);
});

it('reports the tap that launched the app, and clears it', () => {
  Emitter.getLastNotificationResponse.mockReturnValueOnce({
    notification: {request: {content: NOTIFICATION}},
  });
  const listener = jest.fn();

  notifications.onPress(listener);

  expect(listener).toHaveBeenCalledWith({kind: 'low_credits'});
  expect(Emitter.clearLastNotificationResponse).toHaveBeenCalled();
});
