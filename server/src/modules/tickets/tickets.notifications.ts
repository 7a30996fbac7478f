import type { ReportOutcome, TicketRow } from '../../database/schema/tickets.js';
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

/** E-mailed too, because the user is not waiting for it. */
export function createFirstMessageNotification(ticket: TicketRow, body: string): Notification {
  return {
    ...getTicketRecipient(ticket),
    isEmailed: true,
    texts: {
      en: {
        title: 'A message from Hayon support',
        body: `${body}\n\nAnswer in the app, under Messages.`,
      },
      fr: {
        title: 'Un message de l’assistance Hayon',
        body: `${body}\n\nRépondez dans l’application, onglet Messages.`,
      },
    },
  };
}

const OUTCOME_TEXTS = {
  action_taken: {
    en: 'What you reported broke our rules, and we have acted on it. Thank you for telling us.',
    fr: 'Ce que vous avez signalé enfreignait nos règles et nous avons pris des mesures. Merci.',
  },
  no_breach: {
    en: 'We found nothing that breaks our rules. If we missed something, answer in the app.',
    fr: 'Nous n’avons rien trouvé de contraire à nos règles. Si un élément nous a échappé, répondez dans l’application.',
  },
};

export function createOutcomeNotification(ticket: TicketRow, outcome: ReportOutcome): Notification {
  return {
    ...getTicketRecipient(ticket),
    isEmailed: true,
    texts: {
      en: { title: 'We have reviewed your report', body: OUTCOME_TEXTS[outcome].en },
      fr: { title: 'Nous avons examiné votre signalement', body: OUTCOME_TEXTS[outcome].fr },
    },
  };
}
