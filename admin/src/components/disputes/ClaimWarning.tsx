import type { ReactNode } from 'react';

import type { AgentDispute } from '@api/types.gen';
import { formatCents, formatUserName } from '@/lib/format';
import { Notice } from '../ui/Notice';

interface ClaimWarningProps {
  dispute: AgentDispute;
  grantedCents: number;
}

/** Warns that a settlement grants less than the sender claimed. */
export function ClaimWarning({ dispute, grantedCents }: ClaimWarningProps): ReactNode {
  return (
    grantedCents < dispute.claimCents && (
      <Notice tone="warning">
        {formatUserName(dispute.sender)} will be told that their claim for{' '}
        {formatCents(dispute.claimCents)} is {grantedCents > 0 ? 'accepted in part' : 'refused'}.
      </Notice>
    )
  );
}
