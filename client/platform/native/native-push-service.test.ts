import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { nativePushService } from './native-push-service';

let mockLastResponse: object | null = null;

jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: async () => ({ granted: true }),
  setNotificationChannelAsync: jest.fn(),
  getDevicePushTokenAsync: async () => ({ data: 'device-token' }),
  getLastNotificationResponse: () => mockLastResponse,
  clearLastNotificationResponse: () => (mockLastResponse = null),
  dismissAllNotificationsAsync: jest.fn(),
}));

function tapPush(data: object) {
  mockLastResponse = { notification: { request: { content: { data } } } };
}

beforeEach(() => jest.clearAllMocks());

it.each([
  [{ granted: true, canAskAgain: true }, 'granted'],
  [{ granted: false, canAskAgain: true }, 'undetermined'],
  [{ granted: false, canAskAgain: false }, 'denied'],
])('maps the permission %j to %s', async (status, expected) => {
  (Notifications.getPermissionsAsync as jest.Mock).mockResolvedValue(status);
  expect(await nativePushService.getPermission()).toBe(expected);
});

it('creates a channel for the permission prompt on Android only', async () => {
  await nativePushService.requestPermission();
  expect(Notifications.setNotificationChannelAsync).toHaveBeenCalledTimes(
    Platform.OS === 'android' ? 1 : 0,
  );
});

it('returns the device token with its platform', async () => {
  expect(await nativePushService.getDeviceToken()).toEqual({
    token: 'device-token',
    platform: Platform.OS,
  });
});

it('returns the URL of a tapped push once', () => {
  tapPush({ url: 'hayon://wallet' });
  expect(nativePushService.takeTappedUrl()).toBe('hayon://wallet');
  expect(nativePushService.takeTappedUrl()).toBeUndefined();
});

it('discards a pending tap when notifications are dismissed', async () => {
  tapPush({ url: 'hayon://wallet' });
  await nativePushService.dismissNotifications();
  expect(nativePushService.takeTappedUrl()).toBeUndefined();
});
