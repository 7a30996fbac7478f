import type { QueryClient, QueryFilters } from '@tanstack/react-query';

/**
 * Invalidates queries after a socket event. `invalidateQueries` lets a first load that is under
 * way finish, and its answer can be older than the event, so such a query is fetched once more.
 */
export async function refreshQueries(
  queryClient: QueryClient,
  filters: QueryFilters,
): Promise<void> {
  const loadingQueries = queryClient
    .getQueryCache()
    .findAll({ ...filters, fetchStatus: 'fetching' })
    .filter((query) => query.state.data === undefined);
  await queryClient.invalidateQueries(filters);
  await queryClient.invalidateQueries({ predicate: (query) => loadingQueries.includes(query) });
}
