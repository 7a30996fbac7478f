import { describe, expect, it } from 'vitest';

import { createGatewayToken } from '../support/fake-payment-gateway.js';
import {
  createBookedParcel,
  createReservedParcel,
  getShipment,
  payForParcel,
} from '../support/parcels.js';
import {
  answerChallenge,
  cancelParcel,
  checkPayment,
  listGatewayAuthorizations,
} from '../support/payments.js';
import { advanceClock, runJobs, server, useTestServer } from '../support/test-server.js';

useTestServer();

type ReservedParcel = Awaited<ReturnType<typeof createReservedParcel>>;

async function getCheckout({ sender, parcelId }: ReservedParcel) {
  return (await sender.get(`/parcels/${parcelId}/checkout`)).body;
}

async function getReservedMinutes(parcel: ReservedParcel) {
  const { paymentDeadlineAt } = await getCheckout(parcel);
  return (Date.parse(paymentDeadlineAt) - server.clock.now().getTime()) / 60_000;
}

async function listAuthorizationStatuses({ parcelId }: ReservedParcel) {
  await runJobs();
  return (await listGatewayAuthorizations(parcelId)).map(({ status }) => status);
}

it('totals 60 + 9 + 17 = 86 € with 1,000 € of cover', async () => {
  expect((await getCheckout(await createReservedParcel())).quote).toMatchObject({
    priceCents: 6000,
    serviceFeeCents: 900,
    coverFeeCents: 1700,
    totalCents: 8600,
  });
});

it('needs a cardToken for the first attempt', async () => {
  const { fieldErrors } = await checkPayment(await createReservedParcel());
  expect(fieldErrors).toEqual([{ field: 'cardToken', code: 'required' }]);
});

it('refuses a payment once the 30 minutes are over', async () => {
  const parcel = await createReservedParcel();
  await advanceClock({ minutes: 30 });
  expect((await payForParcel(parcel)).body.code).toBe('reservation_expired');
});

describe('an approved card', () => {
  it('books the parcel at the offered price', async () => {
    const shipment = await getShipment(await createBookedParcel());
    expect(shipment).toMatchObject({ status: 'booked', agreedPriceCents: 6000 });
  });

  it('is charged the total', async () => {
    const { parcelId } = await createBookedParcel();
    expect(await listGatewayAuthorizations(parcelId)).toMatchObject([
      { status: 'captured', amountCents: 8600 },
    ]);
  });
});

describe('a declined card', () => {
  it('leaves the parcel published', async () => {
    const parcel = await createReservedParcel();
    await payForParcel(parcel, 'decline').expect(200, { status: 'declined' });
    expect((await getShipment(parcel)).status).toBe('published');
  });

  it('can be followed by another card', async () => {
    const parcel = await createReservedParcel();
    await payForParcel(parcel, 'decline');
    expect((await payForParcel(parcel)).body).toEqual({ status: 'authorized' });
  });

  it.each([
    [1, 30],
    [5, 30],
    [6, 20],
  ])(
    'after %i declines 10 minutes apart, leaves %i minutes',
    async (declineCount, expectedMinutes) => {
      const parcel = await createReservedParcel();
      for (let index = 0; index < declineCount; index += 1) {
        await advanceClock({ minutes: 10 });
        await payForParcel(parcel, 'decline');
      }
      expect(await getReservedMinutes(parcel)).toBe(expectedMinutes);
    },
  );

  it('does not restart the 30 minutes when its request is resent', async () => {
    const parcel = await createReservedParcel();
    const form = { cardToken: createGatewayToken('decline') };
    await parcel.sender.post(`/parcels/${parcel.parcelId}/checkout`, form);
    await advanceClock({ minutes: 10 });
    await parcel.sender.post(`/parcels/${parcel.parcelId}/checkout`, form);
    expect(await getReservedMinutes(parcel)).toBe(20);
  });
});

describe('a refusal by the gateway', () => {
  it('is a failure, not a decline', async () => {
    const { body } = await payForParcel(await createReservedParcel(), 'refuse');
    expect(body).toEqual({ status: 'failed', reason: 'refused' });
  });

  it('can be followed by another attempt', async () => {
    const parcel = await createReservedParcel();
    await payForParcel(parcel, 'refuse');
    expect((await payForParcel(parcel)).body).toEqual({ status: 'authorized' });
  });
});

describe.each(['timeout_before_effect', 'timeout_after_effect'] as const)('a %s', (fault) => {
  async function payWithTimeout(parcel: ReservedParcel) {
    server.paymentGateway.injectFault('authorize', fault);
    await payForParcel(parcel).expect(200, { status: 'failed', reason: 'outcome_unknown' });
  }

  it('shows as pending when checkout is opened again', async () => {
    const parcel = await createReservedParcel();
    await payWithTimeout(parcel);
    expect((await getCheckout(parcel)).isPaymentPending).toBe(true);
  });

  it('is resolved when the app asks again', async () => {
    const parcel = await createReservedParcel();
    await payWithTimeout(parcel);
    expect(await checkPayment(parcel)).toEqual({ status: 'authorized' });
  });

  it('books the parcel even if the app never asks again', async () => {
    const parcel = await createReservedParcel();
    await payWithTimeout(parcel);
    await advanceClock({ minutes: 1 });
    expect((await getShipment(parcel)).status).toBe('booked');
  });

  it('on two simultaneous taps, then a retry, authorizes once', async () => {
    const parcel = await createReservedParcel();
    await Promise.all([payWithTimeout(parcel), payWithTimeout(parcel)]);
    await payForParcel(parcel);
    expect(await listAuthorizationStatuses(parcel)).toEqual(['captured']);
  });

  it('is voided when the sender cancels meanwhile', async () => {
    const parcel = await createReservedParcel();
    await payWithTimeout(parcel);
    await cancelParcel(parcel.sender, parcel.parcelId);
    await advanceClock({ minutes: 1 });
    expect(await listAuthorizationStatuses(parcel)).toEqual(['voided']);
  });
});

describe('3-D Secure', () => {
  /** Returns the URL of the bank's page. */
  async function startChallenge(parcel: ReservedParcel) {
    const { body } = await payForParcel(parcel, 'challenge');
    expect(body).toMatchObject({ status: 'failed', reason: 'action_required' });
    return body.actionUrl;
  }

  it.each([
    [true, 'authorized'],
    [false, 'declined'],
  ])("turns the cardholder's answer %s into %s", async (isApproved, expectedStatus) => {
    const parcel = await createReservedParcel();
    const actionUrl = await startChallenge(parcel);
    answerChallenge(actionUrl, isApproved);
    expect(await checkPayment(parcel)).toEqual({ status: expectedStatus });
  });

  it('voids a challenge that is passed after the sender paid with another card', async () => {
    const parcel = await createReservedParcel();
    const actionUrl = await startChallenge(parcel);
    await payForParcel(parcel);
    answerChallenge(actionUrl);
    await advanceClock({ minutes: 1 });
    expect(await listAuthorizationStatuses(parcel)).toEqual(['voided', 'captured']);
  });

  describe('started at 29:59 and approved at 30:05', () => {
    async function startLastSecondChallenge() {
      const parcel = await createReservedParcel();
      await advanceClock({ minutes: 29, seconds: 59 });
      return { parcel, actionUrl: await startChallenge(parcel) };
    }

    async function approveAfterExpiry() {
      const { parcel, actionUrl } = await startLastSecondChallenge();
      await advanceClock({ seconds: 6 });
      answerChallenge(actionUrl);
      expect(await checkPayment(parcel)).toEqual({ status: 'failed', reason: 'voided' });
      await runJobs();
      return parcel;
    }

    it('books the parcel when the deadline job has not run yet', async () => {
      const { parcel, actionUrl } = await startLastSecondChallenge();
      server.clock.setTime(new Date(server.clock.now().getTime() + 6000));
      answerChallenge(actionUrl);
      await checkPayment(parcel);
      expect((await getShipment(parcel)).status).toBe('booked');
    });

    it('is voided when the offer has expired', async () => {
      expect(await listAuthorizationStatuses(await approveAfterExpiry())).toEqual(['voided']);
    });

    it('tells the sender about the void', async () => {
      const { sender } = await approveAfterExpiry();
      expect(server.inbox.listMails(sender.email)[0]?.subject).toBe('A payment was released');
    });
  });
});
