import type { Notification } from '../notifications/notification.js';
import { getReadableTitle, type TitledParcel } from '../parcels/parcel-access.js';

export interface PushedMessage {
  recipientId: string;
  conversationId: string;
  body: string;
  authorName: string | null;
  parcel: TitledParcel;
}

export function createMessageNotification(message: PushedMessage): Notification {
  const { recipientId, conversationId, body, authorName, parcel } = message;
  const parcelTitle = getReadableTitle(parcel, recipientId);
  const title = authorName ? `${authorName} · ${parcelTitle}` : parcelTitle;
  return {
    userId: recipientId,
    group: 'messages',
    path: `conversations/${conversationId}`,
    // An open app builds its own banner from `message.new`.
    isPushOnly: true,
    texts: {
      en: { title, body: body || 'Sent you a photo' },
      fr: { title, body: body || 'Vous a envoyé une photo' },
    },
  };
}
