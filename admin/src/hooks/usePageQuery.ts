import {
  keepPreviousData,
  type QueryKey,
  useQuery,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';

import { usePaging } from './usePaging';

/** Reads the page that the URL names. The previous page stays on screen while the next one loads. */
export function usePageQuery<Page, QueryError, Key extends QueryKey>(
  createOptions: (cursor: string | undefined) => UseQueryOptions<Page, QueryError, Page, Key>,
): UseQueryResult<Page, QueryError> {
  const { cursor } = usePaging();
  return useQuery({ ...createOptions(cursor), placeholderData: keepPreviousData });
}
