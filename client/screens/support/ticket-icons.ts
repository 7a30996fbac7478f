import type { Ticket, TicketTopic } from '@api/types.gen';
import type { IconName } from '@/constants/icons';

export const TOPIC_ICONS: Record<TicketTopic, IconName> = {
  payment: 'credit-card',
  damage: 'package',
  account: 'user',
  other: 'help-circle',
};

export function getTicketIcon({ kind, topic }: Ticket): IconName {
  return kind === 'user_report' ? 'flag' : TOPIC_ICONS[topic];
}
