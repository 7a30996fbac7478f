import {
  type Coordinates,
  measureDistanceKm,
  type PlanePoint,
  projectCoordinates,
} from '../../common/coordinates.js';
import { ApiError } from '../../common/errors/api-error.js';

/** The points within `effectiveCorridorKm` of a route's straight segment, in Lambert-93 kilometres. */
export interface Corridor {
  originXKm: number;
  originYKm: number;
  destinationXKm: number;
  destinationYKm: number;
  /** The unit vector from the origin to the destination. */
  directionX: number;
  directionY: number;
  /** The route's coordinates on the axes along and across that direction. */
  originAlongKm: number;
  destinationAlongKm: number;
  acrossKm: number;
  effectiveCorridorKm: number;
}

const MIN_ROUTE_LENGTH_KM = 1;
const BEND_ALLOWANCE_PER_KM = 0.03;
/** Lambert-93 is undefined at the poles. */
const MAX_LATITUDE = 89;

export function createCorridor(
  origin: Coordinates,
  destination: Coordinates,
  corridorKm: number,
): Corridor {
  const start = projectSearchPosition(origin);
  const end = projectSearchPosition(destination);
  const lengthKm = measureDistanceKm(start, end);
  if (lengthKm < MIN_ROUTE_LENGTH_KM) {
    throw new ApiError(
      'route_too_short',
      `The route is ${lengthKm.toFixed(2)} km long; the minimum is ${MIN_ROUTE_LENGTH_KM} km.`,
    );
  }
  const directionX = (end.xKm - start.xKm) / lengthKm;
  const directionY = (end.yKm - start.yKm) / lengthKm;
  return {
    originXKm: start.xKm,
    originYKm: start.yKm,
    destinationXKm: end.xKm,
    destinationYKm: end.yKm,
    directionX,
    directionY,
    originAlongKm: start.xKm * directionX + start.yKm * directionY,
    destinationAlongKm: end.xKm * directionX + end.yKm * directionY,
    acrossKm: start.xKm * directionY - start.yKm * directionX,
    effectiveCorridorKm: computeEffectiveCorridorKm(corridorKm, lengthKm),
  };
}

/** Roads bend: the motorway from Lyon to Paris passes Mâcon, 28 km from the straight segment. */
export function computeEffectiveCorridorKm(corridorKm: number, routeLengthKm: number): number {
  return corridorKm + Math.min(corridorKm / 2, BEND_ALLOWANCE_PER_KM * routeLengthKm);
}

export function projectSearchPosition({ latitude, longitude }: Coordinates): PlanePoint {
  return projectCoordinates({
    latitude: Math.max(-MAX_LATITUDE, Math.min(latitude, MAX_LATITUDE)),
    longitude,
  });
}

/** Rounds a distance to 100 m for a response. */
export function roundDistanceKm(distanceKm: number): number {
  return Math.max(0, Math.round(distanceKm * 10) / 10);
}
