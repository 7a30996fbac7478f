import { useQueries } from '@tanstack/react-query';

import { getCorridorOptions } from '@api/@tanstack/react-query.gen';
import type { Coordinates } from '@api/types.gen';
import type { SearchArea } from '@/domain/search';
import { toWaypointsQuery } from '@/domain/search-query';

/** The outline of the corridor around a route's road, once it has loaded. Other areas have none. */
export function useCorridorOutline(area: SearchArea): Coordinates[] | undefined {
  const routes = area.kind === 'route' ? [area.route] : [];
  const [query] = useQueries({
    queries: routes.map((route) =>
      getCorridorOptions({ query: { ...toWaypointsQuery(route), corridorKm: route.corridorKm } }),
    ),
  });
  return query?.data?.outline;
}
