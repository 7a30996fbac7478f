import { describe, expect, it } from 'vitest';

import { ACTION_REASON, getAsAgent, listIdsAsAgent, postAsAgent } from '../support/back-office.js';
import { buildParcelForm, createPublishedParcel } from '../support/parcels.js';
import { listItemIds } from '../support/routes.js';
import { server, useTestServer } from '../support/test-server.js';
import { createAgent } from '../support/tickets.js';
import { createUser } from '../support/users.js';
import { createPayableParcel } from '../support/wallets.js';

useTestServer();

async function listParcelIdsNearMacon() {
  const driver = await createUser();
  const { body } = await driver.get('/search/nearby?latitude=46.3&longitude=4.83&radiusKm=20');
  return listItemIds(body);
}

describe('the search', () => {
  it('matches part of a name', async () => {
    const { id } = await createUser({ displayName: 'Bartholomé Z.' });

    expect(await listIdsAsAgent('users', { q: 'bartho' })).toEqual([id]);
  });

  it.each(['id', 'email'] as const)('matches an %s', async (field) => {
    const user = await createUser();

    expect(await listIdsAsAgent('users', { q: user[field] })).toEqual([user.id]);
  });

  it('combines with the group filter', async () => {
    await createUser({ displayName: 'Gaspard V.' });
    const { id } = await createUser({ displayName: 'Gaspard W.', suspendedAt: server.clock.now() });

    expect(await listIdsAsAgent('users', { q: 'gaspard', group: 'suspended' })).toEqual([id]);
  });
});

describe('the detail', () => {
  it('has the wallet balance', async () => {
    const { driver } = await createPayableParcel();

    expect((await getAsAgent(`users/${driver.id}`)).walletBalanceCents).toBe(6000);
  });

  it('has the payout account without its token', async () => {
    const { driver } = await createPayableParcel();

    expect((await getAsAgent(`users/${driver.id}`)).payoutAccount).toEqual({
      last4: '0189',
      usableFrom: expect.any(String),
      isRefused: false,
    });
  });
});

describe('a suspension', () => {
  it('stops the user from posting', async () => {
    const user = await createUser();

    await postAsAgent(`users/${user.id}/suspend`);

    expect((await user.post('/parcels', buildParcelForm())).body.code).toBe('account_suspended');
  });

  it("removes the user's open parcels from the search", async () => {
    const { sender, parcelId } = await createPublishedParcel();

    await postAsAgent(`users/${sender.id}/suspend`);

    expect(await listParcelIdsNearMacon()).not.toContain(parcelId);
  });

  it('returns the parcels to the search when it ends', async () => {
    const { sender, parcelId } = await createPublishedParcel();
    await postAsAgent(`users/${sender.id}/suspend`);

    await postAsAgent(`users/${sender.id}/reinstate`);

    expect(await listParcelIdsNearMacon()).toContain(parcelId);
  });

  it('is in the audit log with its reason', async () => {
    const { id: userId } = await createUser();

    await postAsAgent(`users/${userId}/suspend`);

    expect((await getAsAgent('audit-entries', { userId })).items).toMatchObject([
      { action: 'suspend_user', reason: ACTION_REASON },
    ]);
  });

  it('cannot be ended by the suspended agent', async () => {
    const agent = await createAgent();
    await postAsAgent(`users/${agent.id}/suspend`);

    const response = await postAsAgent(`users/${agent.id}/reinstate`, {}, agent);

    expect(response.body.code).toBe('agent_is_party');
  });

  it('does not apply to a deleted account', async () => {
    const { id } = await createUser({ deletedAt: server.clock.now() });

    expect((await postAsAgent(`users/${id}/suspend`)).body.code).toBe('user_deleted');
  });
});
