import { CircleOff, RotateCw } from 'lucide-react';
import type { ReactNode } from 'react';

import { retryOperation, writeOffPayout } from '@api/sdk.gen';
import type { RefusedOperation, RefusedOperationKind } from '@api/types.gen';
import { WITHHOLDING_LABELS } from '@/constants/payouts';
import { formatCents, formatDateTime, formatUserName } from '@/lib/format';
import { Badge } from '../ui/Badge';
import { ReasonDialog } from '../ui/ReasonDialog';

const EFFECT_TEXTS: Record<RefusedOperationKind, string> = {
  capture: 'is charged',
  refund: 'is refunded',
  payout: 'is paid',
};

export function RefusedOperationActions({ operation }: { operation: RefusedOperation }): ReactNode {
  const { kind, amountCents, user, payoutHold, accountUsableFrom } = operation;
  const path = { operationId: operation.id };
  const amount = kind === 'payout' ? 'their available balance' : formatCents(amountCents);
  return (
    <div className="flex flex-wrap items-center justify-end gap-2">
      {payoutHold ? (
        <div>
          <Badge tone="warning">{WITHHOLDING_LABELS[payoutHold]}</Badge>
          {payoutHold === 'account_changed' && accountUsableFrom && (
            <p className="mt-1 text-muted">On hold until {formatDateTime(accountUsableFrom)}</p>
          )}
        </div>
      ) : (
        <ReasonDialog
          label="Retry"
          icon={RotateCw}
          title={`Retry this ${kind}?`}
          consequence={`If the provider accepts, ${formatUserName(user)} ${EFFECT_TEXTS[kind]} ${amount}. If not, the ${kind} returns to this list.`}
          successMessage="Sent to the provider again"
          onConfirm={(body) => retryOperation({ path, body })}
        />
      )}
      {operation.canWriteOff && (
        <ReasonDialog
          isDestructive
          label="Write off"
          icon={CircleOff}
          title="Write off this payout?"
          consequence="This user has deleted their account and cannot name another. Their whole balance goes to Hayon, and their payout account is erased. This cannot be undone."
          successMessage="Payout written off"
          onConfirm={(body) => writeOffPayout({ path, body })}
        />
      )}
    </div>
  );
}
