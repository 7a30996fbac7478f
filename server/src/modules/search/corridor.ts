import { listAdjacentPairs } from '../../common/arrays.js';
import {
  type Coordinates,
  measureDistanceKm,
  type PlanePoint,
  projectCoordinates,
} from '../../common/coordinates.js';
import { ApiError } from '../../common/errors/api-error.js';
import type { ParcelRow } from '../../database/schema/parcels.js';
import type { Leg } from '../routing/network/link-cost.js';
import { MAX_LATITUDE } from '../routing/road-access.js';
import type { Corridor, ParcelEnds } from './corridor-rule.js';

export interface RouteCorridor extends Corridor {
  /** By road, from each point of `straightLine` to the next. */
  legs: Leg[];
}

const MIN_ROUTE_LENGTH_KM = 1;

export function createCorridor(
  waypoints: Coordinates[],
  route: { path: Coordinates[]; legs: Leg[] },
  corridorKm: number,
): RouteCorridor {
  return {
    roadLine: route.path.map(projectCoordinates),
    straightLine: waypoints.map(projectSearchPosition),
    legs: route.legs,
    corridorKm,
  };
}

export function assertRouteLength(waypoints: Coordinates[]): void {
  const lengthKm = listAdjacentPairs(waypoints.map(projectSearchPosition)).reduce(
    (total, [start, end]) => total + measureDistanceKm(start, end),
    0,
  );
  if (lengthKm < MIN_ROUTE_LENGTH_KM) {
    throw new ApiError(
      'route_too_short',
      `The route is ${lengthKm.toFixed(2)} km long; the minimum is ${MIN_ROUTE_LENGTH_KM} km.`,
    );
  }
}

export function projectSearchPosition({ latitude, longitude }: Coordinates): PlanePoint {
  return projectCoordinates({
    latitude: Math.max(-MAX_LATITUDE, Math.min(latitude, MAX_LATITUDE)),
    longitude,
  });
}

export function getParcelEnds(
  parcel: Pick<ParcelRow, 'pickupXKm' | 'pickupYKm' | 'dropXKm' | 'dropYKm'>,
): ParcelEnds {
  return {
    pickup: { xKm: parcel.pickupXKm, yKm: parcel.pickupYKm },
    drop: { xKm: parcel.dropXKm, yKm: parcel.dropYKm },
  };
}
