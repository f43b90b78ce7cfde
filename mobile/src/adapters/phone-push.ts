import { PUSH_CHANNELS } from '@vos/domain/notifications/channels';
import {
  addNotificationResponseReceivedListener,
  AndroidImportance,
  clearLastNotificationResponse,
  dismissAllNotificationsAsync,
  getExpoPushTokenAsync,
  getLastNotificationResponse,
  getPermissionsAsync,
  requestPermissionsAsync,
  setNotificationChannelAsync,
  type NotificationResponse,
} from 'expo-notifications';
import { Platform } from 'react-native';
import type { Push } from '../ports/push';

export const phonePush: Push = {
  async requestPermission({ standard, urgent }) {
    // Android 13 shows no permission prompt until a channel exists.
    if (Platform.OS === 'android') {
      await setNotificationChannelAsync(PUSH_CHANNELS.standard, {
        name: standard,
        importance: AndroidImportance.DEFAULT,
      });
      await setNotificationChannelAsync(PUSH_CHANNELS.urgent, {
        name: urgent,
        importance: AndroidImportance.HIGH,
      });
    }

    const { granted, canAskAgain } = await getPermissionsAsync();
    if (!granted && canAskAgain) await requestPermissionsAsync();
  },

  async getToken() {
    const { granted } = await getPermissionsAsync();
    return granted ? (await getExpoPushTokenAsync()).data : undefined;
  },

  subscribeToTaps(listener) {
    function reportTap(response: NotificationResponse | null): void {
      if (!response) return;
      clearLastNotificationResponse();
      listener(response.notification.request.content.data ?? {});
    }

    reportTap(getLastNotificationResponse());
    const subscription = addNotificationResponseReceivedListener(reportTap);
    return () => subscription.remove();
  },

  dismissNotifications: dismissAllNotificationsAsync,
};
