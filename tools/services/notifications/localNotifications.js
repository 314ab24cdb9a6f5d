import * as Notifications from 'expo-notifications';

const CHANNEL_ID = 'alerts';

/** Shows notifications through the operating system. */
export const createLocalNotifications = () => {
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      // Android shows no banner for a notification without its sound.
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  return {
    /** Asks while the system allows it. `channelName` is shown in Android's settings. */
    requestPermission: async channelName => {
      // Android 13 shows its prompt only after a channel exists.
      await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
        name: channelName,
        importance: Notifications.AndroidImportance.HIGH,
      });
      // Its `status` is already "denied" before the first prompt.
      const {granted, canAskAgain} = await Notifications.getPermissionsAsync();
      if (!granted && canAskAgain) {
        await Notifications.requestPermissionsAsync();
      }
    },

    /**
     * Replaces the notification with the same `identifier`. Resolves to false
     * if notifications are not permitted.
     */
    show: async ({identifier, title, body, data}) => {
      const {granted} = await Notifications.getPermissionsAsync();
      if (granted) {
        await Notifications.scheduleNotificationAsync({
          identifier,
          content: {title, body, data, sound: true},
          trigger: {channelId: CHANNEL_ID},
        });
      }
      return granted;
    },

    dismiss: identifier => Notifications.dismissNotificationAsync(identifier),

    dismissAll: () => Notifications.dismissAllNotificationsAsync(),

    /** Calls `listener(data)` on a tap, also for the tap that launched the app. */
    onPress: listener => {
      const handleResponse = response => {
        Notifications.clearLastNotificationResponse();
        listener(response.notification.request.content.data);
      };
      const launchResponse = Notifications.getLastNotificationResponse();
      if (launchResponse) {
        handleResponse(launchResponse);
      }
      const subscription =
        Notifications.addNotificationResponseReceivedListener(handleResponse);
      return () => subscription.remove();
    },
  };
};
