import {
  type InfiniteData,
  type QueryKey,
  type SkipToken,
  useInfiniteQuery,
  type UseInfiniteQueryOptions,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';

import { CURSOR_PAGING } from '@/api/query-client';

interface Page {
  items: unknown[];
  nextCursor: string | null;
}

interface PagedQueryOptions<Response> {
  queryKey: QueryKey;
  queryFn?: SkipToken | ((context: never) => Response | Promise<Response>);
  enabled?: unknown;
}

interface PagedQuery<Response extends Page> {
  query: UseInfiniteQueryResult<InfiniteData<Response>>;
  /** The items of every loaded page; `undefined` until the first has loaded. */
  items: Response['items'] | undefined;
}

/** Runs a generated `…InfiniteOptions()`, whose own result type TypeScript cannot resolve. */
export function usePagedQuery<Response extends Page>(
  options: PagedQueryOptions<Response>,
): PagedQuery<Response> {
  const query = useInfiniteQuery({ ...options, ...CURSOR_PAGING } as UseInfiniteQueryOptions<
    Response,
    Error,
    InfiniteData<Response>
  >);
  return { query, items: query.data?.pages.flatMap((page) => page.items) };
}
