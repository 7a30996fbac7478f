import { type InfiniteData, useInfiniteQuery, type UseInfiniteQueryResult } from '@tanstack/react-query';

import { listConversationsInfiniteOptions, listTicketsInfiniteOptions } from '@api/@tanstack/react-query.gen';
import type { ConversationPage, Ticket } from '@api/types.gen';
import { CURSOR_PAGING } from '@/api/query-client';

export function useConversations(): UseInfiniteQueryResult<InfiniteData<ConversationPage>> {
  return useInfiniteQuery({ ...listConversationsInfiniteOptions(), ...CURSOR_PAGING });
}

/** An agent's reply arrives as a message, so these tickets appear beside the conversations. */
export function useAnsweredTickets(): Ticket[] {
  const { data } = useInfiniteQuery({ ...listTicketsInfiniteOptions(), ...CURSOR_PAGING });
  const tickets = data?.pages.flatMap((page) => page.items) ?? [];
  return tickets.filter((ticket) => ticket.hasAgentReply);
}
