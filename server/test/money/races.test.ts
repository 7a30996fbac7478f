import { randomUUID } from 'node:crypto';

import { addHours } from 'date-fns';
import { eq } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';

import { handoverEntries } from '../../src/database/schema/handovers.js';
import { OperationRunner } from '../../src/modules/gateway/operation-runner.js';
import { DeadlinesService } from '../../src/modules/jobs/deadlines.service.js';
import { PaymentsService } from '../../src/modules/payments/payments.service.js';
import { reportProblem } from '../support/disputes.js';
import { listLoggedProblems } from '../support/logs.js';
import {
  createBookedParcel,
  createDeliveredParcel,
  createOfferedParcel,
  createReservedParcel,
  getShipment,
  payForParcel,
  sendOffer,
  submitHandover,
} from '../support/parcels.js';
import { getWalletBalance, listGatewayAuthorizations } from '../support/payments.js';
import { runJobs, server, useTestServer } from '../support/test-server.js';
import { createUser, type TestUser, uploadPhoto } from '../support/users.js';
import { createPayableParcel, listGatewayPayouts } from '../support/wallets.js';
import { runOverlapping } from './overlap.js';

interface SentParcel {
  sender: TestUser;
  parcelId: string;
}

useTestServer();

describe('accepting an offer', () => {
  it('is refused while another offer is being accepted', async () => {
    const parcel = await createOfferedParcel();
    const { body: otherOffer } = await sendOffer(await createUser(), parcel).expect(200);

    const [, response] = await runOverlapping(
      () => parcel.sender.post(`/offers/${parcel.offerId}/accept`).expect(200),
      () => parcel.sender.post(`/offers/${otherOffer.id}/accept`),
    );

    expect(response.body.code).toBe('offer_unavailable');
  });

  it('is refused while it is being withdrawn', async () => {
    const { sender, driver, offerId } = await createOfferedParcel();

    const [, response] = await runOverlapping(
      () => driver.post(`/offers/${offerId}/withdraw`).expect(200),
      () => sender.post(`/offers/${offerId}/accept`),
    );

    expect(response.body.code).toBe('offer_unavailable');
  });
});

it('answers two overlapping checkouts from one authorization', async () => {
  const parcel = await createReservedParcel();
  const checkOutParcel = () => payForParcel(parcel).expect(200, { status: 'authorized' });

  await runOverlapping(checkOutParcel, checkOutParcel);

  expect(await listFinalAuthorizationStatuses(parcel)).toEqual(['captured']);
});

describe('while an approved payment is booking its parcel', () => {
  it('a cancellation that expects no refund is refused', async () => {
    const parcel = await createParcelAwaitingApproval();

    const [, response] = await runOverlapping(parcel.receiveApproval, () =>
      sendCancellation(parcel, 0),
    );

    expect(response.body.code).toBe('refund_changed');
  });

  it('a withdrawal of the offer is refused', async () => {
    const { driver, offerId, receiveApproval } = await createParcelAwaitingApproval();

    const [, response] = await runOverlapping(receiveApproval, () =>
      driver.post(`/offers/${offerId}/withdraw`),
    );

    expect(response.body.code).toBe('offer_unavailable');
  });

  it('a second copy of the approval changes nothing', async () => {
    const parcel = await createParcelAwaitingApproval();

    await runOverlapping(parcel.receiveApproval, parcel.receiveApproval);

    expect(await listFinalAuthorizationStatuses(parcel)).toEqual(['captured']);
  });
});

describe('an approved payment is voided', () => {
  it('while its parcel is being cancelled', async () => {
    const parcel = await createParcelAwaitingApproval();

    await runOverlapping(() => sendCancellation(parcel, 0).expect(204), parcel.receiveApproval);

    expect(await listFinalAuthorizationStatuses(parcel)).toEqual(['voided']);
  });

  it.each(['sender', 'driver'] as const)(
    "while the %s's account is being deleted",
    async (role) => {
      const parcel = await createParcelAwaitingApproval();

      await runOverlapping(() => parcel[role].delete('/me').expect(204), parcel.receiveApproval);

      expect(await listFinalAuthorizationStatuses(parcel)).toEqual(['voided']);
    },
  );
});

it('refuses a pickup during a cancellation', async () => {
  const parcel = await createBookedParcel();

  const [, response] = await runOverlapping(
    () => sendCancellation(parcel, 8600).expect(204),
    () => submitHandover(parcel, 'pickup'),
  );

  expect(response.body.code).toBe('handover_after_cancellation');
});

it('refuses a cancellation during a pickup', async () => {
  const parcel = await createBookedParcel();

  const [, response] = await runOverlapping(
    () => submitHandover(parcel, 'pickup'),
    () => sendCancellation(parcel, 8600),
  );

  expect(response.body.code).toBe('action_not_allowed');
});

describe('the 48-hour deadline', () => {
  it('answers a confirmation that arrives while it is processed with success', async () => {
    const parcel = await createOverdueParcel();

    const [, response] = await runOverlapping(processDeadlines, () => sendConfirmation(parcel));

    expect(response.status).toBe(204);
  });

  it('skips a parcel that is being confirmed', async () => {
    const parcel = await createOverdueParcel();

    await runOverlapping(() => sendConfirmation(parcel).expect(204), processDeadlines);

    expect(await getWalletBalance(parcel.driver)).toBe(6000);
    expect(listLoggedProblems()).toEqual([]);
  });

  it('skips a parcel that is being disputed', async () => {
    const parcel = await createOverdueParcel();

    await runOverlapping(() => reportProblem(parcel).expect(200), processDeadlines);

    expect((await getShipment(parcel)).status).toBe('disputed');
  });
});

it('refuses a problem report during a confirmation', async () => {
  const parcel = await createDeliveredParcel();

  const [, response] = await runOverlapping(
    () => sendConfirmation(parcel).expect(204),
    () => reportProblem(parcel),
  );

  expect(response.body.code).toBe('action_not_allowed');
});

it("refuses a problem report while the sender's account is being deleted", async () => {
  const parcel = await createDeliveredParcel();

  const [, response] = await runOverlapping(
    () => parcel.sender.delete('/me').expect(204),
    () => reportProblem(parcel),
  );

  expect(response.body.code).toBe('unauthenticated');
});

it('refuses a payout while another is taking the balance', async () => {
  const { driver, accountToken } = await createPayableParcel();

  const [, response] = await runOverlapping(
    () => driver.post('/wallet/payouts').expect(200),
    () => driver.post('/wallet/payouts'),
  );
  await runJobs();

  expect(response.body.code).toBe('nothing_to_pay_out');
  expect(listGatewayPayouts(accountToken)).toEqual([6000]);
});

it('evaluates 5 of 50 parallel wrong codes', async () => {
  const { driver, parcelId, codes } = await createBookedParcel();
  const form = {
    action: 'pickup',
    code: codes.delivery,
    photoId: await uploadPhoto(driver, 'handover'),
    deviceTime: server.clock.now(),
  };
  const sendWrongCode = () =>
    driver.post(`/parcels/${parcelId}/handovers`, { ...form, clientId: randomUUID() });

  await runOverlapping(sendWrongCode, () => Promise.all(Array.from({ length: 49 }, sendWrongCode)));

  const isParcelEntry = eq(handoverEntries.parcelId, parcelId);
  expect(await server.database.executor.$count(handoverEntries, isParcelEntry)).toBe(5);
});

/** The gateway has approved the card, but its answer was lost. `receiveApproval` asks again. */
async function createParcelAwaitingApproval() {
  const parcel = await createReservedParcel();
  await payForParcel(parcel, 'timeout').expect(200);
  const [attempt] = await server.app.get(PaymentsService).listAttempts(parcel.parcelId);
  const runner = server.app.get(OperationRunner);
  return {
    ...parcel,
    receiveApproval: () => runner.executeOperation(attempt!.authorization.id),
  };
}

/** A delivered parcel whose 48 hours have passed, before any server has processed the deadline. */
async function createOverdueParcel() {
  const parcel = await createDeliveredParcel();
  server.clock.setTime(addHours(server.clock.now(), 48));
  return parcel;
}

function processDeadlines() {
  return server.app.get(DeadlinesService).processDeadlines();
}

function sendCancellation({ sender, parcelId }: SentParcel, expectedRefundCents: number) {
  const form = { expectedRefundCents, reason: 'My plans changed' };
  return sender.post(`/parcels/${parcelId}/cancel`, form);
}

function sendConfirmation({ sender, parcelId }: SentParcel) {
  return sender.post(`/parcels/${parcelId}/confirm`);
}

/** Runs the capture or the void, then reads the gateway's records. */
async function listFinalAuthorizationStatuses({ parcelId }: SentParcel) {
  await runJobs();
  return (await listGatewayAuthorizations(parcelId)).map(({ status }) => status);
}
