import { beforeEach, describe, expect, it } from 'vitest';

import {
  createBookedParcel,
  createDeliveredParcel,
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
} from '../support/routes.js';
import { advanceClockTo, useTestServer } from '../support/test-server.js';
import { createUser, type TestUser } from '../support/users.js';

useTestServer();

const PICKUP_DATE = '2027-03-12';
let driver: TestUser;

beforeEach(async () => {
  await clearParcelsAndAlerts();
  driver = await createUser({
    vehicle: { type: 'small_van', maxLengthCm: 200, maxVolumeM3: 2.5, maxLoadKg: 500 },
  });
});

function describeStops({ stops }: { stops: { action: string; townName: string }[] }) {
  return stops.map(({ action, townName }) => `${action} ${townName}`);
}

describe('a plan from Lyon to Paris', () => {
  async function requestPlan(changes: object = {}, user = driver) {
    const route = { origin: await getTown('lyon'), destination: await getTown('paris') };
    const form = { ...route, date: PICKUP_DATE, maxDetourKm: 30, ...changes };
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

  it('sums the earnings, and takes the peak load from the fullest leg', async () => {
    await publishParcelBetween('macon', 'auxerre');
    await publishParcelBetween('sens', 'paris', { weightKg: 10 });
    await publishParcelBetween('lyon', 'paris', { weightKg: 5 });

    expect(await requestPlan()).toMatchObject({
      earningsCents: 18_000,
      peakVolumeM3: 1.44,
      peakWeightKg: 43,
    });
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
    await insertParcelCopies(
      nearParcel.parcelId,
      Array.from({ length: 200 }, () => ({})),
    );
    await publishParcelBetween('macon', 'auxerre', { suggestedPriceCents: 50_000 });

    expect(describeStops(await requestPlan())).toContain('pickup Mâcon');
  });

  it.each([
    ['needs a longer detour', { maxDetourKm: 3 }],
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
    await sender.put(`/me/blocked-users/${driver.id}`).expect(204);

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

describe("sending a trip's offers", () => {
  async function sendOffers(parcels: { parcelId: string }[]) {
    const offers = parcels.map(({ parcelId }) => ({
      parcelId,
      priceCents: 6000,
      pickupDate: PICKUP_DATE,
    }));
    return (await driver.post('/trips/offers', { offers })).body;
  }

  it('reports an outcome for each', async () => {
    const [reserved, open] = [await createReservedParcel(), await createPublishedParcel()];

    expect((await sendOffers([reserved, open])).outcomes).toMatchObject([
      { parcelId: reserved.parcelId, refusal: { code: 'parcel_reserved' } },
      { parcelId: open.parcelId, refusal: null },
    ]);
  });

  it('keeps an offer that precedes a refused one', async () => {
    const open = await createPublishedParcel();

    await sendOffers([open, await createReservedParcel()]);

    expect((await driver.get('/deliveries')).body.items).toMatchObject([
      { offer: { parcelId: open.parcelId, status: 'pending' } },
    ]);
  });

  it('refuses more than five', async () => {
    const parcel = await createPublishedParcel();

    expect((await sendOffers(Array(6).fill(parcel))).fieldErrors).toEqual([
      { field: 'offers', code: 'too_large', limit: 5 },
    ]);
  });
});

describe('delivery days', () => {
  async function listDays() {
    return (await driver.get('/delivery-days').expect(200)).body.items;
  }

  it("merge a day's parcels into one ordered list of stops", async () => {
    await createBookedParcel({ driver });
    await createBookedParcel({
      driver,
      form: { pickup: buildStop('lyon'), drop: buildStop('paris') },
    });

    expect((await listDays()).map(describeStops)).toEqual([
      ['pickup Lyon', 'pickup Mâcon', 'delivery Auxerre', 'delivery Paris'],
    ]);
  });

  it('come earliest first', async () => {
    await createBookedParcel({ driver, form: { windowStart: '2027-03-14' } });
    await createBookedParcel({ driver });

    expect(await listDays()).toMatchObject([{ date: PICKUP_DATE }, { date: '2027-03-14' }]);
  });

  it('mark a pickup that is done', async () => {
    await createPickedUpParcel({ driver });

    expect((await listDays())[0].stops).toMatchObject([
      { addressLine: '14 rue Carnot', isDone: true },
      { addressLine: '7 rue de Paris', isDone: false },
    ]);
  });

  it('move an overdue parcel to today', async () => {
    await createBookedParcel({ driver });
    await advanceClockTo('2027-03-13T10:00:00+01:00');

    expect(await listDays()).toMatchObject([{ date: '2027-03-13' }]);
  });

  it.each([
    ['a delivered parcel', () => createDeliveredParcel({ driver })],
    ['a parcel that is not paid for', () => createReservedParcel({ driver })],
    ["another driver's parcel", () => createBookedParcel()],
  ])('leave out %s', async (_, createParcel) => {
    await createParcel();

    expect(await listDays()).toEqual([]);
  });
});
