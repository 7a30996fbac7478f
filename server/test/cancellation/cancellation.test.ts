import { describe, expect, it, vi } from 'vitest';

import { postAsAgent } from '../support/back-office.js';
import {
  bookOffer,
  createBookedParcel,
  createPickedUpParcel,
  createPublishedParcel,
  getShipment,
  sendOffer,
} from '../support/parcels.js';
import { cancelParcel, getWalletBalance, listGatewayAuthorizations } from '../support/payments.js';
import {
  advanceClock,
  advanceClockTo,
  runJobs,
  server,
  useTestServer,
} from '../support/test-server.js';
import { createUser, type TestUser } from '../support/users.js';

useTestServer();

/** The default parcel's window, and its agreed pickup, start on 12 March. */
const TEN_HOURS_BEFORE_WINDOW = '2027-03-11T14:00:00+01:00';
const END_OF_PICKUP_DATE = '2027-03-13T00:00:00+01:00';
const FULL_REFUND_FORM = { expectedRefundCents: 8600, reason: 'My plans changed' };

async function getRefundedCents(parcelId: string) {
  await runJobs();
  return (await listGatewayAuthorizations(parcelId))[0]?.refundedCents;
}

async function getPreview(user: TestUser, parcelId: string) {
  return (await user.get(`/parcels/${parcelId}/cancellation`).expect(200)).body;
}

describe('a published parcel', () => {
  it('has nothing to refund', async () => {
    const { sender, parcelId } = await createPublishedParcel();
    expect(await getPreview(sender, parcelId)).toMatchObject({
      policy: 'unbooked',
      refundCents: 0,
    });
  });

  it('records who cancelled it and why', async () => {
    const parcel = await createPublishedParcel();
    await cancelParcel(parcel.sender, parcel.parcelId);
    expect((await getShipment(parcel)).events.at(-1)).toMatchObject({
      status: 'cancelled',
      actorRole: 'sender',
      reason: 'My plans changed',
    });
  });

  it('tells its sender when an agent cancels it', async () => {
    const { sender, parcelId } = await createPublishedParcel();
    await postAsAgent(`parcels/${parcelId}/cancel`);
    await runJobs();
    expect(server.inbox.listMails(sender.email)[0]?.subject).toBe('Cancelled by Hayon support');
  });
});

describe('a booked parcel', () => {
  it.each([
    ['sender', 'over 24 h ahead', 8600, 0, '2027-03-10T23:59:00+01:00'],
    ['sender', '10 h ahead', 6880, 1720, TEN_HOURS_BEFORE_WINDOW],
    ['sender', 'after a no-show', 8600, 0, END_OF_PICKUP_DATE],
    ['driver', '10 h ahead', 8600, 0, TEN_HOURS_BEFORE_WINDOW],
  ] as const)(
    'cancelled by the %s %s refunds %i cents and credits the driver %i',
    async (role, _timing, expectedRefundCents, expectedShareCents, now) => {
      const parcel = await createBookedParcel();
      await advanceClockTo(now);
      await cancelParcel(parcel[role], parcel.parcelId);
      expect(await getRefundedCents(parcel.parcelId)).toBe(expectedRefundCents);
      expect(await getWalletBalance(parcel.driver)).toBe(expectedShareCents);
    },
  );

  it.each([
    ['sender', '68.80'],
    ['driver', '17.20'],
  ] as const)('e-mails the %s the %s € of a late cancellation', async (role, expectedAmount) => {
    const parcel = await createBookedParcel();
    await advanceClockTo(TEN_HOURS_BEFORE_WINDOW);
    await cancelParcel(parcel.sender, parcel.parcelId);
    await runJobs();
    expect(server.inbox.listMails(parcel[role].email)[0]?.text).toContain(expectedAmount);
  });

  it.each([
    ['2027-03-27T22:59:59+01:00', 8600],
    ['2027-03-27T23:00:00+01:00', 6880],
  ])(
    'starting the day after the clocks change refunds, at %s, %i cents',
    async (now, expectedRefundCents) => {
      const { sender, parcelId } = await createBookedParcel({
        form: { windowStart: '2027-03-29', windowEnd: '2027-03-30' },
      });
      await advanceClockTo(now);
      expect((await getPreview(sender, parcelId)).refundCents).toBe(expectedRefundCents);
    },
  );

  it('stays booked when the refund has changed since the preview', async () => {
    const parcel = await createBookedParcel();
    await advanceClockTo(TEN_HOURS_BEFORE_WINDOW);
    const response = await parcel.sender
      .post(`/parcels/${parcel.parcelId}/cancel`, FULL_REFUND_FORM)
      .expect(409);
    expect(response.body.code).toBe('refund_changed');
    expect((await getShipment(parcel)).status).toBe('booked');
  });

  it("pushes a driver's cancellation to the sender only", async () => {
    const { sender, driver, parcelId } = await createBookedParcel();
    const sendSpy = vi.spyOn(server.pushSender, 'send');
    await cancelParcel(driver, parcelId);
    await runJobs();
    expect(sendSpy.mock.calls.map(([userId]) => userId)).toEqual([sender.id]);
  });

  it('answers a repeated cancellation with success', async () => {
    const { sender, parcelId } = await createBookedParcel();
    await cancelParcel(sender, parcelId);
    const { status } = await sender.post(`/parcels/${parcelId}/cancel`, FULL_REFUND_FORM);
    expect(status).toBe(204);
  });

  it('stores a preset reason as its code', async () => {
    const parcel = await createBookedParcel();
    const form = { expectedRefundCents: 8600, reasonCode: 'trip_cancelled' };
    await parcel.driver.post(`/parcels/${parcel.parcelId}/cancel`, form).expect(204);
    expect((await getShipment(parcel)).events.at(-1).reasonCode).toBe('trip_cancelled');
  });

  it('is free to cancel 9 days before its pickup, though its window has started', async () => {
    const parcel = await createPublishedParcel({
      form: { windowStart: '2027-03-08', windowEnd: '2027-03-20' },
    });
    const { body: offer } = await sendOffer(await createUser(), parcel, {
      pickupDate: '2027-03-17',
    });
    await bookOffer(parcel, offer.id);
    expect((await getPreview(parcel.sender, parcel.parcelId)).refundCents).toBe(8600);
  });

  it("refuses the other party's second cancellation", async () => {
    const { sender, driver, parcelId } = await createBookedParcel();
    await cancelParcel(sender, parcelId);
    const { body } = await driver.post(`/parcels/${parcelId}/cancel`, FULL_REFUND_FORM);
    expect(body.code).toBe('action_not_allowed');
  });

  it.each([' ', undefined])('refuses the reason %j', async (reason) => {
    const { sender, parcelId } = await createBookedParcel();
    const { body } = await sender.post(`/parcels/${parcelId}/cancel`, {
      ...FULL_REFUND_FORM,
      reason,
    });
    expect(body.fieldErrors).toMatchObject([{ field: 'reason' }]);
  });

  it.each(['timeout_before_effect', 'timeout_after_effect'] as const)(
    'is refunded once despite a %s',
    async (fault) => {
      const { sender, parcelId } = await createBookedParcel();
      server.paymentGateway.injectFault('refund', fault);
      await cancelParcel(sender, parcelId);
      await runJobs();
      await advanceClock({ minutes: 1 });
      expect(await getRefundedCents(parcelId)).toBe(8600);
    },
  );
});

it.each(['sender', 'driver'] as const)(
  'refuses the %s once the parcel is picked up',
  async (role) => {
    const parcel = await createPickedUpParcel();
    const { body } = await parcel[role].post(
      `/parcels/${parcel.parcelId}/cancel`,
      FULL_REFUND_FORM,
    );
    expect(body.code).toBe('action_not_allowed');
  },
);
