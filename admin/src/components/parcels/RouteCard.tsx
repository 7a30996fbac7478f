import { Flag, type LucideIcon, MapPin } from 'lucide-react';
import type { ReactNode } from 'react';

import type { AgentParcel, PrivateStop } from '@api/types.gen';
import { formatPhone } from '@shared/format-phone';
import { Card } from '../ui/Card';
import { DriverArrival } from './DriverArrival';
import { RouteFact } from './RouteFact';

const WEEKDAY_NAMES = ['Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat', 'Sun'];

export function RouteCard({ parcel }: { parcel: AgentParcel }): ReactNode {
  return (
    <Card title="Route" action={<span className="text-muted">{parcel.distanceKm} km</span>}>
      <div className="grid gap-x-12 gap-y-4 md:grid-cols-2">
        <Stop label="Pickup" icon={MapPin} stop={parcel.pickup} />
        <Stop label="Drop-off" icon={Flag} stop={parcel.drop} />
        <DriverArrival parcelId={parcel.id} />
      </div>
    </Card>
  );
}

function Stop({
  label,
  icon,
  stop,
}: {
  label: string;
  icon: LucideIcon;
  stop: PrivateStop;
}): ReactNode {
  const town = [stop.postcode, stop.townName].filter(Boolean).join(' ');
  const contact = [stop.contactName, formatPhone(stop.contactPhone ?? '')]
    .filter(Boolean)
    .join(', ');
  return (
    <RouteFact icon={icon} label={label} title={`${stop.addressLine}, ${town}`}>
      <p>{describeAccess(stop)}</p>
      {stop.hours.length > 0 && <p>Hours: {describeHours(stop)}</p>}
      {contact && <p>Contact: {contact}</p>}
      {stop.instructions && <p>“{stop.instructions}”</p>}
    </RouteFact>
  );
}

function describeHours({ hours }: PrivateStop): string {
  return hours
    .map(({ weekday, slots }) => `${WEEKDAY_NAMES[weekday - 1]} ${slots.join(', ')}`)
    .join(' · ');
}

function describeAccess({ floor, hasLift, hasCarryingHelp }: PrivateStop): string {
  const floorText =
    floor === 0 ? 'Ground floor' : `Floor ${floor}, ${hasLift ? 'lift' : 'no lift'}`;
  return `${floorText} · ${hasCarryingHelp ? 'help to carry' : 'no help to carry'}`;
}
