import type { ReactNode } from 'react';

import type { AgentUser, VehicleType } from '@api/types.gen';
import { formatDateTime } from '@/lib/format';
import { Amount } from '../ui/Amount';
import { Badge } from '../ui/Badge';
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
  const { payoutAccount } = user;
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
      <Card
        title="Wallet"
        action={payoutAccount?.isRefused && <Badge tone="danger">Payout refused</Badge>}
      >
        <DetailList>
          <Detail label="Balance">
            <Amount cents={user.walletBalanceCents} />
          </Detail>
          <Detail label="Payout account">
            {payoutAccount ? `Ending in ${payoutAccount.last4}` : 'Not set up'}
          </Detail>
          {payoutAccount && (
            <Detail label="Usable from">{formatDateTime(payoutAccount.usableFrom)}</Detail>
          )}
        </DetailList>
      </Card>
    </>
  );
}
