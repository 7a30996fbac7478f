import type { ReactNode } from 'react';

import type { AgentParcel } from '@api/types.gen';
import { formatDate } from '@/lib/format';
import { Badge } from '../ui/Badge';
import { Card } from '../ui/Card';
import { Detail, DetailList } from '../ui/DetailList';

export function ItemCard({ parcel }: { parcel: AgentParcel }): ReactNode {
  const { nextHandover } = parcel;
  return (
    <Card
      title="Item"
      action={
        <div className="flex gap-1.5">
          {parcel.fragile && <Badge tone="warning">Fragile</Badge>}
          {parcel.urgent && <Badge tone="danger">Urgent</Badge>}
          <Badge tone="neutral">Size {parcel.sizeClass}</Badge>
        </div>
      }
    >
      {parcel.description && <p className="user-text">{parcel.description}</p>}
      <DetailList>
        <Detail label="Dimensions">
          {parcel.lengthCm} × {parcel.widthCm} × {parcel.heightCm} cm
        </Detail>
        <Detail label="Weight">{parcel.weightKg} kg</Detail>
        <Detail label="Window">
          {formatDate(parcel.windowStart)} to {formatDate(parcel.windowEnd)}
        </Detail>
        {parcel.pickupDate && (
          <Detail label="Agreed pickup">{formatDate(parcel.pickupDate)}</Detail>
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
