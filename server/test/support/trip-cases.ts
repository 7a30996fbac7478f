import fc from 'fast-check';

import { computeVolumeM3 } from '../../src/modules/parcels/rules/item-size.js';
import type { TripParcel } from '../../src/modules/trips/itinerary.js';
import type { Trip } from '../../src/modules/trips/trip-planner.js';
import { DEFAULT_VEHICLES } from '../../src/modules/users/vehicles.js';

export interface TripCase {
  trip: Trip;
  parcels: TripParcel[];
}

const ROUTE_LENGTH_KM = 400;
const alongRouteKm = fc.integer({ min: 0, max: ROUTE_LENGTH_KM });
const acrossRouteKm = fc.integer({ min: -30, max: 30 });

const parcelArbitrary: fc.Arbitrary<TripParcel> = fc
  .record({
    endsXKm: fc.tuple(alongRouteKm, alongRouteKm),
    pickupYKm: acrossRouteKm,
    dropYKm: acrossRouteKm,
    lengthCm: fc.integer({ min: 30, max: 200 }),
    widthCm: fc.integer({ min: 20, max: 100 }),
    heightCm: fc.integer({ min: 20, max: 100 }),
    weightKg: fc.integer({ min: 1, max: 150 }),
    suggestedPriceCents: fc.integer({ min: 1500, max: 15_000 }),
  })
  .map(({ endsXKm, ...parcel }) => ({
    ...parcel,
    volumeM3: computeVolumeM3(parcel),
    pickupXKm: Math.min(...endsXKm),
    dropXKm: Math.max(...endsXKm),
  }));

/** A 400 km trip in any default vehicle, with `parcelCount` parcels within 30 km of its route. */
export function createTripCaseArbitrary(parcelCount: number): fc.Arbitrary<TripCase> {
  return fc.record({
    trip: fc.record({
      origin: fc.constant({ xKm: 0, yKm: 0 }),
      destination: fc.constant({ xKm: ROUTE_LENGTH_KM, yKm: 0 }),
      maxDetourKm: fc.integer({ min: 10, max: 100 }),
      vehicle: fc.constantFrom(...DEFAULT_VEHICLES),
    }),
    parcels: fc.array(parcelArbitrary, { minLength: parcelCount, maxLength: parcelCount }),
  });
}
