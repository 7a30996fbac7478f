import { CircleCheck } from 'lucide-react';
import type { ReactNode } from 'react';

import { listRefusedOperationsOptions } from '@api/@tanstack/react-query.gen';
import type { ListRefusedOperationsData, RefusedOperation } from '@api/types.gen';
import { usePageQuery } from '@/hooks/usePageQuery';
import { formatDateTime, formatIdentifier } from '@/lib/format';
import { ParcelTitleLink } from '../parcels/ParcelTitleLink';
import type { Column } from '../table/DataTable';
import { PagedTable } from '../table/PagedTable';
import { Amount } from '../ui/Amount';
import { UserLink } from '../users/UserLink';
import { RefusedOperationActions } from './RefusedOperationActions';

const COLUMNS: Column<RefusedOperation>[] = [
  {
    header: 'Operation',
    className: 'whitespace-nowrap',
    renderCell: ({ kind, createdAt }) => (
      <>
        <p className="font-semibold">{formatIdentifier(kind)}</p>
        <p className="text-muted">{formatDateTime(createdAt)}</p>
      </>
    ),
  },
  {
    header: 'For',
    renderCell: ({ user, parcel }) => (
      <>
        <UserLink user={user} />
        {parcel && <ParcelTitleLink parcel={parcel} />}
      </>
    ),
  },
  {
    header: 'Provider’s reason',
    renderCell: ({ failureReason }) =>
      failureReason ? formatIdentifier(failureReason) : 'None given',
  },
  {
    header: 'Amount',
    className: 'text-right',
    renderCell: ({ amountCents }) => <Amount cents={amountCents} />,
  },
  {
    header: 'Action',
    className: 'text-right',
    renderCell: (operation) => <RefusedOperationActions operation={operation} />,
  },
];

export function RefusedOperationsTable({
  filters,
}: {
  filters: ListRefusedOperationsData['query'];
}): ReactNode {
  const query = usePageQuery((cursor) =>
    listRefusedOperationsOptions({ query: { ...filters, cursor } }),
  );
  return (
    <PagedTable
      label="Refused payments"
      query={query}
      columns={COLUMNS}
      getRowKey={(operation) => operation.id}
      emptyState={{
        icon: CircleCheck,
        tone: 'success',
        title: 'Nothing to retry',
        message: 'Captures, refunds and payouts appear here when the provider refuses them.',
      }}
    />
  );
}
