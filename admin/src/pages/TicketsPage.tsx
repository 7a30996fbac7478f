import type { ReactNode } from 'react';

import { PageHeader } from '@/components/layout/PageHeader';
import { FilterBar, SearchFilter, SegmentedFilter, SelectFilter } from '@/components/table/Filters';
import { TicketsTable } from '@/components/tickets/TicketsTable';
import { Card } from '@/components/ui/Card';
import { TICKET_KIND_LABELS, TICKET_TOPIC_LABELS } from '@/constants/tickets';
import { ORDER_FILTER, useUrlFilters } from '@/hooks/useUrlFilters';

const STATUS_FILTER = {
  name: 'status',
  label: 'Status',
  options: { answered: 'Answered', closed: 'Closed', all: 'All' },
};
const ASSIGNEE_FILTER = {
  name: 'assignee',
  label: 'Agent',
  options: { me: 'Assigned to me', none: 'Unassigned' },
};
const TOPIC_FILTER = { name: 'topic', label: 'Topic', options: TICKET_TOPIC_LABELS };
const KIND_FILTER = { name: 'kind', label: 'Type', options: TICKET_KIND_LABELS };

export function TicketsPage(): ReactNode {
  const { searchText, getFilter } = useUrlFilters();
  const status = getFilter(STATUS_FILTER) ?? 'open';
  return (
    <>
      <PageHeader
        title="Tickets"
        description="Questions, calls for help and reports from users."
        actions={<SegmentedFilter filter={STATUS_FILTER} defaultLabel="Open" />}
      />
      <Card isFullBleed>
        <FilterBar>
          <SearchFilter placeholder="Number, name, parcel or message" />
          <SelectFilter filter={KIND_FILTER} defaultLabel="Any type" />
          <SelectFilter filter={TOPIC_FILTER} defaultLabel="Any topic" />
          <SelectFilter filter={ASSIGNEE_FILTER} defaultLabel="Any agent" />
          <SelectFilter filter={ORDER_FILTER} defaultLabel="Oldest first" />
        </FilterBar>
        <TicketsTable
          filters={{
            q: searchText,
            status: status === 'all' ? undefined : status,
            kind: getFilter(KIND_FILTER),
            topic: getFilter(TOPIC_FILTER),
            assignee: getFilter(ASSIGNEE_FILTER),
            order: getFilter(ORDER_FILTER),
          }}
        />
      </Card>
    </>
  );
}
