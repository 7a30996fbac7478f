import { expect, it } from 'vitest';

import { getAsAgent } from '../support/back-office.js';
import { getWalletBalance, processGatewayEvents } from '../support/payments.js';
import { advanceClock, runJobs, server, useTestServer } from '../support/test-server.js';
import {
  createPayableParcel,
  getWallet,
  listPayouts,
  setPayoutAccount,
} from '../support/wallets.js';

useTestServer();

async function createReturnedPayout() {
  const parcel = await createPayableParcel('return');
  await parcel.driver.post('/wallet/payouts').expect(200);
  await runJobs();
  await processGatewayEvents();
  return parcel;
}

it('puts the amount back in the wallet, and says why', async () => {
  const { driver } = await createReturnedPayout();
  expect(await getWallet(driver)).toMatchObject({ balanceCents: 6000, isPayoutReturned: true });
});

it('e-mails the driver', async () => {
  const { driver } = await createReturnedPayout();
  expect(server.inbox.listMails(driver.email)[0]?.subject).toBe('Your bank returned a payout');
});

it('applies a repeated event once', async () => {
  const { driver } = await createReturnedPayout();
  server.paymentGateway.feed.repeatLatestEvents();
  await processGatewayEvents();
  expect(await getWalletBalance(driver)).toBe(6000);
});

it('does not pay the same account again automatically', async () => {
  const { driver } = await createReturnedPayout();
  await advanceClock({ hours: 100 });
  expect(await listPayouts(driver)).toEqual([{ amountCents: 6000, status: 'failed' }]);
});

it('pays a replacement account', async () => {
  const { driver } = await createReturnedPayout();
  await setPayoutAccount(driver);
  await advanceClock({ hours: 48 });
  expect((await listPayouts(driver))[0]).toEqual({ amountCents: 6000, status: 'paid' });
});

it("applies a return that arrives before the payout's outcome", async () => {
  server.paymentGateway.injectFault('payout', 'timeout_after_effect');
  const { driver } = await createReturnedPayout();
  await advanceClock({ minutes: 1 });
  await processGatewayEvents();
  expect(await getWalletBalance(driver)).toBe(6000);
});

it("shows agents a return that arrives after a deleted user's wallet is closed", async () => {
  const { driver } = await createPayableParcel();
  await driver.delete('/me').expect(204);
  await advanceClock({ hours: 24 });
  await advanceClock({ minutes: 1 });

  server.paymentGateway.returnPayout(driver.id);
  await processGatewayEvents();

  expect((await getAsAgent('refused-operations', { userId: driver.id })).items).toMatchObject([
    { amountCents: 6000, payoutHold: 'no_payout_account', canWriteOff: true },
  ]);
});
