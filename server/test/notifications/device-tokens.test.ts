import { randomUUID } from 'node:crypto';

import { expect, it, onTestFinished } from 'vitest';

import { RelayPushSender } from '../../src/integrations/push/relay-push-sender.js';
import { DeviceTokensRepository } from '../../src/modules/notifications/device-tokens.repository.js';
import { RelayServer } from '../support/relay-server.js';
import { server, useTestServer } from '../support/test-server.js';
import { createUser, type TestUser } from '../support/users.js';

useTestServer();

async function registerToken(user: TestUser, token: string = randomUUID()) {
  await user.put('/me/device-token', { token, platform: 'ios' }).expect(204);
  return token;
}

async function listTokens(user: TestUser) {
  const rows = await server.app.get(DeviceTokensRepository).listUserTokens(user.id);
  return rows.map(({ token }) => token);
}

/** Registers a token, and sends it a push that the relay fails with `error`. */
async function failPush(user: TestUser, error: string) {
  const relay = new RelayServer();
  const sender = new RelayPushSender(
    await relay.listen(),
    'app.hayon',
    server.app.get(DeviceTokensRepository),
  );
  onTestFinished(() => relay.close());
  relay.errorsByToken.set(await registerToken(user), error);
  await Promise.allSettled([
    sender.send(user.id, 'Payout', '60 € sent', { url: 'hayon://wallet' }),
  ]);
}

it("replaces a session's token with its newer one", async () => {
  const user = await createUser();
  await registerToken(user);
  const newerToken = await registerToken(user);
  expect(await listTokens(user)).toEqual([newerToken]);
});

it('removes the token at sign-out', async () => {
  const user = await createUser();
  await registerToken(user);
  await user.delete('/auth/session').expect(204);
  expect(await listTokens(user)).toEqual([]);
});

it("takes a phone's token from its previous user when another registers it", async () => {
  const previousUser = await createUser();
  await registerToken(await createUser(), await registerToken(previousUser));
  expect(await listTokens(previousUser)).toEqual([]);
});

it.each(['Unregistered', 'Requested entity was not found.'])(
  'removes a token that fails with %j',
  async (error) => {
    const user = await createUser();
    await failPush(user, error);
    expect(await listTokens(user)).toEqual([]);
  },
);

it('keeps a token that a misconfigured relay cannot use', async () => {
  const user = await createUser();
  await failPush(user, 'BadDeviceToken');
  expect(await listTokens(user)).toHaveLength(1);
});
