import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import type { Ticket } from '@api/types.gen';
import { IconDisc } from '@/components/IconDisc';
import { useTranslation } from '@/hooks/useTranslation';
import { ThreadCard } from './ThreadCard';

export function SupportThreadCard({ ticket }: { ticket: Ticket }): ReactNode {
  const t = useTranslation();
  const navigation = useNavigation();
  return (
    <ThreadCard
      image={<IconDisc icon="life-buoy" size={60} />}
      name={t('chat.support')}
      subject={ticket.parcel?.title ?? t('chat.supportTicket', { number: ticket.number })}
      preview={{ text: ticket.lastMessageBody || t('chat.photo'), sentAt: ticket.lastMessageAt }}
      unreadCount={ticket.unreadCount}
      onPress={() => navigation.navigate('Ticket', { ticketId: ticket.id })}
    />
  );
}
