import { listTicketsInfiniteOptions } from '@api/@tanstack/react-query.gen';
import type { Ticket } from '@api/types.gen';
import { usePagedQuery } from './usePagedQuery';

interface AnsweredTickets {
  tickets: Ticket[];
  unreadCount: number;
  refetch: () => Promise<unknown>;
}

/** An agent's reply arrives as a message, so these tickets appear beside the conversations. */
export function useAnsweredTickets(): AnsweredTickets {
  const { query, items = [] } = usePagedQuery(listTicketsInfiniteOptions());
  const tickets = items.filter((ticket) => ticket.hasAgentReply);
  const unreadCount = tickets.reduce((total, ticket) => total + ticket.unreadCount, 0);
  return { tickets, unreadCount, refetch: query.refetch };
}
