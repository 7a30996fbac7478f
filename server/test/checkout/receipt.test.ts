import { expect, it } from 'vitest';

import { createRefusedRefund } from '../support/back-office.js';
import { createBookedParcel, createReservedParcel, payForParcel } from '../support/parcels.js';
import {
  answerChallenge,
  cancelParcel,
  getLatestOperation,
  retryOperation,
} from '../support/payments.js';
import { advanceClock, runJobs, useTestServer } from '../support/test-server.js';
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
  answerChallenge(body.actionUrl);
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
  await retryOperation(await getLatestOperation(parcel.parcelId, 'refund'));
  expect((await getReceipt(parcel)).entries).toMatchObject([
    CHARGE,
    { kind: 'refund', isSettled: true },
  ]);
});
