import { beforeEach, describe, expect, it } from 'vitest';

import { ParcelWritesRepository } from '../../src/modules/parcels/parcel-writes.repository.js';
import {
  createBookedParcel,
  createPublishedParcel,
  createReservedParcel,
} from '../support/parcels.js';
import {
  buildAlertForm,
  CAR,
  clearParcelsAndAlerts,
  getTown,
  insertParcelCopies,
  listItemIds,
  publishParcelBetween,
  toRouteQuery,
} from '../support/routes.js';
import { server, useTestServer } from '../support/test-server.js';
import { blockUser, createUser, type TestUser } from '../support/users.js';

useTestServer();
beforeEach(clearParcelsAndAlerts);

/** Searches from Lyon to Paris with a 20 km corridor, unless `changes` says otherwise. */
async function searchRoute(changes: object = {}, viewer?: TestUser) {
  const driver = viewer ?? (await createUser());
  const query = { ...toRouteQuery(await buildAlertForm()), ...changes };
  return (await driver.get('/search/route').query(query)).body;
}

async function searchIds(changes?: object, viewer?: TestUser) {
  return listItemIds(await searchRoute(changes, viewer));
}

describe('route search', () => {
  it('finds Mâcon to Auxerre on the way from Lyon to Paris', async () => {
    const { parcelId } = await publishParcelBetween('macon', 'auxerre');

    expect(await searchIds()).toEqual([parcelId]);
  });

  it.each([
    ['travels in the opposite direction', 'auxerre', 'macon'],
    ['is picked up outside the corridor', 'dijon', 'paris'],
    ['is dropped off outside the corridor', 'lyon', 'dijon'],
  ] as const)('leaves out a parcel that %s', async (_reason, pickup, drop) => {
    await publishParcelBetween(pickup, drop);

    expect(await searchIds()).toEqual([]);
  });

  it('returns positions rounded to 0.01°', async () => {
    await publishParcelBetween('macon', 'auxerre');

    const [{ pickupPosition, dropPosition }] = (await searchRoute()).items;

    expect([pickupPosition, dropPosition]).toEqual([
      { latitude: 46.31, longitude: 4.83 },
      { latitude: 47.8, longitude: 3.57 },
    ]);
  });

  it('refuses a route under 1 km', async () => {
    const { latitude, longitude } = await getTown('lyon');

    const error = await searchRoute({
      destinationLatitude: latitude + 0.005,
      destinationLongitude: longitude,
    });

    expect(error.code).toBe('route_too_short');
  });

  it('refuses an empty coordinate', async () => {
    expect((await searchRoute({ originLatitude: '' })).code).toBe('validation_failed');
  });

  it.each([
    [200, false],
    [201, true],
  ])('returns 200 of %i parcels with isTruncated %s', async (parcelCount, isTruncated) => {
    const { parcelId } = await createPublishedParcel();
    await insertParcelCopies(parcelId, Array(parcelCount - 1).fill({}));

    const results = await searchRoute();

    expect([results.items.length, results.isTruncated]).toEqual([200, isTruncated]);
  });
});

describe('route search visibility', () => {
  it("leaves out the viewer's own parcel", async () => {
    const { sender } = await createPublishedParcel();

    expect(await searchIds({}, sender)).toEqual([]);
  });

  it('marks a parcel that is held for a driver', async () => {
    await createPublishedParcel();
    await createReservedParcel();

    expect((await searchRoute()).items).toMatchObject([
      { isReserved: true },
      { isReserved: false },
    ]);
  });

  it('leaves out the parcel of a sender who has blocked the viewer', async () => {
    const { sender } = await createPublishedParcel();
    const driver = await createUser();
    await blockUser(sender, driver);

    expect(await searchIds({}, driver)).toEqual([]);
  });

  it('leaves out a booked parcel', async () => {
    await createBookedParcel();

    expect(await searchIds()).toEqual([]);
  });

  it('leaves out the parcel of a suspended sender', async () => {
    const { parcelId } = await createPublishedParcel();
    await server.app
      .get(ParcelWritesRepository)
      .updateParcel(parcelId, { isSenderSuspended: true });

    expect(await searchIds()).toEqual([]);
  });

  it('leaves out the parcel of a sender whom the viewer has blocked', async () => {
    const { sender } = await createPublishedParcel();
    const driver = await createUser();
    await blockUser(driver, sender);

    expect(await searchIds({}, driver)).toEqual([]);
  });

  it.each([
    ['2027-03-15T23:59:00+01:00', 1],
    ['2027-03-16T00:00:00+01:00', 0],
  ])('at %s lists %i parcel whose window ends on 15 March', async (instant, expectedCount) => {
    await createPublishedParcel({ form: { windowEnd: '2027-03-15' } });
    server.clock.setTime(new Date(instant));

    expect(await searchIds()).toHaveLength(expectedCount);
  });
});

describe('route search filters and sorts', () => {
  it('sorts by shortest detour', async () => {
    const direct = await publishParcelBetween('lyon', 'paris');
    const indirect = await publishParcelBetween('macon', 'auxerre');

    expect(await searchIds()).toEqual([direct.parcelId, indirect.parcelId]);
  });

  it('sorts by highest price', async () => {
    const expensive = await publishParcelBetween('macon', 'auxerre', { suggestedPriceCents: 9000 });
    const cheap = await publishParcelBetween('lyon', 'paris', { suggestedPriceCents: 2000 });

    expect(await searchIds({ sort: 'price' })).toEqual([expensive.parcelId, cheap.parcelId]);
  });

  it.each([[['XL']], [['S', 'XL']]])('keeps the size classes %j', async (sizeClasses) => {
    await createPublishedParcel({ form: { lengthCm: 120 } });
    const { parcelId } = await createPublishedParcel({ form: { lengthCm: 220 } });

    expect(await searchIds({ sizeClasses })).toEqual([parcelId]);
  });

  it.each([{ lengthCm: 151, heightCm: 10 }, { heightCm: 90 }, { weightKg: 201 }])(
    'keeps a parcel that fits a car, and not one with %j',
    async (form) => {
      await createPublishedParcel({ form });
      const { parcelId } = await createPublishedParcel();
      const driver = await createUser({ vehicle: CAR });

      expect(await searchIds({ fitsVehicle: true }, driver)).toEqual([parcelId]);
    },
  );

  it('keeps the parcels that can be picked up on a weekday', async () => {
    await createPublishedParcel({ form: { windowStart: '2027-03-13', windowEnd: '2027-03-18' } });
    const { parcelId } = await createPublishedParcel({
      form: { windowStart: '2027-03-13', windowEnd: '2027-03-19' },
    });

    expect(await searchIds({ weekdays: [5] })).toEqual([parcelId]);
  });

  it('leaves out a parcel whose only such weekday has passed', async () => {
    await createPublishedParcel({ form: { windowStart: '2027-03-08', windowEnd: '2027-03-14' } });
    server.clock.setTime(new Date('2027-03-13T09:00:00+01:00'));

    expect(await searchIds({ weekdays: [5] })).toEqual([]);
  });

  it('keeps the parcels whose window includes the date', async () => {
    await createPublishedParcel({ form: { windowStart: '2027-03-10', windowEnd: '2027-03-11' } });
    await createPublishedParcel({ form: { windowStart: '2027-03-13', windowEnd: '2027-03-14' } });
    const { parcelId } = await createPublishedParcel({
      form: { windowStart: '2027-03-12', windowEnd: '2027-03-12' },
    });

    expect(await searchIds({ date: '2027-03-12' })).toEqual([parcelId]);
  });
});
