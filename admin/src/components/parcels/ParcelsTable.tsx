import { Package } from 'lucide-react';
import type { ReactNode } from 'react';

import { listAgentParcelsOptions } from '@api/@tanstack/react-query.gen';
import type { AgentParcelSummary, CalendarDate, ListAgentParcelsData } from '@api/types.gen';
import { usePageQuery } from '@/hooks/usePageQuery';
import { formatDate } from '@/lib/format';
import type { Column } from '../table/DataTable';
import { PagedTable } from '../table/PagedTable';
import { Amount } from '../ui/Amount';
import { UserLink } from '../users/UserLink';
import { ParcelBadges } from './ParcelBadges';
import { ParcelLink } from './ParcelLink';

const COLUMNS: Column<AgentParcelSummary>[] = [
  { header: 'Parcel', className: 'w-2/5', renderCell: (parcel) => <ParcelLink parcel={parcel} /> },
  {
    header: 'Status',
    renderCell: ({ status, isOverdue }) => <ParcelBadges status={status} isOverdue={isOverdue} />,
  },
  { header: 'Sender', renderCell: ({ sender }) => <UserLink user={sender} /> },
  { header: 'Driver', renderCell: ({ driver }) => <UserLink user={driver} fallback="None" /> },
  {
    header: 'Due by',
    className: 'whitespace-nowrap',
    renderCell: (parcel) => formatDate(getDueDate(parcel)),
  },
  {
    header: 'Price',
    className: 'text-right',
    renderCell: (parcel) => (
      <Amount cents={parcel.agreedPriceCents ?? parcel.suggestedPriceCents} />
    ),
  },
];

export function ParcelsTable({ filters }: { filters: ListAgentParcelsData['query'] }): ReactNode {
  const query = usePageQuery((cursor) =>
    listAgentParcelsOptions({ query: { ...filters, cursor } }),
  );
  return (
    <PagedTable
      label="Parcels"
      query={query}
      columns={COLUMNS}
      getRowKey={(parcel) => parcel.id}
      emptyState={{
        icon: Package,
        title: 'No parcels here',
        message: 'Published parcels appear here, but never drafts.',
      }}
    />
  );
}

/** The agreed day of the next handover, from which the server computes `isOverdue`. */
function getDueDate(parcel: AgentParcelSummary): CalendarDate {
  return (parcel.status === 'booked' ? parcel.pickupDate : parcel.deliveryDate) ?? parcel.windowEnd;
}
