import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { ConversationEvent } from '@api/types.gen';
import { AppText } from '@/components/AppText';
import { Badge } from '@/components/Badge';
import { Column } from '@/components/Stack';
import { SPACING } from '@/constants/layout';
import type { BadgeProps } from '@/domain/status-badge';
import { useEventTimeFormatter } from '@/hooks/useEventTimeFormatter';
import { useFormatters } from '@/hooks/useFormatters';
import { useScheduleFormatters } from '@/hooks/useScheduleFormatters';
import { useTranslation } from '@/hooks/useTranslation';
import type { EventItem } from './thread-items';

const APPEARANCES: Record<ConversationEvent, Pick<BadgeProps, 'icon' | 'tone'>> = {
  offer_pending: { icon: 'tag', tone: 'driver' },
  offer_accepted: { icon: 'thumbs-up', tone: 'driver' },
  offer_declined: { icon: 'x', tone: 'neutral' },
  offer_withdrawn: { icon: 'corner-up-left', tone: 'neutral' },
  offer_expired: { icon: 'clock', tone: 'neutral' },
  offer_updated: { icon: 'edit-2', tone: 'driver' },
  price_proposal_open: { icon: 'repeat', tone: 'driver' },
  price_proposal_accepted: { icon: 'check', tone: 'success' },
  price_proposal_declined: { icon: 'x', tone: 'neutral' },
  price_proposal_withdrawn: { icon: 'corner-up-left', tone: 'neutral' },
  price_proposal_lapsed: { icon: 'clock', tone: 'neutral' },
  schedule_proposal_open: { icon: 'repeat', tone: 'driver' },
  schedule_proposal_accepted: { icon: 'check', tone: 'success' },
  schedule_proposal_declined: { icon: 'x', tone: 'neutral' },
  schedule_proposal_withdrawn: { icon: 'corner-up-left', tone: 'neutral' },
  schedule_proposal_lapsed: { icon: 'clock', tone: 'neutral' },
  booked: { icon: 'check', tone: 'success' },
  picked_up: { icon: 'truck', tone: 'inTransit' },
  delivered: { icon: 'package', tone: 'success' },
  completed: { icon: 'check-circle', tone: 'success' },
  cancelled: { icon: 'x-circle', tone: 'error' },
  disputed: { icon: 'alert-triangle', tone: 'warning' },
};

export function EventBadge({ item }: { item: EventItem }): ReactNode {
  const t = useTranslation();
  const { formatEuros } = useFormatters();
  const formatEventTime = useEventTimeFormatter({ showsDay: false });
  const { formatSchedule } = useScheduleFormatters();
  const text = t(`chat.events.${item.event}`, { price: formatEuros(item.priceCents) });
  const { schedule, occurredAt = item.sentAt } = item.details;
  const time = formatEventTime({ occurredAt, createdAt: item.sentAt });
  const hasNewTerms = item.event === 'offer_pending' || item.event === 'offer_updated';
  return (
    <Column gap="xs" align="center" style={styles.row}>
      <Badge label={`${text} · ${time}`} {...APPEARANCES[item.event]} />
      {hasNewTerms && schedule && (
        <AppText variant="caption" color="muted" align="center">
          {formatSchedule(schedule)}
        </AppText>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({ row: { paddingVertical: SPACING.xs } });
