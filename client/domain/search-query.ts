import type { QueryKey } from '@tanstack/react-query';

import {
  searchParcelsAlongRouteQueryKey,
  searchParcelsNearbyQueryKey,
} from '@api/@tanstack/react-query.gen';
import { searchParcelsAlongRoute, searchParcelsNearby } from '@api/sdk.gen';
import type { Coordinates, GetRouteData, SearchResults } from '@api/types.gen';
import { canSortByDistance, MAX_RADIUS_KM, type Search } from './search';

/** Contains mainland France and Corsica. */
const COUNTRY_CIRCLE = { center: { latitude: 46.5, longitude: 3 }, radiusKm: MAX_RADIUS_KM };

interface SearchQueryOptions {
  queryKey: QueryKey;
  queryFn: (context: { signal: AbortSignal }) => Promise<SearchResults>;
}

export function toWaypointsQuery({
  origin,
  stops,
  destination,
}: {
  origin: Coordinates;
  stops: Coordinates[];
  destination: Coordinates;
}): GetRouteData['query'] {
  return {
    originLatitude: origin.latitude,
    originLongitude: origin.longitude,
    destinationLatitude: destination.latitude,
    destinationLongitude: destination.longitude,
    stops: stops.length > 0 ? stops.map((stop) => `${stop.latitude},${stop.longitude}`) : undefined,
  };
}

/** Chooses the route or the radius operation, which return the same shape. */
export function createSearchQueryOptions(search: Search): SearchQueryOptions {
  const { area } = search;
  const filters = {
    sizeClasses: search.sizeClasses.length > 0 ? search.sizeClasses : undefined,
    date: search.date ?? undefined,
    fitsVehicle: search.fitsVehicle || undefined,
    sort: canSortByDistance(area) ? search.sort : 'price',
  };

  if (area.kind === 'route') {
    const { corridorKm, weekdays } = area.route;
    const query = {
      ...filters,
      ...toWaypointsQuery(area.route),
      corridorKm,
      weekdays: weekdays.length > 0 ? weekdays : undefined,
    };
    return {
      queryKey: searchParcelsAlongRouteQueryKey({ query }),
      queryFn: async ({ signal }) => (await searchParcelsAlongRoute({ query, signal })).data,
    };
  }

  const { center, radiusKm } = area.kind === 'country' ? COUNTRY_CIRCLE : area;
  const query = { ...filters, latitude: center.latitude, longitude: center.longitude, radiusKm };
  return {
    queryKey: searchParcelsNearbyQueryKey({ query }),
    queryFn: async ({ signal }) => (await searchParcelsNearby({ query, signal })).data,
  };
}
