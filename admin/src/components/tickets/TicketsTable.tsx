import { Inbox } from 'lucide-react';
import type { ReactNode } from 'react';

import { listAgentTicketsOptions } from '@api/@tanstack/react-query.gen';
import type { AgentTicketSummary, ListAgentTicketsData } from '@api/types.gen';
import { getTicketTitle } from '@/constants/tickets';
import { usePageQuery } from '@/hooks/usePageQuery';
import { type Column, RowLink } from '../table/DataTable';
import { PagedTable } from '../table/PagedTable';
import { UserLink } from '../users/UserLink';
import { TicketStatusBadge } from './TicketStatusBadge';

const COLUMNS: Column<AgentTicketSummary>[] = [
  {
    header: 'No.',
    className: 'w-0 pr-0 text-muted tabular-nums',
    renderCell: ({ number }) => `#${number}`,
  },
  {
    header: 'Ticket',
    className: 'w-1/2',
    renderCell: (ticket) => (
      <RowLink
        to={`/tickets/${ticket.id}`}
        title={getTicketTitle(ticket)}
        subtitle={describeLastMessage(ticket)}
      />
    ),
  },
  { header: 'User', renderCell: ({ user }) => <UserLink user={user} /> },
  {
    header: 'Agent',
    renderCell: ({ assignee }) => <UserLink user={assignee} fallback="Unassigned" />,
  },
  {
    header: 'Status',
    className: 'text-right',
    renderCell: (ticket) => <TicketStatusBadge ticket={ticket} />,
  },
];

interface TicketsTableProps {
  filters: ListAgentTicketsData['query'];
  hasPager?: boolean;
}

export function TicketsTable({ filters, hasPager }: TicketsTableProps): ReactNode {
  const query = usePageQuery((cursor) =>
    listAgentTicketsOptions({ query: { ...filters, cursor } }),
  );
  return (
    <PagedTable
      label="Tickets"
      query={query}
      columns={COLUMNS}
      getRowKey={(ticket) => ticket.id}
      hasPager={hasPager}
      emptyState={{
        icon: Inbox,
        tone: 'success',
        title: 'No tickets here',
        message: 'New questions and reports appear by themselves.',
      }}
    />
  );
}

function describeLastMessage({ lastMessageBody, parcel }: AgentTicketSummary): string {
  if (lastMessageBody === null) {
    return parcel?.title ?? 'No message';
  }
  return lastMessageBody || 'Photo';
}
