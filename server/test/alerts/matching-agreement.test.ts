import fc from 'fast-check';
import { expect, it } from 'vitest';

import {
  measureDistanceKm,
  type PlanePoint,
  projectCoordinates,
} from '../../src/common/coordinates.js';
import type { ParcelRow } from '../../src/database/schema/parcels.js';
import { AlertMatchingRepository } from '../../src/modules/alerts/alert-matching.repository.js';
import type { AlertForm } from '../../src/modules/alerts/alerts.schemas.js';
import { createPublishedParcel } from '../support/parcels.js';
import {
  clearParcelsAndAlerts,
  createAlert,
  insertParcelCopies,
  listItemIds,
  toRouteQuery,
} from '../support/routes.js';
import { server, useTestServer } from '../support/test-server.js';

useTestServer();

/** 15 March 2027 is a Monday. */
const DAY_BEFORE_MONDAY = 14;

/** Uniform over the range, whereas `fc.double` mostly yields values near zero. */
function createRangeArbitrary(min: number, max: number) {
  return fc
    .noBias(fc.integer({ min: 1, max: 999_999 }))
    .map((step) => min + ((max - min) * step) / 1_000_000);
}

const alertArbitrary = fc
  .record({
    latitude: createRangeArbitrary(45.5, 47.5),
    longitude: createRangeArbitrary(1, 4),
    lengthDegrees: fc.oneof(createRangeArbitrary(0.02, 0.3), createRangeArbitrary(0.3, 2.5)),
    bearing: createRangeArbitrary(0, 2 * Math.PI),
    corridorKm: fc.integer({ min: 1, max: 50 }),
    weekdays: fc.oneof(fc.constant<number[]>([]), fc.subarray([1, 2, 3, 4, 5, 6, 7])),
  })
  .map(({ latitude, longitude, lengthDegrees, bearing, corridorKm, weekdays }) => ({
    origin: { label: 'Origin', latitude, longitude },
    destination: {
      label: 'Destination',
      latitude: latitude + lengthDegrees * Math.cos(bearing),
      longitude: longitude + lengthDegrees * Math.sin(bearing),
    },
    corridorKm,
    weekdays,
    active: true,
  }));

/** A point of the route, often one of its ends, displaced by a multiple of corridorKm. */
const offsetArbitrary = fc.record({
  fraction: fc.oneof(fc.constantFrom(0, 1), createRangeArbitrary(0, 1)),
  x: createRangeArbitrary(-1.4, 1.4),
  y: createRangeArbitrary(-1.4, 1.4),
});

const parcelsArbitrary = fc.array(
  fc.record({
    pickup: offsetArbitrary,
    drop: offsetArbitrary,
    weekday: fc.integer({ min: 1, max: 7 }),
  }),
  { minLength: 20, maxLength: 20 },
);

function interpolatePoint(start: PlanePoint, end: PlanePoint, fraction: number) {
  return {
    xKm: start.xKm + fraction * (end.xKm - start.xKm),
    yKm: start.yKm + fraction * (end.yKm - start.yKm),
  };
}

function resolveOffset(alert: AlertForm, offset: { fraction: number; x: number; y: number }) {
  const point = interpolatePoint(
    projectCoordinates(alert.origin),
    projectCoordinates(alert.destination),
    offset.fraction,
  );
  return [point.xKm + offset.x * alert.corridorKm, point.yKm + offset.y * alert.corridorKm];
}

/** The matching rule from distances alone: it tries 5,001 points of the segment. */
function matchesByBruteForce(alert: AlertForm, parcel: ParcelRow) {
  const origin = projectCoordinates(alert.origin);
  const destination = projectCoordinates(alert.destination);
  const pickup = { xKm: parcel.pickupXKm, yKm: parcel.pickupYKm };
  const drop = { xKm: parcel.dropXKm, yKm: parcel.dropYKm };
  const lengthKm = measureDistanceKm(origin, destination);
  const limitKm = alert.corridorKm + Math.min(alert.corridorKm / 2, 0.03 * lengthKm);
  const samples = Array.from({ length: 5001 }, (_, index) =>
    interpolatePoint(origin, destination, index / 5000),
  );
  const isNear = (point: PlanePoint) =>
    samples.some((sample) => measureDistanceKm(sample, point) <= limitKm);
  // Grows with a point's projection on the segment, from -1 at the origin to 1 at the destination.
  const measureProgress = (point: PlanePoint) => {
    const difference =
      measureDistanceKm(origin, point) ** 2 - measureDistanceKm(destination, point) ** 2;
    return Math.max(-1, Math.min(difference / lengthKm ** 2, 1));
  };
  const weekday = new Date(parcel.windowStart).getUTCDay() || 7;
  return (
    isNear(pickup) &&
    isNear(drop) &&
    measureProgress(drop) > measureProgress(pickup) &&
    (alert.weekdays.length === 0 || alert.weekdays.includes(weekday))
  );
}

async function listAlertedParcelIds(parcels: ParcelRow[]) {
  const repository = server.app.get(AlertMatchingRepository);
  const userIdLists = await Promise.all(
    parcels.map((parcel) => repository.insertNewMatches(parcel)),
  );
  return parcels.filter((_, index) => userIdLists[index]!.length > 0).map((parcel) => parcel.id);
}

it('selects the same parcels by route search, alert matching and brute force', async () => {
  const { parcelId: templateId } = await createPublishedParcel();
  let matchCount = 0;

  const property = fc.asyncProperty(alertArbitrary, parcelsArbitrary, async (alert, cases) => {
    await clearParcelsAndAlerts();
    const { driver } = await createAlert(alert);
    const parcels = await insertParcelCopies(
      templateId,
      cases.map(({ pickup, drop, weekday }) => {
        const [pickupXKm, pickupYKm] = resolveOffset(alert, pickup);
        const [dropXKm, dropYKm] = resolveOffset(alert, drop);
        const day = `2027-03-${DAY_BEFORE_MONDAY + weekday}`;
        return {
          pickupXKm,
          pickupYKm,
          dropXKm,
          dropYKm,
          windowStart: day,
          windowEnd: day,
          status: 'published',
        };
      }),
    );

    const expectedIds = parcels
      .filter((parcel) => matchesByBruteForce(alert, parcel))
      .map((parcel) => parcel.id);
    const { body: results } = await driver.get('/search/route').query(toRouteQuery(alert));

    expect(new Set(listItemIds(results))).toEqual(new Set(expectedIds));
    expect(await listAlertedParcelIds(parcels)).toEqual(expectedIds);
    matchCount += expectedIds.length;
  });
  await fc.assert(property, { seed: 20270308, numRuns: 50, endOnFailure: true });

  // Guards against generators under which all three agree only by matching nothing.
  expect(matchCount).toBeGreaterThan(100);
});
