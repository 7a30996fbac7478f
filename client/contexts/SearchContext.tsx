import { type QueryClient, useQueryClient } from '@tanstack/react-query';
import { type PropsWithChildren, type ReactNode, useEffect, useState } from 'react';

import { clearPastDate, DEFAULT_RADIUS_KM, DEFAULT_SEARCH, type Search } from '@/domain/search';
import { createSearchQueryOptions } from '@/domain/search-query';
import { getToday } from '@/lib/calendar';
import { createRequiredContext } from '@/lib/create-required-context';
import { readUserValue, writeUserValue } from '@/offline/user-storage';
import { useDeviceServices } from '@/platform/device-services';
import type { LocationService } from '@/platform/location-service';

const STORAGE_KEY = 'search';

const [SearchContext, useSearch] = createRequiredContext<{
  search: Search;
  updateSearch: (changes: Partial<Search>) => void;
}>('Search');
export { useSearch };

/** The one search that the map and the list show. It is remembered until sign-out. */
export function SearchProvider({ children }: PropsWithChildren): ReactNode {
  const queryClient = useQueryClient();
  const { location } = useDeviceServices();
  const [search, setSearch] = useState<Search>();

  useEffect(() => {
    async function restoreSearch(): Promise<void> {
      const storedSearch = await readUserValue<Search>(STORAGE_KEY);
      const initialSearch = storedSearch ? clearPastDate(storedSearch, getToday()) : DEFAULT_SEARCH;
      setSearch(initialSearch);
      if (!storedSearch || storedSearch.area.kind === 'nearMe') {
        const centeredSearch = await centerSearchOnDevice(initialSearch, location, queryClient);
        // A search that the user made in the meantime takes precedence.
        setSearch((current) => (current === initialSearch ? centeredSearch : current));
      }
    }
    void restoreSearch();
  }, [location, queryClient]);

  useEffect(() => {
    if (search && search !== DEFAULT_SEARCH) {
      void writeUserValue(STORAGE_KEY, search);
    }
  }, [search]);

  function updateSearch(changes: Partial<Search>): void {
    setSearch((current) => current && { ...current, ...changes });
  }

  return search && <SearchContext value={{ search, updateSearch }}>{children}</SearchContext>;
}

/**
 * Returns `search` unchanged unless parcels were loaded around the device, so that a launch never
 * replaces cached results with an offline or empty screen.
 */
async function centerSearchOnDevice(
  search: Search,
  location: LocationService,
  queryClient: QueryClient,
): Promise<Search> {
  const { position } = await location.readPosition();
  if (!position) {
    return search;
  }
  const radiusKm = search.area.kind === 'nearMe' ? search.area.radiusKm : DEFAULT_RADIUS_KM;
  const nearbySearch: Search = { ...search, area: { kind: 'nearMe', center: position, radiusKm } };
  return queryClient.fetchQuery(createSearchQueryOptions(nearbySearch)).then(
    ({ items }) => (items.length > 0 ? nearbySearch : search),
    () => search,
  );
}
