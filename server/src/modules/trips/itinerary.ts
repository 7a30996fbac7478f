import { measureDistanceKm, type PlanePoint } from '../../common/coordinates.js';
import type { HandoverAction } from '../../database/schema/handovers.js';
import type { ParcelRow } from '../../database/schema/parcels.js';

type ParcelEnds = Pick<ParcelRow, 'pickupXKm' | 'pickupYKm' | 'dropXKm' | 'dropYKm'>;

export type TripParcel = ParcelEnds &
  Pick<
    ParcelRow,
    'lengthCm' | 'widthCm' | 'heightCm' | 'weightKg' | 'volumeM3' | 'suggestedPriceCents'
  >;

export interface Load {
  volumeM3: number;
  weightKg: number;
}

export interface TripStop<Parcel = TripParcel> extends PlanePoint {
  parcel: Parcel;
  action: HandoverAction;
  /** Positive at a pickup, negative at a delivery. */
  loadChange: Load;
}

export type StopPair<Parcel> = [pickup: TripStop<Parcel>, delivery: TripStop<Parcel>];

/** Where the driver leaves from and arrives. An unknown end adds no distance. */
interface TripEnds {
  origin?: PlanePoint;
  destination?: PlanePoint;
}

/** The stretch between two consecutive stops, with the load on board. */
export interface Leg extends Load {
  start: PlanePoint | undefined;
  end: PlanePoint | undefined;
  lengthKm: number;
}

interface Insertion {
  pickupLegIndex: number;
  deliveryLegIndex: number;
  addedKm: number;
}

export function createStopPair<Parcel extends TripParcel>(parcel: Parcel): StopPair<Parcel> {
  const { pickupXKm, pickupYKm, dropXKm, dropYKm, weightKg, volumeM3 } = parcel;
  const loading = { volumeM3, weightKg };
  const unloading = { volumeM3: -volumeM3, weightKg: -weightKg };
  return [
    { parcel, action: 'pickup', xKm: pickupXKm, yKm: pickupYKm, loadChange: loading },
    { parcel, action: 'delivery', xKm: dropXKm, yKm: dropYKm, loadChange: unloading },
  ];
}

/** Leg `index` ends at `stops[index]`, and the last leg at the destination. */
export function listLegs(stops: TripStop[], { origin, destination }: TripEnds): Leg[] {
  let volumeM3 = 0;
  let weightKg = 0;
  return [...stops, destination].map((end, index) => {
    const previousStop = index > 0 ? stops[index - 1] : undefined;
    volumeM3 += previousStop?.loadChange.volumeM3 ?? 0;
    weightKg += previousStop?.loadChange.weightKg ?? 0;
    const start = previousStop ?? origin;
    return { start, end, lengthKm: measureLegKm(start, end), volumeM3, weightKg };
  });
}

export function sumLengthKm(legs: Leg[]): number {
  return legs.reduce((totalKm, leg) => totalKm + leg.lengthKm, 0);
}

/** Finds where a parcel adds the least distance while every leg stays within `capacity`. */
export function findCheapestInsertion(
  legs: Leg[],
  [pickup, delivery]: StopPair<TripParcel>,
  capacity: Load,
): Insertion | undefined {
  let cheapest: Insertion | undefined;
  /** The cheapest earlier leg for the pickup, among those with capacity up to the current leg. */
  let earlierPickup: { legIndex: number; addedKm: number } | undefined;

  function keepIfCheaper(insertion: Insertion): void {
    if (!cheapest || insertion.addedKm < cheapest.addedKm) {
      cheapest = insertion;
    }
  }

  legs.forEach((leg, legIndex) => {
    if (
      leg.volumeM3 + pickup.loadChange.volumeM3 > capacity.volumeM3 ||
      leg.weightKg + pickup.loadChange.weightKg > capacity.weightKg
    ) {
      earlierPickup = undefined;
      return;
    }
    keepIfCheaper({
      pickupLegIndex: legIndex,
      deliveryLegIndex: legIndex,
      addedKm: measureAddedKm(leg, pickup, delivery),
    });
    if (earlierPickup) {
      keepIfCheaper({
        pickupLegIndex: earlierPickup.legIndex,
        deliveryLegIndex: legIndex,
        addedKm: earlierPickup.addedKm + measureAddedKm(leg, delivery),
      });
    }
    const addedKm = measureAddedKm(leg, pickup);
    if (!earlierPickup || addedKm < earlierPickup.addedKm) {
      earlierPickup = { legIndex, addedKm };
    }
  });
  return cheapest;
}

export function insertStops<Parcel>(
  stops: TripStop<Parcel>[],
  [pickup, delivery]: StopPair<Parcel>,
  { pickupLegIndex, deliveryLegIndex }: Insertion,
): TripStop<Parcel>[] {
  return stops.toSpliced(deliveryLegIndex, 0, delivery).toSpliced(pickupLegIndex, 0, pickup);
}

/** Orders the stops of parcels that are already booked, so neither load nor detour excludes one. */
export function orderStops<Parcel extends TripParcel>(parcels: Parcel[]): TripStop<Parcel>[] {
  const unlimitedCapacity = { volumeM3: Infinity, weightKg: Infinity };
  // The longest parcel sets the direction of the day, and shorter ones fit in along it.
  const pairs = parcels
    .map(createStopPair)
    .sort((first, second) => measureDistanceKm(...second) - measureDistanceKm(...first));
  let stops: TripStop<Parcel>[] = [];
  for (const pair of pairs) {
    const insertion = findCheapestInsertion(listLegs(stops, {}), pair, unlimitedCapacity);
    stops = insertion ? insertStops(stops, pair, insertion) : [...stops, ...pair];
  }
  return stops;
}

/** The distance that `leg` gains by passing through `first`, then `second`. */
function measureAddedKm(leg: Leg, first: PlanePoint, second = first): number {
  return (
    measureLegKm(leg.start, first) +
    measureDistanceKm(first, second) +
    measureLegKm(second, leg.end) -
    leg.lengthKm
  );
}

function measureLegKm(start: PlanePoint | undefined, end: PlanePoint | undefined): number {
  return start && end ? measureDistanceKm(start, end) : 0;
}
