import { useEffect } from 'react';

interface PagedQuery<Item> {
  data: { pages: { items: Item[] }[] } | undefined;
  hasNextPage: boolean;
  isError: boolean;
  fetchStatus: string;
  fetchNextPage: () => unknown;
}

/** Loads an infinite query to its end, without waiting for a scroll, and returns the items so far. */
export function useAllItems<Item>({ data, hasNextPage, isError, fetchStatus, fetchNextPage }: PagedQuery<Item>): Item[] | undefined {
  const canFetch = hasNextPage && !isError && fetchStatus === 'idle';
  useEffect(() => {
    if (canFetch) {
      fetchNextPage();
    }
  }, [canFetch, fetchNextPage]);
  return data?.pages.flatMap((page) => page.items);
}
