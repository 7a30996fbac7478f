import { listConversationsInfiniteOptions } from '@api/@tanstack/react-query.gen';
import { useAnsweredTickets } from '@/hooks/useAnsweredTickets';
import { usePagedQuery } from '@/hooks/usePagedQuery';

/** Counts the unread messages of conversations and support threads. */
export function useUnreadCount(): number {
  const { query } = usePagedQuery(listConversationsInfiniteOptions());
  const ticketUnreadCount = useAnsweredTickets().unreadCount;
  return (query.data?.pages[0]?.unreadCount ?? 0) + ticketUnreadCount;
}
