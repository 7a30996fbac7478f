import { UserPlus } from 'lucide-react';
import type { ReactNode } from 'react';

import { assignTicket } from '@api/sdk.gen';
import type { AgentTicket } from '@api/types.gen';
import { isConflict } from '@/api/errors';
import { REPORT_OUTCOME_LABELS, TICKET_TOPIC_LABELS } from '@/constants/tickets';
import { useAction } from '@/hooks/useAction';
import { formatDateTime, formatUserName } from '@/lib/format';
import { useCurrentAgent } from '../layout/Layout';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Detail, DetailList } from '../ui/DetailList';
import { ErrorNotice, Notice } from '../ui/Notice';

export function AssignmentCard({ ticket }: { ticket: AgentTicket }): ReactNode {
  const agent = useCurrentAgent();
  const assignMutation = useAction({
    mutationFn: (expectedAssignee: string) =>
      assignTicket({ path: { ticketId: ticket.id }, query: { expectedAssignee } }),
    successMessage: 'Assigned to you',
    // The card shows the conflict itself.
    onConflict: () => undefined,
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
        {ticket.reportOutcome && (
          <Detail label="Outcome">{REPORT_OUTCOME_LABELS[ticket.reportOutcome]}</Detail>
        )}
      </DetailList>
      {isConflict(assignMutation.error) && ticket.assignee ? (
        <Notice tone="warning">
          {formatUserName(ticket.assignee)} has just taken this ticket.
        </Notice>
      ) : (
        <ErrorNotice error={assignMutation.error} />
      )}
      {canAssign && (
        <Button
          icon={UserPlus}
          isBusy={assignMutation.isPending}
          onClick={() => assignMutation.mutate(ticket.assignee?.id ?? 'none')}
        >
          {ticket.assignee ? 'Take over' : 'Assign to me'}
        </Button>
      )}
    </Card>
  );
}
