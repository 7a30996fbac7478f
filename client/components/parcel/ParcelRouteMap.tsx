import type { ReactNode } from 'react';

import type { Coordinates, ParcelDetail } from '@api/types.gen';
import { useFormatters } from '@/hooks/useFormatters';
import { useParcelRoute } from '@/hooks/useParcelRoute';
import { formatDuration } from '@/lib/formatters';
import { RouteMap } from '../map/RouteMap';
import { listWaypointStops } from '../map/stop-markers';

interface ParcelRouteMapProps {
  parcel: Pick<ParcelDetail, 'pickupPosition' | 'dropPosition' | 'distanceKm' | 'durationMinutes'>;
  contextPath?: Coordinates[];
}

/** A parcel's road, with its distance and driving time. */
export function ParcelRouteMap({ parcel, contextPath }: ParcelRouteMapProps): ReactNode {
  const { formatQuantity } = useFormatters();
  const route = useParcelRoute(parcel);
  const distance = formatQuantity(Math.max(1, parcel.distanceKm), 'km');
  return (
    <RouteMap
      height={148}
      path={route?.path ?? []}
      stops={listWaypointStops([parcel.pickupPosition, parcel.dropPosition])}
      contextPath={contextPath}
      caption={`${distance} · ${formatDuration(parcel.durationMinutes)}`}
    />
  );
}
