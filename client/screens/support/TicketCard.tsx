import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import type { Ticket } from '@api/types.gen';
import { AppText } from '@/components/AppText';
import { Badge } from '@/components/Badge';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { Row } from '@/components/Stack';
import { getTicketPreview } from '@/domain/ticket-texts';
import { useFormatters } from '@/hooks/useFormatters';
import { useTranslation } from '@/hooks/useTranslation';
import { TicketLine } from './TicketLine';

const TONES_BY_STATUS = { open: 'warning', answered: 'success', closed: 'neutral' } as const;

export function TicketCard({ ticket }: { ticket: Ticket }): ReactNode {
  const t = useTranslation();
  const { formatRelativeDay, formatTime } = useFormatters();
  const navigation = useNavigation();
  const { id: ticketId, status, unreadCount, lastMessageAt } = ticket;
  const isUnread = unreadCount > 0;
  return (
    <Card gap="sm" padding="md" onPress={() => navigation.navigate('Ticket', { ticketId })}>
      <TicketLine ticket={ticket}>
        <Icon name="chevron-right" size={18} color="muted" />
      </TicketLine>
      <AppText
        variant="small"
        weight={isUnread ? 'medium' : 'regular'}
        color={isUnread ? 'text' : 'muted'}
        numberOfLines={2}
      >
        {getTicketPreview(ticket, t)}
      </AppText>
      <Row wrap gap="sm" justify="space-between">
        {isUnread ? (
          <Badge
            tone="driver"
            icon="mail"
            label={t('support.newReplies', { count: unreadCount })}
          />
        ) : (
          <Badge tone={TONES_BY_STATUS[status]} label={t(`support.statuses.${status}`)} />
        )}
        <AppText variant="caption" color="muted">
          {formatRelativeDay(lastMessageAt)}, {formatTime(lastMessageAt)}
        </AppText>
      </Row>
    </Card>
  );
}
