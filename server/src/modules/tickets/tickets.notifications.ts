import type { TicketRow } from '../../database/schema/tickets.js';
import type { Notification } from '../notifications/notification.js';

export function addressTicketUser({
  id,
  userId,
}: TicketRow): Pick<Notification, 'userId' | 'group' | 'path'> {
  return { userId, group: 'support', path: `tickets/${id}` };
}

export function createAnswerNotification(ticket: TicketRow, body: string): Notification {
  return {
    ...addressTicketUser(ticket),
    texts: {
      en: { title: 'Hayon support replied', body },
      fr: { title: 'L’assistance Hayon vous a répondu', body },
    },
  };
}
