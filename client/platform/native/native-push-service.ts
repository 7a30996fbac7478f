import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import type { PushPermission, PushService } from '../push-service';

function toPushPermission({
  granted,
  canAskAgain,
}: Notifications.NotificationPermissionsStatus): PushPermission {
  if (granted) {
    return 'granted';
  }
  return canAskAgain ? 'undetermined' : 'denied';
}

/** Android 13 shows its permission prompt only once a channel exists. */
async function createAndroidChannel(): Promise<void> {
  if (Platform.OS === 'android') {
    await Notifications.setNotificationChannelAsync('default', {
      name: 'Hayon',
      importance: Notifications.AndroidImportance.HIGH,
    });
  }
}

/** Sets no notification handler, so an open app shows its own banner and not the system's too. */
export const nativePushService: PushService = {
  getPermission: async () => toPushPermission(await Notifications.getPermissionsAsync()),
  requestPermission: async () => {
    await createAndroidChannel();
    return toPushPermission(await Notifications.requestPermissionsAsync());
  },
  getDeviceToken: async () => {
    await createAndroidChannel();
    const { data } = await Notifications.getDevicePushTokenAsync();
    return { token: data, platform: Platform.OS === 'ios' ? 'ios' : 'android' };
  },
  takeTappedUrl: () => {
    const url = Notifications.getLastNotificationResponse()?.notification.request.content.data?.url;
    Notifications.clearLastNotificationResponse();
    return typeof url === 'string' ? url : undefined;
  },
  addTapListener: (listener) => {
    const subscription = Notifications.addNotificationResponseReceivedListener(listener);
    return () => subscription.remove();
  },
  dismissNotifications: async () => {
    Notifications.clearLastNotificationResponse();
    await Notifications.dismissAllNotificationsAsync();
  },
};
