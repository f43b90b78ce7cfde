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
  async requestToken({ standard, urgent }) {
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

    const current = await getPermissionsAsync();
    const { granted } =
      !current.granted && current.canAskAgain ? await requestPermissionsAsync() : current;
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
