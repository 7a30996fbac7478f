import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';

import { markTicketRead } from '@api/sdk.gen';
import type { TicketMessage } from '@api/types.gen';
import { useApiMutation } from '@/hooks/useApiMutation';
import { useIsOnline } from '@/hooks/useIsOnline';

/** Marks the agents' `messages` (newest first) as read for as long as the screen has the focus. */
export function useTicketReadMark(ticketId: string, messages: TicketMessage[]): void {
  const isFocused = useIsFocused();
  const isOnline = useIsOnline();
  const unreadMessageId = messages.find(({ isFromAgent, readAt }) => isFromAgent && !readAt)?.id;
  const { mutate: sendReadMark } = useApiMutation({
    changes: [{ resource: 'ticket', id: ticketId }],
    mutationFn: () => markTicketRead({ path: { ticketId } }),
    // After a failure, the messages stay unread until the next visit.
    retry: false,
    onError: () => undefined,
  });

  useEffect(() => {
    if (isFocused && isOnline && unreadMessageId) {
      sendReadMark();
    }
  }, [isFocused, isOnline, sendReadMark, unreadMessageId]);
}
