import { useQuery } from '@tanstack/react-query';

import { getRouteOptions } from '@api/@tanstack/react-query.gen';
import type { Route, SearchResult } from '@api/types.gen';
import { toWaypointsQuery } from '@/domain/search-query';

/** Only fills the key of the disabled query. */
const NO_POSITION = { latitude: 0, longitude: 0 };

/** The road between a parcel's public positions, once it has loaded. */
export function useParcelRoute(
  parcel: Pick<SearchResult, 'pickupPosition' | 'dropPosition'> | undefined,
): Route | undefined {
  const query = toWaypointsQuery({
    origin: parcel?.pickupPosition ?? NO_POSITION,
    stops: [],
    destination: parcel?.dropPosition ?? NO_POSITION,
  });
  return useQuery({ ...getRouteOptions({ query }), enabled: parcel !== undefined }).data;
}
