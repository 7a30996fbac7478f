import type { MessageRow } from '../../database/schema/chat.js';
import type { Notification } from '../notifications/notification.js';

interface MessageSubject {
  recipientId: string;
  authorName: string | null;
  parcelTitle: string;
}

export function createMessageNotification(
  { conversationId, body }: MessageRow,
  { recipientId, authorName, parcelTitle }: MessageSubject,
): Notification {
  const title = authorName ? `${authorName} · ${parcelTitle}` : parcelTitle;
  return {
    userId: recipientId,
    group: 'messages',
    path: `conversations/${conversationId}`,
    texts: {
      en: { title, body: body || 'Sent you a photo' },
      fr: { title, body: body || 'Vous a envoyé une photo' },
    },
  };
}
