import { useIsFocused } from '@react-navigation/native';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { SearchResults } from '@api/types.gen';
import { useSearch } from '@/contexts/SearchContext';
import { createSearchQueryOptions } from '@/domain/search-query';

/** No socket event announces other people's parcels, so stale results reload on each focus. */
export function useSearchResults(): UseQueryResult<SearchResults> {
  const { search } = useSearch();
  return useQuery({ ...createSearchQueryOptions(search), subscribed: useIsFocused() });
}
