import fc from 'fast-check';

import { getItem } from '../../src/common/arrays.js';
import type { Coordinates } from '../../src/common/coordinates.js';
import type { LegMatrix } from '../../src/modules/routing/leg-matrix.js';
import {
  computeTimetable,
  createHandoverStop,
  createWaypointStop,
  type Itinerary,
  type Load,
  type TripParcel,
} from '../../src/modules/trips/rules/itinerary.js';
import type { Period } from '../../src/modules/trips/rules/time-of-day.js';
import type { Candidate, Trip } from '../../src/modules/trips/rules/trip-plan.js';
import { DEFAULT_VEHICLES } from '../../src/modules/users/vehicles.js';

/* Trips on a plane, where a unit of `longitude` or `latitude` is one kilometre and one minute. */

export interface CaseParcel extends Omit<TripParcel, 'durationMinutes'> {
  pickupPeriods: Period[];
}

export interface TripCase {
  capacity: Load;
  maxDetourMinutes: number;
  parcels: CaseParcel[];
}

export const ORIGIN = { longitude: 0, latitude: 0 };
export const DESTINATION = { longitude: 400, latitude: 0 };
export const DEPARTURE_MINUTE = 8 * 60;

export function measureMinutes(start: Coordinates, end: Coordinates): number {
  return Math.sqrt((end.longitude - start.longitude) ** 2 + (end.latitude - start.latitude) ** 2);
}

function createPlaneMatrix(): LegMatrix {
  const points: Coordinates[] = [];
  return {
    addPoint: (position) => points.push(position) - 1,
    getLeg: (firstIndex, secondIndex) => {
      const minutes = measureMinutes(getItem(points, firstIndex), getItem(points, secondIndex));
      return { distanceKm: minutes, durationMinutes: minutes };
    },
  };
}

/** Returns the arguments of `planTrip`. */
export function buildTrip({ parcels, ...limits }: TripCase): [Trip, Candidate[]] {
  const legs = createPlaneMatrix();
  const itinerary: Itinerary = {
    legs,
    stops: [createWaypointStop(legs, ORIGIN), createWaypointStop(legs, DESTINATION)],
    hasFixedStart: true,
    hasFixedEnd: true,
    departureMinute: DEPARTURE_MINUTE,
    initialLoad: { volumeM3: 0, weightKg: 0 },
  };
  const candidates = parcels.map((fields): Candidate => {
    const parcel = { ...fields, durationMinutes: measureMinutes(fields.pickup, fields.drop) };
    return {
      parcel,
      stops: [
        createHandoverStop(legs, { parcel, action: 'pickup' }, parcel.pickupPeriods),
        createHandoverStop(legs, { parcel, action: 'delivery' }, []),
      ],
    };
  });
  return [
    { ...limits, itinerary, timetable: computeTimetable(itinerary), maxDetourKm: Infinity },
    candidates,
  ];
}

const alongRouteKm = fc.integer({ min: 0, max: DESTINATION.longitude });
const acrossRouteKm = fc.integer({ min: -30, max: 30 });

/** A 400 km trip in any default vehicle, with `parcelCount` parcels within 30 km of its route. */
export function createTripCaseArbitrary(
  parcelCount: number,
  periodOptions: Period[][] = [[]],
): fc.Arbitrary<TripCase> {
  const parcelArbitrary = fc
    .record({
      along: fc.tuple(alongRouteKm, alongRouteKm),
      across: fc.tuple(acrossRouteKm, acrossRouteKm),
      volumeM3: fc.integer({ min: 2, max: 90 }).map((hundredths) => hundredths / 100),
      weightKg: fc.integer({ min: 1, max: 150 }),
      suggestedPriceCents: fc.integer({ min: 1500, max: 15_000 }),
      pickupPeriods: fc.constantFrom(...periodOptions),
    })
    .map(({ along, across, ...parcel }) => ({
      ...parcel,
      pickup: { longitude: Math.min(...along), latitude: across[0] },
      drop: { longitude: Math.max(...along), latitude: across[1] },
    }));
  return fc.record({
    capacity: fc
      .constantFrom(...DEFAULT_VEHICLES)
      .map((vehicle) => ({ volumeM3: vehicle.maxVolumeM3, weightKg: vehicle.maxLoadKg })),
    maxDetourMinutes: fc.integer({ min: 10, max: 120 }),
    parcels: fc.array(parcelArbitrary, { minLength: parcelCount, maxLength: parcelCount }),
  });
}
