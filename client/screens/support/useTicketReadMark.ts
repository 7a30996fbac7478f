import { useIsFocused } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';

import { markTicketRead } from '@api/sdk.gen';
import type { TicketMessage } from '@api/types.gen';
import { useIsOnline } from '@/hooks/useIsOnline';

/** Marks the agents' `messages` (newest first) as read for as long as the screen has the focus. */
export function useTicketReadMark(ticketId: string, messages: TicketMessage[]): void {
  const isFocused = useIsFocused();
  const isOnline = useIsOnline();
  const unreadMessageId = messages.find(({ isFromAgent, readAt }) => isFromAgent && !readAt)?.id;
  // A failure needs no toast: the messages stay unread until the next visit.
  const { mutate: sendReadMark } = useMutation({
    mutationFn: () => markTicketRead({ path: { ticketId } }),
  });

  useEffect(() => {
    if (isFocused && isOnline && unreadMessageId) {
      sendReadMark();
    }
  }, [isFocused, isOnline, sendReadMark, unreadMessageId]);
}
