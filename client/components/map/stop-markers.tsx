import type { Coordinates } from '@api/types.gen';
import type { MapMarker } from '@/platform/map-view';
import {
  DotMarker,
  NUMBER_MARKER_SIZE,
  NumberMarker,
  POINT_MARKER_SIZE,
  RingMarker,
  VIA_MARKER_SIZE,
} from './MarkerViews';

const APPEARANCES_BY_KIND = {
  origin: { size: POINT_MARKER_SIZE, content: <RingMarker /> },
  via: { size: VIA_MARKER_SIZE, content: <RingMarker /> },
  destination: { size: POINT_MARKER_SIZE, content: <DotMarker /> },
};

export type MapStop =
  | { position: Coordinates; kind: keyof typeof APPEARANCES_BY_KIND }
  | { position: Coordinates; number: number };

/** An origin, the stops on the way and a destination. */
export function listWaypointStops(waypoints: Coordinates[]): MapStop[] {
  return waypoints.map((position, index) => {
    if (index === 0) {
      return { position, kind: 'origin' };
    }
    return { position, kind: index === waypoints.length - 1 ? 'destination' : 'via' };
  });
}

export function listEndStops(path: Coordinates[]): MapStop[] {
  return listWaypointStops([...path.slice(0, 1), ...path.slice(-1)]);
}

export function createStopMarkers(stops: MapStop[]): MapMarker[] {
  return stops.map((stop, index) => {
    const position = { latitude: stop.position.latitude, longitude: stop.position.longitude };
    return 'kind' in stop
      ? { id: `stop/${index}/${stop.kind}`, position, zIndex: 0, ...APPEARANCES_BY_KIND[stop.kind] }
      : {
          id: `stop/${index}/${stop.number}`,
          position,
          zIndex: 1,
          size: NUMBER_MARKER_SIZE,
          content: <NumberMarker number={stop.number} />,
        };
  });
}
