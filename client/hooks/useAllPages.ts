import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';

/** Loads an infinite query to its end, without waiting for the user to scroll. */
export function useAllPages({
  hasNextPage,
  isError,
  fetchStatus,
  fetchNextPage,
}: UseInfiniteQueryResult): void {
  const canFetch = hasNextPage && !isError && fetchStatus === 'idle';
  useEffect(() => {
    if (canFetch) {
      void fetchNextPage();
    }
  }, [canFetch, fetchNextPage]);
}
