import type { Coordinates } from '@api/types.gen';
import type { MapMarker } from '@/platform/map-view';
import {
  DotMarker,
  measureNumberMarker,
  NumberMarker,
  POINT_MARKER_SIZE,
  RingMarker,
  VIA_MARKER_SIZE,
} from './MarkerViews';
import { groupStops, type NumberedStop } from './stop-groups';

const APPEARANCES_BY_KIND = {
  origin: { size: POINT_MARKER_SIZE, content: <RingMarker /> },
  via: { size: VIA_MARKER_SIZE, content: <RingMarker /> },
  destination: { size: POINT_MARKER_SIZE, content: <DotMarker /> },
};

interface WaypointStop {
  position: Coordinates;
  kind: keyof typeof APPEARANCES_BY_KIND;
}

export type MapStop = WaypointStop | NumberedStop;

/** An origin, the stops on the way and a destination. */
export function listWaypointStops(waypoints: Coordinates[]): WaypointStop[] {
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

export function createWaypointMarkers(stops: WaypointStop[]): MapMarker[] {
  return stops.map(({ position: { latitude, longitude }, kind }, index) => ({
    id: `stop/${index}/${kind}`,
    position: { latitude, longitude },
    zIndex: 0,
    ...APPEARANCES_BY_KIND[kind],
  }));
}

export function createStopMarkers(stops: MapStop[], zoom: number): MapMarker[] {
  const numberedStops = stops.filter((stop) => 'number' in stop);
  const numberMarkers = groupStops(numberedStops, zoom).map(({ position, label }) => ({
    id: `stop/${label}`,
    position,
    zIndex: 1,
    size: measureNumberMarker(label),
    content: <NumberMarker label={label} />,
  }));
  return [...createWaypointMarkers(stops.filter((stop) => 'kind' in stop)), ...numberMarkers];
}
