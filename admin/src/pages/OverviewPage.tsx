import type { ReactNode } from 'react';
import { Link } from 'react-router';

import { DisputesTable } from '@/components/disputes/DisputesTable';
import { PageHeader } from '@/components/layout/PageHeader';
import { QueueLinks } from '@/components/overview/QueueLinks';
import { TicketsTable } from '@/components/tickets/TicketsTable';
import { Card } from '@/components/ui/Card';

const OLDEST_OPEN_FILTERS = { status: 'open', order: 'oldest', limit: 5 } as const;

export function OverviewPage(): ReactNode {
  return (
    <>
      <PageHeader title="Overview" description="What is waiting for the team." />
      <QueueLinks />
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
