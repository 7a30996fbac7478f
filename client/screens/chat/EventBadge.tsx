import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { ConversationEvent } from '@api/types.gen';
import { Badge } from '@/components/Badge';
import { Column } from '@/components/Stack';
import { SPACING } from '@/constants/layout';
import type { BadgeProps } from '@/domain/status-badge';
import { useFormatters } from '@/hooks/useFormatters';
import { useTranslation } from '@/hooks/useTranslation';
import type { EventItem } from './thread-items';

const APPEARANCES: Record<ConversationEvent, Pick<BadgeProps, 'icon' | 'tone'>> = {
  offer_pending: { icon: 'tag', tone: 'driver' },
  offer_accepted: { icon: 'thumbs-up', tone: 'driver' },
  offer_declined: { icon: 'x', tone: 'neutral' },
  offer_withdrawn: { icon: 'corner-up-left', tone: 'neutral' },
  offer_expired: { icon: 'clock', tone: 'neutral' },
  booked: { icon: 'check', tone: 'success' },
  picked_up: { icon: 'truck', tone: 'inTransit' },
  delivered: { icon: 'package', tone: 'success' },
  completed: { icon: 'check-circle', tone: 'success' },
  cancelled: { icon: 'x-circle', tone: 'error' },
  disputed: { icon: 'alert-triangle', tone: 'warning' },
};

export function EventBadge({ item }: { item: EventItem }): ReactNode {
  const t = useTranslation();
  const { formatEuros, formatTime } = useFormatters();
  const text = t(`chat.events.${item.event}`, { price: formatEuros(item.priceCents) });
  return (
    <Column align="center" style={styles.row}>
      <Badge label={`${text} · ${formatTime(item.sentAt)}`} {...APPEARANCES[item.event]} />
    </Column>
  );
}

const styles = StyleSheet.create({ row: { paddingVertical: SPACING.xs } });
