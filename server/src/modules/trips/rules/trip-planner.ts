import { setImmediate } from 'node:timers/promises';

import { insertStops, removeStops } from './insertions.js';
import { listLoads, type TripParcel } from './itinerary.js';
import { postponeDropOffs } from './next-morning.js';
import {
  type Candidate,
  createPlan,
  isWithinLimits,
  listFittingInsertions,
  type Plan,
  type Trip,
} from './trip-plan.js';

export const MAX_TRIP_PARCEL_COUNT = 12;
/** For each score, how many of its best candidates the search considers. */
const SHORTLIST_SIZE = 16;
/** How many of the best-paid parcels are each tried as the first of a plan. */
const START_COUNT = 3;
const MAX_SWAP_ROUND_COUNT = 2;

/** No score grows with `addedMinutes`. */
type ScoreFunction = (parcel: TripParcel, addedMinutes: number, trip: Trip) => number;

/** Each suits the limit that binds first: the number of parcels, the detour, or the vehicle. */
const SCORE_FUNCTIONS: ScoreFunction[] = [
  (parcel) => parcel.suggestedPriceCents,
  (parcel, addedMinutes) => parcel.suggestedPriceCents / (1 + Math.max(0, addedMinutes)),
  (parcel, addedMinutes, { capacity, maxDetourMinutes }) => {
    const loadShare = Math.max(
      parcel.volumeM3 / capacity.volumeM3,
      parcel.weightKg / capacity.weightKg,
    );
    const detourShare = Math.max(0, addedMinutes) / maxDetourMinutes;
    return parcel.suggestedPriceCents / (1 + MAX_TRIP_PARCEL_COUNT * (loadShare + detourShare));
  },
];

/**
 * Chooses and orders the parcels that earn the most within the trip's limits. It is a heuristic:
 * greedy insertion from several first parcels, then swaps that improve the plan. It is CPU-bound, so
 * it yields to other requests between its steps.
 */
export async function planTrip<Parcel extends TripParcel>(
  trip: Trip<Parcel>,
  candidates: Candidate<Parcel>[],
): Promise<Plan<Parcel>> {
  const emptyPlan = createPlan(trip, trip.itinerary, []);
  await setImmediate();
  const singlePlans = listBestSinglePlans(trip, emptyPlan, candidates);
  const shortlist = singlePlans.flatMap((plan) => plan.selection);
  let bestPlan = emptyPlan;
  for (const startPlan of [emptyPlan, ...singlePlans.slice(0, START_COUNT)]) {
    bestPlan = selectBetterPlan(bestPlan, await fillPlan(trip, startPlan, shortlist));
  }
  for (let roundCount = 0; roundCount < MAX_SWAP_ROUND_COUNT; roundCount += 1) {
    const swappedPlan = await applyBestSwap(trip, bestPlan, shortlist);
    if (swappedPlan === bestPlan) {
      break;
    }
    bestPlan = swappedPlan;
  }
  return bestPlan;
}

/** Plans each candidate alone, and keeps the best by each score, in descending order of price. */
function listBestSinglePlans<Parcel extends TripParcel>(
  trip: Trip<Parcel>,
  emptyPlan: Plan<Parcel>,
  candidates: Candidate<Parcel>[],
): Plan<Parcel>[] {
  const loads = listLoads(trip.itinerary);
  const options = candidates.flatMap((candidate) => {
    const [insertion] = listFittingInsertions(trip, emptyPlan, loads, candidate);
    return insertion ? { candidate, addedMinutes: insertion.addedMinutes } : [];
  });
  const plansByCandidate = new Map<Candidate<Parcel>, Plan<Parcel>>();
  for (const computeScore of SCORE_FUNCTIONS) {
    const ranking = options
      .map(({ candidate, addedMinutes }) => ({
        candidate,
        score: computeScore(candidate.parcel, addedMinutes, trip),
      }))
      .sort((first, second) => second.score - first.score);
    let planCount = 0;
    for (const { candidate } of ranking) {
      const plan =
        planCount < SHORTLIST_SIZE && addBestCandidate(trip, emptyPlan, [candidate], computeScore);
      if (plan) {
        plansByCandidate.set(candidate, plan);
        planCount += 1;
      }
    }
  }
  return [...plansByCandidate.values()].sort(
    (first, second) => second.earningsCents - first.earningsCents,
  );
}

/** Removes each parcel separately, and fills the capacity that it frees with other candidates. */
async function applyBestSwap<Parcel extends TripParcel>(
  trip: Trip<Parcel>,
  startPlan: Plan<Parcel>,
  candidates: Candidate<Parcel>[],
): Promise<Plan<Parcel>> {
  const { itinerary, selection } = startPlan;
  let bestPlan = startPlan;
  for (const removed of selection) {
    const isKept = (candidate: Candidate<Parcel>): boolean => candidate !== removed;
    const plan = createPlan(trip, removeStops(itinerary, removed.stops), selection.filter(isKept));
    // Arriving earlier can mean waiting longer, so a removal can exceed the limits.
    if (isWithinLimits(trip, plan)) {
      bestPlan = selectBetterPlan(bestPlan, await fillPlan(trip, plan, candidates.filter(isKept)));
    }
  }
  return bestPlan;
}

/** For each score, adds the best candidate until none fits. Returns the best of these plans. */
async function fillPlan<Parcel extends TripParcel>(
  trip: Trip<Parcel>,
  startPlan: Plan<Parcel>,
  candidates: Candidate<Parcel>[],
): Promise<Plan<Parcel>> {
  let bestPlan = startPlan;
  for (const computeScore of SCORE_FUNCTIONS) {
    await setImmediate();
    let plan = startPlan;
    while (plan.selection.length < MAX_TRIP_PARCEL_COUNT) {
      const largerPlan = addBestCandidate(trip, plan, candidates, computeScore);
      if (!largerPlan) {
        break;
      }
      plan = largerPlan;
    }
    bestPlan = selectBetterPlan(bestPlan, plan);
  }
  return bestPlan;
}

function addBestCandidate<Parcel extends TripParcel>(
  trip: Trip<Parcel>,
  plan: Plan<Parcel>,
  candidates: Candidate<Parcel>[],
  computeScore: ScoreFunction,
): Plan<Parcel> | undefined {
  const loads = listLoads(plan.itinerary);
  let bestPlan: Plan<Parcel> | undefined;
  let bestScore = 0;
  for (const candidate of candidates) {
    if (
      computeScore(candidate.parcel, 0, trip) <= bestScore ||
      plan.selection.includes(candidate)
    ) {
      continue;
    }
    for (const insertion of listFittingInsertions(trip, plan, loads, candidate)) {
      const score = computeScore(candidate.parcel, insertion.addedMinutes, trip);
      if (score <= bestScore) {
        break;
      }
      const itinerary = postponeDropOffs(insertStops(plan.itinerary, candidate.stops, insertion));
      const largerPlan = createPlan(trip, itinerary, [...plan.selection, candidate]);
      if (isWithinLimits(trip, largerPlan)) {
        bestPlan = largerPlan;
        bestScore = score;
        break;
      }
    }
  }
  return bestPlan;
}

function selectBetterPlan<Parcel>(plan: Plan<Parcel>, otherPlan: Plan<Parcel>): Plan<Parcel> {
  const isOtherBetter =
    otherPlan.earningsCents === plan.earningsCents
      ? otherPlan.detourMinutes < plan.detourMinutes
      : otherPlan.earningsCents > plan.earningsCents;
  return isOtherBetter ? otherPlan : plan;
}
