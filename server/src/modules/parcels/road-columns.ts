import {
  type Coordinates,
  type PlanePoint,
  projectCoordinates,
  roundCoordinates,
} from '../../common/coordinates.js';
import type { ParcelRow } from '../../database/schema/parcels.js';
import type { Leg } from '../routing/network/link-cost.js';

type RoadColumns = Pick<
  ParcelRow,
  'pickupXKm' | 'pickupYKm' | 'dropXKm' | 'dropYKm' | 'distanceKm' | 'durationMinutes' | 'isRouted'
>;

/** These columns are public, so they come from the rounded position of each end. */
export function computeRoadColumns(
  ends: { pickup: Coordinates; drop: Coordinates },
  routing: { getLeg: (from: PlanePoint, to: PlanePoint) => Leg },
): RoadColumns {
  const pickup = projectCoordinates(roundCoordinates(ends.pickup));
  const drop = projectCoordinates(roundCoordinates(ends.drop));
  return {
    pickupXKm: pickup.xKm,
    pickupYKm: pickup.yKm,
    dropXKm: drop.xKm,
    dropYKm: drop.yKm,
    ...routing.getLeg(pickup, drop),
    isRouted: true,
  };
}
