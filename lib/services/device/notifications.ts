import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import type { NotificationService } from '../notifications';

const FOREGROUND_BEHAVIOR = {
  shouldShowBanner: true,
  shouldShowList: true,
  shouldPlaySound: false,
  shouldSetBadge: false,
};

export const deviceNotifications: NotificationService = {
  getPermission: async () => (await Notifications.getPermissionsAsync()).status,

  async requestPermission() {
    if (Platform.OS === 'android') {
      // Android 13 and later prompt only after the app has a channel.
      await Notifications.setNotificationChannelAsync('default', {
        name: 'Photos and activity',
        importance: Notifications.AndroidImportance.HIGH,
      });
    }
    return (await Notifications.requestPermissionsAsync()).status;
  },

  async getPushDevice() {
    const { data } = await Notifications.getDevicePushTokenAsync();
    return { token: String(data), platform: Platform.OS === 'ios' ? 'ios' : 'android' };
  },

  watchNotifications({ onReceived, onOpened }) {
    function handleResponse(response: Notifications.NotificationResponse | null): void {
      if (!response) return;
      Notifications.clearLastNotificationResponse();
      onOpened(response.notification.request.content.data);
    }

    Notifications.setNotificationHandler({ handleNotification: async () => FOREGROUND_BEHAVIOR });
    handleResponse(Notifications.getLastNotificationResponse());
    const subscriptions = [
      Notifications.addNotificationReceivedListener(onReceived),
      Notifications.addNotificationResponseReceivedListener(handleResponse),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  },
};
