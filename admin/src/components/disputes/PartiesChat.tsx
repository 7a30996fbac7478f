import type { ReactNode } from 'react';

import { listDisputeChatMessagesQueryKey } from '@api/@tanstack/react-query.gen';
import { listDisputeChatMessages } from '@api/sdk.gen';
import type { AgentDispute, ConversationEvent, Message } from '@api/types.gen';
import { PARCEL_STATUS_LABELS } from '@/constants/parcels';
import { formatCents, formatDateTime, formatUserName } from '@/lib/format';
import { MessageBubble } from '../messages/MessageBubble';
import { MessageList } from '../messages/MessageList';

const EVENT_LABELS: Record<ConversationEvent, string> = {
  ...PARCEL_STATUS_LABELS,
  offer_pending: 'Offer made',
  offer_accepted: 'Offer accepted',
  offer_declined: 'Offer declined',
  offer_withdrawn: 'Offer withdrawn',
  offer_expired: 'Offer expired',
};

export function PartiesChat({ dispute }: { dispute: AgentDispute }): ReactNode {
  const path = { parcelId: dispute.parcelId };

  function renderMessage(message: Message): ReactNode {
    if (message.event) {
      const isOfferEvent = message.event.startsWith('offer_');
      return (
        <p className="text-center text-xs text-muted">
          <span className="font-semibold">{EVENT_LABELS[message.event]}</span>
          {isOfferEvent && message.priceCents !== null && ` · ${formatCents(message.priceCents)}`}
          {` · ${formatDateTime(message.sentAt)}`}
        </p>
      );
    }
    const role = message.authorId === dispute.sender.id ? 'sender' : 'driver';
    return (
      <MessageBubble
        message={message}
        authorRole={role}
        authorName={formatUserName(dispute[role])}
      />
    );
  }

  return (
    <MessageList
      queryKey={listDisputeChatMessagesQueryKey({ path })}
      fetchPage={(cursor) => listDisputeChatMessages({ path, query: { cursor } })}
      emptyMessage="The sender and the driver have not written to each other."
      renderMessage={renderMessage}
    />
  );
}
