import type { TicketRow } from '../../database/schema/tickets.js';
import type { Notification } from '../notifications/notification.js';

export function getTicketRecipient({
  id,
  userId,
}: TicketRow): Pick<Notification, 'userId' | 'group' | 'path'> {
  return { userId, group: 'support', path: `tickets/${id}` };
}

export function createAnswerNotification(ticket: TicketRow, body: string): Notification {
  return {
    ...getTicketRecipient(ticket),
    texts: {
      en: { title: 'Hayon support replied', body },
      fr: { title: 'L’assistance Hayon vous a répondu', body },
    },
  };
}
