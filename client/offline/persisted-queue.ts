import type { ErrorBody, ErrorCode } from '@api/types.gen';
import { getErrorBody } from '@/api/errors';
import { computeBackoffMs } from '@/lib/backoff';
import { readUserValue, writeUserValue } from './user-storage';

/** Refusals that say nothing about the item itself. */
const RETRYABLE_CODES: ErrorCode[] = [
  'internal_error',
  'rate_limited',
  'service_unavailable',
  'unauthenticated',
];

export interface QueueItem<Payload> {
  id: string;
  payload: Payload;
  /** Set when the server refused the item. It then waits for the user to retry or remove it. */
  refusal?: ErrorBody;
}

interface QueueOptions<Payload> {
  name: string;
  /** Must be idempotent. `savePayload` stores progress, such as the id of an uploaded photo. */
  sendItem: (payload: Payload, savePayload: (payload: Payload) => Promise<void>) => Promise<void>;
  /** Runs once an item has left the queue, sent or discarded. */
  releaseItem?: (payload: Payload) => Promise<void>;
  /** Whether `later` must wait while `refused` is unresolved. */
  isBlockedBy?: (later: Payload, refused: Payload) => boolean;
}

/** Sends items one at a time and in order, with backoff, across restarts of the app. */
export class PersistedQueue<Payload> {
  private items: QueueItem<Payload>[] = [];
  private isRunning = false;
  private isSending = false;
  private failureCount = 0;
  private retryTimer?: ReturnType<typeof setTimeout>;
  private lastWrite: Promise<unknown> = Promise.resolve();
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
    clearTimeout(this.retryTimer);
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

  async removeItem(id: string): Promise<void> {
    const removedItem = this.items.find((item) => item.id === id);
    await this.updateItems((items) => items.filter((item) => item.id !== id));
    if (removedItem && this.isRunning) {
      await this.options.releaseItem?.(removedItem.payload);
    }
  }

  /** Skips the rest of the backoff, for example when the connection is back. */
  sendNow(): void {
    this.failureCount = 0;
    void this.sendItems();
  }

  private async sendItems(): Promise<void> {
    if (this.isSending) {
      return;
    }
    this.isSending = true;
    clearTimeout(this.retryTimer);
    try {
      for (let item = this.findNextItem(); item && this.isRunning; item = this.findNextItem()) {
        await this.sendItem(item);
        this.failureCount = 0;
      }
    } catch {
      if (this.isRunning) {
        this.retryTimer = setTimeout(
          () => void this.sendItems(),
          computeBackoffMs(this.failureCount),
        );
        this.failureCount += 1;
      }
    }
    this.isSending = false;
  }

  /** Rejects when the item should be tried again later. */
  private async sendItem({ id, payload }: QueueItem<Payload>): Promise<void> {
    try {
      await this.options.sendItem(payload, (nextPayload) =>
        this.changeItem(id, { payload: nextPayload }),
      );
    } catch (error) {
      const refusal = getErrorBody(error);
      if (!refusal || RETRYABLE_CODES.includes(refusal.code)) {
        throw error;
      }
      return this.changeItem(id, { refusal });
    }
    await this.removeItem(id);
  }

  private findNextItem(): QueueItem<Payload> | undefined {
    return this.items.find((item, index) => {
      const earlierRefusals = this.items.slice(0, index).filter(({ refusal }) => refusal);
      return (
        !item.refusal &&
        !earlierRefusals.some((refused) =>
          this.options.isBlockedBy?.(item.payload, refused.payload),
        )
      );
    });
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
