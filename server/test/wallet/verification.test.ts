import { expect, it } from 'vitest';

import type { Verification } from '../../src/integrations/payment/payment-gateway.js';
import { processGatewayEvents } from '../support/payments.js';
import { advanceClock, server, useTestServer } from '../support/test-server.js';
import { createUser, type TestUser } from '../support/users.js';
import {
  createPayableParcel,
  getWallet,
  listGatewayPayouts,
  setPayoutAccount,
} from '../support/wallets.js';

useTestServer();

function setProviderStatus(user: TestUser, status: Verification['status']) {
  server.paymentGateway.beneficiaries.setStatus(user.id, status);
}

async function createUnverifiedUser() {
  const user = await createUser();
  await setPayoutAccount(user, 'verify');
  await processGatewayEvents();
  return user;
}

it.each([
  ['verify', 'verification_required'],
  ['review', 'verification_pending'],
  ['reject', 'verification_refused'],
] as const)('withholds the earnings of a "%s" account as %s', async (behavior, expectedReason) => {
  const { driver } = await createPayableParcel(behavior);
  await advanceClock({ hours: 100 });
  expect(await getWallet(driver)).toMatchObject({
    balanceCents: 6000,
    withholdingReason: expectedReason,
  });
});

it.each([
  ['approve', true],
  ['review', false],
] as const)('gives the owner of a "%s" account the badge: %s', async (behavior, expectedBadge) => {
  const [user, viewer] = await Promise.all([createUser(), createUser()]);
  await setPayoutAccount(user, behavior);
  expect((await viewer.get(`/users/${user.id}`)).body.isIdentityVerified).toBe(expectedBadge);
});

it("gives the provider's page to a user who must verify", async () => {
  const user = await createUnverifiedUser();
  expect((await user.post('/wallet/verification')).body).toEqual({
    status: 'verification_required',
    actionUrl: `/dev/gateway/verifications/${user.id}`,
  });
});

it('stores the result as soon as the app asks again', async () => {
  const user = await createUnverifiedUser();
  setProviderStatus(user, 'verified');
  await user.post('/wallet/verification').expect(200);
  expect((await getWallet(user)).verificationStatus).toBe('verified');
});

it('pays the waiting earnings once the feed reports success', async () => {
  const { driver, accountToken } = await createPayableParcel('review');
  await advanceClock({ hours: 100 });
  setProviderStatus(driver, 'verified');
  await advanceClock({ minutes: 1 });
  expect(listGatewayPayouts(accountToken)).toEqual([6000]);
});

it('ignores an older status that arrives after a newer one', async () => {
  const user = await createUnverifiedUser();
  setProviderStatus(user, 'pending');
  setProviderStatus(user, 'verified');
  server.paymentGateway.feed.reverseUnreadEvents();
  await processGatewayEvents();
  expect((await getWallet(user)).verificationStatus).toBe('verified');
});

it('e-mails a repeated result once', async () => {
  const user = await createUnverifiedUser();
  setProviderStatus(user, 'refused');
  server.paymentGateway.feed.repeatLatestEvents();
  await processGatewayEvents();
  expect(server.inbox.listMails(user.email).map(({ subject }) => subject)).toEqual([
    "Your identity couldn't be verified",
    'Your payout account is saved',
  ]);
});

it('does not promise a payout to an unverified user who deletes their account', async () => {
  const { driver } = await createPayableParcel('verify');
  expect((await driver.delete('/me')).body.code).toBe('balance_outstanding');
});
