import { randomUUID } from 'node:crypto';

import { describe, expect, it, vi } from 'vitest';

import { ApiError } from '../../src/common/errors/api-error.js';
import { createDisputedParcel, settleDispute } from '../support/disputes.js';
import { createGatewayToken } from '../support/fake-payment-gateway.js';
import { listLoggedProblems } from '../support/logs.js';
import { createBookedParcel, createReservedParcel, payForParcel } from '../support/parcels.js';
import { getWalletBalance, processGatewayEvents } from '../support/payments.js';
import {
  advanceClock,
  finishJobs,
  runJobs,
  server,
  useTestServer,
} from '../support/test-server.js';
import { createUser } from '../support/users.js';
import { createPayableParcel, getWallet, listGatewayPayouts } from '../support/wallets.js';

useTestServer();

it("names the payer, the beneficiary and the platform's share of a payment", async () => {
  const authorizeSpy = vi.spyOn(server.paymentGateway, 'authorize');
  const { sender, driver } = await createBookedParcel();
  expect(authorizeSpy.mock.calls).toMatchObject([
    [{ payerRef: sender.id, beneficiaryRef: driver.id, platformShareCents: 2600 }],
  ]);
});

it.each([
  ['refund', 2600],
  ['split', 0],
])("refunds, in a %s, %i cents of the platform's share", async (outcome, expectedShareCents) => {
  const refundSpy = vi.spyOn(server.paymentGateway, 'refund');
  await settleDispute(await createDisputedParcel(), { outcome, refundCents: 1000 }).expect(200);
  await runJobs();
  expect(refundSpy.mock.calls).toMatchObject([[{ platformShareCents: expectedShareCents }]]);
});

it('leaves no failed job once a capture whose job failed is approved', async () => {
  vi.spyOn(server.paymentGateway, 'capture').mockRejectedValueOnce(new Error('Connection lost'));
  await payForParcel(await createReservedParcel()).expect(200);
  await finishJobs();

  await advanceClock({ minutes: 1 });

  const { rows } = await server.database.pool.query('select last_error from graphile_worker.jobs');
  expect(rows).toEqual([]);
});

describe('an event about an unknown payout', () => {
  function addUnknownEvent() {
    const payoutRef = randomUUID();
    server.paymentGateway.feed.addEvent({
      id: randomUUID(),
      type: 'payout_returned',
      payoutRef,
      reason: '',
    });
    return payoutRef;
  }

  it('does not delay the events after it', async () => {
    const { driver } = await createPayableParcel('review');
    addUnknownEvent();
    server.paymentGateway.beneficiaries.setStatus(driver.id, 'verified');
    await processGatewayEvents();
    expect((await getWallet(driver)).verificationStatus).toBe('verified');
  });

  it('is logged for the operator after 7 days', async () => {
    const payoutRef = addUnknownEvent();
    await processGatewayEvents();
    await advanceClock({ hours: 7 * 24 });
    expect(listLoggedProblems().join()).toContain(payoutRef);
  });
});

const NEW_METHODS = ['registerAccount', 'checkVerification', 'removeCard', 'listEvents'] as const;

/** Fails as `HttpPaymentGateway` does for a route that answers 404. */
function removeNewRoutes() {
  for (const method of NEW_METHODS) {
    const error = new ApiError('gateway_unavailable', `The gateway has no ${method}.`);
    vi.spyOn(server.paymentGateway, method).mockRejectedValue(error);
  }
}

describe('a gateway with only the four operations', () => {
  it('pays an account that is already saved', async () => {
    const { accountToken } = await createPayableParcel();
    removeNewRoutes();
    await processGatewayEvents();
    await advanceClock({ hours: 24 });
    expect(listGatewayPayouts(accountToken)).toEqual([6000]);
  });

  it('is reported as unavailable when an account is saved', async () => {
    const user = await createUser();
    removeNewRoutes();
    const form = { accountToken: createGatewayToken(), last4: '0189' };
    expect((await user.put('/wallet/payout-account', form)).body.code).toBe('gateway_unavailable');
  });

  it('does not delay an event that is already stored', async () => {
    const { driver } = await createPayableParcel('return');
    server.paymentGateway.injectFault('payout', 'timeout_after_effect');
    await driver.post('/wallet/payouts').expect(200);
    await runJobs();
    await processGatewayEvents();
    removeNewRoutes();

    await advanceClock({ minutes: 1 });
    await processGatewayEvents();

    expect(await getWalletBalance(driver)).toBe(6000);
  });
});
