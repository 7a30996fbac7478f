import { randomUUID } from 'node:crypto';

import { addMinutes } from 'date-fns';
import { describe, expect, it } from 'vitest';

import { HandoverRepository } from '../../src/modules/handover/handover.repository.js';
import { ParcelWritesRepository } from '../../src/modules/parcels/parcel-writes.repository.js';
import { listMessages, openConversation } from '../support/chat.js';
import {
  createBookedParcel,
  createPickedUpParcel,
  getShipment,
  submitHandover,
  type TestBooking,
} from '../support/parcels.js';
import { cancelParcel } from '../support/payments.js';
import { advanceClock, server, useTestServer } from '../support/test-server.js';
import { listTicketMessages } from '../support/tickets.js';
import { createUser, uploadPhoto } from '../support/users.js';

useTestServer();

/** The two codes of a parcel always differ, so the delivery code is a wrong pickup code. */
async function submitWrongPickup(parcel: TestBooking, changes: object = {}) {
  return (await submitHandover(parcel, 'pickup', { code: parcel.codes.delivery, ...changes })).body;
}

async function submitWrongPickups(parcel: TestBooking, entryCount: number) {
  for (let index = 0; index < entryCount; index += 1) {
    await submitWrongPickup(parcel);
  }
}

describe('a correct code', () => {
  it('picks the parcel up', async () => {
    expect((await submitHandover(await createBookedParcel(), 'pickup')).body.status).toBe(
      'picked_up',
    );
  });

  it('delivers the parcel', async () => {
    expect((await submitHandover(await createPickedUpParcel(), 'delivery')).body.status).toBe(
      'delivered',
    );
  });

  it.each(['0042', '00 42'])('keeps its leading zeros when typed as %s', async (code) => {
    const parcel = await createBookedParcel();
    await server.app
      .get(ParcelWritesRepository)
      .updateParcel(parcel.parcelId, { pickupCode: '0042' });

    expect((await submitHandover(parcel, 'pickup', { code })).body.status).toBe('picked_up');
  });

  it("starts the 48 hours from the server's clock, not the device's", async () => {
    const parcel = await createPickedUpParcel();

    const { body } = await submitHandover(parcel, 'delivery', {
      deviceTime: '2027-03-01T08:00:00Z',
    });

    expect(body.completionDeadlineAt).toBe('2027-03-10T08:00:00.000Z');
  });

  it('is refused for a delivery before the pickup', async () => {
    expect((await submitHandover(await createBookedParcel(), 'delivery')).body.code).toBe(
      'action_not_allowed',
    );
  });

  it("is refused with someone else's photo", async () => {
    const photoId = await uploadPhoto(await createUser(), 'handover');

    expect(
      (await submitHandover(await createBookedParcel(), 'pickup', { photoId })).body.code,
    ).toBe('photo_not_found');
  });
});

describe('wrong codes', () => {
  it('count down the remaining attempts', async () => {
    const parcel = await createBookedParcel();
    await submitWrongPickup(parcel);

    expect(await submitWrongPickup(parcel)).toMatchObject({
      code: 'wrong_handover_code',
      remainingAttemptCount: 3,
    });
  });

  it('lock the action for 15 minutes at the fifth', async () => {
    const parcel = await createBookedParcel();
    await submitWrongPickups(parcel, 4);

    expect(await submitWrongPickup(parcel)).toMatchObject({
      code: 'handover_locked',
      retryAfterSeconds: 900,
    });
  });

  it('lock out the correct code too', async () => {
    const parcel = await createBookedParcel();
    await submitWrongPickups(parcel, 5);
    await advanceClock({ minutes: 14, seconds: 59 });

    expect((await submitHandover(parcel, 'pickup')).body).toMatchObject({
      code: 'handover_locked',
      retryAfterSeconds: 1,
    });
  });

  it('stop locking after 15 minutes', async () => {
    const parcel = await createBookedParcel();
    await submitWrongPickups(parcel, 5);
    await advanceClock({ minutes: 15 });

    expect((await submitHandover(parcel, 'pickup')).body.status).toBe('picked_up');
  });

  it('need an agent after the twentieth', async () => {
    const parcel = await createBookedParcel();
    const lock = { action: 'pickup', wrongEntryCount: 19, lockedUntil: null } as const;
    await server.app.get(HandoverRepository).saveCodeLock({ ...lock, parcelId: parcel.parcelId });
    await submitWrongPickup(parcel);
    await advanceClock({ minutes: 15 });

    expect((await submitHandover(parcel, 'pickup')).body.code).toBe('handover_blocked');
  });

  it('are counted separately for pickup and delivery', async () => {
    const parcel = await createBookedParcel();
    await submitWrongPickups(parcel, 4);
    await submitHandover(parcel, 'pickup');

    const { body } = await submitHandover(parcel, 'delivery', { code: parcel.codes.pickup });

    expect(body.remainingAttemptCount).toBe(4);
  });
});

describe('a resend', () => {
  it('of a wrong code is not another attempt', async () => {
    const [parcel, clientId] = [await createBookedParcel(), randomUUID()];
    await submitWrongPickup(parcel, { clientId });

    expect((await submitWrongPickup(parcel, { clientId })).remainingAttemptCount).toBe(4);
  });

  it('cannot try another code under the same clientId', async () => {
    const [parcel, clientId] = [await createBookedParcel(), randomUUID()];
    await submitWrongPickup(parcel, { clientId });

    expect((await submitHandover(parcel, 'pickup', { clientId })).body.code).toBe(
      'wrong_handover_code',
    );
  });

  it('of a correct code gets the same answer', async () => {
    const [parcel, clientId] = [await createBookedParcel(), randomUUID()];
    const firstResponse = await submitHandover(parcel, 'pickup', { clientId });

    expect((await submitHandover(parcel, 'pickup', { clientId })).body).toEqual(firstResponse.body);
  });
});

describe('after a cancellation', () => {
  async function createCancelledParcel() {
    const parcel = await createBookedParcel();
    await cancelParcel(parcel.sender, parcel.parcelId);
    return parcel;
  }

  it('a correct code is refused as late', async () => {
    expect((await submitHandover(await createCancelledParcel(), 'pickup')).body.code).toBe(
      'handover_after_cancellation',
    );
  });

  it('a correct code that is entered twice is reported to support once', async () => {
    const parcel = await createCancelledParcel();

    await submitHandover(parcel, 'pickup');
    await submitHandover(parcel, 'pickup');

    const [{ id: ticketId }, ...otherTickets] = (await parcel.driver.get('/tickets')).body.items;
    expect(otherTickets).toEqual([]);
    expect(await listTicketMessages({ user: parcel.driver, ticketId })).toHaveLength(1);
  });
});

describe('a pickup that is received five hours after its entry', () => {
  async function submitLatePickup() {
    const booking = await createBookedParcel();
    const deviceTime = addMinutes(server.clock.now(), 1).toISOString();
    await advanceClock({ hours: 5, minutes: 1 });
    await submitHandover(booking, 'pickup', { deviceTime });
    return { booking, deviceTime };
  }

  it("has both times in the parcel's history", async () => {
    const { booking, deviceTime } = await submitLatePickup();
    expect((await getShipment(booking)).events.at(-1)).toMatchObject({
      occurredAt: deviceTime,
      createdAt: server.clock.now().toISOString(),
    });
  });

  it('has the time of its entry in the chat', async () => {
    const { booking, deviceTime } = await submitLatePickup();
    const conversationId = await openConversation(booking.driver, booking.parcelId);
    expect((await listMessages(booking.driver, conversationId)).at(-1)).toMatchObject({
      event: 'picked_up',
      details: { occurredAt: deviceTime },
    });
  });
});
