import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { Notice } from '@/components/Notice';
import { useAnsweredTickets } from '@/hooks/useAnsweredTickets';
import { useTranslation } from '@/hooks/useTranslation';

/** Leads to the thread that holds the reason. A suspension from before release 2.0 has none. */
export function SuspensionNotice(): ReactNode {
  const t = useTranslation();
  const navigation = useNavigation();
  const ticket = useAnsweredTickets().tickets.find(({ kind }) => kind === 'suspension');
  return (
    <Notice
      tone="error"
      icon="alert-octagon"
      title={t('account.suspension.title')}
      message={t('account.suspension.message')}
      action={{
        label: t(ticket ? 'account.suspension.contest' : 'common.contactSupport'),
        onPress: () =>
          ticket
            ? navigation.navigate('Ticket', { ticketId: ticket.id })
            : navigation.navigate('NewTicket'),
      }}
    />
  );
}
