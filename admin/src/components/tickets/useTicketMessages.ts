import { listAgentTicketMessagesQueryKey } from '@api/@tanstack/react-query.gen';
import { listAgentTicketMessages } from '@api/sdk.gen';
import type { TicketMessage } from '@api/types.gen';
import { type MessagesQuery, useMessagePages } from '../messages/useMessagePages';

export function useTicketMessages(
  ticketId: string,
  options: { enabled?: boolean } = {},
): MessagesQuery<TicketMessage> {
  const path = { ticketId };
  return useMessagePages(
    {
      queryKey: listAgentTicketMessagesQueryKey({ path }),
      fetchPage: (cursor) => listAgentTicketMessages({ path, query: { cursor } }),
    },
    options,
  );
}

/** A thread is fetched only while it is on screen, so its cache holds what the agent has read. */
export function useLastReadMessageId(ticketId: string): string | null {
  const { data } = useTicketMessages(ticketId, { enabled: false });
  return data?.pages[0]?.items.find(({ kind }) => kind === 'text')?.id ?? null;
}
