import type { Ticket } from '@api/types.gen';
import type { Translate } from '@/i18n/translate';

export function getTicketTitle(
  { kind, topic }: Pick<Ticket, 'kind' | 'topic'>,
  t: Translate,
): string {
  return t(kind === 'question' ? `support.questionTitles.${topic}` : `support.kindTitles.${kind}`);
}

/** The last message, or for an empty thread what it was opened for. */
export function getTicketPreview(
  { lastMessageBody, reason }: Pick<Ticket, 'lastMessageBody' | 'reason'>,
  t: Translate,
): string {
  if (lastMessageBody !== null) {
    return lastMessageBody || t('chat.photo');
  }
  return t(reason ? `support.reasons.${reason}` : 'support.thread.yourSideTitle');
}
