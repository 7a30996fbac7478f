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
  const facts = [
    proposal && `asked by the ${proposal.proposerId === senderId ? 'sender' : 'driver'}`,
    hasPrice && priceCents !== null && formatCents(priceCents),
    schedule && `for ${formatSchedule(schedule)}`,
    proposal?.status === 'open' && proposal.note && `“${proposal.note}”`,
    formatDateTime(sentAt),
  ];
  return (
    <p className="user-text text-center text-xs text-muted">
      <span className="font-semibold">{EVENT_LABELS[event]}</span>
      {` · ${facts.filter(Boolean).join(' · ')}`}
    </p>
  );
}
