import {Platform} from 'react-native';

import {FakeLocalNotifications} from '../fakes/FakeLocalNotifications';
import {FakePushService} from '../fakes/FakePushService';

// Required on demand, because these modules do not work in a browser.
const createDeviceNotifications = pushService => {
  const {DevSettings} = require('react-native');
  const {
    createLocalNotifications,
  } = require('../../tools/services/notifications/localNotifications');
  DevSettings.addMenuItem('Send a scripted notification', () =>
    pushService.emitNext(),
  );
  return createLocalNotifications();
};

export const createNotificationsServices = () => {
  const pushService = new FakePushService();
  // Without the permission, the app shows each notification as a toast.
  const localNotifications =
    Platform.OS === 'web'
      ? new FakeLocalNotifications({answer: false})
      : createDeviceNotifications(pushService);
  return {localNotifications, pushService};
};
