import pLimit, { type LimitFunction } from 'p-limit';

/** Runs at most `runningCount` operations with the same key at once. The others wait in order. */
export class KeyedLimit {
  private readonly queues = new Map<string, { limit: LimitFunction; operationCount: number }>();

  constructor(private readonly runningCount: number) {}

  /** Counts the operations of `key` that are running or waiting. */
  countOperations(key: string): number {
    return this.queues.get(key)?.operationCount ?? 0;
  }

  async runOperation<Result>(key: string, operation: () => Promise<Result>): Promise<Result> {
    const queue = this.queues.get(key) ?? { limit: pLimit(this.runningCount), operationCount: 0 };
    this.queues.set(key, queue);
    queue.operationCount += 1;
    try {
      return await queue.limit(operation);
    } finally {
      queue.operationCount -= 1;
      if (queue.operationCount === 0) {
        this.queues.delete(key);
      }
    }
  }
}
