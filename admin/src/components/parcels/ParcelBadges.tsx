import type { ReactNode } from 'react';

import type { ParcelStatus } from '@api/types.gen';
import { PARCEL_STATUS_LABELS, PARCEL_STATUS_TONES } from '@/constants/parcels';
import { Badge } from '../ui/Badge';

export function ParcelBadges({
  status,
  isOverdue = false,
}: {
  status: ParcelStatus;
  isOverdue?: boolean;
}): ReactNode {
  return (
    <div className="flex gap-1.5">
      <Badge tone={PARCEL_STATUS_TONES[status]}>{PARCEL_STATUS_LABELS[status]}</Badge>
      {isOverdue && <Badge tone="danger">Overdue</Badge>}
    </div>
  );
}
