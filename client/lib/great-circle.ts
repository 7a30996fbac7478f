import type { Coordinates } from '@api/types.gen';

const EARTH_RADIUS_KM = 6371;
const ARC_STEP_DEGREES = 5;

export function toRadians(degrees: number): number {
  return (degrees * Math.PI) / 180;
}

export function toDegrees(radians: number): number {
  return (radians * 180) / Math.PI;
}

/** The haversine formula. */
export function measureDistanceKm(start: Coordinates, end: Coordinates): number {
  const haversine =
    Math.sin(toRadians(end.latitude - start.latitude) / 2) ** 2 +
    Math.cos(toRadians(start.latitude)) *
      Math.cos(toRadians(end.latitude)) *
      Math.sin(toRadians(end.longitude - start.longitude) / 2) ** 2;
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.sqrt(haversine));
}

/** The position `distanceKm` from `start`, along the initial `bearing` in degrees. */
function offsetPosition(start: Coordinates, bearing: number, distanceKm: number): Coordinates {
  const angle = distanceKm / EARTH_RADIUS_KM;
  const startLatitude = toRadians(start.latitude);
  const endLatitude = Math.asin(
    Math.sin(startLatitude) * Math.cos(angle) +
      Math.cos(startLatitude) * Math.sin(angle) * Math.cos(toRadians(bearing)),
  );
  const longitudeDelta = Math.atan2(
    Math.sin(toRadians(bearing)) * Math.sin(angle) * Math.cos(startLatitude),
    Math.cos(angle) - Math.sin(startLatitude) * Math.sin(endLatitude),
  );
  return {
    latitude: toDegrees(endLatitude),
    longitude: start.longitude + toDegrees(longitudeDelta),
  };
}

export function createCircleOutline(center: Coordinates, radiusKm: number): Coordinates[] {
  return Array.from({ length: 360 / ARC_STEP_DEGREES }, (_, index) =>
    offsetPosition(center, index * ARC_STEP_DEGREES, radiusKm),
  );
}
