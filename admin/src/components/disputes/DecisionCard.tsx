import type { ReactNode } from 'react';

import type { AgentDispute } from '@api/types.gen';
import { formatDateTime, formatUserName } from '@/lib/format';
import { Card } from '../ui/Card';
import { OwnCaseNotice } from '../ui/Notice';
import { DecisionForm } from './DecisionForm';
import { DisputeStatusBadge } from './DisputeStatusBadge';
import { SettlementAmounts } from './SettlementAmounts';
import { Statement } from './Statement';

export function DecisionCard({ dispute }: { dispute: AgentDispute }): ReactNode {
  const { settlement, settledBy } = dispute;
  if (!settlement || !settledBy) {
    return (
      <Card title="Decision">
        {dispute.isCallerParty ? <OwnCaseNotice /> : <DecisionForm dispute={dispute} />}
      </Card>
    );
  }
  return (
    <Card title="Decision" action={<DisputeStatusBadge dispute={dispute} />}>
      <Statement
        text={settlement.reason}
        caption={`${formatUserName(settledBy)} · ${formatDateTime(settlement.createdAt)}`}
      />
      <SettlementAmounts dispute={dispute} amounts={settlement} />
    </Card>
  );
}
