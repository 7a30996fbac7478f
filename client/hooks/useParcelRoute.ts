import { useQueries } from '@tanstack/react-query';

import { getRouteOptions } from '@api/@tanstack/react-query.gen';
import type { Route, SearchResult } from '@api/types.gen';
import { toWaypointsQuery } from '@/domain/search-query';
import { roundPosition } from '@/lib/round-position';

/** The road between a parcel's two ends, once it has loaded. */
export function useParcelRoute(
  parcel: Pick<SearchResult, 'pickupPosition' | 'dropPosition'> | undefined,
): Route | undefined {
  // The positions go in a URL, which a proxy may log.
  const routes = parcel
    ? [
        {
          origin: roundPosition(parcel.pickupPosition),
          stops: [],
          destination: roundPosition(parcel.dropPosition),
        },
      ]
    : [];
  const [query] = useQueries({
    queries: routes.map((route) => getRouteOptions({ query: toWaypointsQuery(route) })),
  });
  return query?.data;
}
