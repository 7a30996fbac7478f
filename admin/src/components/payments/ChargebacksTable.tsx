import { CircleCheck } from 'lucide-react';
import type { ReactNode } from 'react';

import { listChargebacksOptions } from '@api/@tanstack/react-query.gen';
import type { Chargeback } from '@api/types.gen';
import { usePageQuery } from '@/hooks/usePageQuery';
import { formatCents, formatDateTime, formatIdentifier } from '@/lib/format';
import { ParcelTitleLink } from '../parcels/ParcelTitleLink';
import type { Column } from '../table/DataTable';
import { PagedTable } from '../table/PagedTable';
import { Amount } from '../ui/Amount';
import { UserLink } from '../users/UserLink';
import { ChargebackActions } from './ChargebackActions';

const COLUMNS: Column<Chargeback>[] = [
  {
    header: 'Bank’s reason',
    renderCell: ({ reason, createdAt, providerRef }) => (
      <>
        <p className="font-semibold">{formatIdentifier(reason)}</p>
        <p className="text-muted">{formatDateTime(createdAt)}</p>
        <p className="max-w-80 text-xs/5 wrap-anywhere text-muted select-all">{providerRef}</p>
      </>
    ),
  },
  {
    header: 'Sender',
    renderCell: ({ sender, parcel }) => (
      <>
        <UserLink user={sender} />
        <ParcelTitleLink parcel={parcel} />
      </>
    ),
  },
  {
    header: 'Driver',
    renderCell: (chargeback) => (
      <>
        <UserLink user={chargeback.driver} />
        {!chargeback.decision && <p className="text-muted">{describeEarning(chargeback)}</p>}
      </>
    ),
  },
  {
    header: 'Charged back',
    className: 'text-right',
    renderCell: ({ amountCents }) => <Amount cents={amountCents} />,
  },
  {
    header: 'Decision',
    className: 'text-right',
    renderCell: (chargeback) => <ChargebackActions chargeback={chargeback} />,
  },
];

export function ChargebacksTable({ status }: { status: 'open' | 'resolved' }): ReactNode {
  const query = usePageQuery((cursor) => listChargebacksOptions({ query: { status, cursor } }));
  return (
    <PagedTable
      label="Chargebacks"
      query={query}
      columns={COLUMNS}
      getRowKey={(chargeback) => chargeback.id}
      emptyState={{
        icon: CircleCheck,
        tone: 'success',
        title: 'No chargebacks here',
        message: 'A payment appears here when its sender’s bank takes it back.',
      }}
    />
  );
}

function describeEarning({ unpaidCents, isParcelInProgress }: Chargeback): string {
  if (unpaidCents > 0) {
    return `${formatCents(unpaidCents)} on hold`;
  }
  return isParcelInProgress ? 'Delivery not finished' : 'Nothing left to hold';
}
