import {FakeLocalNotifications} from '../../../dev/fakes/FakeLocalNotifications';
import {FakePushService} from '../../../dev/fakes/FakePushService';

export const createNotificationsServices = () => ({
  localNotifications: new FakeLocalNotifications(),
  pushService: new FakePushService(),
});
