import { addHours, addMinutes, differenceInMinutes } from 'date-fns';
import { describe, expect, it } from 'vitest';

import {
  createSharedBooking,
  getArrival,
  POSITIONS,
  reportPosition,
  startSharing,
  stopSharing,
} from '../support/driver-positions.js';
import { createBookedParcel, submitHandover, type TestBooking } from '../support/parcels.js';
import { listPushTitles } from '../support/pushes.js';
import { connectUser } from '../support/sockets.js';
import { advanceClock, server, useTestServer } from '../support/test-server.js';

useTestServer();

async function countArrivalPushes({ sender }: TestBooking) {
  return (await listPushTitles(sender)).filter((title) => title === 'Your driver is nearly there')
    .length;
}

describe('a shared position', () => {
  it('gives the sender an arrival time by road', async () => {
    const { arrivalAt } = await getArrival(await createSharedBooking());
    // Lyon to Mâcon takes about 50 minutes.
    expect(Math.abs(differenceInMinutes(arrivalAt, server.clock.now()) - 50)).toBeLessThan(15);
  });

  it("reaches the sender's socket with its arrival time", async () => {
    const booking = await createSharedBooking();
    const connection = await connectUser(booking.sender);
    await reportPosition(booking, POSITIONS.villefranche).expect(204);
    const { arrival } = await connection.waitForPayload('driver.position');
    expect(arrival).toEqual({
      ...(await getArrival(booking)),
      approach: expect.objectContaining({ position: POSITIONS.villefranche }),
    });
  });

  it('asks the sender for no refetch', async () => {
    const booking = await createSharedBooking();
    const connection = await connectUser(booking.sender);
    await reportPosition(booking, POSITIONS.villefranche).expect(204);
    await reportPosition(booking, POSITIONS.lyon).expect(204);
    await connection.waitForPayload('driver.position', 1);
    expect(connection.listPayloads('resource.changed')).toEqual([]);
  });

  it('is live for 10 minutes after its last report', async () => {
    const booking = await createSharedBooking();
    await advanceClock({ minutes: 3 });
    await reportPosition(booking, POSITIONS.lyon).expect(204);
    expect((await getArrival(booking)).staleAt).toBe(
      addMinutes(server.clock.now(), 10).toISOString(),
    );
  });

  it('delays the arrival while the position does not change', async () => {
    const booking = await createSharedBooking();
    const { arrivalAt } = await getArrival(booking);
    await advanceClock({ minutes: 3 });
    await reportPosition(booking, POSITIONS.lyon).expect(204);
    expect(differenceInMinutes((await getArrival(booking)).arrivalAt, arrivalAt)).toBe(3);
  });

  it('has no road while the driver is at sea', async () => {
    const booking = await createSharedBooking();
    await reportPosition(booking, { latitude: 42.9, longitude: 7.5 }).expect(204);
    expect((await getArrival(booking)).approach.path).toEqual([]);
  });

  it('is refused far from France', async () => {
    const response = await reportPosition(await createSharedBooking(), {
      latitude: 0,
      longitude: 0,
    });
    expect(response.body.fieldErrors).toMatchObject([{ field: 'latitude' }]);
  });

  it('is refused for the drop-off before the pickup', async () => {
    const response = await startSharing(await createBookedParcel(), {
      stopName: 'drop',
      position: POSITIONS.lyon,
    });
    expect(response.body.code).toBe('action_not_allowed');
  });
});

describe('a time that the driver gives', () => {
  it('reaches the sender with no position', async () => {
    const booking = await createBookedParcel();
    const arrivalAt = addHours(server.clock.now(), 1).toISOString();
    await startSharing(booking, { arrivalAt }).expect(200);
    expect(await getArrival(booking)).toMatchObject({ arrivalAt, approach: null });
  });

  it('ends the reports of a position that was shared before', async () => {
    const booking = await createSharedBooking();
    await startSharing(booking, { arrivalAt: addHours(server.clock.now(), 1) }).expect(200);
    expect((await reportPosition(booking, POSITIONS.creches)).body.code).toBe('sharing_ended');
  });

  it.each([
    [-1, 'date_in_past'],
    [13, 'date_too_far'],
  ])('is refused %i hours from now', async (hourCount, code) => {
    const response = await startSharing(await createBookedParcel(), {
      arrivalAt: addHours(server.clock.now(), hourCount),
    });
    expect(response.body.fieldErrors).toEqual([{ field: 'arrivalAt', code }]);
  });
});

describe('the push at 15 minutes', () => {
  it('is not sent earlier', async () => {
    const booking = await createSharedBooking();
    await reportPosition(booking, POSITIONS.villefranche).expect(204);
    expect(await countArrivalPushes(booking)).toBe(0);
  });

  it('is sent once, although the driver stops and starts again', async () => {
    const booking = await createSharedBooking();
    await reportPosition(booking, POSITIONS.creches).expect(204);
    await stopSharing(booking);
    await startSharing(booking, { position: POSITIONS.creches }).expect(200);
    expect(await countArrivalPushes(booking)).toBe(1);
  });

  it('is sent again for the other stop', async () => {
    const booking = await createSharedBooking();
    await reportPosition(booking, POSITIONS.creches).expect(204);
    await submitHandover(booking, 'pickup');
    await startSharing(booking, {
      stopName: 'drop',
      arrivalAt: addMinutes(server.clock.now(), 10),
    }).expect(200);
    expect(await countArrivalPushes(booking)).toBe(2);
  });

  it('is not sent for a stale position', async () => {
    const booking = await createSharedBooking();
    await advanceClock({ minutes: 40 });
    expect(await countArrivalPushes(booking)).toBe(0);
  });

  it('is sent once before a time that the driver gave', async () => {
    const booking = await createBookedParcel();
    await startSharing(booking, { arrivalAt: addHours(server.clock.now(), 1) }).expect(200);
    const pushCounts = [];
    for (const minutes of [44, 1, 1]) {
      await advanceClock({ minutes });
      pushCounts.push(await countArrivalPushes(booking));
    }
    expect(pushCounts).toEqual([0, 1, 1]);
  });
});
