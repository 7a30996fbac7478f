import type { Coordinates } from '@api/types.gen';
import type { SearchArea } from '@/domain/search';
import type { MapMarker, MapViewProps } from '@/platform/map-view';
import { COUNTRY_CORNERS } from './camera';
import { POINT_MARKER_SIZE, RingMarker } from './MarkerViews';
import { createCircleOutline, createCorridorOutline, createGeodesicLine } from './shapes';

type AreaOverlay = Pick<MapViewProps, 'markers' | 'areaOutline' | 'routeLine'>;

/** A corridor is drawn only once the server has said how wide it effectively is. */
export function createAreaOverlay(
  area: SearchArea,
  effectiveCorridorKm?: number | null,
): AreaOverlay {
  switch (area.kind) {
    case 'route': {
      const { origin, destination } = area.route;
      return {
        markers: [createRingMarker('origin', origin), createRingMarker('destination', destination)],
        routeLine: createGeodesicLine(origin, destination),
        areaOutline: effectiveCorridorKm
          ? createCorridorOutline(origin, destination, effectiveCorridorKm)
          : undefined,
      };
    }
    case 'town':
    case 'nearMe':
      return {
        markers: [createRingMarker('center', area.center)],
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
      return createCorridorOutline(
        area.route.origin,
        area.route.destination,
        area.route.corridorKm,
      );
    default:
      return createCircleOutline(area.center, area.radiusKm);
  }
}

function createRingMarker(id: string, { latitude, longitude }: Coordinates): MapMarker {
  return {
    id,
    position: { latitude, longitude },
    size: POINT_MARKER_SIZE,
    zIndex: 0,
    content: <RingMarker />,
  };
}
