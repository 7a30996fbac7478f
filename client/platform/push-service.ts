import type { DeviceToken } from '@api/types.gen';

export type PushPermission = 'granted' | 'denied' | 'undetermined';

export interface PushService {
  getPermission: () => Promise<PushPermission>;
  requestPermission: () => Promise<PushPermission>;
  /** Rejects when the phone cannot register for pushes. */
  getDeviceToken: () => Promise<DeviceToken>;
  /** Returns the deep link of the last tapped push, once. */
  takeTappedUrl: () => string | undefined;
  addTapListener: (listener: () => void) => () => void;
  /** Also clears the URL that `takeTappedUrl` would return. */
  dismissNotifications: () => Promise<void>;
}
