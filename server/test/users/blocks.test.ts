import { randomUUID } from 'node:crypto';

import { expect, it } from 'vitest';

import { createPublishedParcel, sendOffer } from '../support/parcels.js';
import { useTestServer } from '../support/test-server.js';
import { blockUser, createUser } from '../support/users.js';

useTestServer();

async function createBlock() {
  const [blocker, blocked] = [await createUser(), await createUser()];
  await blockUser(blocker, blocked);
  return { blocker, blocked };
}

it('lists a blocked user', async () => {
  const { blocker, blocked } = await createBlock();

  expect((await blocker.get('/me/blocked-users')).body.items).toMatchObject([{ id: blocked.id }]);
});

it('shows the block only to the blocker', async () => {
  const { blocker, blocked } = await createBlock();

  expect((await blocker.get(`/users/${blocked.id}`)).body.isBlocked).toBe(true);
  expect((await blocked.get(`/users/${blocker.id}`)).body.isBlocked).toBe(false);
});

it('accepts offers again after unblocking', async () => {
  const { blocker, blocked } = await createBlock();
  const parcel = await createPublishedParcel({ sender: blocker });

  await blocker.delete(`/me/blocked-users/${blocked.id}`).expect(204);

  expect((await sendOffer(blocked, parcel)).status).toBe(200);
});

it('does not let the blocked user remove the block', async () => {
  const { blocker, blocked } = await createBlock();

  await blocked.delete(`/me/blocked-users/${blocker.id}`).expect(204);

  expect((await blocker.get('/me/blocked-users')).body.items).toHaveLength(1);
});

it('refuses to block the caller', async () => {
  const user = await createUser();

  expect((await user.put(`/me/blocked-users/${user.id}`)).body.code).toBe('action_not_allowed');
});

it('refuses to block an unknown user', async () => {
  const user = await createUser();

  expect((await user.put(`/me/blocked-users/${randomUUID()}`)).body.code).toBe('not_found');
});
