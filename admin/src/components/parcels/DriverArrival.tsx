import { useQuery } from '@tanstack/react-query';
import { Truck } from 'lucide-react';
import type { ReactNode } from 'react';

import { getAgentDriverPositionOptions } from '@api/@tanstack/react-query.gen';
import { formatDateTime } from '@/lib/format';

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
    <div className="flex gap-3 md:col-span-2">
      <span className="grid size-11 shrink-0 place-items-center rounded-full bg-subtle">
        <Truck size={18} />
      </span>
      <div className="text-muted">
        <h3 className="text-xs font-semibold">On the way to the {STOP_LABELS[stopName]}</h3>
        <p className="font-semibold text-foreground">Expected {formatDateTime(arrivalAt)}</p>
        <p>
          {source} · as of {formatDateTime(updatedAt)}
        </p>
      </div>
    </div>
  );
}
