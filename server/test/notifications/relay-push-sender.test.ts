import { afterEach, beforeEach, expect, it } from 'vitest';

import { RelayPushSender } from '../../src/integrations/push/relay-push-sender.js';
import { RelayServer } from '../support/relay-server.js';

const IOS_DEVICE = { token: 'ios-token', platform: 'ios' } as const;
const ANDROID_DEVICE = { token: 'android-token', platform: 'android' } as const;

let relay: RelayServer;
let relayUrl: string;

beforeEach(async () => {
  relay = new RelayServer();
  relayUrl = await relay.listen();
});

afterEach(() => relay.close());

function sendPush(devices: (typeof IOS_DEVICE | typeof ANDROID_DEVICE)[], body = '60 € sent') {
  const sender = new RelayPushSender(relayUrl, 'app.hayon', {
    listUserTokens: () => Promise.resolve(devices),
    deleteToken: () => Promise.resolve(),
  });
  return sender.send('user', 'Payout', body, { url: 'hayon://wallet' });
}

it('sends iOS an alert with the topic, and the link as an object', async () => {
  await sendPush([IOS_DEVICE]);
  expect(relay.notifications).toMatchObject([
    {
      platform: 1,
      tokens: ['ios-token'],
      topic: 'app.hayon',
      title: 'Payout',
      message: '60 € sent',
      data: { body: { url: 'hayon://wallet' } },
    },
  ]);
});

it('sends Android a high-priority data message with no topic, and the link as JSON', async () => {
  await sendPush([ANDROID_DEVICE]);
  expect(relay.notifications).toEqual([
    {
      notif_id: '0',
      platform: 2,
      tokens: ['android-token'],
      android: { priority: 'high' },
      data: {
        title: 'Payout',
        message: '60 € sent',
        channelId: 'default',
        body: '{"url":"hayon://wallet"}',
      },
    },
  ]);
});

it('shortens a long body without splitting a character', async () => {
  await sendPush([IOS_DEVICE], `a${'📦'.repeat(999)}`);
  expect(relay.notifications[0]?.message).toBe(`a${'📦'.repeat(299)}…`);
});

it('does not call the relay for a user with no device', async () => {
  relay.responseStatus = 400;
  await expect(sendPush([])).resolves.toBeUndefined();
});

it('rejects when the relay answers with an error status', async () => {
  relay.responseStatus = 503;
  await expect(sendPush([IOS_DEVICE])).rejects.toThrow('HTTP status 503');
});

it('rejects when every device fails', async () => {
  relay.errorsByToken.set(IOS_DEVICE.token, 'ServiceUnavailable');
  await expect(sendPush([IOS_DEVICE])).rejects.toThrow('failed for all');
});

it('resolves when one of two devices is reached', async () => {
  relay.errorsByToken.set(IOS_DEVICE.token, 'ServiceUnavailable');
  await expect(sendPush([IOS_DEVICE, ANDROID_DEVICE])).resolves.toBeUndefined();
});
