import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { listAdjacentPairs } from '../../src/common/arrays.js';
import {
  getPublicPosition,
  type Itinerary,
  listTimedHandovers,
  type Load,
  type TripParcel,
} from '../../src/modules/trips/rules/itinerary.js';
import { addBookedStops } from '../../src/modules/trips/rules/stop-order.js';
import { planTrip } from '../../src/modules/trips/rules/trip-planner.js';
import {
  buildTrip,
  type CaseParcel,
  createTripCaseArbitrary,
  DEPARTURE_MINUTE,
  DESTINATION,
  measureMinutes,
  ORIGIN,
} from '../support/trip-cases.js';

const ROUNDING_TOLERANCE = 1e-6;
const MORNING = { startMinute: 8 * 60, endMinute: 12 * 60 };
const AFTERNOON = { startMinute: 12 * 60, endMinute: 18 * 60 };

function listActions(itinerary: Itinerary, parcel: TripParcel) {
  return listTimedHandovers(itinerary)
    .filter((stop) => stop.parcel === parcel)
    .map((stop) => stop.action);
}

function getPeakLoad(itinerary: Itinerary, measure: keyof Load) {
  let load = 0;
  let peakLoad = 0;
  for (const { action, parcel } of listTimedHandovers(itinerary)) {
    load += action === 'pickup' ? parcel[measure] : -parcel[measure];
    peakLoad = Math.max(peakLoad, load);
  }
  return peakLoad;
}

describe('every plan', async () => {
  const anyCase = fc
    .integer({ min: 0, max: 40 })
    .chain((parcelCount) => createTripCaseArbitrary(parcelCount, [[], [], [MORNING], [AFTERNOON]]));
  const results = await Promise.all(
    fc
      .sample(anyCase, { seed: 7, numRuns: 150 })
      .map(async (tripCase) => ({ ...tripCase, ...(await planTrip(...buildTrip(tripCase))) })),
  );

  it('picks each parcel up once, before delivering it', () => {
    for (const { itinerary, selection } of results) {
      for (const { parcel } of selection) {
        expect(listActions(itinerary, parcel)).toEqual(['pickup', 'delivery']);
      }
    }
  });

  it.each(['volumeM3', 'weightKg'] as const)(
    "stays within the vehicle's %s on every leg",
    (measure) => {
      for (const { itinerary, capacity } of results) {
        expect(getPeakLoad(itinerary, measure)).toBeLessThan(
          capacity[measure] + ROUNDING_TOLERANCE,
        );
      }
    },
  );

  it('stays within the detour limit', () => {
    for (const { itinerary, maxDetourMinutes } of results) {
      const positions = [
        ORIGIN,
        ...listTimedHandovers(itinerary).map(getPublicPosition),
        DESTINATION,
      ];
      const minutes = listAdjacentPairs(positions).reduce(
        (total, pair) => total + measureMinutes(...pair),
        0,
      );
      expect(minutes - measureMinutes(ORIGIN, DESTINATION)).toBeLessThan(
        maxDetourMinutes + ROUNDING_TOLERANCE,
      );
    }
  });

  it('reaches each door while it is open', () => {
    for (const { itinerary, timetable } of results) {
      for (const [index, { periods }] of itinerary.stops.entries()) {
        expect(timetable.stopMinutes[index]).toBeGreaterThanOrEqual(periods[0]?.startMinute ?? 0);
        expect(timetable.stopMinutes[index]).toBeLessThan(periods[0]?.endMinute ?? Infinity);
      }
    }
  });
});

describe('on a straight road, in a car that holds one large parcel at a time', () => {
  function buildParcel(
    pickupKm: number,
    dropKm: number,
    changes: Partial<CaseParcel> = {},
  ): CaseParcel {
    return {
      pickup: { longitude: pickupKm, latitude: 0 },
      drop: { longitude: dropKm, latitude: 0 },
      volumeM3: 0.6,
      weightKg: 5,
      suggestedPriceCents: 5000,
      pickupPeriods: [],
      ...changes,
    };
  }

  function planAmong(parcels: CaseParcel[]) {
    return planTrip(
      ...buildTrip({ capacity: { volumeM3: 0.8, weightKg: 200 }, maxDetourMinutes: 10, parcels }),
    );
  }

  it('prefers two consecutive parcels to one that pays more than either', async () => {
    const parcels = [
      buildParcel(0, 400, { suggestedPriceCents: 9000 }),
      buildParcel(0, 150),
      buildParcel(200, 400),
    ];

    expect((await planAmong(parcels)).earningsCents).toBe(10_000);
  });

  it('prefers the shorter detour for equal earnings', async () => {
    const offRoad = buildParcel(50, 350, { pickup: { longitude: 50, latitude: 10 } });

    expect(await planAmong([offRoad, buildParcel(50, 350)])).toMatchObject({
      earningsCents: 5000,
      detourMinutes: 0,
    });
  });

  it('unloads before it loads in the same town', async () => {
    const { itinerary } = await planAmong([
      buildParcel(50, 200),
      buildParcel(200, 350, { volumeM3: 0.1 }),
    ]);

    expect(listTimedHandovers(itinerary).map((stop) => stop.action)).toEqual([
      'pickup',
      'delivery',
      'pickup',
      'delivery',
    ]);
  });

  it('takes at most 12 small parcels', async () => {
    const parcels = Array.from({ length: 15 }, () => buildParcel(0, 400, { volumeM3: 0.01 }));

    expect((await planAmong(parcels)).selection).toHaveLength(12);
  });

  it('counts the wait for a door to open as a detour', async () => {
    const pickupPeriods = [{ ...MORNING, startMinute: DEPARTURE_MINUTE + 8 }];

    expect((await planAmong([buildParcel(0, 400, { pickupPeriods })])).detourMinutes).toBe(8);
  });
});

it.each([8, 26])('orders all of %i booked parcels, each with its pickup first', (parcelCount) => {
  fc.assert(
    fc.property(createTripCaseArbitrary(parcelCount, [[], [MORNING]]), (tripCase) => {
      const [trip, bookings] = buildTrip(tripCase);
      const itinerary = addBookedStops(
        trip.itinerary,
        bookings.map(({ stops }) => stops),
      );
      for (const { parcel } of bookings) {
        expect(listActions(itinerary, parcel)).toEqual(['pickup', 'delivery']);
      }
    }),
    { seed: 7, numRuns: 10 },
  );
});
