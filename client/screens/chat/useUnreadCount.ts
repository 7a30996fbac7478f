import { listConversationsInfiniteOptions } from '@api/@tanstack/react-query.gen';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import { useAnsweredTickets } from './useAnsweredTickets';

/** Counts the unread messages of conversations and support threads. */
export function useUnreadCount(): number {
  const { query } = usePagedQuery(listConversationsInfiniteOptions());
  const ticketUnreadCount = useAnsweredTickets().reduce(
    (total, ticket) => total + ticket.unreadCount,
    0,
  );
  return (query.data?.pages[0]?.unreadCount ?? 0) + ticketUnreadCount;
}
