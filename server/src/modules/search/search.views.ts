import { buffer } from '@turf/buffer';

import { type Coordinates, roundCoordinates } from '../../common/coordinates.js';
import { toParcelSummary } from '../parcels/parcels.views.js';
import { type Leg, roundLeg } from '../routing/network/link-cost.js';
import type { Route } from '../routing/routing.schemas.js';
import type { ResultRow } from './search.repository.js';
import type { SearchResult, SearchResults } from './search.schemas.js';

export interface ResultPage {
  results: { row: ResultRow; extraLeg: Leg }[];
  isTruncated: boolean;
}

export function toRouteResults(
  { results, isTruncated }: ResultPage,
  route: Route,
  corridorKm: number,
): SearchResults {
  return {
    items: results.map(({ row, extraLeg }) => toSearchResult(row, { detour: extraLeg })),
    nextCursor: null,
    isTruncated,
    effectiveCorridorKm: corridorKm,
    route: { ...route, ...roundLeg(route) },
    corridorOutline: createOutline(route.path, corridorKm),
  };
}

export function toNearbyResults({ results, isTruncated }: ResultPage): SearchResults {
  return {
    items: results.map(({ row, extraLeg }) => toSearchResult(row, { toPickup: extraLeg })),
    nextCursor: null,
    isTruncated,
    effectiveCorridorKm: null,
    route: null,
    corridorOutline: null,
  };
}

function toSearchResult(
  row: ResultRow,
  { detour, toPickup }: { detour?: Leg; toPickup?: Leg },
): SearchResult {
  return {
    ...toParcelSummary(row),
    pickupPosition: roundCoordinates(row.pickup),
    dropPosition: roundCoordinates(row.drop),
    isReserved: row.isReserved,
    detourMinutes: detour?.durationMinutes ?? null,
    detourKm: detour?.distanceKm ?? null,
    pickupDistanceKm: toPickup?.distanceKm ?? null,
  };
}

/** The outer ring of the positions within `corridorKm` of `path`, to about 100 m. */
function createOutline(path: Coordinates[], corridorKm: number): Coordinates[] {
  const coordinates = path.map(({ latitude, longitude }) => [longitude, latitude]);
  const geometry = buffer({ type: 'LineString', coordinates }, corridorKm)?.geometry;
  const [outerRing = []] = geometry?.type === 'Polygon' ? geometry.coordinates : [];
  return outerRing.map(([longitude = 0, latitude = 0]) => ({
    latitude: Math.round(latitude * 1000) / 1000,
    longitude: Math.round(longitude * 1000) / 1000,
  }));
}
