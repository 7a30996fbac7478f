import type { ReactNode } from 'react';

import type { AgentParcel } from '@api/types.gen';
import { formatDate } from '@/lib/format';
import { formatAppointment } from '@/lib/format-schedule';
import { Badge } from '../ui/Badge';
import { Card } from '../ui/Card';
import { Detail, DetailList } from '../ui/DetailList';

export function ItemCard({ parcel }: { parcel: AgentParcel }): ReactNode {
  const { nextHandover } = parcel;
  return (
    <Card
      title={parcel.itemCount > 1 ? `${parcel.itemCount} items` : 'Item'}
      action={
        <div className="flex gap-1.5">
          {parcel.fragile && <Badge tone="warning">Fragile</Badge>}
          {parcel.urgent && <Badge tone="danger">Urgent</Badge>}
          <Badge tone="neutral">Size {parcel.sizeClass}</Badge>
        </div>
      }
    >
      {parcel.description && <p className="user-text">{parcel.description}</p>}
      <ul className="space-y-2">
        {parcel.items.map((item, index) => (
          <li key={index}>
            <p className="user-text font-semibold">
              {item.quantity} × {item.name}
            </p>
            <p className="text-muted">
              {item.lengthCm} × {item.widthCm} × {item.heightCm} cm · {item.weightKg} kg
              {item.quantity > 1 && ' each'}
            </p>
          </li>
        ))}
      </ul>
      <DetailList>
        <Detail label="Reference">{parcel.reference}</Detail>
        <Detail label="Total volume">{parcel.volumeM3.toFixed(2)} m³</Detail>
        <Detail label="Total weight">{parcel.weightKg} kg</Detail>
        <Detail label="Window">
          {formatDate(parcel.windowStart)} to {formatDate(parcel.windowEnd)}
        </Detail>
        {parcel.pickupDate && (
          <Detail label="Agreed pickup">
            {formatAppointment(parcel.pickupDate, parcel.pickupSlot)}
          </Detail>
        )}
        {parcel.deliveryDate && (
          <Detail label="Agreed delivery">
            {formatAppointment(parcel.deliveryDate, parcel.deliverySlot)}
          </Detail>
        )}
        {nextHandover && (
          <Detail label={`Wrong ${nextHandover.action} codes`}>
            {nextHandover.wrongEntryCount}
          </Detail>
        )}
      </DetailList>
    </Card>
  );
}
