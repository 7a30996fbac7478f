import type { Query, QueryClient, QueryFilters } from '@tanstack/react-query';

import { type Change, isAffectedBy, isSubjectOf } from './resource-queries';

/**
 * Refetches the queries that `changes` affect. It resolves once the subject of the first change is
 * current, while the other queries go on loading.
 */
export function refreshResources(queryClient: QueryClient, changes: Change[]): Promise<void> {
  const [mainChange] = changes;
  const isAffected = ({ queryKey }: Query): boolean =>
    changes.some((change) => isAffectedBy(queryKey, change));
  const isSubject = ({ queryKey }: Query): boolean =>
    mainChange !== undefined && isSubjectOf(queryKey, mainChange);

  void refreshQueries(queryClient, {
    predicate: (query) => isAffected(query) && !isSubject(query),
  });
  return refreshQueries(queryClient, { predicate: isSubject });
}

/**
 * `invalidateQueries` lets a first load that is in flight finish, and its answer can be older than
 * the change, so such a query is fetched once more.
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
