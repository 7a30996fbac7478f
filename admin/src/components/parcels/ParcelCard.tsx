import type { ReactNode } from 'react';

import type { ParcelSummary } from '@api/types.gen';
import { Card } from '../ui/Card';
import { ParcelBadges } from './ParcelBadges';
import { ParcelLink } from './ParcelLink';

export function ParcelCard({
  parcel,
  children,
}: {
  parcel: ParcelSummary;
  children?: ReactNode;
}): ReactNode {
  return (
    <Card title="Parcel" action={<ParcelBadges status={parcel.status} />}>
      <div className="relative -m-2 rounded-xl p-2 hover:bg-page">
        <ParcelLink parcel={parcel} />
      </div>
      {children}
    </Card>
  );
}
