import { roundCoordinates } from '../../common/coordinates.js';
import { toParcelSummary } from '../parcels/parcels.views.js';
import { type Leg, roundLeg } from '../routing/network/link-cost.js';
import type { Route } from '../routing/routing.schemas.js';
import type { Match } from './ranking.js';
import type { ResultRow } from './result-rows.js';
import type { SearchResult, SearchResults } from './search.schemas.js';

interface ResultPage {
  results: Match<ResultRow>[];
  isTruncated: boolean;
}

export function toRouteResults(
  { results, isTruncated }: ResultPage,
  route: Route,
  corridorKm: number,
): SearchResults {
  return {
    items: results.map(({ entry, extraLeg }) => toSearchResult(entry, { detour: extraLeg })),
    nextCursor: null,
    isTruncated,
    effectiveCorridorKm: corridorKm,
    route: { ...route, ...roundLeg(route) },
  };
}

export function toNearbyResults({ results, isTruncated }: ResultPage): SearchResults {
  return {
    items: results.map(({ entry, extraLeg }) => toSearchResult(entry, { toPickup: extraLeg })),
    nextCursor: null,
    isTruncated,
    effectiveCorridorKm: null,
    route: null,
  };
}

function toSearchResult(
  row: ResultRow,
  { detour, toPickup }: { detour?: Leg; toPickup?: Leg },
): SearchResult {
  // Spreading the summary instead takes a millisecond for a full page.
  return Object.assign(toParcelSummary(row), {
    pickupPosition: roundCoordinates(row.pickup),
    dropPosition: roundCoordinates(row.drop),
    isReserved: row.isReserved,
    detourMinutes: detour?.durationMinutes ?? null,
    detourKm: detour?.distanceKm ?? null,
    pickupDistanceKm: toPickup?.distanceKm ?? null,
  });
}
