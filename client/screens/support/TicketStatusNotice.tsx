import type { ReactNode } from 'react';

import type { Ticket } from '@api/types.gen';
import { Notice } from '@/components/Notice';
import { useTranslation } from '@/hooks/useTranslation';

/** States the next step for `ticket.status`. An answered ticket has none, unless it is a suspension. */
export function TicketStatusNotice({ ticket }: { ticket: Ticket }): ReactNode {
  const t = useTranslation();
  if (ticket.status === 'answered') {
    return (
      ticket.kind === 'suspension' && (
        <Notice
          icon="edit-3"
          title={t('support.thread.contestTitle')}
          message={t('support.thread.contest')}
        />
      )
    );
  }
  if (ticket.status === 'closed' && ticket.reportOutcome) {
    return (
      <Notice
        tone={ticket.reportOutcome === 'action_taken' ? 'success' : 'neutral'}
        icon="shield"
        title={t(`support.thread.reportOutcomes.${ticket.reportOutcome}`)}
        message={t('support.thread.reopenReport')}
      />
    );
  }
  if (ticket.status === 'closed') {
    return (
      <Notice
        tone="success"
        icon="check-circle"
        title={t('support.thread.closedTitle')}
        message={t('support.thread.closed')}
      />
    );
  }
  if (ticket.kind === 'dispute' && ticket.body === null) {
    return (
      <Notice
        icon="edit-3"
        title={t('support.thread.yourSideTitle')}
        message={t('support.thread.yourSide')}
      />
    );
  }
  return (
    <Notice
      icon="clock"
      title={t('support.thread.waitingTitle')}
      message={t('support.thread.waiting')}
    />
  );
}
