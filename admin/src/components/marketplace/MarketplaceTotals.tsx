import {
  CircleCheck,
  Clock,
  Coins,
  Lock,
  Package,
  RouteOff,
  TriangleAlert,
  Wallet,
} from 'lucide-react';
import type { ReactNode } from 'react';

import type { Marketplace } from '@api/types.gen';
import { formatCents, formatDate, formatNumber } from '@/lib/format';
import { Stat, type StatProps } from '../ui/Stat';
import { findMedianDelay } from './first-offers';

export const TOTALS_GRID_CLASSES = 'grid gap-4 sm:grid-cols-2 xl:grid-cols-4';

export function MarketplaceTotals({ marketplace }: { marketplace: Marketplace }): ReactNode {
  const { totals, firstOffers, noOfferCount } = marketplace;
  const endDate = formatDate(totals.endDate);
  return (
    <ul aria-label="Totals" className={TOTALS_GRID_CLASSES}>
      <Total
        icon={Package}
        tone="primary"
        label="Parcels published"
        value={formatNumber(totals.publishedCount)}
      />
      <Total
        icon={CircleCheck}
        tone="success"
        label="Parcels booked"
        value={formatNumber(totals.bookedCount)}
      />
      <Total
        icon={Clock}
        tone="progress"
        label="Median time to first offer"
        value={findMedianDelay(firstOffers)?.label ?? '–'}
      />
      <Total
        icon={RouteOff}
        tone="warning"
        label="No offer after 48 hours"
        value={formatNumber(noOfferCount)}
      />
      <Total
        icon={Coins}
        tone="success"
        label="Service and cover fees"
        value={formatCents(totals.feeCents)}
      />
      <Total
        icon={Lock}
        tone="primary"
        label={`In escrow on ${endDate}`}
        value={formatCents(totals.escrowCents)}
      />
      <Total
        icon={Wallet}
        tone="warning"
        label={`Owed to users on ${endDate}`}
        value={formatCents(totals.owedCents)}
      />
      <Total
        icon={TriangleAlert}
        tone="danger"
        label="Disputes opened"
        value={formatNumber(totals.disputeCount)}
      />
    </ul>
  );
}

function Total(statProps: StatProps): ReactNode {
  return (
    <li>
      <Stat {...statProps} />
    </li>
  );
}
