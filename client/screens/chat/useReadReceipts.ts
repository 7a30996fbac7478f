import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';

import type { Conversation, Message } from '@api/types.gen';
import { useSession } from '@/contexts/SessionContext';

/** Marks `messages` (newest first) as read for as long as the screen has the focus. */
export function useReadReceipts(
  { id: conversationId, counterpart }: Conversation,
  messages: Message[],
): void {
  const { socket } = useSession();
  const isFocused = useIsFocused();
  const sequence = messages.find(
    ({ authorId, readAt }) => authorId === counterpart.id && !readAt,
  )?.sequence;

  useEffect(() => {
    if (!isFocused || sequence === undefined) {
      return;
    }
    const sendReadPosition = (): boolean =>
      socket.sendFrame('message.read', { conversationId, sequence });
    sendReadPosition();
    return socket.addListener('session.ready', sendReadPosition);
  }, [conversationId, isFocused, sequence, socket]);
}
