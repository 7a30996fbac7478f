import type { PlanePoint } from '../../common/coordinates.js';

/* The one matching rule, for searches, alerts, estimates and the planner. */

/** The points within `corridorKm` of either line, in Lambert-93 kilometres. */
export interface Corridor {
  roadLine: PlanePoint[];
  /** The origin, the stops and the destination. */
  straightLine: PlanePoint[];
  corridorKm: number;
}

export interface ParcelEnds {
  pickup: PlanePoint;
  drop: PlanePoint;
}

/** The segments of a line from `startIndex` to just before `endIndex`. */
export interface SegmentRange {
  startIndex: number;
  endIndex: number;
}

/** Returns at least the segments that are within `corridorKm` of `point`. */
type SegmentFinder = (point: PlanePoint) => SegmentRange;

/**
 * Where a line is nearest to a point, as a segment's index plus a fraction of that segment. The two
 * differ when the line doubles back on itself, as it can after a stop.
 */
interface Projection {
  firstProgress: number;
  lastProgress: number;
}

/** Squared distances that differ by less, in km², differ only by rounding. */
const TOLERANCE = 1e-9;

/**
 * Both ends lie within `corridorKm` of the same line, and the drop-off is further along it.
 * `findRoadSegments` only saves time.
 */
export function isAlongCorridor(
  corridor: Corridor,
  parcel: ParcelEnds,
  findRoadSegments?: SegmentFinder,
): boolean {
  return (
    isAlongLine(corridor.straightLine, corridor.corridorKm, parcel) ||
    isAlongLine(corridor.roadLine, corridor.corridorKm, parcel, findRoadSegments)
  );
}

function isAlongLine(
  line: PlanePoint[],
  corridorKm: number,
  parcel: ParcelEnds,
  findSegments?: SegmentFinder,
): boolean {
  const pickupSegments = findSegments?.(parcel.pickup);
  const dropSegments = findSegments?.(parcel.drop);
  if (pickupSegments && dropSegments && dropSegments.endIndex <= pickupSegments.startIndex) {
    return false;
  }
  const pickup = projectOntoLine(parcel.pickup, line, corridorKm, pickupSegments);
  if (!pickup) {
    return false;
  }
  const drop = projectOntoLine(parcel.drop, line, corridorKm, dropSegments);
  return drop !== undefined && drop.lastProgress > pickup.firstProgress;
}

/** Returns undefined when `point` is more than `maxDistanceKm` from `line`. */
function projectOntoLine(
  point: PlanePoint,
  line: PlanePoint[],
  maxDistanceKm: number,
  segments: SegmentRange | undefined,
): Projection | undefined {
  const endIndex = segments?.endIndex ?? line.length - 1;
  let minSquaredDistance = Infinity;
  let firstProgress = 0;
  let lastProgress = 0;
  for (let index = segments?.startIndex ?? 0; index < endIndex; index += 1) {
    const start = line[index] as PlanePoint;
    const end = line[index + 1] as PlanePoint;
    if (isBeyondBounds(point, start, end, maxDistanceKm)) {
      continue;
    }
    const { fraction, squaredDistance } = projectOntoSegment(point, start, end);
    if (squaredDistance < minSquaredDistance - TOLERANCE) {
      minSquaredDistance = squaredDistance;
      firstProgress = index + fraction;
    }
    if (squaredDistance < minSquaredDistance + TOLERANCE) {
      lastProgress = index + fraction;
    }
  }
  return minSquaredDistance <= maxDistanceKm * maxDistanceKm
    ? { firstProgress, lastProgress }
    : undefined;
}

/** A quick test that excludes most segments of a long road. */
function isBeyondBounds(
  point: PlanePoint,
  start: PlanePoint,
  end: PlanePoint,
  marginKm: number,
): boolean {
  return (
    isBeyondRange(point.yKm, start.yKm, end.yKm, marginKm) ||
    isBeyondRange(point.xKm, start.xKm, end.xKm, marginKm)
  );
}

function isBeyondRange(value: number, start: number, end: number, margin: number): boolean {
  return (
    (value - start > margin && value - end > margin) ||
    (start - value > margin && end - value > margin)
  );
}

/** Finds the point of the segment that is nearest to `point`. */
export function projectOntoSegment(
  point: PlanePoint,
  start: PlanePoint,
  end: PlanePoint,
): { fraction: number; squaredDistance: number } {
  const segmentX = end.xKm - start.xKm;
  const segmentY = end.yKm - start.yKm;
  const offsetX = point.xKm - start.xKm;
  const offsetY = point.yKm - start.yKm;
  const dotProduct = offsetX * segmentX + offsetY * segmentY;
  const squaredLength = segmentX * segmentX + segmentY * segmentY;
  let fraction = 0;
  if (dotProduct > 0) {
    fraction = dotProduct < squaredLength ? dotProduct / squaredLength : 1;
  }
  const distanceX = offsetX - fraction * segmentX;
  const distanceY = offsetY - fraction * segmentY;
  return { fraction, squaredDistance: distanceX * distanceX + distanceY * distanceY };
}
