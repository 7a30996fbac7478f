import { useQuery } from '@tanstack/react-query';
import { clsx } from 'clsx';
import {
  ChevronRight,
  Clock,
  CreditCard,
  Inbox,
  Landmark,
  type LucideIcon,
  ShieldAlert,
  TriangleAlert,
  Undo2,
} from 'lucide-react';
import type { ReactNode } from 'react';
import { Link } from 'react-router';

import { getOverviewOptions } from '@api/@tanstack/react-query.gen';
import type { Overview } from '@api/types.gen';
import { DisputesTable } from '@/components/disputes/DisputesTable';
import { PageHeader } from '@/components/layout/PageHeader';
import { TicketsTable } from '@/components/tickets/TicketsTable';
import { Card } from '@/components/ui/Card';
import { QueryView } from '@/components/ui/QueryView';
import { type Tone, TONE_CLASSES } from '@/constants/tones';

interface Queue {
  countName: keyof Overview;
  label: string;
  path: string;
  icon: LucideIcon;
  tone: Tone;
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

const OLDEST_OPEN_FILTERS = { status: 'open', order: 'oldest', limit: 5 } as const;
const GRID_CLASSES = 'grid gap-4 sm:grid-cols-2 md:grid-cols-3';

export function OverviewPage(): ReactNode {
  const query = useQuery(getOverviewOptions());
  return (
    <>
      <PageHeader title="Overview" description="What is waiting for the team." />
      <QueryView
        query={query}
        skeleton={
          <div className={GRID_CLASSES}>
            {QUEUES.map(({ countName }) => (
              <div key={countName} className="h-21.5 rounded-2xl border bg-card" />
            ))}
          </div>
        }
      >
        {(counts) => (
          <div className={GRID_CLASSES}>
            {QUEUES.map((queue) => (
              <QueueLink key={queue.countName} queue={queue} count={counts[queue.countName]} />
            ))}
          </div>
        )}
      </QueryView>
      <Card
        isFullBleed
        title="Oldest open tickets"
        action={
          <Link to="/tickets" className="text-link">
            All tickets
          </Link>
        }
      >
        <TicketsTable filters={OLDEST_OPEN_FILTERS} hasPager={false} />
      </Card>
      <Card
        isFullBleed
        title="Oldest open disputes"
        action={
          <Link to="/disputes" className="text-link">
            All disputes
          </Link>
        }
      >
        <DisputesTable filters={OLDEST_OPEN_FILTERS} hasPager={false} />
      </Card>
    </>
  );
}

function QueueLink({ queue, count }: { queue: Queue; count: number }): ReactNode {
  return (
    <Link
      to={queue.path}
      className="flex items-center gap-4 rounded-2xl border bg-card p-4 hover:border-primary"
    >
      <span
        className={clsx(
          'grid size-12 shrink-0 place-items-center rounded-xl',
          TONE_CLASSES[count > 0 ? queue.tone : 'neutral'],
        )}
      >
        <queue.icon size={22} />
      </span>
      <span className="grow">
        <span className="block text-2xl font-bold tabular-nums">{count}</span>
        <span className="block text-muted">{queue.label}</span>
      </span>
      <ChevronRight size={18} className="text-muted" />
    </Link>
  );
}
