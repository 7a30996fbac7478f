import { useQuery } from '@tanstack/react-query';
import { Truck } from 'lucide-react';
import type { ReactNode } from 'react';

import { getAgentDriverPositionOptions } from '@api/@tanstack/react-query.gen';
import { formatDateTime } from '@/lib/format';
import { RouteFact } from './RouteFact';

const STOP_LABELS = { pickup: 'pickup', drop: 'drop-off' };

/** Shows only while the driver is on the way to one of the parcel's stops. */
export function DriverArrival({ parcelId }: { parcelId: string }): ReactNode {
  const arrival = useQuery(getAgentDriverPositionOptions({ path: { parcelId } })).data?.arrival;
  if (!arrival) {
    return null;
  }
  const { stopName, approach, arrivalAt, updatedAt } = arrival;
  const source = approach
    ? `${approach.distanceKm} km away, at ${approach.position.latitude}, ${approach.position.longitude}`
    : 'Time given by the driver';
  return (
    <RouteFact
      icon={Truck}
      label={`On the way to the ${STOP_LABELS[stopName]}`}
      title={`Expected ${formatDateTime(arrivalAt)}`}
    >
      <p>
        {source} · as of {formatDateTime(updatedAt)}
      </p>
    </RouteFact>
  );
}
