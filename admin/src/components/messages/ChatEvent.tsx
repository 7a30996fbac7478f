import type { ReactNode } from 'react';

import type { ConversationEvent, Message } from '@api/types.gen';
import { EVENT_LABELS } from '@/constants/conversation-events';
import { formatCents, formatDateTime } from '@/lib/format';
import { formatSchedule } from '@/lib/format-schedule';

interface ChatEventProps {
  event: ConversationEvent;
  message: Message;
  senderId: string;
}

export function ChatEvent({
  event,
  message: { priceCents, details, sentAt },
  senderId,
}: ChatEventProps): ReactNode {
  const proposal = details.scheduleProposal;
  const schedule = proposal?.schedule ?? details.schedule;
  const hasPrice = event.startsWith('offer_') || details.priceProposal !== undefined;
  const terms = [
    proposal && `Asked by the ${proposal.proposerId === senderId ? 'sender' : 'driver'}`,
    hasPrice && priceCents !== null && formatCents(priceCents),
    schedule && formatSchedule(schedule),
  ];
  return (
    <div className="flex flex-col items-center gap-1 text-center text-xs text-muted">
      <p className="rounded-full bg-subtle px-3 py-1">
        <span className="font-semibold text-foreground">{EVENT_LABELS[event]}</span> ·{' '}
        {formatDateTime(sentAt)}
      </p>
      <p className="empty:hidden">{terms.filter(Boolean).join(' · ')}</p>
      {proposal?.status === 'open' && proposal.note && (
        <p className="user-text">“{proposal.note}”</p>
      )}
    </div>
  );
}
