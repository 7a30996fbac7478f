import { useQuery } from '@tanstack/react-query';
import {
  ChevronRight,
  Clock,
  CreditCard,
  Inbox,
  Landmark,
  ShieldAlert,
  TriangleAlert,
  Undo2,
} from 'lucide-react';
import type { ReactNode } from 'react';
import { Link } from 'react-router';

import { getOverviewOptions } from '@api/@tanstack/react-query.gen';
import type { Overview } from '@api/types.gen';
import { formatNumber } from '@/lib/format';
import { QueryView } from '../ui/QueryView';
import { Stat, type StatProps } from '../ui/Stat';

interface Queue extends Pick<StatProps, 'label' | 'icon' | 'tone'> {
  countName: keyof Overview;
  path: string;
}

const QUEUES: Queue[] = [
  {
    countName: 'openTicketCount',
    label: 'Open tickets',
    path: '/tickets',
    icon: Inbox,
    tone: 'primary',
  },
  {
    countName: 'openDisputeCount',
    label: 'Open disputes',
    path: '/disputes',
    icon: TriangleAlert,
    tone: 'warning',
  },
  {
    countName: 'overdueDeliveryCount',
    label: 'Overdue deliveries',
    path: '/parcels?status=overdue',
    icon: Clock,
    tone: 'progress',
  },
  {
    countName: 'refusedCaptureCount',
    label: 'Refused captures',
    path: '/payments?kind=capture',
    icon: CreditCard,
    tone: 'danger',
  },
  {
    countName: 'refusedRefundCount',
    label: 'Refused refunds',
    path: '/payments?kind=refund',
    icon: Undo2,
    tone: 'danger',
  },
  {
    countName: 'refusedPayoutCount',
    label: 'Refused payouts',
    path: '/payments?kind=payout',
    icon: Landmark,
    tone: 'danger',
  },
  {
    countName: 'openChargebackCount',
    label: 'Open chargebacks',
    path: '/payments?tab=chargebacks',
    icon: ShieldAlert,
    tone: 'danger',
  },
];

/** A wide screen has the first three queues in one row, and the four about payments in another. */
const GRID_CLASSES =
  'grid gap-4 sm:grid-cols-2 xl:grid-cols-12 xl:*:col-span-3 xl:*:nth-[-n+3]:col-span-4';

/** How much work waits in each queue. */
export function QueueLinks(): ReactNode {
  const query = useQuery(getOverviewOptions());
  return (
    <QueryView
      query={query}
      skeleton={
        <div className={GRID_CLASSES}>
          {QUEUES.map(({ countName }) => (
            <div key={countName} className="h-20.5 rounded-2xl border bg-card" />
          ))}
        </div>
      }
    >
      {(counts) => (
        <div className={GRID_CLASSES}>
          {QUEUES.map(({ countName, path, tone, ...statProps }) => (
            <Link key={countName} to={path} className="rounded-2xl hover:*:border-primary">
              <Stat
                {...statProps}
                tone={counts[countName] > 0 ? tone : 'neutral'}
                value={formatNumber(counts[countName])}
              >
                <ChevronRight size={18} className="text-muted" />
              </Stat>
            </Link>
          ))}
        </div>
      )}
    </QueryView>
  );
}
