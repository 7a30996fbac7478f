import { useAnsweredTickets, useConversations } from './useThreads';

/** Counts the unread messages of conversations and support threads. */
export function useUnreadCount(): number {
  const conversationUnreadCount = useConversations().data?.pages[0]?.unreadCount ?? 0;
  return useAnsweredTickets().reduce((total, ticket) => total + ticket.unreadCount, conversationUnreadCount);
}
