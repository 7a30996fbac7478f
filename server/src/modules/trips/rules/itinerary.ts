import { getItem, sumBy } from '../../../common/arrays.js';
import { type Coordinates, roundCoordinates } from '../../../common/coordinates.js';
import type { HandoverAction } from '../../../database/schema/handovers.js';
import type { LegMatrix } from '../../routing/leg-matrix.js';
import { NEXT_MORNING_MINUTE, type Period } from './time-of-day.js';

export interface Load {
  volumeM3: number;
  weightKg: number;
}

export interface TripParcel extends Load {
  pickup: Coordinates;
  drop: Coordinates;
  durationMinutes: number;
  suggestedPriceCents: number;
}

export interface Handover<Parcel> {
  parcel: Parcel;
  action: HandoverAction;
}

export interface TimedHandover<Parcel> extends Handover<Parcel> {
  minute: number;
  isLate: boolean;
}

export interface TripStop<Parcel = TripParcel> {
  /** In the trip's `LegMatrix`. */
  pointIndex: number;
  /** Null for a place that the driver only passes through. */
  handover: Handover<Parcel> | null;
  /** When the driver is expected, earliest first. Empty means at any time. */
  periods: Period[];
  /** The driver stays here until the next morning. That is not counted as waiting. */
  isOvernight: boolean;
}

/** The stops that one parcel needs during a trip, in order. */
export type ParcelStops<Parcel> = [TripStop<Parcel>] | [TripStop<Parcel>, TripStop<Parcel>];

export interface Itinerary<Parcel = TripParcel> {
  legs: LegMatrix;
  stops: TripStop<Parcel>[];
  /** Whether the first stop must stay first, and the last one last. */
  hasFixedStart: boolean;
  hasFixedEnd: boolean;
  departureMinute: number;
  initialLoad: Load;
}

export interface Timetable {
  /** For each stop, when its handover starts. */
  stopMinutes: number[];
  distanceKm: number;
  drivingMinutes: number;
  waitingMinutes: number;
  /** Summed over the stops that are reached after their last period. */
  lateMinutes: number;
}

export const END_BY_ACTION = { pickup: 'pickup', delivery: 'drop' } as const;
const HANDOVER_MINUTES = 10;

export function createWaypointStop<Parcel>(
  legs: LegMatrix,
  position: Coordinates,
): TripStop<Parcel> {
  return { pointIndex: legs.addPoint(position), handover: null, periods: [], isOvernight: false };
}

export function createHandoverStop<Parcel extends TripParcel>(
  legs: LegMatrix,
  handover: Handover<Parcel>,
  periods: Period[],
): TripStop<Parcel> {
  const pointIndex = legs.addPoint(getPublicPosition(handover));
  return { pointIndex, handover, periods, isOvernight: false };
}

export function getPublicPosition({ parcel, action }: Handover<TripParcel>): Coordinates {
  return roundCoordinates(parcel[END_BY_ACTION[action]]);
}

export function computeTimetable({ legs, stops, departureMinute }: Itinerary<unknown>): Timetable {
  const timetable: Timetable = {
    stopMinutes: [],
    distanceKm: 0,
    drivingMinutes: 0,
    waitingMinutes: 0,
    lateMinutes: 0,
  };
  let minute = departureMinute;
  let previousStop: TripStop<unknown> | undefined;
  for (const stop of stops) {
    if (previousStop) {
      const leg = legs.getLeg(previousStop.pointIndex, stop.pointIndex);
      timetable.distanceKm += leg.distanceKm;
      timetable.drivingMinutes += leg.durationMinutes;
      minute += leg.durationMinutes;
    }
    const startMinute = getStartMinute(stop, minute);
    timetable.stopMinutes.push(startMinute);
    timetable.waitingMinutes += startMinute - minute;
    timetable.lateMinutes += countLateMinutes(stop, startMinute);
    minute = getDepartureMinute(stop, startMinute);
    previousStop = stop;
  }
  return timetable;
}

export function listTimedHandovers<Parcel>(itinerary: Itinerary<Parcel>): TimedHandover<Parcel>[] {
  const { stopMinutes } = computeTimetable(itinerary);
  return itinerary.stops.flatMap((stop, index) => {
    const minute = getItem(stopMinutes, index);
    return stop.handover
      ? { ...stop.handover, minute, isLate: countLateMinutes(stop, minute) > 0 }
      : [];
  });
}

/** A period excludes its `endMinute`, so arriving then is one minute late. */
function countLateMinutes({ periods }: TripStop<unknown>, minute: number): number {
  const lastPeriod = periods.at(-1);
  return lastPeriod ? Math.max(0, minute + 1 - lastPeriod.endMinute) : 0;
}

/** Returns the load on arrival at each stop, then the load after the last one. */
export function listLoads({ stops, initialLoad }: Itinerary): Load[] {
  let { volumeM3, weightKg } = initialLoad;
  const laterLoads = stops.map(({ handover }) => {
    const sign = handover?.action === 'pickup' ? 1 : -1;
    volumeM3 += sign * (handover?.parcel.volumeM3 ?? 0);
    weightKg += sign * (handover?.parcel.weightKg ?? 0);
    return { volumeM3, weightKg };
  });
  return [initialLoad, ...laterLoads];
}

export function sumLoads(loads: Load[]): Load {
  return {
    volumeM3: sumBy(loads, (load) => load.volumeM3),
    weightKg: sumBy(loads, (load) => load.weightKg),
  };
}

function getDepartureMinute(stop: TripStop<unknown>, startMinute: number): number {
  if (stop.isOvernight) {
    return Math.max(startMinute, NEXT_MORNING_MINUTE);
  }
  return stop.handover ? startMinute + HANDOVER_MINUTES : startMinute;
}

/** The driver waits for the next period, unless all of them are over. */
function getStartMinute({ periods }: TripStop<unknown>, arrivalMinute: number): number {
  const period = periods.find(({ endMinute }) => arrivalMinute < endMinute);
  return Math.max(arrivalMinute, period?.startMinute ?? arrivalMinute);
}
