import type { ErrorBody, ErrorCode } from '@api/types.gen';
import { getErrorBody } from '@/api/errors';
import { RetryingTask } from './retrying-task';
import { readUserValue, writeUserValue } from './user-storage';

/** Refusals that say nothing about the item itself. */
const RETRYABLE_CODES: ErrorCode[] = [
  'internal_error',
  'rate_limited',
  'service_unavailable',
  'unauthenticated',
  'update_required',
];

export interface QueueItem<Payload> {
  id: string;
  payload: Payload;
  /** Set when the server refused the item. It then waits for the user to retry or remove it. */
  refusal?: ErrorBody;
}

interface SendContext<Payload> {
  /** Stores progress, such as the id of an uploaded photo. */
  savePayload: (payload: Payload) => Promise<void>;
  /** Aborted when the user removes the item. */
  signal: AbortSignal;
}

interface QueueOptions<Payload> {
  name: string;
  /** Items with the same key are sent in order. They never wait for an item with another key. */
  getOrderingKey: (payload: Payload) => string;
  /** Must be idempotent. */
  sendItem: (payload: Payload, context: SendContext<Payload>) => Promise<void>;
  /** Runs once an item has left the queue, sent or discarded. */
  releaseItem?: (payload: Payload) => Promise<void>;
  /** Whether an item waits behind a refused one with the same ordering key. */
  isBlockedByRefusal?: boolean;
}

/** Sends items with backoff, across restarts of the app. */
export class PersistedQueue<Payload> {
  private items: QueueItem<Payload>[] = [];
  private isRunning = false;
  private lastWrite: Promise<unknown> = Promise.resolve();
  private readonly tasksByOrderingKey = new Map<string, RetryingTask>();
  private readonly attemptsByItemId = new Map<string, AbortController>();
  private readonly listeners = new Set<() => void>();
  private readonly storageKey: string;

  constructor(private readonly options: QueueOptions<Payload>) {
    this.storageKey = `queue/${options.name}`;
  }

  async start(): Promise<void> {
    this.items =
      (await readUserValue<{ items: QueueItem<Payload>[] }>(this.storageKey))?.items ?? [];
    this.isRunning = true;
    this.sendNow();
  }

  /** Stops sending and storing. What is already stored stays there. */
  stop(): void {
    this.isRunning = false;
    this.tasksByOrderingKey.forEach((task) => task.stop());
  }

  readonly getItems = (): QueueItem<Payload>[] => this.items;

  readonly subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  /** Resolves once the item is stored, and rejects when it cannot be. */
  async addItem(id: string, payload: Payload): Promise<void> {
    await this.updateItems((items) => [...items, { id, payload }]);
    this.sendNow();
  }

  /** Clears an item's refusal and sends `payload` from the item's position in the queue. */
  async retryItem(id: string, payload: Payload): Promise<void> {
    await this.changeItem(id, { payload, refusal: undefined });
    this.sendNow();
  }

  /** An item that has already reached the server takes effect all the same. */
  async removeItem(id: string): Promise<void> {
    this.attemptsByItemId.get(id)?.abort();
    await this.deleteItem(id);
    this.sendNow();
  }

  /** Skips the rest of each backoff, for example when the connection is back. */
  sendNow(): void {
    for (const { payload } of this.items) {
      const orderingKey = this.options.getOrderingKey(payload);
      const task =
        this.tasksByOrderingKey.get(orderingKey) ??
        new RetryingTask(() => this.sendItems(orderingKey));
      this.tasksByOrderingKey.set(orderingKey, task);
      task.runNow();
    }
  }

  private async sendItems(orderingKey: string): Promise<void> {
    let item = this.findNextItem(orderingKey);
    while (item && this.isRunning) {
      await this.sendItem(item);
      item = this.findNextItem(orderingKey);
    }
  }

  /** Rejects when the item should be tried again later. */
  private async sendItem({ id, payload }: QueueItem<Payload>): Promise<void> {
    const attempt = new AbortController();
    this.attemptsByItemId.set(id, attempt);
    try {
      await this.options.sendItem(payload, {
        savePayload: (nextPayload) => this.changeItem(id, { payload: nextPayload }),
        signal: attempt.signal,
      });
    } catch (error) {
      const refusal = getErrorBody(error);
      if (!refusal || RETRYABLE_CODES.includes(refusal.code)) {
        throw error;
      }
      return this.changeItem(id, { refusal });
    } finally {
      this.attemptsByItemId.delete(id);
    }
    await this.deleteItem(id);
  }

  private findNextItem(orderingKey: string): QueueItem<Payload> | undefined {
    const items = this.items.filter(
      ({ payload }) => this.options.getOrderingKey(payload) === orderingKey,
    );
    const candidates = this.options.isBlockedByRefusal ? items.slice(0, 1) : items;
    return candidates.find(({ refusal }) => !refusal);
  }

  private async deleteItem(id: string): Promise<void> {
    const deletedItem = this.items.find((item) => item.id === id);
    await this.updateItems((items) => items.filter((item) => item.id !== id));
    if (deletedItem && this.isRunning) {
      await this.options.releaseItem?.(deletedItem.payload);
    }
  }

  private changeItem(id: string, changes: Partial<QueueItem<Payload>>): Promise<void> {
    return this.updateItems((items) =>
      items.map((item) => (item.id === id ? { ...item, ...changes } : item)),
    );
  }

  /** Updates are serialized, and listeners see each only after it is stored. */
  private updateItems(
    computeItems: (items: QueueItem<Payload>[]) => QueueItem<Payload>[],
  ): Promise<void> {
    const write = this.lastWrite.then(async () => {
      if (this.isRunning) {
        const items = computeItems(this.items);
        await writeUserValue(this.storageKey, { items });
        this.items = items;
        this.listeners.forEach((listener) => listener());
      }
    });
    this.lastWrite = write.catch(() => undefined);
    return write;
  }
}
