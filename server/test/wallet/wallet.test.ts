import { expect, it } from 'vitest';

import {
  createBookedParcel,
  createCompletedParcel,
  createDeliveredParcel,
} from '../support/parcels.js';
import { runJobs, useTestServer } from '../support/test-server.js';
import { createPayableParcel, getWallet } from '../support/wallets.js';

useTestServer();

it('shows the balance and the totals of a completed delivery', async () => {
  const { driver } = await createCompletedParcel();

  expect(await getWallet(driver)).toMatchObject({
    balanceCents: 6000,
    totalEarnedCents: 6000,
    deliveryCount: 1,
    co2SavedKg: 25,
  });
});

it('counts booked and delivered parcels as upcoming earnings', async () => {
  const { driver } = await createBookedParcel();
  await createDeliveredParcel({ driver, form: { suggestedPriceCents: 2800 } });

  expect(await getWallet(driver)).toMatchObject({
    balanceCents: 0,
    upcomingCents: 8800,
    upcomingDeliveryCount: 2,
  });
});

it('announces the time of the automatic payout', async () => {
  const { driver } = await createPayableParcel();

  expect((await getWallet(driver)).nextPayoutAt).toBe('2027-03-09T08:00:00.000Z');
});

it('keeps the total earned after a payout', async () => {
  const { driver } = await createPayableParcel();

  await driver.post('/wallet/payouts').expect(200);

  expect(await getWallet(driver)).toMatchObject({ balanceCents: 0, totalEarnedCents: 6000 });
});

it('lists credits and payouts, newest first', async () => {
  const { driver } = await createPayableParcel();
  await driver.post('/wallet/payouts').expect(200);
  await runJobs();

  expect((await driver.get('/wallet/entries')).body.items).toMatchObject([
    { kind: 'payout_requested', amountCents: 6000, payoutStatus: 'paid' },
    { kind: 'earning', amountCents: 6000, parcel: { title: 'Two-seat sofa' } },
  ]);
});

it('continues the history from a cursor', async () => {
  const { driver } = await createPayableParcel();
  await driver.post('/wallet/payouts').expect(200);
  const { nextCursor } = (await driver.get('/wallet/entries?limit=1')).body;

  const { body } = await driver.get(`/wallet/entries?limit=1&cursor=${nextCursor}`);

  expect(body).toMatchObject({ items: [{ kind: 'earning' }], nextCursor: null });
});

it("keeps the driver's entries out of the sender's history", async () => {
  const { sender } = await createCompletedParcel();

  expect((await sender.get('/wallet/entries')).body.items).toEqual([]);
});

it('never returns the account token', async () => {
  const { driver, accountToken } = await createPayableParcel();

  expect(JSON.stringify(await getWallet(driver))).not.toContain(accountToken);
});
