import { PersistedQueue } from './persisted-queue';
import type { QueueDependencies } from './queue-dependencies';

export type QueuedHandover = never;

export function createHandoverQueue(
  _dependencies: QueueDependencies,
): PersistedQueue<QueuedHandover> {
  return new PersistedQueue<QueuedHandover>({ name: 'handovers', sendItem: async () => undefined });
}
