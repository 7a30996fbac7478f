import type { SearchEntry } from '../../database/search-entry.js';
import type { Leg } from '../routing/network/link-cost.js';
import type { SearchSort } from './search.schemas.js';

export const MAX_RESULT_COUNT = 200;

export interface Match {
  entry: Pick<SearchEntry, 'sequence' | 'suggestedPriceCents'>;
  /** The detour in a route search, and the drive to the pickup in a radius search. Rounded. */
  extraLeg: Leg;
}

/** Returns the best `MAX_RESULT_COUNT` of `matches`. `costField` is what a driver wants least of. */
export function rankMatches(matches: Match[], sort: SearchSort, costField: keyof Leg): Match[] {
  const compareCosts = (first: Match, second: Match): number =>
    first.extraLeg[costField] - second.extraLeg[costField] ||
    first.extraLeg.distanceKm - second.extraLeg.distanceKm ||
    second.entry.sequence - first.entry.sequence;
  const comparePrices = (first: Match, second: Match): number =>
    second.entry.suggestedPriceCents - first.entry.suggestedPriceCents ||
    compareCosts(first, second);
  return matches
    .toSorted(sort === 'price' ? comparePrices : compareCosts)
    .slice(0, MAX_RESULT_COUNT);
}
