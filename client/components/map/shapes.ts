import type { Coordinates } from '@api/types.gen';
import { measureBearing, measureDistanceKm, offsetPosition } from '@/lib/great-circle';

const ARC_STEP_DEGREES = 5;
const LINE_SEGMENT_COUNT = 16;

/**
 * Follows the great circle, as the server's straight segment does. A straight line on the Mercator
 * map would be 18 km away from it halfway between Brest and Strasbourg.
 */
export function createGeodesicLine(start: Coordinates, end: Coordinates): Coordinates[] {
  const bearing = measureBearing(start, end);
  const segmentKm = measureDistanceKm(start, end) / LINE_SEGMENT_COUNT;
  return Array.from({ length: LINE_SEGMENT_COUNT + 1 }, (_, index) =>
    offsetPosition(start, bearing, index * segmentKm),
  );
}

export function createCircleOutline(center: Coordinates, radiusKm: number): Coordinates[] {
  return [...createHalfCircle(center, radiusKm, 0), ...createHalfCircle(center, radiusKm, 180)];
}

/** Encloses the positions within `corridorKm` of the segment, clockwise. */
export function createCorridorOutline(
  origin: Coordinates,
  destination: Coordinates,
  corridorKm: number,
): Coordinates[] {
  return [
    ...createCapAndLeftEdge(origin, destination, corridorKm),
    ...createCapAndLeftEdge(destination, origin, corridorKm),
  ];
}

function createCapAndLeftEdge(
  start: Coordinates,
  end: Coordinates,
  offsetKm: number,
): Coordinates[] {
  const bearing = measureBearing(start, end);
  return [
    ...createHalfCircle(start, offsetKm, bearing + 90),
    ...createGeodesicLine(
      offsetPosition(start, bearing - 90, offsetKm),
      offsetPosition(end, measureBearing(end, start) + 90, offsetKm),
    ),
  ];
}

function createHalfCircle(
  center: Coordinates,
  radiusKm: number,
  startBearing: number,
): Coordinates[] {
  return Array.from({ length: 180 / ARC_STEP_DEGREES }, (_, index) =>
    offsetPosition(center, startBearing + index * ARC_STEP_DEGREES, radiusKm),
  );
}
