import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import type { Ticket } from '@api/types.gen';
import { IconDisc } from '@/components/IconDisc';
import { getTicketPreview, getTicketTitle } from '@/domain/ticket-texts';
import { useTranslation } from '@/hooks/useTranslation';
import { ThreadCard } from './ThreadCard';

export function SupportThreadCard({ ticket }: { ticket: Ticket }): ReactNode {
  const t = useTranslation();
  const navigation = useNavigation();
  return (
    <ThreadCard
      image={<IconDisc icon="life-buoy" size={60} />}
      name={t('support.teamName')}
      subject={getTicketTitle(ticket, t)}
      preview={{ text: getTicketPreview(ticket, t), sentAt: ticket.lastMessageAt }}
      unreadCount={ticket.unreadCount}
      onPress={() => navigation.navigate('Ticket', { ticketId: ticket.id })}
    />
  );
}
