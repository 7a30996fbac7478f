import { useSession } from '@/contexts/SessionContext';
import type { QueuedMessage } from '@/offline/message-queue';
import type { QueueItem } from '@/offline/persisted-queue';
import { useQueueItems } from '@/offline/useQueueItems';

export function useQueuedMessages(conversationId: string): QueueItem<QueuedMessage>[] {
  const { messageQueue } = useSession();
  return useQueueItems(messageQueue).filter(
    ({ payload }) => payload.form.conversationId === conversationId,
  );
}
