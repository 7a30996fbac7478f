import { toReadableSummary } from '../parcels/parcels.views.js';
import { toPublicUser } from '../users/users.views.js';
import type { Conversation } from './chat.schemas.js';
import { findChatRestriction } from './chat-restriction.js';
import type { ViewedConversation } from './conversations.queries.js';

export function toConversation(viewedConversation: ViewedConversation): Conversation {
  const { conversation, parcel, counterpart } = viewedConversation;
  const isSender = counterpart.id === conversation.driverId;
  return {
    id: conversation.id,
    parcel: toReadableSummary(parcel, isSender ? conversation.senderId : conversation.driverId),
    viewerRole: isSender ? 'sender' : 'driver',
    counterpart: toPublicUser(counterpart),
    agreedPriceCents: parcel.driverId === conversation.driverId ? parcel.agreedPriceCents : null,
    lastMessage: viewedConversation.lastMessage,
    unreadCount: viewedConversation.unreadCount,
    restriction: findChatRestriction(viewedConversation),
    isCounterpartBlocked: viewedConversation.isCounterpartBlocked,
  };
}
