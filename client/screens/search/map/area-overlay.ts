import type { Coordinates } from '@api/types.gen';
import { COUNTRY_CORNERS } from '@/components/map/camera';
import { createWaypointMarkers, listWaypointStops } from '@/components/map/stop-markers';
import { listWaypoints, type SearchArea } from '@/domain/search';
import { createCircleOutline } from '@/lib/great-circle';
import type { MapViewProps } from '@/platform/map-view';

type AreaOverlay = Pick<MapViewProps, 'markers' | 'areaOutline'>;

export function createAreaOverlay(area: SearchArea, corridorOutline?: Coordinates[]): AreaOverlay {
  switch (area.kind) {
    case 'route':
      return {
        markers: createWaypointMarkers(listWaypointStops(listWaypoints(area.route))),
        areaOutline: corridorOutline,
      };
    case 'town':
    case 'nearMe':
      return {
        markers: createWaypointMarkers([{ position: area.center, kind: 'origin' }]),
        areaOutline: createCircleOutline(area.center, area.radiusKm),
      };
    case 'country':
    case 'viewport':
      return { markers: [] };
  }
}

/** The positions that a camera must show for all of `area` to be visible. */
export function listAreaPositions(area: SearchArea): Coordinates[] {
  switch (area.kind) {
    case 'country':
      return COUNTRY_CORNERS;
    case 'route':
      return listWaypoints(area.route).flatMap((waypoint) =>
        createCircleOutline(waypoint, area.route.corridorKm),
      );
    default:
      return createCircleOutline(area.center, area.radiusKm);
  }
}
