import { PersistedQueue } from './persisted-queue';
import type { QueueDependencies } from './queue-dependencies';

export type QueuedMessage = never;

export function createMessageQueue(
  _dependencies: QueueDependencies,
): PersistedQueue<QueuedMessage> {
  return new PersistedQueue<QueuedMessage>({ name: 'messages', sendItem: async () => undefined });
}
