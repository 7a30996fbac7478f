import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { getTicketOptions, listTicketMessagesInfiniteOptions } from '@api/@tanstack/react-query.gen';
import { CURSOR_PAGING } from '@/api/query-client';
import { QueryView } from '@/components/QueryView';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { useTranslation } from '@/hooks/useTranslation';
import type { ScreenProps } from '@/navigation/routes';
import { TicketBanner } from './TicketBanner';
import { TicketThread } from './TicketThread';

export function TicketScreen({ route }: ScreenProps<'Ticket'>): ReactNode {
  const t = useTranslation();
  const path = { ticketId: route.params.ticketId };
  const ticketQuery = useQuery(getTicketOptions({ path }));
  const messagesQuery = useInfiniteQuery({
    ...listTicketMessagesInfiniteOptions({ path }),
    ...CURSOR_PAGING,
    initialPageParam: { path },
  });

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
            {({ pages }) => (
              <TicketThread
                key={ticket.id}
                ticket={ticket}
                messages={pages.flatMap((page) => page.items)}
                onLoadOlder={loadOlderMessages}
              />
            )}
          </QueryView>
        )}
      </QueryView>
    </Screen>
  );
}
