import { expect, it } from 'vitest';

import { OperationsService } from '../../src/modules/payments/operations.service.js';
import { createRefusedRefund } from '../support/back-office.js';
import { createBookedParcel, createReservedParcel, payForParcel } from '../support/parcels.js';
import { cancelParcel, getLatestOperation } from '../support/payments.js';
import { advanceClock, runJobs, server, useTestServer } from '../support/test-server.js';
import type { TestUser } from '../support/users.js';

useTestServer();

const CHARGE = { kind: 'charge', amountCents: 8600, isSettled: true };

async function getReceipt({ sender, parcelId }: { sender: TestUser; parcelId: string }) {
  await runJobs();
  return (await sender.get(`/parcels/${parcelId}/receipt`).expect(200)).body;
}

it('leaves out a declined attempt', async () => {
  const parcel = await createReservedParcel();
  await payForParcel(parcel, 'decline');
  await payForParcel(parcel);
  expect((await getReceipt(parcel)).entries).toMatchObject([CHARGE]);
});

it("subtracts a late cancellation's refund", async () => {
  const parcel = await createBookedParcel({ form: { windowStart: '2027-03-09' } });
  await cancelParcel(parcel.sender, parcel.parcelId);
  expect(await getReceipt(parcel)).toMatchObject({
    entries: [CHARGE, { kind: 'refund', amountCents: 6880, isSettled: true }],
    netPaidCents: 1720,
  });
});

it('lists a voided authorization with its refund', async () => {
  const parcel = await createReservedParcel();
  const { body } = await payForParcel(parcel, 'challenge');
  await payForParcel(parcel);
  server.paymentGateway.answerChallenge(body.actionUrl.split('/').at(-1), true);
  await advanceClock({ minutes: 1 });
  expect(await getReceipt(parcel)).toMatchObject({
    entries: [CHARGE, { kind: 'refund', amountCents: 8600 }, CHARGE],
    netPaidCents: 8600,
  });
});

it('shows a refused refund as unsettled', async () => {
  const { entries } = await getReceipt(await createRefusedRefund());
  expect(entries).toMatchObject([CHARGE, { kind: 'refund', isSettled: false }]);
});

it('lists a retried refund once', async () => {
  const parcel = await createRefusedRefund();
  const refund = await getLatestOperation(parcel.parcelId, 'refund');
  await server.database.runInTransaction(() =>
    server.app.get(OperationsService).retryRefusedOperation(refund.id),
  );
  expect((await getReceipt(parcel)).entries).toMatchObject([
    CHARGE,
    { kind: 'refund', isSettled: true },
  ]);
});

it('is hidden from the driver', async () => {
  const { driver, parcelId } = await createBookedParcel();
  expect((await driver.get(`/parcels/${parcelId}/receipt`)).body.code).toBe('forbidden');
});
