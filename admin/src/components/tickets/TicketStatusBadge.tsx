import type { ReactNode } from 'react';

import type { AgentTicketSummary } from '@api/types.gen';
import { formatAge } from '@/lib/format';
import { Badge } from '../ui/Badge';

export function TicketStatusBadge({ ticket }: { ticket: AgentTicketSummary }): ReactNode {
  switch (ticket.status) {
    case 'open':
      return <Badge tone="warning">Open for {formatAge(ticket.statusChangedAt)}</Badge>;
    case 'answered':
      return <Badge tone="success">Answered</Badge>;
    case 'closed':
      return <Badge tone="neutral">Closed</Badge>;
  }
}
