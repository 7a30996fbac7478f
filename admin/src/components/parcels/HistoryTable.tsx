import type { ReactNode } from 'react';

import type { HistoryEvent } from '@api/types.gen';
import { formatCents, formatDateTime, formatIdentifier } from '@/lib/format';
import { type Column, DataTable } from '../table/DataTable';
import { ParcelBadges } from './ParcelBadges';

const COLUMNS: Column<HistoryEvent>[] = [
  {
    header: 'Server time',
    className: 'whitespace-nowrap',
    renderCell: ({ createdAt }) => formatDateTime(createdAt),
  },
  { header: 'Event', renderCell: ({ status }) => <ParcelBadges status={status} /> },
  {
    header: 'By',
    renderCell: (event) => (
      <>
        <p>{describeActor(event)}</p>
        <p className="user-text max-w-64 text-muted">
          {event.reasonCode ? formatIdentifier(event.reasonCode) : event.reason}
        </p>
      </>
    ),
  },
  {
    header: 'Driver’s phone time',
    className: 'whitespace-nowrap text-muted',
    renderCell: ({ deviceTime }) => deviceTime && formatDateTime(deviceTime),
  },
  { header: 'Amount', className: 'text-right whitespace-nowrap', renderCell: describeAmount },
];

export function HistoryTable({ events }: { events: HistoryEvent[] }): ReactNode {
  return (
    <DataTable
      label="History"
      columns={COLUMNS}
      rows={events}
      getRowKey={(event) => event.status}
    />
  );
}

function describeActor({ actorRole, actorName }: HistoryEvent): string {
  if (actorRole === 'system') {
    return 'Automatic';
  }
  const name = actorName ?? 'Deleted user';
  return actorRole === 'agent' ? `${name} (support)` : name;
}

function describeAmount({ status, amountCents }: HistoryEvent): string | null {
  if (amountCents === null) {
    return null;
  }
  return `${formatCents(amountCents)} ${status === 'disputed' ? 'claimed' : 'paid'}`;
}
