import type { ReactNode } from 'react';

import type { AgentDispute, Settlement } from '@api/types.gen';
import { formatCents, formatUserName } from '@/lib/format';
import { Amount } from '../ui/Amount';
import { Detail, DetailList } from '../ui/DetailList';

interface SettlementAmountsProps {
  dispute: AgentDispute;
  amounts: Pick<Settlement, 'refundCents' | 'coverClaimCents' | 'driverCents'> | undefined;
}

export function SettlementAmounts({ dispute, amounts }: SettlementAmountsProps): ReactNode {
  const { claimCents } = dispute;
  const senderName = formatUserName(dispute.sender);
  return (
    <DetailList>
      <Detail label={`Card refund to ${senderName}`}>
        <Amount cents={amounts?.refundCents} />
      </Detail>
      <Detail
        label={`Cover paid to ${senderName}`}
        note={claimCents > 0 ? `${formatCents(claimCents)} claimed` : undefined}
      >
        <Amount cents={amounts?.coverClaimCents} />
      </Detail>
      <Detail label={`Earnings to ${formatUserName(dispute.driver)}`}>
        <Amount cents={amounts?.driverCents} />
      </Detail>
    </DetailList>
  );
}
