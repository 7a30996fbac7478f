import type { ReactNode } from 'react';

import type { AgentUserSummary } from '@api/types.gen';
import { Badge } from '../ui/Badge';

export function UserBadges({ user }: { user: AgentUserSummary }): ReactNode {
  return (
    <div className="flex flex-wrap gap-1.5">
      {user.accountType === 'professional' ? (
        <Badge tone="primary">Professional</Badge>
      ) : (
        <Badge tone="neutral">Individual</Badge>
      )}
      {user.isAgent && <Badge tone="progress">Agent</Badge>}
      {user.isSuspended && <Badge tone="danger">Suspended</Badge>}
      {user.isDeleted && <Badge tone="warning">Deleted</Badge>}
    </div>
  );
}
