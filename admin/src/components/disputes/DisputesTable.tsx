import { Handshake } from 'lucide-react';
import type { ReactNode } from 'react';

import { listAgentDisputesOptions } from '@api/@tanstack/react-query.gen';
import type { AgentDisputeSummary, ListAgentDisputesData } from '@api/types.gen';
import { DISPUTE_REASON_LABELS } from '@/constants/disputes';
import { usePageQuery } from '@/hooks/usePageQuery';
import { ParcelLink } from '../parcels/ParcelLink';
import type { Column } from '../table/DataTable';
import { PagedTable } from '../table/PagedTable';
import { Amount } from '../ui/Amount';
import { UserLink } from '../users/UserLink';
import { DisputeStatusBadge } from './DisputeStatusBadge';

const COLUMNS: Column<AgentDisputeSummary>[] = [
  {
    header: 'Dispute',
    className: 'w-2/5',
    renderCell: ({ parcel, reason }) => (
      <ParcelLink
        parcel={parcel}
        to={`/disputes/${parcel.id}`}
        subtitle={DISPUTE_REASON_LABELS[reason]}
      />
    ),
  },
  { header: 'Sender', renderCell: ({ sender }) => <UserLink user={sender} /> },
  { header: 'Driver', renderCell: ({ driver }) => <UserLink user={driver} /> },
  {
    header: 'Claim',
    className: 'text-right',
    renderCell: ({ claimCents }) => (claimCents > 0 ? <Amount cents={claimCents} /> : 'None'),
  },
  {
    header: 'Status',
    className: 'text-right',
    renderCell: (dispute) => <DisputeStatusBadge dispute={dispute} />,
  },
];

interface DisputesTableProps {
  filters: ListAgentDisputesData['query'];
  hasPager?: boolean;
}

export function DisputesTable({ filters, hasPager }: DisputesTableProps): ReactNode {
  const query = usePageQuery((cursor) =>
    listAgentDisputesOptions({ query: { ...filters, cursor } }),
  );
  return (
    <PagedTable
      label="Disputes"
      query={query}
      columns={COLUMNS}
      getRowKey={(dispute) => dispute.parcelId}
      hasPager={hasPager}
      emptyState={{
        icon: Handshake,
        tone: 'success',
        title: 'No disputes here',
        message: 'A dispute starts when a sender reports a problem with a delivery.',
      }}
    />
  );
}
