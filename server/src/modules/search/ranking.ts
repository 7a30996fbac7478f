import type { SearchEntry } from '../../database/search-entry.js';
import type { Leg } from '../routing/network/link-cost.js';
import type { SearchSort } from './search.schemas.js';

export const MAX_RESULT_COUNT = 200;

type RankedEntry = Pick<SearchEntry, 'sequence' | 'suggestedPriceCents'>;

export interface Match<Entry = RankedEntry> {
  entry: Entry;
  /** The detour in a route search, and the drive to the pickup in a radius search. Rounded. */
  extraLeg: Leg;
}

/** Returns the best `MAX_RESULT_COUNT` of `matches`. `costField` is what a driver wants least of. */
export function rankMatches<Entry extends RankedEntry>(
  matches: Match<Entry>[],
  sort: SearchSort,
  costField: keyof Leg,
): Match<Entry>[] {
  const getSortKey = ({ entry, extraLeg }: Match): number =>
    sort === 'price' ? -entry.suggestedPriceCents : extraLeg[costField];
  return selectLowest(matches, getSortKey)
    .sort(
      (first, second) =>
        getSortKey(first) - getSortKey(second) ||
        first.extraLeg[costField] - second.extraLeg[costField] ||
        first.extraLeg.distanceKm - second.extraLeg.distanceKm ||
        second.entry.sequence - first.entry.sequence,
    )
    .slice(0, MAX_RESULT_COUNT);
}

/** Keeps the entries that a sort by price can list, so that the others need no detour. */
export function selectBestPaid<Entry extends RankedEntry>(entries: Entry[]): Entry[] {
  return selectLowest(entries, (entry) => -entry.suggestedPriceCents);
}

/** Keeps the `MAX_RESULT_COUNT` lowest and their ties. A typed array sorts much faster than objects. */
function selectLowest<Item>(items: Item[], getKey: (item: Item) => number): Item[] {
  const maxKey = new Float64Array(items.map(getKey)).sort()[MAX_RESULT_COUNT - 1] ?? Infinity;
  return items.filter((item) => getKey(item) <= maxKey);
}
