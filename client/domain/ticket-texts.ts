import type { Ticket } from '@api/types.gen';
import type { Translate } from '@/i18n/translate';
import type { BadgeProps } from './status-badge';

const TONES_BY_STATUS = { open: 'warning', answered: 'success', closed: 'neutral' } as const;

export function getTicketTitle(
  { kind, topic }: Pick<Ticket, 'kind' | 'topic'>,
  t: Translate,
): string {
  return t(kind === 'question' ? `support.questionTitles.${topic}` : `support.kindTitles.${kind}`);
}

export function getTicketBadge({ status }: Pick<Ticket, 'status'>, t: Translate): BadgeProps {
  return { label: t(`support.statuses.${status}`), tone: TONES_BY_STATUS[status] };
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
