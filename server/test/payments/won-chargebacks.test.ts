import { describe, expect, it } from 'vitest';

import { addChargeback, listOpenChargebacks } from '../support/chargebacks.js';
import { createBookedParcel, getShipment } from '../support/parcels.js';
import {
  cancelParcel,
  chargeBack,
  getWalletBalance,
  listGatewayAuthorizations,
  processGatewayEvents,
  winChargeback,
} from '../support/payments.js';
import { advanceClock, runJobs, server, useTestServer } from '../support/test-server.js';
import { createPayableParcel, getWallet, listGatewayPayouts } from '../support/wallets.js';

useTestServer();

async function addWin(parcelId: string) {
  await winChargeback(parcelId);
  await processGatewayEvents();
}

it('releases the held earning', async () => {
  const { parcelId, accountToken } = await addChargeback(await createPayableParcel());
  await addWin(parcelId);
  await advanceClock({ hours: 24 });
  expect(listGatewayPayouts(accountToken)).toEqual([6000]);
});

it('applies a win that arrives before its chargeback', async () => {
  const { parcelId } = await createPayableParcel();
  await chargeBack(parcelId);
  await winChargeback(parcelId);
  server.paymentGateway.feed.reverseUnreadEvents();

  await processGatewayEvents();
  await processGatewayEvents();

  expect(await listOpenChargebacks(parcelId)).toEqual([]);
});

it("conflicts with an agent's later decision", async () => {
  const { parcelId, sendDecision } = await addChargeback(await createPayableParcel());
  await addWin(parcelId);
  expect((await sendDecision('reverse_earning')).body.code).toBe('conflict');
});

describe('an earning that an agent had taken back', () => {
  async function createReversedEarning() {
    const parcel = await addChargeback(await createPayableParcel());
    await parcel.sendDecision('reverse_earning');
    return parcel;
  }

  it('is subtracted from the total earned', async () => {
    const { driver } = await createReversedEarning();
    expect((await getWallet(driver)).totalEarnedCents).toBe(0);
  });

  it('returns to the wallet', async () => {
    const { parcelId, driver } = await createReversedEarning();
    await addWin(parcelId);
    expect(await getWallet(driver)).toMatchObject({ balanceCents: 6000, totalEarnedCents: 6000 });
  });

  it('is announced by e-mail', async () => {
    const { parcelId, driver } = await createReversedEarning();
    await runJobs();
    await addWin(parcelId);
    expect(server.inbox.listMails(driver.email)[0]?.subject).toBe('Your earning is back');
  });

  it('leaves its parcel paid out after the payout', async () => {
    const parcel = await createReversedEarning();
    await addWin(parcel.parcelId);
    await advanceClock({ hours: 24 });
    expect((await getShipment(parcel)).status).toBe('paid_out');
  });

  it('stays with the platform when the wallet is closed', async () => {
    const { parcelId, driver } = await createReversedEarning();
    await driver.delete('/me').expect(204);
    await addWin(parcelId);
    expect(await getWalletBalance(driver)).toBe(0);
  });
});

describe.each([8600, 6000])('a refund that a chargeback of %i cents had replaced', (maxCents) => {
  async function createRestoredRefund() {
    const parcel = await addChargeback(await createBookedParcel(), maxCents);
    await cancelParcel(parcel.sender, parcel.parcelId);
    await runJobs();
    await addWin(parcel.parcelId);
    return parcel;
  }

  it('is paid in full', async () => {
    const { parcelId } = await createRestoredRefund();
    expect(await listGatewayAuthorizations(parcelId)).toMatchObject([{ refundedCents: 8600 }]);
  });

  it("takes the chargeback's place on the receipt", async () => {
    const { sender, parcelId } = await createRestoredRefund();
    expect((await sender.get(`/parcels/${parcelId}/receipt`)).body).toMatchObject({
      entries: expect.not.arrayContaining([expect.objectContaining({ kind: 'chargeback' })]),
      netPaidCents: 0,
    });
  });
});
