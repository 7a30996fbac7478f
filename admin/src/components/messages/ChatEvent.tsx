import type { ReactNode } from 'react';

import type { ConversationEvent, Message } from '@api/types.gen';
import { PARCEL_STATUS_LABELS } from '@/constants/parcels';
import { formatCents, formatDateTime } from '@/lib/format';
import { formatSchedule } from '@/lib/format-schedule';

const EVENT_LABELS: Record<ConversationEvent, string> = {
  ...PARCEL_STATUS_LABELS,
  offer_pending: 'Offer made',
  offer_updated: 'Offer changed',
  offer_accepted: 'Offer accepted',
  offer_declined: 'Offer declined',
  offer_withdrawn: 'Offer withdrawn',
  offer_expired: 'Offer expired',
  price_proposal_open: 'Price proposed by the sender',
  price_proposal_accepted: 'Proposed price accepted',
  price_proposal_declined: 'Proposed price declined',
  price_proposal_withdrawn: 'Proposed price withdrawn',
  price_proposal_lapsed: 'Proposed price lapsed',
  schedule_proposal_open: 'New date proposed',
  schedule_proposal_accepted: 'New date accepted',
  schedule_proposal_declined: 'New date declined',
  schedule_proposal_withdrawn: 'New date withdrawn',
  schedule_proposal_lapsed: 'New date lapsed',
};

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
