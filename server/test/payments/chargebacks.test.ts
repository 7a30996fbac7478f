import { describe, expect, it } from 'vitest';

import { createRefusedPayout, listIdsAsAgent } from '../support/back-office.js';
import { addChargeback, listOpenChargebacks } from '../support/chargebacks.js';
import { createBookedParcel, createDeliveredParcel } from '../support/parcels.js';
import {
  cancelParcel,
  chargeBack,
  listGatewayAuthorizations,
  processGatewayEvents,
} from '../support/payments.js';
import { advanceClock, runJobs, server, useTestServer } from '../support/test-server.js';
import { createAgent } from '../support/tickets.js';
import {
  createPayableParcel,
  getWallet,
  listGatewayPayouts,
  setPayoutAccount,
} from '../support/wallets.js';

useTestServer();

it('lists a repeated event once, with the earning that it holds', async () => {
  const { parcelId } = await addChargeback(await createPayableParcel());
  server.paymentGateway.feed.repeatLatestEvents();
  await processGatewayEvents();
  expect(await listOpenChargebacks(parcelId)).toMatchObject([
    { amountCents: 8600, unpaidCents: 6000 },
  ]);
});

it("holds the parcel's unpaid earning", async () => {
  const { driver } = await addChargeback(await createPayableParcel());
  await advanceClock({ hours: 100 });
  expect(await getWallet(driver)).toMatchObject({
    balanceCents: 6000,
    withholdingReason: 'chargeback_open',
  });
});

it('holds an earning that is credited afterwards', async () => {
  const { driver } = await addChargeback(await createDeliveredParcel());
  await setPayoutAccount(driver);
  await advanceClock({ hours: 48 });
  expect(await getWallet(driver)).toMatchObject({ balanceCents: 6000, transferableCents: 0 });
});

it("leaves the driver's other earnings payable", async () => {
  const { driver, accountToken } = await addChargeback(await createPayableParcel());
  await createDeliveredParcel({ driver, form: { suggestedPriceCents: 4500 } });
  await advanceClock({ hours: 48 });
  await advanceClock({ hours: 24 });
  expect(listGatewayPayouts(accountToken)).toEqual([4500]);
});

it('tells the driver about the hold', async () => {
  const { driver } = await addChargeback(await createBookedParcel());
  expect(server.inbox.listMails(driver.email)[0]?.subject).toBe('An earning is on hold');
});

describe("an agent's decision", () => {
  it('can pay the driver', async () => {
    const { accountToken, sendDecision } = await addChargeback(await createPayableParcel());
    await sendDecision('pay_driver');
    await advanceClock({ hours: 24 });
    expect(listGatewayPayouts(accountToken)).toEqual([6000]);
  });

  it('can take the earning back', async () => {
    const { driver, sendDecision } = await addChargeback(await createPayableParcel());
    await sendDecision('reverse_earning');
    expect((await driver.get('/wallet/entries')).body.items).toMatchObject([
      { kind: 'credit_reversed', amountCents: 6000 },
      { kind: 'earning', amountCents: 6000 },
    ]);
  });

  it('takes back no more than a partial chargeback', async () => {
    const { driver, sendDecision } = await addChargeback(await createPayableParcel(), 300);
    await sendDecision('reverse_earning');
    expect((await getWallet(driver)).balanceCents).toBe(5700);
  });

  it('cannot take anything back when the chargeback has only replaced a refund', async () => {
    const parcel = await createBookedParcel({ form: { windowStart: '2027-03-08' } });
    const { sendDecision } = await addChargeback(parcel, 6880);
    await cancelParcel(parcel.sender, parcel.parcelId);
    await runJobs();
    expect((await sendDecision('reverse_earning')).body.code).toBe('action_not_allowed');
  });

  it('leaves no refused payout to retry once the wallet is empty', async () => {
    const { driver, sendDecision } = await addChargeback(await createRefusedPayout());
    await sendDecision('reverse_earning');
    expect(await listIdsAsAgent('refused-operations', { userId: driver.id })).toEqual([]);
  });

  it('cannot take back an earning that is paid out', async () => {
    const parcel = await createPayableParcel();
    await advanceClock({ hours: 24 });
    const { sendDecision } = await addChargeback(parcel);
    expect((await sendDecision('reverse_earning')).body.code).toBe('action_not_allowed');
  });

  it("conflicts with another agent's", async () => {
    const { sendDecision } = await addChargeback(await createPayableParcel());
    await sendDecision('pay_driver');
    expect((await sendDecision('reverse_earning')).body.code).toBe('conflict');
  });

  it('is refused to the agent who is the driver', async () => {
    const agent = await createAgent();
    const { sendDecision } = await addChargeback(await createBookedParcel({ driver: agent }));
    expect((await sendDecision('pay_driver', agent)).body.code).toBe('agent_is_party');
  });
});

describe('a cancellation of a charged-back booking', () => {
  it('leaves no refund for an agent to retry', async () => {
    const { sender, parcelId } = await addChargeback(await createBookedParcel());
    await cancelParcel(sender, parcelId);
    await runJobs();
    expect(await listIdsAsAgent('refused-operations', { parcelId })).toEqual([]);
  });

  it('refunds only what the bank has left', async () => {
    const { sender, parcelId } = await addChargeback(await createBookedParcel(), 6000);
    await cancelParcel(sender, parcelId);
    await runJobs();
    expect(await listGatewayAuthorizations(parcelId)).toMatchObject([{ refundedCents: 2600 }]);
  });

  it('shows the chargeback in place of a refund that was refused before it', async () => {
    const { sender, parcelId } = await createBookedParcel();
    await chargeBack(parcelId);
    await cancelParcel(sender, parcelId);
    await runJobs();

    await processGatewayEvents();

    expect((await sender.get(`/parcels/${parcelId}/receipt`)).body).toMatchObject({
      entries: [{ kind: 'charge' }, { kind: 'chargeback' }],
      netPaidCents: 0,
    });
  });
});
