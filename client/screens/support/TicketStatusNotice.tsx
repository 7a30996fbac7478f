import type { ReactNode } from 'react';

import type { Ticket } from '@api/types.gen';
import { Notice } from '@/components/Notice';
import { useTranslation } from '@/hooks/useTranslation';

/** Says what happens next. An answered ticket needs nothing: the answer says it. */
export function TicketStatusNotice({ ticket }: { ticket: Ticket }): ReactNode {
  const t = useTranslation();
  if (ticket.status === 'answered') {
    return null;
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
