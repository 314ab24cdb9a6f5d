import {createLocalNotifications} from './localNotifications';
import PollingPushService from './PollingPushService';

export const createNotificationsServices = ({
  crashReporter,
  storage,
  timers,
}) => ({
  localNotifications: createLocalNotifications(),
  pushService: new PollingPushService({
    storage,
    timers,
    onError: error => crashReporter.report(error),
  }),
});
