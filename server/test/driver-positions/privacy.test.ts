import { eq } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';

import { driverPositions } from '../../src/database/schema/driver-positions.js';
import type { StopName } from '../../src/database/schema/tracking.js';
import {
  createSharedBooking,
  getArrival,
  POSITIONS,
  reportPosition,
  startSharing,
  stopSharing,
} from '../support/driver-positions.js';
import {
  createBookedParcel,
  createDeliveredParcel,
  getShipment,
  submitHandover,
  type TestBooking,
} from '../support/parcels.js';
import { cancelParcel } from '../support/payments.js';
import { SMALL_VAN } from '../support/routes.js';
import { connectUser } from '../support/sockets.js';
import { advanceClock, server, useTestServer } from '../support/test-server.js';
import { createTrackingLink } from '../support/tracking.js';
import { createClient, createUser, signInAgain } from '../support/users.js';

useTestServer();

async function listStoredPositions({ parcelId }: TestBooking) {
  const rows = await server.database.executor
    .select()
    .from(driverPositions)
    .where(eq(driverPositions.parcelId, parcelId));
  return rows.map(({ position }) => position);
}

async function readTrackingPage(booking: TestBooking, stopName: StopName) {
  const path = await createTrackingLink(booking, stopName);
  return (await createClient().get(`${path}?lang=en`).expect(200)).text;
}

it('stores only the latest position, rounded to 0.01°', async () => {
  const booking = await createSharedBooking();
  await reportPosition(booking, { latitude: 45.98765, longitude: 4.72345 }).expect(204);
  expect(await listStoredPositions(booking)).toEqual([{ latitude: 45.99, longitude: 4.72 }]);
});

it('logs no position', async () => {
  await reportPosition(await createSharedBooking(), POSITIONS.creches).expect(204);
  expect(server.logLines.join('')).not.toMatch(/45\.76|46\.25/);
});

describe.each<[string, (booking: TestBooking) => PromiseLike<unknown>]>([
  ['the driver stops', stopSharing],
  ['the handover is recorded', (booking) => submitHandover(booking, 'pickup')],
  ['the booking is cancelled', ({ sender, parcelId }) => cancelParcel(sender, parcelId)],
  ['the driver signs out', ({ driver }) => driver.delete('/auth/session').expect(204)],
  ['12 hours pass', () => advanceClock({ hours: 12 })],
  ['the driver starts sharing for another parcel', ({ driver }) => createSharedBooking({ driver })],
])('when %s', (_, endSharing) => {
  it('no position is stored, even after a late report', async () => {
    const booking = await createSharedBooking();
    await endSharing(booking);
    await reportPosition(booking, POSITIONS.creches);
    expect(await listStoredPositions(booking)).toEqual([]);
  });

  it("the sender's open app is told", async () => {
    const booking = await createSharedBooking();
    const connection = await connectUser(booking.sender);
    await endSharing(booking);
    expect(await connection.waitForPayload('driver.position')).toEqual({
      parcelId: booking.parcelId,
      arrival: null,
    });
  });
});

it("continues when the driver's other device signs out", async () => {
  const booking = await createSharedBooking();
  const otherDevice = await signInAgain(booking.driver);
  await otherDevice.delete('/auth/session').expect(204);
  expect(await getArrival(booking)).not.toBeNull();
});

it('leaves no position when sharing starts during the handover', async () => {
  const booking = await createBookedParcel();
  await Promise.all([submitHandover(booking, 'pickup'), startSharing(booking)]);
  expect(await listStoredPositions(booking)).toEqual([]);
});

describe('a tracking link', () => {
  it('shows the arrival time at its own door', async () => {
    expect(await readTrackingPage(await createSharedBooking(), 'pickup')).toMatch(
      /Arriving around (09|10):\d\d/,
    );
  });

  it('shows none for the other door', async () => {
    expect(await readTrackingPage(await createSharedBooking(), 'drop')).not.toContain('Arriving');
  });

  it('holds no position', async () => {
    expect(await readTrackingPage(await createSharedBooking(), 'pickup')).not.toContain('45.76');
  });

  it('stops presenting the time as live after 10 minutes', async () => {
    const booking = await createSharedBooking();
    await advanceClock({ minutes: 10 });
    expect(await readTrackingPage(booking, 'pickup')).toContain(
      'No news from your driver since 09:00',
    );
  });
});

describe("a vehicle's model, colour and plate", () => {
  async function createDriver(plate = 'AB-123-CD') {
    const driver = await createUser();
    await driver
      .put('/me/vehicle', { vehicle: { ...SMALL_VAN, model: 'Kangoo', color: 'White', plate } })
      .expect(200);
    return driver;
  }

  it.each(['AB-123-CD', 'ab123cd', ' ab 123\u00A0cd'])(
    'are shown during a booking, with the plate "%s" normalized',
    async (plate) => {
      const { booking } = await getShipment(
        await createBookedParcel({ driver: await createDriver(plate) }),
      );
      expect(booking.vehicle).toEqual({ model: 'Kangoo', color: 'White', plate: 'AB-123-CD' });
    },
  );

  it('are shown on a tracking link', async () => {
    const booking = await createBookedParcel({ driver: await createDriver() });
    expect(await readTrackingPage(booking, 'drop')).toContain('Kangoo · White · AB-123-CD');
  });

  it('are withdrawn at the delivery', async () => {
    const { booking } = await getShipment(
      await createDeliveredParcel({ driver: await createDriver() }),
    );
    expect(booking.vehicle).toBeNull();
  });
});
