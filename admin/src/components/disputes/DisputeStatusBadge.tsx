import type { ReactNode } from 'react';

import type { AgentDisputeSummary } from '@api/types.gen';
import { OUTCOME_TEXTS } from '@/constants/disputes';
import { formatAge } from '@/lib/format';
import { Badge } from '../ui/Badge';

export function DisputeStatusBadge({ dispute }: { dispute: AgentDisputeSummary }): ReactNode {
  return dispute.settlement ? (
    <Badge tone="success">{OUTCOME_TEXTS[dispute.settlement.outcome].result}</Badge>
  ) : (
    <Badge tone="warning">Open for {formatAge(dispute.createdAt)}</Badge>
  );
}
