import { useSyncExternalStore } from 'react';

import type { PersistedQueue, QueueItem } from './persisted-queue';

export function useQueueItems<Payload>(queue: PersistedQueue<Payload>): QueueItem<Payload>[] {
  return useSyncExternalStore(queue.subscribe, queue.getItems);
}
