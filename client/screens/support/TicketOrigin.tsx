import type { ReactNode } from 'react';

import type { Dispute, Ticket } from '@api/types.gen';
import { Card } from '@/components/Card';
import { FactRow } from '@/components/FactRow';
import { Notice } from '@/components/Notice';
import { AddClaimButton } from '@/components/support/AddClaimButton';
import { TICKET_REASON_ICONS } from '@/components/support/ReasonSheet';
import { ReportedProblem } from '@/components/support/ReportedProblem';
import { useFormatters } from '@/hooks/useFormatters';
import { useTranslation } from '@/hooks/useTranslation';

interface TicketOriginProps {
  ticket: Ticket;
  dispute: Dispute | undefined;
}

/** What opened the ticket, unless it was a question, which its first message shows. */
export function TicketOrigin({ ticket, dispute }: TicketOriginProps): ReactNode {
  const t = useTranslation();
  const { formatDateTime } = useFormatters();
  if (dispute) {
    // Every other thread starts with the description as its first message.
    const isOtherPartysReport = dispute.openerRole === 'sender' && dispute.viewerRole === 'driver';
    return (
      <Card>
        <ReportedProblem dispute={dispute} hasDescription={isOtherPartysReport} />
        {dispute.claimableCents > 0 && <AddClaimButton dispute={dispute} />}
      </Card>
    );
  }
  if (ticket.kind === 'code_after_cancellation') {
    return <Notice tone="warning" icon="alert-triangle" message={t('support.thread.lateCode')} />;
  }
  if (!ticket.reason) {
    return null;
  }
  return (
    <Card padding="md">
      <FactRow
        tone="warning"
        icon={TICKET_REASON_ICONS[ticket.reason]}
        title={t(`support.reasons.${ticket.reason}`)}
        detail={formatDateTime(ticket.createdAt)}
      />
    </Card>
  );
}
