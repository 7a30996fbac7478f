import { z } from 'zod';

import type { PushData, PushSender } from './push-sender.js';

const RELAY_TIMEOUT_MS = 10_000;
/** Apple and Google refuse a payload over 4 kB. */
const MAX_BODY_CHARACTERS = 300;
/** How APNs and FCM refuse the token of an uninstalled app. Any other error may be the relay's. */
const UNREGISTERED_TOKEN_PATTERN =
  /Unregistered|NotRegistered|ExpiredToken|Requested entity was not found/i;

interface Device {
  token: string;
  platform: 'ios' | 'android';
}

interface DeviceTokenStore {
  listUserTokens(userId: string): Promise<Device[]>;
  deleteToken(token: string): Promise<void>;
}

interface PushContent {
  title: string;
  body: string;
  data: PushData;
}

/** gorush answers 200 even when every token fails, and lists the failures in `logs`. */
const relayResponseSchema = z.object({
  logs: z
    .array(
      z.object({
        type: z.string(),
        notif_id: z.string().optional(),
        error: z.string().default(''),
      }),
    )
    .nullish(),
});

/** Posts to a gorush relay that the operator hosts. */
export class RelayPushSender implements PushSender {
  constructor(
    private readonly relayUrl: string,
    private readonly iosBundleId: string,
    private readonly deviceTokens: DeviceTokenStore,
  ) {}

  async send(userId: string, title: string, body: string, data: PushData): Promise<void> {
    const devices = await this.deviceTokens.listUserTokens(userId);
    if (devices.length === 0) {
      return;
    }
    const { logs } = await this.postNotifications(
      this.createNotifications(devices, { title, body, data }),
    );
    const failures = logs?.filter((log) => log.type === 'failed-push') ?? [];
    const unregisteredIds = failures
      .filter(({ error }) => UNREGISTERED_TOKEN_PATTERN.test(error))
      .map((failure) => failure.notif_id);
    for (const [index, { token }] of devices.entries()) {
      if (unregisteredIds.includes(String(index))) {
        await this.deviceTokens.deleteToken(token);
      }
    }
    // A retry after a partial failure would notify the working devices twice.
    if (new Set(failures.map((failure) => failure.notif_id)).size >= devices.length) {
      throw new Error(`The push relay failed for all ${devices.length} devices of user ${userId}.`);
    }
  }

  /** Each notification's `notif_id` is the index of its device. */
  private createNotifications(devices: Device[], { title, body, data }: PushContent): object[] {
    const message = shortenBody(body);
    // expo-notifications reads custom data from `body`: an object from APNs, JSON text from FCM.
    const contentByPlatform = {
      ios: {
        platform: 1,
        topic: this.iosBundleId,
        title,
        message,
        sound: 'default',
        data: { body: data },
      },
      android: {
        platform: 2,
        android: { priority: 'high' },
        data: { title, message, channelId: 'default', body: JSON.stringify(data) },
      },
    };
    return devices.map(({ token, platform }, index) => ({
      notif_id: String(index),
      tokens: [token],
      ...contentByPlatform[platform],
    }));
  }

  private async postNotifications(
    notifications: object[],
  ): Promise<z.output<typeof relayResponseSchema>> {
    const response = await fetch(`${this.relayUrl.replace(/\/$/, '')}/api/push`, {
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      body: JSON.stringify({ notifications }),
      signal: AbortSignal.timeout(RELAY_TIMEOUT_MS),
    });
    if (!response.ok) {
      throw new Error(`The push relay answered with HTTP status ${response.status}.`);
    }
    return relayResponseSchema.parse(await response.json());
  }
}

function shortenBody(body: string): string {
  const characters = [...body];
  return characters.length > MAX_BODY_CHARACTERS
    ? `${characters.slice(0, MAX_BODY_CHARACTERS).join('')}…`
    : body;
}
