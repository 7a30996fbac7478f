import { UserPlus } from 'lucide-react';
import type { ReactNode } from 'react';

import { assignTicket } from '@api/sdk.gen';
import type { AgentTicket } from '@api/types.gen';
import { TICKET_TOPIC_LABELS } from '@/constants/tickets';
import { useAction } from '@/hooks/useAction';
import { formatDateTime, formatUserName } from '@/lib/format';
import { useCurrentAgent } from '../layout/Layout';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Detail, DetailList } from '../ui/DetailList';
import { ErrorNotice } from '../ui/Notice';

export function AssignmentCard({ ticket }: { ticket: AgentTicket }): ReactNode {
  const agent = useCurrentAgent();
  const assignment = useAction({
    mutationFn: () => assignTicket({ path: { ticketId: ticket.id } }),
    successMessage: 'Assigned to you',
  });
  const canAssign = !ticket.isCallerParty && ticket.assignee?.id !== agent.id;

  return (
    <Card title="Ticket">
      <DetailList>
        <Detail label="Topic">{TICKET_TOPIC_LABELS[ticket.topic]}</Detail>
        <Detail label="Opened">{formatDateTime(ticket.createdAt)}</Detail>
        <Detail label="Agent">
          {ticket.assignee ? formatUserName(ticket.assignee) : 'Unassigned'}
        </Detail>
      </DetailList>
      <ErrorNotice error={assignment.error} />
      {canAssign && (
        <Button icon={UserPlus} isBusy={assignment.isPending} onClick={() => assignment.mutate()}>
          Assign to me
        </Button>
      )}
    </Card>
  );
}
