import type { TicketRow } from '../../database/schema/tickets.js';
import type { Notification } from '../notifications/notification.js';

/** A push holds 4 kB in all, which a whole message can exceed. */
const MAX_EXCERPT_LENGTH = 160;

export function addressTicketUser({
  id,
  userId,
}: TicketRow): Pick<Notification, 'userId' | 'group' | 'path'> {
  return { userId, group: 'support', path: `tickets/${id}` };
}

export function createAnswerNotification(ticket: TicketRow, answer: string): Notification {
  const body =
    answer.length > MAX_EXCERPT_LENGTH
      ? `${answer.slice(0, MAX_EXCERPT_LENGTH).toWellFormed()}…`
      : answer;
  return {
    ...addressTicketUser(ticket),
    texts: {
      en: { title: 'Hayon support replied', body },
      fr: { title: 'L’assistance Hayon vous a répondu', body },
    },
  };
}
