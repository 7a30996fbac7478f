import { Check } from 'lucide-react';
import { type ReactNode, useState } from 'react';

import { closeTicket } from '@api/sdk.gen';
import type { AgentTicket, ReportOutcome } from '@api/types.gen';
import { REPORT_OUTCOME_LABELS } from '@/constants/tickets';
import { ReasonDialog } from '../ui/ReasonDialog';
import { SelectField } from '../ui/SelectField';
import { useLastReadMessageId, useTicketMessages } from './useTicketMessages';

export function CloseTicketAction({ ticket }: { ticket: AgentTicket }): ReactNode {
  const { isLoading: isThreadLoading } = useTicketMessages(ticket.id, { enabled: false });
  const lastReadMessageId = useLastReadMessageId(ticket.id);
  const [chosenOutcome, setChosenOutcome] = useState<ReportOutcome>();
  const reportOutcome = chosenOutcome ?? ticket.suggestedOutcome ?? undefined;
  if (isThreadLoading) {
    return null;
  }
  return (
    <ReasonDialog
      label="Close ticket"
      icon={Check}
      title="Close this ticket?"
      consequence="It leaves the queue, and opens again if the user writes back."
      successMessage="Ticket closed"
      precondition={{
        value: lastReadMessageId,
        conflictMessage: 'Not closed: the thread has a new message. Read it first.',
      }}
      onConfirm={({ reason }, expectedLastMessageId) =>
        closeTicket({
          path: { ticketId: ticket.id },
          body: { reason, reportOutcome, expectedLastMessageId },
        })
      }
    >
      {reportOutcome && (
        <SelectField<ReportOutcome>
          label="Outcome"
          hint="The user who reported it is told this, without your reason."
          options={REPORT_OUTCOME_LABELS}
          value={reportOutcome}
          onChange={setChosenOutcome}
        />
      )}
    </ReasonDialog>
  );
}
