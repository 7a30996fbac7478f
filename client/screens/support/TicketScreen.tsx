import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import {
  getTicketOptions,
  listTicketMessagesInfiniteOptions,
} from '@api/@tanstack/react-query.gen';
import { QueryView } from '@/components/QueryView';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import type { ScreenProps } from '@/constants/routes';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import { useTranslation } from '@/hooks/useTranslation';
import { TicketBanner } from './TicketBanner';
import { TicketThread } from './TicketThread';

export function TicketScreen({ route }: ScreenProps<'Ticket'>): ReactNode {
  const t = useTranslation();
  const path = { ticketId: route.params.ticketId };
  const ticketQuery = useQuery(getTicketOptions({ path }));
  const { query: messagesQuery, items: messages = [] } = usePagedQuery(
    listTicketMessagesInfiniteOptions({ path }),
  );

  function loadOlderMessages(): void {
    if (messagesQuery.hasNextPage && !messagesQuery.isFetchingNextPage) {
      void messagesQuery.fetchNextPage();
    }
  }

  return (
    <Screen
      isForm
      header={
        <>
          <ScreenHeader title={t('support.teamName')} />
          {ticketQuery.data && <TicketBanner ticket={ticketQuery.data} />}
        </>
      }
    >
      <QueryView query={ticketQuery}>
        {(ticket) => (
          <QueryView query={messagesQuery}>
            {() => (
              <TicketThread
                key={ticket.id}
                ticket={ticket}
                messages={messages}
                onLoadOlder={loadOlderMessages}
              />
            )}
          </QueryView>
        )}
      </QueryView>
    </Screen>
  );
}
