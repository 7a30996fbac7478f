import { describe, expect, it, vi } from 'vitest';

import { postAsAgent } from '../support/back-office.js';
import { createDisputedParcel, reportProblem, settleDispute } from '../support/disputes.js';
import { createCompletedParcel, createDeliveredParcel, getShipment } from '../support/parcels.js';
import { getWalletBalance } from '../support/payments.js';
import { findStoredValues } from '../support/stored-data.js';
import { advanceClock, server, useTestServer } from '../support/test-server.js';
import { createAgent } from '../support/tickets.js';
import type { TestUser } from '../support/users.js';
import { createPayableParcel, listGatewayPayouts, setPayoutAccount } from '../support/wallets.js';

useTestServer();

async function listForfeitedAmounts(user: TestUser) {
  const { rows } = await server.database.pool.query(
    "select amount_cents from ledger_entries where kind = 'forfeit' and user_id = $1",
    [user.id],
  );
  return rows.map((row) => row.amount_cents);
}

describe('with a payout account', () => {
  it('pays the balance after the deletion', async () => {
    const { driver, accountToken } = await createPayableParcel();

    await driver.delete('/me').expect(204);
    await advanceClock({ hours: 24 });

    expect(listGatewayPayouts(accountToken)).toEqual([6000]);
  });

  it('pays a delivery that completes after the deletion', async () => {
    const parcel = await createDeliveredParcel();
    await setPayoutAccount(parcel.driver);

    await parcel.driver.delete('/me').expect(204);
    await advanceClock({ hours: 48 });
    await advanceClock({ hours: 24 });

    expect((await getShipment(parcel)).status).toBe('paid_out');
  });

  it('pays a cover claim that is approved after the deletion', async () => {
    const parcel = await createDisputedParcel();
    const accountToken = await setPayoutAccount(parcel.sender);

    await parcel.sender.delete('/me').expect(204);
    await settleDispute(parcel, { outcome: 'pay', coverClaimCents: 30_000 });
    await advanceClock({ hours: 24 });

    expect(listGatewayPayouts(accountToken)).toEqual([30_000]);
  });

  it('previews the hold on the payouts of a suspended user', async () => {
    const { driver } = await createPayableParcel();
    await postAsAgent(`users/${driver.id}/suspend`);
    expect((await driver.get('/me/deletion')).body.isHeldBySuspension).toBe(true);
  });

  it('pays nothing to a deleted user who had not passed the identity check', async () => {
    const { driver, accountToken } = await createPayableParcel('verify');
    await createDeliveredParcel({ driver });
    await driver.delete('/me?forfeitedCents=12000').expect(204);
    const payout = vi.spyOn(server.paymentGateway, 'payout');
    await advanceClock({ hours: 24 });
    expect(payout).not.toHaveBeenCalledWith(expect.objectContaining({ accountToken }));
  });

  it('erases the account once it is paid', async () => {
    const { driver, accountToken } = await createPayableParcel();
    await driver.delete('/me').expect(204);

    await advanceClock({ hours: 24 });
    await advanceClock({ minutes: 1 });

    expect(await findStoredValues([accountToken])).toEqual([]);
  });

  it('keeps the money for an agent to retry when the payout is refused', async () => {
    const { driver } = await createPayableParcel('refuse');
    await driver.delete('/me').expect(204);

    await advanceClock({ hours: 24 });
    await advanceClock({ minutes: 1 });

    expect(await getWalletBalance(driver)).toBe(6000);
  });
});

describe('without a payout account', () => {
  it('previews the balance and the upcoming earnings as forfeited', async () => {
    const { driver } = await createCompletedParcel();
    await createDeliveredParcel({ driver, form: { suggestedPriceCents: 4500 } });

    expect((await driver.get('/me/deletion')).body.forfeitedCents).toBe(10_500);
  });

  it('previews an open cover claim as forfeited', async () => {
    const { sender } = await createDisputedParcel();

    expect((await sender.get('/me/deletion')).body.forfeitedCents).toBe(30_000);
  });

  it('refuses the deletion until the whole amount is forfeited', async () => {
    const { driver } = await createCompletedParcel();

    expect((await driver.delete('/me?forfeitedCents=5999')).body.code).toBe('balance_outstanding');
  });

  it('treats a refused account as missing', async () => {
    const { driver } = await createPayableParcel('refuse');
    await advanceClock({ hours: 24 });

    expect((await driver.delete('/me')).body.code).toBe('balance_outstanding');
  });

  it('forfeits the balance that the request states', async () => {
    const { driver } = await createCompletedParcel();

    await driver.delete('/me?forfeitedCents=6000').expect(204);

    expect(await listForfeitedAmounts(driver)).toEqual([6000]);
  });

  it('forfeits an unrequested cover claim that is granted after the deletion', async () => {
    const parcel = { ...(await createDeliveredParcel()), agent: await createAgent() };
    await reportProblem(parcel, { claimCents: 0 }).expect(200);
    await parcel.sender.delete('/me').expect(204);

    await settleDispute(parcel, { outcome: 'pay', coverClaimCents: 5000 }).expect(200);
    await advanceClock({ minutes: 1 });

    expect(await listForfeitedAmounts(parcel.sender)).toEqual([5000]);
  });

  it('forfeits an earning that arrives after the deletion', async () => {
    const { sender, driver, parcelId } = await createDeliveredParcel();
    await driver.delete('/me?forfeitedCents=6000').expect(204);

    await sender.post(`/parcels/${parcelId}/confirm`).expect(204);
    await advanceClock({ minutes: 1 });

    expect(await listForfeitedAmounts(driver)).toEqual([6000]);
  });
});
