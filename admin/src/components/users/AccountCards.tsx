import type { ReactNode } from 'react';

import type { AgentUser, VehicleType } from '@api/types.gen';
import { WalletCard } from '../payments/WalletCard';
import { Card } from '../ui/Card';
import { Detail, DetailList } from '../ui/DetailList';
import { ContactDetails } from './ContactDetails';
import { UserSummary } from './UserSummary';

const VEHICLE_LABELS: Record<VehicleType, string> = {
  car: 'Car',
  estate: 'Estate',
  small_van: 'Small van',
  large_van: 'Large van',
};

export function AccountCards({ user }: { user: AgentUser }): ReactNode {
  return (
    <>
      <Card title="Profile">
        <UserSummary user={user} />
        <DetailList>
          <ContactDetails user={user} />
          {user.companyId && <Detail label="Company ID">{user.companyId}</Detail>}
          {user.vehicle && <Detail label="Vehicle">{VEHICLE_LABELS[user.vehicle.type]}</Detail>}
          <Detail label="Reviews">{user.ratingCount}</Detail>
        </DetailList>
      </Card>
      <WalletCard user={user} />
    </>
  );
}
