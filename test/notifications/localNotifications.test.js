import * as Notifications from 'expo-notifications';

import {createLocalNotifications} from '../../tools/services/notifications/localNotifications';

jest.mock('expo-notifications', () => ({
  AndroidImportance: {HIGH: 6},
  addNotificationResponseReceivedListener: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const localNotifications = createLocalNotifications();

const setDenied = ({canAskAgain}) =>
  Notifications.getPermissionsAsync.mockResolvedValue({
    status: 'denied',
    granted: false,
    canAskAgain,
  });

afterEach(() => jest.resetAllMocks());

it('prompts on Android 13, which reports "denied" before the first prompt', async () => {
  setDenied({canAskAgain: true});

  await localNotifications.requestPermission('Alerts');

  expect(Notifications.requestPermissionsAsync).toHaveBeenCalledTimes(1);
});

it('reports that nothing was shown without the permission', async () => {
  setDenied({canAskAgain: false});

  expect(await localNotifications.show({identifier: 'any'})).toBe(false);
  expect(Notifications.scheduleNotificationAsync).not.toHaveBeenCalled();
});

it('delivers the tap that launched the app, and clears it', () => {
  const data = {kind: 'credits_low'};
  Notifications.getLastNotificationResponse.mockReturnValue({
    notification: {request: {content: {data}}},
  });
  const listener = jest.fn();

  localNotifications.onPress(listener);

  expect(listener).toHaveBeenCalledWith(data);
  expect(Notifications.clearLastNotificationResponse).toHaveBeenCalled();
});
