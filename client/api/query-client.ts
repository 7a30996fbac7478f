import { QueryClient, type QueryKey } from '@tanstack/react-query';

/** Socket events and writes invalidate queries, so this only limits refetching on navigation. */
const STALE_TIME_MS = 10_000;

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      // The persisted cache does the evicting.
      queries: { staleTime: STALE_TIME_MS, gcTime: Infinity, retry: false },
      // Offline, a write fails at once instead of being paused and sent later.
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}

/** Completes a generated `…InfiniteOptions()` for any `{ items, nextCursor }` list. */
export const CURSOR_PAGING = {
  initialPageParam: {},
  getNextPageParam: (page: { nextCursor: string | null }): string | null => page.nextCursor,
};

interface QueryDescription {
  operationId: string;
  path: Record<string, string>;
}

/** Reads the operation id and the path parameters that the generated client puts in a key. */
export function describeQueryKey(queryKey: QueryKey): QueryDescription {
  const { _id = '', path = {} } = queryKey[0] as { _id?: string; path?: Record<string, string> };
  return { operationId: _id, path };
}
