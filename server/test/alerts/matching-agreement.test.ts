import fc from 'fast-check';
import { beforeAll, expect, it } from 'vitest';

import { listAdjacentPairs } from '../../src/common/arrays.js';
import {
  measureDistanceKm,
  type PlanePoint,
  projectCoordinates,
} from '../../src/common/coordinates.js';
import type { ParcelRow } from '../../src/database/schema/parcels.js';
import { AlertMatchingService } from '../../src/modules/alerts/alert-matching.service.js';
import { RoutingService } from '../../src/modules/routing/routing.service.js';
import { getParcelEnds } from '../../src/modules/search/corridor.js';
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

/** Uniform over the range, whereas `fc.double` mostly yields values near zero. */
function createRangeArbitrary(min: number, max: number) {
  return fc
    .noBias(fc.integer({ min: 1, max: 999_999 }))
    .map((step) => min + ((max - min) * step) / 1_000_000);
}

/** Inland, so that every waypoint is in France. */
const waypointArbitrary = fc.record({
  label: fc.constant('Waypoint'),
  latitude: createRangeArbitrary(44.2, 49),
  longitude: createRangeArbitrary(0.3, 5.3),
});

const alertArbitrary = fc
  .record({
    origin: waypointArbitrary,
    stops: fc.oneof(fc.constant([]), fc.array(waypointArbitrary, { maxLength: 3 })),
    destination: waypointArbitrary,
    corridorKm: fc.integer({ min: 1, max: 50 }),
    isShort: fc.boolean(),
  })
  .map(({ origin, stops, destination, corridorKm, isShort }) => ({
    origin,
    stops: [...stops],
    destination: isShort ? { ...origin, longitude: origin.longitude + 0.2 } : destination,
    corridorKm,
  }));

/** A point of either line, often one of its ends, displaced by a multiple of corridorKm. */
const offsetArbitrary = fc.record({
  lineIndex: fc.constantFrom(0, 1),
  fraction: fc.oneof(fc.constantFrom(0, 1), createRangeArbitrary(0, 1), createRangeArbitrary(0, 1)),
  x: createRangeArbitrary(-1.2, 1.2),
  y: createRangeArbitrary(-1.2, 1.2),
});
type Offset = typeof offsetArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

const parcelsArbitrary = fc.array(fc.tuple(offsetArbitrary, offsetArbitrary), {
  minLength: 20,
  maxLength: 20,
});

function interpolatePoint(start: PlanePoint, end: PlanePoint, fraction: number) {
  return {
    xKm: start.xKm + fraction * (end.xKm - start.xKm),
    yKm: start.yKm + fraction * (end.yKm - start.yKm),
  };
}

function resolveOffset(lines: PlanePoint[][], corridorKm: number, offset: Offset) {
  const segments = listAdjacentPairs(lines[offset.lineIndex]!);
  const progress = offset.fraction * segments.length;
  const index = Math.min(Math.floor(progress), segments.length - 1);
  const point = interpolatePoint(...segments[index]!, progress - index);
  return [point.xKm + offset.x * corridorKm, point.yKm + offset.y * corridorKm];
}

/** The nearest points of `line`, found from distances alone by the law of cosines. */
function listNearestPoints(line: PlanePoint[], point: PlanePoint) {
  let lineKm = 0;
  const projections = listAdjacentPairs(line).map(([start, end]) => {
    const lengthKm = measureDistanceKm(start, end);
    const difference = measureDistanceKm(start, point) ** 2 - measureDistanceKm(end, point) ** 2;
    const fraction = Math.max(0, Math.min((difference / lengthKm ** 2 + 1) / 2, 1));
    const alongKm = lineKm + fraction * lengthKm;
    lineKm += lengthKm;
    return {
      alongKm,
      distanceKm: measureDistanceKm(interpolatePoint(start, end, fraction), point),
    };
  });
  const minDistanceKm = Math.min(...projections.map(({ distanceKm }) => distanceKm));
  return projections.filter(({ distanceKm }) => distanceKm < minDistanceKm + 1e-10);
}

function matchesByBruteForce(line: PlanePoint[], corridorKm: number, parcel: ParcelRow) {
  const [pickupsKm, dropsKm] = Object.values(getParcelEnds(parcel)).map((point) =>
    listNearestPoints(line, point)
      .filter(({ distanceKm }) => distanceKm <= corridorKm)
      .map(({ alongKm }) => alongKm),
  );
  return Math.max(...dropsKm!) > Math.min(...pickupsKm!);
}

/** The ids of the parcels that each method matched, over every generated case. */
const ids = { search: [], alert: [], straight: [], road: [] } as Record<
  'search' | 'alert' | 'straight' | 'road',
  string[]
>;

beforeAll(async () => {
  const { parcelId: templateId } = await createPublishedParcel();
  const cases = fc.sample(fc.tuple(alertArbitrary, parcelsArbitrary), {
    seed: 20270308,
    numRuns: 50,
  });
  for (const [form, offsetPairs] of cases) {
    await clearParcelsAndAlerts();
    const { driver, alert } = await createAlert(form);
    const waypoints = [form.origin, ...form.stops, form.destination];
    const straightLine = waypoints.map(projectCoordinates);
    const roadLine = server.app
      .get(RoutingService)
      .getRoute(waypoints)
      .path.map(projectCoordinates);
    const parcels = await insertParcelCopies(
      templateId,
      offsetPairs.map((offsets) => {
        const [pickupXKm, pickupYKm, dropXKm, dropYKm] = offsets.flatMap((offset) =>
          resolveOffset([straightLine, roadLine], form.corridorKm, offset),
        );
        return { pickupXKm, pickupYKm, dropXKm, dropYKm, status: 'published' };
      }),
    );

    const { body: results } = await driver
      .get('/search/route')
      .query(toRouteQuery(alert))
      .expect(200);
    ids.search.push(...listItemIds(results));
    for (const parcel of parcels) {
      const matching = server.app.get(AlertMatchingService);
      if ((await matching.countAlertedDrivers({ ...parcel, ...getParcelEnds(parcel) })) > 0) {
        ids.alert.push(parcel.id);
      }
      if (matchesByBruteForce(straightLine, form.corridorKm, parcel)) {
        ids.straight.push(parcel.id);
      }
      if (matchesByBruteForce(roadLine, form.corridorKm, parcel)) {
        ids.road.push(parcel.id);
      }
    }
  }
});

it('finds by route search what brute force finds along either line', () => {
  expect(new Set(ids.search)).toEqual(new Set([...ids.straight, ...ids.road]));
});

it('matches with an alert what its route search finds', () => {
  expect(new Set(ids.alert)).toEqual(new Set(ids.search));
});

// Guards against generators under which the methods agree only because one line decides.
it.each([
  ['straight', 'road'],
  ['road', 'straight'],
] as const)('generates parcels along the %s line and not the %s one', (line, otherLine) => {
  expect(ids[line].filter((id) => !ids[otherLine].includes(id)).length).toBeGreaterThan(20);
});
