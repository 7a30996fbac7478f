import { z } from 'zod';

import type { PushData, PushSender } from './push-sender.js';

const RELAY_TIMEOUT_MS = 10_000;
/** Apple and Google refuse a payload over 4 kB. */
const MAX_BODY_CHARACTERS = 300;

interface Device {
  token: string;
  platform: 'ios' | 'android';
}

/** gorush answers 200 even when every token fails, and lists the failures in `logs`. */
const relayResponseSchema = z.object({
  logs: z.array(z.object({ type: z.string(), notif_id: z.string().optional() })).nullish(),
});

/** Posts to a gorush relay that the operator hosts. */
export class RelayPushSender implements PushSender {
  constructor(
    private readonly relayUrl: string,
    private readonly iosBundleId: string,
    private readonly deviceTokens: { listUserTokens(userId: string): Promise<Device[]> },
  ) {}

  async send(userId: string, title: string, body: string, data: PushData): Promise<void> {
    const devices = await this.deviceTokens.listUserTokens(userId);
    if (devices.length === 0) {
      return;
    }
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
    const notifications = devices.map(({ token, platform }, index) => ({
      notif_id: String(index),
      tokens: [token],
      ...contentByPlatform[platform],
    }));

    const response = await fetch(`${this.relayUrl.replace(/\/$/, '')}/api/push`, {
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      body: JSON.stringify({ notifications }),
      signal: AbortSignal.timeout(RELAY_TIMEOUT_MS),
    });
    if (!response.ok) {
      throw new Error(`The push relay answered with HTTP status ${response.status}.`);
    }
    const { logs } = relayResponseSchema.parse(await response.json());
    const failedIds = new Set(
      logs?.filter((log) => log.type === 'failed-push').map((log) => log.notif_id),
    );
    // A retry after a partial failure would notify the working devices twice.
    if (failedIds.size >= devices.length) {
      throw new Error(`The push relay failed for all ${devices.length} devices of user ${userId}.`);
    }
  }
}

function shortenBody(body: string): string {
  const characters = [...body];
  return characters.length > MAX_BODY_CHARACTERS
    ? `${characters.slice(0, MAX_BODY_CHARACTERS).join('')}…`
    : body;
}
