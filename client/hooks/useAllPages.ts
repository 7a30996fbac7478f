import { useEffect } from 'react';

interface PagedQuery {
  hasNextPage: boolean;
  isError: boolean;
  fetchStatus: string;
  fetchNextPage: () => unknown;
}

/** Loads an infinite query to its end, without waiting for the user to scroll. */
export function useAllPages({ hasNextPage, isError, fetchStatus, fetchNextPage }: PagedQuery): void {
  const canFetch = hasNextPage && !isError && fetchStatus === 'idle';
  useEffect(() => {
    if (canFetch) {
      fetchNextPage();
    }
  }, [canFetch, fetchNextPage]);
}
