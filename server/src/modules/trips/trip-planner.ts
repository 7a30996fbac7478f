import { measureDistanceKm, type PlanePoint } from '../../common/coordinates.js';
import type { Vehicle } from '../../database/schema/users.js';
import { canCarryItem } from '../parcels/rules/item-size.js';
import {
  createStopPair,
  findCheapestInsertion,
  insertStops,
  type Leg,
  listLegs,
  type StopPair,
  sumLengthKm,
  type TripParcel,
  type TripStop,
} from './itinerary.js';

export const MAX_TRIP_PARCEL_COUNT = 5;
/** How many of the best-paid parcels are each tried as the first of a plan. */
const START_COUNT = 6;

export interface Trip {
  origin: PlanePoint;
  destination: PlanePoint;
  maxDetourKm: number;
  vehicle: Vehicle;
}

export interface Plan<Parcel> {
  stops: TripStop<Parcel>[];
  legs: Leg[];
  earningsCents: number;
  detourKm: number;
}

type ScoreFunction = (priceCents: number, addedKm: number) => number;

/** Price alone wins when the detour limit is generous, and price per kilometre when it is tight. */
const SCORE_FUNCTIONS: ScoreFunction[] = [
  (priceCents) => priceCents,
  (priceCents, addedKm) => priceCents / (addedKm + 1),
];

/**
 * Chooses and orders the parcels that earn the most within the trip's limits. It is a heuristic:
 * greedy insertion from several first parcels, then swaps for as long as they improve the plan.
 */
export function planTrip<Parcel extends TripParcel>(trip: Trip, parcels: Parcel[]): Plan<Parcel> {
  const candidates = parcels
    .filter((parcel) => canCarryItem(trip.vehicle, parcel))
    .sort((first, second) => second.suggestedPriceCents - first.suggestedPriceCents)
    .map(createStopPair)
    .filter((pair) => createPlan(trip, pair).detourKm <= trip.maxDetourKm);

  let bestPlan = createPlan<Parcel>(trip, []);
  let plans = candidates
    .slice(0, START_COUNT)
    .flatMap((pair) => listFilledPlans(trip, pair, candidates));
  while (plans.some((plan) => isBetterPlan(plan, bestPlan))) {
    bestPlan = plans.reduce((best, plan) => (isBetterPlan(plan, best) ? plan : best));
    plans = listSwappedPlans(trip, bestPlan.stops, candidates);
  }
  return bestPlan;
}

export function listParcels<Parcel>(stops: TripStop<Parcel>[]): Parcel[] {
  return stops.filter((stop) => stop.action === 'pickup').map((stop) => stop.parcel);
}

/** Removes each parcel in turn, and fills the room that it leaves with other candidates. */
function listSwappedPlans<Parcel extends TripParcel>(
  trip: Trip,
  stops: TripStop<Parcel>[],
  candidates: StopPair<Parcel>[],
): Plan<Parcel>[] {
  return listParcels(stops).flatMap((removedParcel) =>
    listFilledPlans(
      trip,
      stops.filter((stop) => stop.parcel !== removedParcel),
      candidates.filter(([pickup]) => pickup.parcel !== removedParcel),
    ),
  );
}

function listFilledPlans<Parcel extends TripParcel>(
  trip: Trip,
  stops: TripStop<Parcel>[],
  candidates: StopPair<Parcel>[],
): Plan<Parcel>[] {
  const plan = createPlan(trip, stops);
  return SCORE_FUNCTIONS.map((computeScore) => fillPlan(trip, plan, candidates, computeScore));
}

/** Adds the candidate with the highest score, until the plan is full or no candidate fits. */
function fillPlan<Parcel extends TripParcel>(
  trip: Trip,
  plan: Plan<Parcel>,
  candidates: StopPair<Parcel>[],
  computeScore: ScoreFunction,
): Plan<Parcel> {
  const plannedParcels = listParcels(plan.stops);
  if (plannedParcels.length === MAX_TRIP_PARCEL_COUNT) {
    return plan;
  }
  const capacity = { volumeM3: trip.vehicle.maxVolumeM3, weightKg: trip.vehicle.maxLoadKg };
  let best: { score: number; stops: TripStop<Parcel>[] } | undefined;
  for (const pair of candidates) {
    const { parcel } = pair[0];
    // Candidates come by descending price and no score exceeds its price, so no later one can win.
    if (best && parcel.suggestedPriceCents <= best.score) {
      break;
    }
    const insertion =
      !plannedParcels.includes(parcel) && findCheapestInsertion(plan.legs, pair, capacity);
    if (insertion && plan.detourKm + insertion.addedKm <= trip.maxDetourKm) {
      const score = computeScore(parcel.suggestedPriceCents, insertion.addedKm);
      if (!best || score > best.score) {
        best = { score, stops: insertStops(plan.stops, pair, insertion) };
      }
    }
  }
  return best ? fillPlan(trip, createPlan(trip, best.stops), candidates, computeScore) : plan;
}

function createPlan<Parcel extends TripParcel>(
  trip: Trip,
  stops: TripStop<Parcel>[],
): Plan<Parcel> {
  const legs = listLegs(stops, trip);
  return {
    stops,
    legs,
    earningsCents: listParcels(stops).reduce((sum, parcel) => sum + parcel.suggestedPriceCents, 0),
    detourKm: sumLengthKm(legs) - measureDistanceKm(trip.origin, trip.destination),
  };
}

function isBetterPlan(plan: Plan<unknown>, otherPlan: Plan<unknown>): boolean {
  return plan.earningsCents === otherPlan.earningsCents
    ? plan.detourKm < otherPlan.detourKm
    : plan.earningsCents > otherPlan.earningsCents;
}
