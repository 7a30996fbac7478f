import { CircleCheck, CircleOff, RotateCw } from 'lucide-react';
import type { ReactNode } from 'react';
import { Link } from 'react-router';

import { listRefusedOperationsOptions } from '@api/@tanstack/react-query.gen';
import { retryOperation, writeOffPayout } from '@api/sdk.gen';
import type {
  ListRefusedOperationsData,
  PayoutHold,
  RefusedOperation,
  RefusedOperationKind,
} from '@api/types.gen';
import { WITHHOLDING_LABELS } from '@/constants/payouts';
import { usePageQuery } from '@/hooks/usePageQuery';
import { formatCents, formatDateTime, formatIdentifier, formatUserName } from '@/lib/format';
import type { Column } from '../table/DataTable';
import { PagedTable } from '../table/PagedTable';
import { Amount } from '../ui/Amount';
import { Badge } from '../ui/Badge';
import { ReasonDialog } from '../ui/ReasonDialog';
import { UserLink } from '../users/UserLink';

const KIND_TEXTS: Record<RefusedOperationKind, { label: string; effect: string }> = {
  capture: { label: 'Capture', effect: 'is charged' },
  refund: { label: 'Refund', effect: 'is refunded' },
  payout: { label: 'Payout', effect: 'is paid' },
};

const COLUMNS: Column<RefusedOperation>[] = [
  {
    header: 'Operation',
    className: 'whitespace-nowrap',
    renderCell: ({ kind, createdAt }) => (
      <>
        <p className="font-semibold">{KIND_TEXTS[kind].label}</p>
        <p className="text-muted">{formatDateTime(createdAt)}</p>
      </>
    ),
  },
  {
    header: 'For',
    renderCell: ({ user, parcel }) => (
      <>
        <UserLink user={user} />
        {parcel && (
          <Link to={`/parcels/${parcel.id}`} className="text-link wrap-anywhere">
            {parcel.title}
          </Link>
        )}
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
    renderCell: (operation) => (
      <div className="flex flex-wrap items-center justify-end gap-2">
        {operation.payoutHold ? (
          <HoldText operation={operation} hold={operation.payoutHold} />
        ) : (
          <RetryAction operation={operation} />
        )}
        {operation.canWriteOff && <WriteOffAction operationId={operation.id} />}
      </div>
    ),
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

function RetryAction({ operation }: { operation: RefusedOperation }): ReactNode {
  const { id: operationId, kind, amountCents, user } = operation;
  const amount = kind === 'payout' ? 'their available balance' : formatCents(amountCents);
  return (
    <ReasonDialog
      label="Retry"
      icon={RotateCw}
      title={`Retry this ${kind}?`}
      consequence={`If the provider accepts, ${formatUserName(user)} ${KIND_TEXTS[kind].effect} ${amount}. If not, the ${kind} returns to this list.`}
      successMessage="Sent to the provider again"
      onConfirm={(body) => retryOperation({ path: { operationId }, body })}
    />
  );
}

function HoldText({
  operation,
  hold,
}: {
  operation: RefusedOperation;
  hold: PayoutHold;
}): ReactNode {
  const { accountUsableFrom } = operation;
  return (
    <div>
      <Badge tone="warning">{WITHHOLDING_LABELS[hold]}</Badge>
      {hold === 'account_changed' && accountUsableFrom && (
        <p className="mt-1 text-muted">On hold until {formatDateTime(accountUsableFrom)}</p>
      )}
    </div>
  );
}

function WriteOffAction({ operationId }: { operationId: string }): ReactNode {
  return (
    <ReasonDialog
      isDestructive
      label="Write off"
      icon={CircleOff}
      title="Write off this payout?"
      consequence="This user has deleted their account and cannot name another. Their whole balance goes to Hayon, and their payout account is erased. This cannot be undone."
      successMessage="Payout written off"
      onConfirm={(body) => writeOffPayout({ path: { operationId }, body })}
    />
  );
}
