import type { Itinerary, ParcelStops, TripParcel, TripStop } from './itinerary.js';

/** Gap `index` lies just before `stops[index]`. A single stop has both indexes equal. */
export interface Insertion {
  firstGapIndex: number;
  lastGapIndex: number;
  addedMinutes: number;
}

interface InsertionLimits {
  maxAddedMinutes: number;
  /** Whether the parcel fits in the vehicle during that gap. */
  hasCapacity: (gapIndex: number) => boolean;
}

const TOLERANCE_MINUTES = 1e-6;
const NO_LIMITS: InsertionLimits = { maxAddedMinutes: Infinity, hasCapacity: () => true };

/** Lists the ways to add `parcelStops` to `itinerary` in order, least added driving first. */
export function listInsertions(
  { legs, stops, hasFixedStart, hasFixedEnd }: Itinerary,
  [first, last = first]: ParcelStops<TripParcel>,
  { maxAddedMinutes, hasCapacity }: InsertionLimits = NO_LIMITS,
): Insertion[] {
  const getMinutes = (stop: TripStop | undefined, otherStop: TripStop | undefined): number =>
    stop && otherStop ? legs.getLeg(stop.pointIndex, otherStop.pointIndex).durationMinutes : 0;
  const carryingMinutes = last === first ? 0 : (first.handover?.parcel.durationMinutes ?? 0);

  const insertions: Insertion[] = [];
  /** The earlier gaps that can take `first`, with capacity in every later gap. */
  let openGaps: { gapIndex: number; addedMinutes: number }[] = [];
  const addInsertion = (
    firstGapIndex: number,
    lastGapIndex: number,
    addedMinutes: number,
  ): void => {
    if (addedMinutes <= maxAddedMinutes) {
      insertions.push({ firstGapIndex, lastGapIndex, addedMinutes });
    }
  };

  const maxGapIndex = hasFixedEnd ? stops.length - 1 : stops.length;
  for (let gapIndex = hasFixedStart ? 1 : 0; gapIndex <= maxGapIndex; gapIndex += 1) {
    if (!hasCapacity(gapIndex)) {
      openGaps = [];
      continue;
    }
    const before = gapIndex > 0 ? stops[gapIndex - 1] : undefined;
    const after = stops[gapIndex];
    const gapMinutes = getMinutes(before, after);
    const entryMinutes = getMinutes(before, first);
    const exitMinutes = getMinutes(after, last);
    addInsertion(gapIndex, gapIndex, entryMinutes + carryingMinutes + exitMinutes - gapMinutes);

    if (openGaps.length > 0) {
      const lastMinutes = getMinutes(before, last) + exitMinutes - gapMinutes;
      for (const openGap of openGaps) {
        addInsertion(openGap.gapIndex, gapIndex, openGap.addedMinutes + lastMinutes);
      }
    }
    const addedMinutes = entryMinutes + getMinutes(after, first) - gapMinutes;
    if (last !== first && addedMinutes <= maxAddedMinutes) {
      openGaps.push({ gapIndex, addedMinutes });
    }
  }
  return insertions.sort(compareInsertions);
}

/** For equal driving, the parcel spends fewer stops on board, so unloading precedes loading. */
function compareInsertions(one: Insertion, other: Insertion): number {
  const differenceMinutes = one.addedMinutes - other.addedMinutes;
  return Math.abs(differenceMinutes) > TOLERANCE_MINUTES
    ? differenceMinutes
    : countGaps(one) - countGaps(other);
}

function countGaps({ firstGapIndex, lastGapIndex }: Insertion): number {
  return lastGapIndex - firstGapIndex;
}

export function insertStops<Parcel>(
  itinerary: Itinerary<Parcel>,
  [first, ...rest]: ParcelStops<Parcel>,
  { firstGapIndex, lastGapIndex }: Insertion,
): Itinerary<Parcel> {
  const stops = itinerary.stops
    .toSpliced(lastGapIndex, 0, ...rest)
    .toSpliced(firstGapIndex, 0, first);
  return { ...itinerary, stops };
}

export function removeStops<Parcel>(
  itinerary: Itinerary<Parcel>,
  removedStops: TripStop<Parcel>[],
): Itinerary<Parcel> {
  return { ...itinerary, stops: itinerary.stops.filter((stop) => !removedStops.includes(stop)) };
}
