import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { measureDistanceKm } from '../../src/common/coordinates.js';
import { canCarryItem, computeVolumeM3 } from '../../src/modules/parcels/rules/item-size.js';
import { orderStops, type TripParcel, type TripStop } from '../../src/modules/trips/itinerary.js';
import {
  listParcels,
  type Plan,
  planTrip,
  type Trip,
} from '../../src/modules/trips/trip-planner.js';
import { createTripCaseArbitrary } from '../support/trip-cases.js';

const ROUNDING_TOLERANCE = 1e-9;

function checkEveryPlan(checkPlan: (plan: Plan<TripParcel>, trip: Trip) => void) {
  const tripCases = fc.integer({ min: 0, max: 40 }).chain(createTripCaseArbitrary);
  fc.assert(
    fc.property(tripCases, ({ trip, parcels }) => checkPlan(planTrip(trip, parcels), trip)),
    { seed: 7, numRuns: 300 },
  );
}

function listActions(stops: TripStop[], parcel: TripParcel) {
  return stops.filter((stop) => stop.parcel === parcel).map((stop) => stop.action);
}

function getPeakLoad(stops: TripStop[], measureParcel: (parcel: TripParcel) => number) {
  let load = 0;
  let peakLoad = 0;
  for (const { action, parcel } of stops) {
    load += action === 'pickup' ? measureParcel(parcel) : -measureParcel(parcel);
    peakLoad = Math.max(peakLoad, load);
  }
  return peakLoad;
}

describe('every plan', () => {
  it('holds at most five parcels', () => {
    checkEveryPlan(({ stops }) => {
      expect(listParcels(stops).length).toBeLessThanOrEqual(5);
    });
  });

  it('holds only items that fit the vehicle', () => {
    checkEveryPlan(({ stops }, { vehicle }) => {
      expect(listParcels(stops).filter((parcel) => !canCarryItem(vehicle, parcel))).toEqual([]);
    });
  });

  it('picks each parcel up once, before delivering it', () => {
    checkEveryPlan(({ stops }) => {
      for (const { parcel } of stops) {
        expect(listActions(stops, parcel)).toEqual(['pickup', 'delivery']);
      }
    });
  });

  it("stays within the vehicle's volume on every leg", () => {
    checkEveryPlan(({ stops }, { vehicle }) => {
      expect(getPeakLoad(stops, computeVolumeM3)).toBeLessThan(
        vehicle.maxVolumeM3 + ROUNDING_TOLERANCE,
      );
    });
  });

  it("stays within the vehicle's load on every leg", () => {
    checkEveryPlan(({ stops }, { vehicle }) => {
      expect(getPeakLoad(stops, (parcel) => parcel.weightKg)).toBeLessThanOrEqual(
        vehicle.maxLoadKg,
      );
    });
  });

  it('stays within the detour limit', () => {
    checkEveryPlan(({ stops }, { origin, destination, maxDetourKm }) => {
      const starts = [origin, ...stops];
      const lengthKm = [...stops, destination].reduce(
        (sum, end, index) => sum + measureDistanceKm(starts[index]!, end),
        0,
      );
      expect(lengthKm - measureDistanceKm(origin, destination)).toBeLessThan(
        maxDetourKm + ROUNDING_TOLERANCE,
      );
    });
  });
});

describe('on a straight road, in a car that holds one parcel at a time', () => {
  const trip: Trip = {
    origin: { xKm: 0, yKm: 0 },
    destination: { xKm: 400, yKm: 0 },
    maxDetourKm: 10,
    vehicle: { type: 'car', maxLengthCm: 150, maxVolumeM3: 0.8, maxLoadKg: 200 },
  };

  function buildParcel(pickupXKm: number, dropXKm: number, suggestedPriceCents = 5000): TripParcel {
    const item = { lengthCm: 100, widthCm: 100, heightCm: 60, weightKg: 20, volumeM3: 0.6 };
    return { ...item, pickupXKm, pickupYKm: 0, dropXKm, dropYKm: 0, suggestedPriceCents };
  }

  it('prefers two consecutive parcels to one that pays more than either', () => {
    const parcels = [buildParcel(0, 400, 9000), buildParcel(0, 150), buildParcel(200, 400)];

    expect(planTrip(trip, parcels).earningsCents).toBe(10_000);
  });

  it('prefers the shorter detour for equal earnings', () => {
    const onRoad = buildParcel(50, 350);
    const offRoad = { ...onRoad, pickupYKm: 10 };

    expect(listParcels(planTrip(trip, [offRoad, onRoad]).stops)).toEqual([onRoad]);
  });
});

it('orders every booked parcel, with its pickup before its delivery', () => {
  fc.assert(
    fc.property(createTripCaseArbitrary(8), ({ parcels }) => {
      const stops = orderStops(parcels);
      for (const parcel of parcels) {
        expect(listActions(stops, parcel)).toEqual(['pickup', 'delivery']);
      }
    }),
    { seed: 7 },
  );
});
