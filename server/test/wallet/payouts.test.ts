import { describe, expect, it, vi } from 'vitest';

import { LedgerService } from '../../src/modules/ledger/ledger.service.js';
import type { GatewayFault } from '../support/fake-payment-gateway.js';
import { createCompletedParcel, getShipment } from '../support/parcels.js';
import { advanceClock, runJobs, server, useTestServer } from '../support/test-server.js';
import { createUser } from '../support/users.js';
import {
  createPayableParcel,
  getWallet,
  listGatewayPayouts,
  listPayouts,
  setPayoutAccount,
} from '../support/wallets.js';

useTestServer();

describe('automatic payout', () => {
  it('waits the whole 24 hours', async () => {
    const { accountToken } = await createPayableParcel();

    await advanceClock({ hours: 23, minutes: 59 });

    expect(listGatewayPayouts(accountToken)).toEqual([]);
  });

  it('pays a credit after 24 hours', async () => {
    const { accountToken } = await createPayableParcel();

    await advanceClock({ hours: 24 });

    expect(listGatewayPayouts(accountToken)).toEqual([6000]);
  });

  it('tells the driver', async () => {
    const { driver } = await createPayableParcel();

    await advanceClock({ hours: 24 });

    expect(server.pushSender.listPushes(driver.id)[0]).toMatchObject({
      title: '60\u00A0€ sent to your bank',
      data: { url: 'hayon://wallet' },
    });
  });

  it('marks only the parcels that it includes as paid out', async () => {
    const dueParcel = await createPayableParcel();
    await advanceClock({ hours: 1 });
    const laterParcel = await createCompletedParcel({ driver: dueParcel.driver });

    await advanceClock({ hours: 23 });

    expect((await getShipment(dueParcel)).status).toBe('paid_out');
    expect((await getShipment(laterParcel)).status).toBe('completed');
  });

  it('pays a cover claim to the sender and leaves the parcel completed', async () => {
    const parcel = await createCompletedParcel();
    const { sender, parcelId } = parcel;
    await setPayoutAccount(sender);
    await server.database.runInTransaction(() =>
      server.app
        .get(LedgerService)
        .recordMovement({ kind: 'cover_claim', userId: sender.id, parcelId, amountCents: 40_000 }),
    );

    await advanceClock({ hours: 24 });

    expect(await listPayouts(sender)).toEqual([{ amountCents: 40_000, status: 'paid' }]);
    expect((await getShipment(parcel)).status).toBe('completed');
  });
});

describe('Transfer now', () => {
  it('pays every credit in one payout', async () => {
    const { driver, accountToken } = await createPayableParcel();
    await createCompletedParcel({ driver, form: { suggestedPriceCents: 4500 } });

    await driver.post('/wallet/payouts').expect(200);
    await runJobs();

    expect(listGatewayPayouts(accountToken)).toEqual([10_500]);
  });

  it('is refused for an empty wallet', async () => {
    const user = await createUser();
    await setPayoutAccount(user);

    expect((await user.post('/wallet/payouts')).body.code).toBe('nothing_to_pay_out');
  });
});

describe('gateway timeout', () => {
  async function createTimedOutPayout(fault: GatewayFault) {
    const parcel = await createPayableParcel();
    server.paymentGateway.injectFault('payout', fault);
    await parcel.driver.post('/wallet/payouts').expect(200);
    await runJobs();
    return parcel;
  }

  it('leaves the payout pending', async () => {
    const { driver } = await createTimedOutPayout('timeout_before_effect');

    expect(await getWallet(driver)).toMatchObject({ balanceCents: 0, pendingPayoutCents: 6000 });
  });

  it.each(['timeout_before_effect', 'timeout_after_effect'] as const)(
    'pays once after a %s',
    async (fault) => {
      const { driver, accountToken } = await createTimedOutPayout(fault);

      await advanceClock({ hours: 24 });

      expect(listGatewayPayouts(accountToken)).toEqual([6000]);
      expect(await listPayouts(driver)).toEqual([{ amountCents: 6000, status: 'paid' }]);
    },
  );
});

describe('uncaptured payment', () => {
  async function createUncapturedEarning() {
    const capture = vi
      .spyOn(server.paymentGateway, 'capture')
      .mockResolvedValue({ status: 'unknown' });
    const parcel = await createPayableParcel();
    await advanceClock({ hours: 24 });
    return { ...parcel, capture };
  }

  it('withholds its credit', async () => {
    const { driver } = await createUncapturedEarning();

    expect(await getWallet(driver)).toMatchObject({
      balanceCents: 6000,
      transferableCents: 0,
      withholdingReason: 'payment_not_captured',
    });
  });

  it('releases its credit once captured', async () => {
    const { driver, capture } = await createUncapturedEarning();

    capture.mockRestore();
    await advanceClock({ minutes: 10 });

    expect((await getWallet(driver)).transferableCents).toBe(6000);
  });
});
