import type { Query, QueryClient, QueryKey } from '@tanstack/react-query';

import { describeQueryKey } from '@/api/query-client';
import { deleteUserValues, listUserKeys, readUserValue, writeUserValue } from './user-storage';

const KEY_PREFIX = 'query/';
const MAX_AGE_MS = 30 * 24 * 60 * 60 * 1000;
/** Android cannot read back a value over about 2 MB, and a character takes up to 3 bytes. */
const MAX_ENTRY_LENGTH = 600_000;
/** Leaves most of Android's 6 MB database free, so that the queues can always be written. */
const MAX_TOTAL_LENGTH = 2_000_000;

/** What a handover needs with no signal. These are evicted last. */
const ESSENTIAL_OPERATIONS = [
  'getAccount',
  'getRouteSheet',
  'getShipment',
  'listDeliveries',
  'listShipments',
  'listDeliveryDays',
  'listConversations',
];

export interface StoredQuery {
  queryKey: QueryKey;
  data: unknown;
  updatedAt: number;
}

/** Mirrors the query cache to the phone's storage, one key per query, within a size limit. */
export class QueryPersister {
  private readonly storedLengths = new Map<Query, number>();

  constructor(private readonly queryClient: QueryClient) {}

  static async clearStorage(): Promise<void> {
    await deleteUserValues(await listUserKeys(KEY_PREFIX));
  }

  async restoreQueries(): Promise<void> {
    await Promise.all((await listUserKeys(KEY_PREFIX)).map((key) => this.restoreQuery(key)));
  }

  /** Returns a function that stops persisting. */
  startPersisting(): () => void {
    return this.queryClient.getQueryCache().subscribe((event) => {
      if (
        event.type === 'updated' &&
        event.action.type === 'success' &&
        event.query.meta?.isPersisted !== false
      ) {
        this.storeQuery(event.query);
      }
      if (event.type === 'removed') {
        this.deleteStoredQuery(event.query);
      }
    });
  }

  /** Deletes an entry that is unreadable or too old: neither may keep the app from starting. */
  private async restoreQuery(key: string): Promise<void> {
    const stored = await readUserValue<StoredQuery>(key).catch(() => undefined);
    if (!stored || Date.now() - stored.updatedAt > MAX_AGE_MS) {
      return deleteUserValues([key]);
    }
    const { queryKey, data, updatedAt } = stored;
    const query = this.queryClient.getQueryCache().build(this.queryClient, { queryKey });
    query.setData(data, { updatedAt, manual: true });
    query.invalidate();
    this.storedLengths.set(query, JSON.stringify(stored).length);
  }

  private storeQuery(query: Query): void {
    const stored: StoredQuery = {
      queryKey: query.queryKey,
      data: query.state.data,
      updatedAt: query.state.dataUpdatedAt,
    };
    const { length } = JSON.stringify(stored);
    if (length <= MAX_ENTRY_LENGTH) {
      this.storedLengths.set(query, length);
      // With a full disk, the data is still there for as long as the app runs.
      writeUserValue(KEY_PREFIX + query.queryHash, stored).catch(() => undefined);
      this.evictOverLimit();
    }
  }

  private evictOverLimit(): void {
    const entriesByPriority = [...this.storedLengths].sort(
      ([first], [second]) =>
        Number(isEssential(second)) - Number(isEssential(first)) ||
        second.state.dataUpdatedAt - first.state.dataUpdatedAt,
    );
    let totalLength = 0;
    for (const [query, length] of entriesByPriority) {
      totalLength += length;
      if (totalLength > MAX_TOTAL_LENGTH && query.getObserversCount() === 0) {
        this.queryClient.getQueryCache().remove(query);
      }
    }
  }

  private deleteStoredQuery(query: Query): void {
    if (this.storedLengths.delete(query)) {
      void deleteUserValues([KEY_PREFIX + query.queryHash]);
    }
  }
}

function isEssential(query: Query): boolean {
  return ESSENTIAL_OPERATIONS.includes(describeQueryKey(query.queryKey).operationId);
}
