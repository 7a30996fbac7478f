import { randomUUID } from 'node:crypto';

import { describe, expect, it, vi } from 'vitest';

import { HandoverService } from '../../src/modules/handover/handover.service.js';
import { ParcelStatusService } from '../../src/modules/parcels/parcel-status.service.js';
import { ParcelWritesRepository } from '../../src/modules/parcels/parcel-writes.repository.js';
import {
  createBookedParcel,
  createPickedUpParcel,
  submitHandover,
  type TestBooking,
} from '../support/parcels.js';
import { advanceClock, server, useTestServer } from '../support/test-server.js';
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

  it('is refused from anyone but the driver', async () => {
    const parcel = await createBookedParcel();

    expect((await submitHandover({ ...parcel, driver: parcel.sender }, 'pickup')).body.code).toBe(
      'forbidden',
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
    for (let lockCount = 0; lockCount < 4; lockCount += 1) {
      await submitWrongPickups(parcel, 5);
      await advanceClock({ minutes: 15 });
    }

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
    await server.app
      .get(ParcelStatusService)
      .transitionParcel(parcel.parcelId, { status: 'cancelled', actorRole: 'sender' });
    return parcel;
  }

  function spyOnLateEntries() {
    return vi.spyOn(server.app.get(HandoverService).lateEntryListeners, 'emitEvent');
  }

  it('a correct code is refused as late', async () => {
    expect((await submitHandover(await createCancelledParcel(), 'pickup')).body.code).toBe(
      'handover_after_cancellation',
    );
  });

  it('a correct code is reported with its photo', async () => {
    const [parcel, emitLateEntry] = [await createCancelledParcel(), spyOnLateEntries()];
    const photoId = await uploadPhoto(parcel.driver, 'handover');

    await submitHandover(parcel, 'pickup', { photoId });

    expect(emitLateEntry.mock.calls).toMatchObject([[{ entry: { photoId } }]]);
  });

  it('a correct code that is entered twice is reported once', async () => {
    const [parcel, emitLateEntry] = [await createCancelledParcel(), spyOnLateEntries()];

    await submitHandover(parcel, 'pickup');
    await submitHandover(parcel, 'pickup');

    expect(emitLateEntry).toHaveBeenCalledOnce();
  });

  it('a wrong code is not reported', async () => {
    const [parcel, emitLateEntry] = [await createCancelledParcel(), spyOnLateEntries()];

    await submitWrongPickup(parcel);

    expect(emitLateEntry).not.toHaveBeenCalled();
  });
});
