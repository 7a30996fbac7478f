import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import type { Message } from '@api/types.gen';
import { useSession } from '@/contexts/SessionContext';
import { useAccount } from '@/hooks/useAccount';
import { reportReadPosition } from '@/offline/read-positions';

/**
 * Marks `messages` (newest first) as read while the end of the thread is on the screen, and returns
 * how many the user has not seen yet.
 */
export function useReadReceipts(
  conversationId: string,
  messages: Message[],
  isEndVisible: boolean,
): number {
  const { socket } = useSession();
  const account = useAccount();
  const isFocused = useIsFocused();
  const [seenSequence, setSeenSequence] = useState(0);
  const unseenMessages = messages.filter(
    ({ recipientId, readAt, sequence }) =>
      recipientId === account.id && !readAt && sequence > seenSequence,
  );
  if (isFocused && isEndVisible && unseenMessages[0]) {
    setSeenSequence(unseenMessages[0].sequence);
  }

  useEffect(() => {
    if (seenSequence > 0) {
      void reportReadPosition(socket, { conversationId, sequence: seenSequence });
    }
  }, [conversationId, seenSequence, socket]);

  return unseenMessages.length;
}
