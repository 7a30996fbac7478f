import { List } from 'lucide-react';
import type { ReactNode } from 'react';
import { Link } from 'react-router';

import { listAuditEntriesOptions } from '@api/@tanstack/react-query.gen';
import type { AuditAction, AuditEntry, ListAuditEntriesData } from '@api/types.gen';
import { usePageQuery } from '@/hooks/usePageQuery';
import { formatCents, formatDateTime, formatIdentifier } from '@/lib/format';
import { ParcelTitleLink } from '../parcels/ParcelTitleLink';
import type { Column } from '../table/DataTable';
import { PagedTable } from '../table/PagedTable';
import { UserLink } from '../users/UserLink';

export const AUDIT_ACTION_LABELS: Record<AuditAction, string> = {
  assign_ticket: 'Took a ticket',
  answer_ticket: 'Answered a ticket',
  close_ticket: 'Closed a ticket',
  start_ticket: 'Wrote to a user',
  read_chat: 'Read a chat',
  open_dispute: 'Opened a dispute',
  settle_dispute: 'Settled a dispute',
  cancel_parcel: 'Cancelled a parcel',
  complete_handover: 'Marked a handover done',
  unlock_code: 'Unlocked a code',
  retry_operation: 'Retried a payment',
  write_off_payout: 'Wrote off a payout',
  release_payouts: 'Released payouts',
  remove_payout_account: 'Removed a payout account',
  resolve_chargeback: 'Decided on a chargeback',
  suspend_user: 'Suspended an account',
  reinstate_user: 'Reinstated an account',
  export_earnings: 'Downloaded drivers’ earnings',
  grant_agent: 'Granted the agent role',
  revoke_agent: 'Revoked the agent role',
  enrol_second_factor: 'Set up an authenticator app',
  reset_second_factor: 'Reset an authenticator app',
};

const COLUMNS: Column<AuditEntry>[] = [
  {
    header: 'When',
    className: 'whitespace-nowrap',
    renderCell: ({ createdAt }) => formatDateTime(createdAt),
  },
  { header: 'Agent', renderCell: ({ agent }) => <UserLink user={agent} fallback="Operator" /> },
  {
    header: 'Action and reason',
    className: 'w-1/2 min-w-64',
    renderCell: ({ action, reason, details }) => (
      <>
        <p className="font-semibold">{AUDIT_ACTION_LABELS[action]}</p>
        <p className="user-text">{reason}</p>
        <p className="text-xs/5 text-muted">
          {Object.entries(details).map(describeDetail).join(' · ')}
        </p>
      </>
    ),
  },
  {
    header: 'About',
    className: 'min-w-36',
    renderCell: ({ user, parcel, ticket }) => (
      <div className="flex flex-col items-start gap-1">
        {ticket && (
          <Link to={`/tickets/${ticket.id}`} className="text-link">
            Ticket #{ticket.number}
          </Link>
        )}
        {parcel && <ParcelTitleLink parcel={parcel} />}
        <UserLink user={user} />
      </div>
    ),
  },
];

export function AuditTable({ filters }: { filters: ListAuditEntriesData['query'] }): ReactNode {
  const query = usePageQuery((cursor) =>
    listAuditEntriesOptions({ query: { ...filters, cursor } }),
  );
  return (
    <PagedTable
      label="Audit log"
      query={query}
      columns={COLUMNS}
      getRowKey={(entry) => entry.id}
      emptyState={{
        icon: List,
        title: 'No agent actions here',
        message: 'Whatever an agent does is recorded, with the reason.',
      }}
    />
  );
}

function describeDetail([name, value]: [string, string | number]): string {
  const valueText = name.endsWith('Cents') ? formatCents(Number(value)) : value;
  return `${formatIdentifier(name.replace(/Cents$/, ''))}: ${valueText}`;
}
