import { randomUUID } from 'expo-crypto';

import type { DeviceToken } from '@api/types.gen';
import type { PushPermission, PushService } from '@/platform/push-service';

export class FakePushService implements PushService {
  private readonly token = randomUUID();
  private readonly tapListeners = new Set<() => void>();
  private tappedUrl?: string;

  constructor(public permission: PushPermission) {}

  /** Acts as the user tapping a push that links to `url`. */
  tapPush(url: string): void {
    this.tappedUrl = url;
    this.tapListeners.forEach((listener) => listener());
  }

  readonly getPermission = async (): Promise<PushPermission> => this.permission;

  readonly requestPermission = async (): Promise<PushPermission> => {
    this.permission = this.permission === 'denied' ? 'denied' : 'granted';
    return this.permission;
  };

  readonly getDeviceToken = async (): Promise<DeviceToken> => ({
    token: this.token,
    platform: 'android',
  });

  readonly takeTappedUrl = (): string | undefined => {
    const url = this.tappedUrl;
    this.tappedUrl = undefined;
    return url;
  };

  readonly addTapListener = (listener: () => void): (() => void) => {
    this.tapListeners.add(listener);
    return () => void this.tapListeners.delete(listener);
  };

  readonly dismissNotifications = async (): Promise<void> => {
    this.tappedUrl = undefined;
  };
}
