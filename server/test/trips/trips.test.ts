import { beforeEach, describe, expect, it } from 'vitest';

import { RoutingService } from '../../src/modules/routing/routing.service.js';
import { formatTimeOfDay } from '../../src/modules/trips/rules/time-of-day.js';
import {
  createBookedParcel,
  createOfferedParcel,
  createPickedUpParcel,
  createPublishedParcel,
  createReservedParcel,
} from '../support/parcels.js';
import {
  buildStop,
  clearParcelsAndAlerts,
  getTown,
  insertParcelCopies,
  publishParcelBetween,
  SMALL_VAN,
} from '../support/routes.js';
import { advanceClockTo, server, useTestServer } from '../support/test-server.js';
import { blockUser, createUser, type TestUser } from '../support/users.js';
import { describeStops } from './describe-stops.js';

useTestServer();

const PICKUP_DATE = '2027-03-12';
let driver: TestUser;

beforeEach(async () => {
  await clearParcelsAndAlerts();
  driver = await createUser({ vehicle: SMALL_VAN });
});

describe('a plan from Lyon to Paris', () => {
  async function requestPlan(changes: object = {}, user = driver) {
    const route = { origin: await getTown('lyon'), destination: await getTown('paris') };
    const form = { ...route, date: PICKUP_DATE, maxDetourMinutes: 60, ...changes };
    return (await user.post('/trips/plan', form)).body;
  }

  it('lists the stops in driving order', async () => {
    await publishParcelBetween('macon', 'auxerre');
    await publishParcelBetween('lyon', 'sens');

    expect(describeStops(await requestPlan())).toEqual([
      'pickup Lyon',
      'pickup Mâcon',
      'delivery Auxerre',
      'delivery Sens',
    ]);
  });

  it('sums the earnings of its parcels', async () => {
    await createPublishedParcel();
    await createPublishedParcel({ form: { suggestedPriceCents: 4500 } });

    expect((await requestPlan()).earningsCents).toBe(10_500);
  });

  it('takes the peak load from the fullest leg', async () => {
    await publishParcelBetween('macon', 'auxerre');
    await publishParcelBetween('sens', 'paris', { weightKg: 10 });
    await publishParcelBetween('lyon', 'paris', { weightKg: 5 });

    expect(await requestPlan()).toMatchObject({ peakVolumeM3: 1.44, peakWeightKg: 43 });
  });

  it('gives each stop a time and a slot from the departure time', async () => {
    await createPublishedParcel();

    expect((await requestPlan({ departureTime: '10:30' })).stops).toMatchObject([
      { time: expect.stringMatching(/^11:/), slot: 'morning' },
      { time: expect.stringMatching(/^1[34]:/), slot: 'afternoon' },
    ]);
  });

  it("leaves now when today's departure time has passed", async () => {
    await advanceClockTo('2027-03-12T14:20:00+01:00');

    expect((await requestPlan()).departureTime).toBe('14:20');
  });

  it("follows the driver's own stops", async () => {
    await publishParcelBetween('dijon', 'paris');

    const plan = await requestPlan({ stops: [await getTown('dijon')], maxDetourMinutes: 10 });

    expect(describeStops(plan)).toEqual(['pickup Dijon', 'delivery Paris']);
  });

  it.each([
    ['08:00', 0],
    ['17:00', 1],
  ])(
    'leaving at %s, takes %i parcel whose door opens in the evening',
    async (departureTime, expectedCount) => {
      const pickup = { ...buildStop('macon'), hours: [{ weekday: 5, slots: ['evening'] }] };
      await createPublishedParcel({ form: { pickup } });

      expect((await requestPlan({ departureTime })).parcels).toHaveLength(expectedCount);
    },
  );

  it('counts the volume of every item of a parcel', async () => {
    const chair = { name: 'Chair', lengthCm: 50, widthCm: 50, heightCm: 100, weightKg: 4 };
    await createPublishedParcel({ form: { items: [{ ...chair, quantity: 6 }] } });

    expect((await requestPlan()).peakVolumeM3).toBe(1.5);
  });

  it("includes the stops of the day's bookings", async () => {
    await createBookedParcel({
      driver,
      form: { pickup: buildStop('lyon'), drop: buildStop('paris') },
    });
    await createPublishedParcel();

    expect((await requestPlan()).stops).toMatchObject([
      { townName: 'Lyon', isBooked: true },
      { townName: 'Mâcon', isBooked: false },
      { townName: 'Auxerre', isBooked: false },
      { townName: 'Paris', isBooked: true },
    ]);
  });

  it.each([
    ['is booked on the way', createBookedParcel, 'paris'],
    ['is on board', createPickedUpParcel, 'paris'],
    ['is booked for elsewhere that day', createBookedParcel, 'bordeaux'],
  ] as const)('keeps capacity for a parcel that %s', async (_, createParcel, dropTown) => {
    await createParcel({
      driver,
      form: { weightKg: 300, pickup: buildStop('lyon'), drop: buildStop(dropTown) },
    });
    await createPublishedParcel({ form: { weightKg: 300 } });

    expect(await requestPlan()).toMatchObject({ parcels: [], peakWeightKg: 300 });
  });

  it.each([
    [30, 1],
    [5, 0],
  ])(
    'with %i minutes to spare for a morning booking, adds %i stop before it',
    async (spareMinutes, expectedCount) => {
      await createBookedParcel({ driver, form: { drop: buildStop('paris') } });
      await publishParcelBetween('lyon', 'paris');
      const leg = server.app
        .get(RoutingService)
        .getLeg(await getTown('lyon'), await getTown('macon'));
      const departureTime = formatTimeOfDay(12 * 60 - leg.durationMinutes - spareMinutes);

      expect((await requestPlan({ departureTime })).parcels).toHaveLength(expectedCount);
    },
  );

  it("counts the driver's pending offers for that day", async () => {
    await createOfferedParcel({ driver });
    await createOfferedParcel({ driver, form: { windowStart: '2027-03-14' } });
    await createBookedParcel({ driver });

    expect((await requestPlan()).pendingOfferCount).toBe(1);
  });

  it('reveals no address', async () => {
    await createPublishedParcel();

    const planText = JSON.stringify(await requestPlan());

    expect(planText).toContain('Mâcon');
    expect(planText).not.toContain('rue Carnot');
  });

  it('gives the capacity of a removed parcel to another', async () => {
    const removed = await createPublishedParcel({
      form: { weightKg: 300, suggestedPriceCents: 9000 },
    });
    await createPublishedParcel({ form: { weightKg: 300, suggestedPriceCents: 4000 } });

    expect((await requestPlan({ excludedParcelIds: [removed.parcelId] })).earningsCents).toBe(4000);
  });

  it('finds a well-paid parcel behind 200 nearer ones', async () => {
    const nearParcel = await publishParcelBetween('lyon', 'paris');
    await insertParcelCopies(nearParcel.parcelId, Array(200).fill({}));
    await publishParcelBetween('macon', 'auxerre', { suggestedPriceCents: 50_000 });

    expect(describeStops(await requestPlan())).toContain('pickup Mâcon');
  });

  it.each([
    ['needs more minutes of detour', { maxDetourMinutes: 3 }],
    ['needs more kilometres of detour', { maxDetourMinutes: undefined, maxDetourKm: 3 }],
    ['would be delivered after 21:00', { departureTime: '19:00' }],
    ['is not available on the date', { date: '2027-03-16' }],
  ])('leaves out a parcel that %s', async (_, changes) => {
    await createPublishedParcel();

    expect((await requestPlan(changes)).stops).toEqual([]);
  });

  it.each([
    ['is too long for the vehicle', () => createPublishedParcel({ form: { lengthCm: 201 } })],
    ['is reserved for another driver', () => createReservedParcel()],
    ["already has the driver's offer", () => createOfferedParcel({ driver })],
  ])('leaves out a parcel that %s', async (_, createParcel) => {
    await createParcel();

    expect((await requestPlan()).stops).toEqual([]);
  });

  it('leaves out the parcel of a sender who blocked the driver', async () => {
    const { sender } = await createPublishedParcel();
    await blockUser(sender, driver);

    expect((await requestPlan()).stops).toEqual([]);
  });

  it('needs a vehicle', async () => {
    expect((await requestPlan({}, await createUser())).code).toBe('vehicle_missing');
  });

  it('refuses a date in the past', async () => {
    expect((await requestPlan({ date: '2027-03-07' })).fieldErrors).toEqual([
      { field: 'date', code: 'date_in_past' },
    ]);
  });
});
