import { eq } from 'drizzle-orm';
import { expect, it } from 'vitest';

import { paymentOperations } from '../../src/database/schema/payments.js';
import { PayoutsService } from '../../src/modules/wallet/payouts.service.js';
import { createRefusedPayout } from '../support/back-office.js';
import { createCompletedParcel, getShipment } from '../support/parcels.js';
import { advanceClock, runJobs, server, useTestServer } from '../support/test-server.js';
import {
  createPayableParcel,
  getWallet,
  listGatewayPayouts,
  listPayouts,
  setPayoutAccount,
} from '../support/wallets.js';

useTestServer();

const FAILED_PAYOUT = { amountCents: 6000, status: 'failed' };
const PAID_PAYOUT = { amountCents: 6000, status: 'paid' };

function retryPayout(payoutId: string) {
  return server.app.get(PayoutsService).retryFailedPayout(payoutId);
}

it('returns the amount to the balance', async () => {
  const { driver } = await createRefusedPayout();

  expect(await getWallet(driver)).toMatchObject({
    balanceCents: 6000,
    withholdingReason: 'payout_refused',
  });
});

it('leaves the parcel completed', async () => {
  expect((await getShipment(await createRefusedPayout())).status).toBe('completed');
});

it('e-mails the driver', async () => {
  const { driver } = await createRefusedPayout();

  expect(server.inbox.listMails(driver.email)[0]?.subject).toBe('Your payout was refused');
});

it('does not retry automatically', async () => {
  const { driver } = await createRefusedPayout();

  await advanceClock({ hours: 100 });

  expect(await listPayouts(driver)).toEqual([FAILED_PAYOUT]);
});

it('lets the driver transfer again', async () => {
  const { driver } = await createRefusedPayout();

  await driver.post('/wallet/payouts').expect(200);
  await runJobs();

  expect(await listPayouts(driver)).toEqual([PAID_PAYOUT, FAILED_PAYOUT]);
});

it('resumes automatic payouts after a successful transfer', async () => {
  const { driver, accountToken } = await createRefusedPayout();
  await driver.post('/wallet/payouts').expect(200);
  await createCompletedParcel({ driver, form: { suggestedPriceCents: 4500 } });

  await advanceClock({ hours: 24 });

  expect(listGatewayPayouts(accountToken)).toEqual([6000, 4500]);
});

it('pays a replacement account automatically', async () => {
  const { driver } = await createRefusedPayout();

  await setPayoutAccount(driver);
  await advanceClock({ hours: 48 });

  expect(await listPayouts(driver)).toEqual([PAID_PAYOUT, FAILED_PAYOUT]);
});

it('does not attribute a late refusal to the replacement account', async () => {
  const { driver } = await createPayableParcel('refuse');
  await driver.post('/wallet/payouts').expect(200);
  await setPayoutAccount(driver);

  await advanceClock({ hours: 48 });

  expect(await listPayouts(driver)).toEqual([PAID_PAYOUT, FAILED_PAYOUT]);
});

it('can be retried when its refusal arrives after a later payout', async () => {
  const { driver, accountToken } = await createPayableParcel();
  server.paymentGateway.injectFault('payout', 'timeout_before_effect');
  const { body: delayedPayout } = await driver.post('/wallet/payouts').expect(200);
  await createCompletedParcel({ driver, form: { suggestedPriceCents: 4500 } });
  await driver.post('/wallet/payouts').expect(200);
  await runJobs();
  server.paymentGateway.injectFault('payout', 'refuse');
  await advanceClock({ minutes: 1 });

  await retryPayout(delayedPayout.id);
  await runJobs();

  expect(listGatewayPayouts(accountToken)).toEqual([4500, 6000]);
});

it('refuses a second retry of the same payout', async () => {
  const { payoutId } = await createRefusedPayout();
  await retryPayout(payoutId);

  await expect(retryPayout(payoutId)).rejects.toMatchObject({
    body: { code: 'action_not_allowed' },
  });
});

it('needs no agent once a later payout replaces it', async () => {
  const { driver, payoutId } = await createRefusedPayout();

  await driver.post('/wallet/payouts').expect(200);

  const operations = await server.database.executor
    .select()
    .from(paymentOperations)
    .where(eq(paymentOperations.payoutId, payoutId));
  expect(operations).toMatchObject([{ status: 'refused', isResolved: true }]);
});
