import { listTicketsInfiniteOptions } from '@api/@tanstack/react-query.gen';
import type { Ticket } from '@api/types.gen';
import { usePagedQuery } from '@/hooks/usePagedQuery';

/** An agent's reply arrives as a message, so these tickets appear beside the conversations. */
export function useAnsweredTickets(): Ticket[] {
  const { items: tickets = [] } = usePagedQuery(listTicketsInfiniteOptions());
  return tickets.filter((ticket) => ticket.hasAgentReply);
}
