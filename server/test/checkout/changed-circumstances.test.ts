import { describe, expect, it } from 'vitest';

import { postAsAgent } from '../support/back-office.js';
import {
  createOfferedParcel,
  createReservedParcel,
  getShipment,
  payForParcel,
} from '../support/parcels.js';
import { answerChallenge, checkPayment, listGatewayAuthorizations } from '../support/payments.js';
import { advanceClock, runJobs, server, useTestServer } from '../support/test-server.js';
import { blockUser } from '../support/users.js';

useTestServer();

type ReservedParcel = Awaited<ReturnType<typeof createReservedParcel>>;

describe.each<[string, (parcel: ReservedParcel) => PromiseLike<unknown>]>([
  ['the driver is suspended', ({ driver }) => postAsAgent(`users/${driver.id}/suspend`)],
  ['the sender is suspended', ({ sender }) => postAsAgent(`users/${sender.id}/suspend`)],
  ['the driver blocks the sender', ({ sender, driver }) => blockUser(driver, sender)],
])('when %s after the offer is accepted', (_description, restrictParty) => {
  it('authorizes no card', async () => {
    const parcel = await createReservedParcel();
    await restrictParty(parcel);
    await payForParcel(parcel);
    expect(await listGatewayAuthorizations(parcel.parcelId)).toEqual([]);
  });

  it('ends the reservation at the payment', async () => {
    const parcel = await createReservedParcel();
    await restrictParty(parcel);
    await payForParcel(parcel);
    const { body } = await parcel.sender.get(`/parcels/${parcel.parcelId}/checkout`);
    expect(body.code).toBe('reservation_expired');
  });

  it('voids a 3-D Secure challenge that was already open', async () => {
    const parcel = await createReservedParcel();
    const { body } = await payForParcel(parcel, 'challenge');
    await restrictParty(parcel);
    answerChallenge(body.actionUrl);
    expect(await checkPayment(parcel)).toEqual({ status: 'failed', reason: 'voided' });
  });
});

describe('an offer for today that is accepted at 23:55', () => {
  const AFTER_MIDNIGHT = new Date('2027-03-09T00:05:00+01:00');

  async function reserveBeforeMidnight() {
    const parcel = await createOfferedParcel({ form: { windowStart: '2027-03-08' } });
    server.clock.setTime(new Date('2027-03-08T23:55:00+01:00'));
    await parcel.sender.post(`/offers/${parcel.offerId}/accept`).expect(200);
    return parcel;
  }

  it('cannot be paid at 00:05', async () => {
    const parcel = await reserveBeforeMidnight();
    server.clock.setTime(AFTER_MIDNIGHT);
    expect((await payForParcel(parcel)).body.code).toBe('reservation_expired');
  });

  it('is not booked by a challenge that is passed at 00:05', async () => {
    const parcel = await reserveBeforeMidnight();
    const { body } = await payForParcel(parcel, 'challenge');
    server.clock.setTime(AFTER_MIDNIGHT);
    answerChallenge(body.actionUrl);
    expect(await checkPayment(parcel)).toEqual({ status: 'failed', reason: 'voided' });
  });
});

it('authorizes no second card when the first has just passed its challenge', async () => {
  const parcel = await createReservedParcel();
  answerChallenge((await payForParcel(parcel, 'challenge')).body.actionUrl);

  await payForParcel(parcel).expect(200, { status: 'authorized' });
  await advanceClock({ minutes: 1 });

  expect(await listGatewayAuthorizations(parcel.parcelId)).toHaveLength(1);
});

it('books within a minute of a challenge that the app has stopped polling', async () => {
  const parcel = await createReservedParcel();
  const { body } = await payForParcel(parcel, 'challenge');
  for (let pollCount = 0; pollCount < 5; pollCount += 1) {
    await checkPayment(parcel);
  }

  answerChallenge(body.actionUrl);
  await advanceClock({ minutes: 1 });

  expect((await getShipment(parcel)).status).toBe('booked');
});

it('refuses a total that the sender has not seen', async () => {
  const { sender, parcelId } = await createReservedParcel();
  const form = { cardToken: 'approve_1', expectedTotalCents: 8000 };
  expect((await sender.post(`/parcels/${parcelId}/checkout`, form)).body.code).toBe('conflict');
});

describe('a refused capture', () => {
  async function createParcelWithRefusedCapture() {
    const parcel = await createReservedParcel();
    server.paymentGateway.injectFault('capture', 'refuse');
    await payForParcel(parcel).expect(200);
    await runJobs();
    return parcel;
  }

  it('tells the sender that nothing was charged', async () => {
    const { sender } = await createParcelWithRefusedCapture();
    const mail = server.inbox
      .listMails(sender.email)
      .find(({ subject }) => subject.includes('refused'));
    expect(mail?.text).toContain("You haven't been charged.");
  });

  it('is on the receipt as a released reservation', async () => {
    const { sender, parcelId } = await createParcelWithRefusedCapture();
    expect((await sender.get(`/parcels/${parcelId}/receipt`)).body.entries).toMatchObject([
      { kind: 'charge', isVoid: true },
      { kind: 'refund', isVoid: true },
    ]);
  });
});
