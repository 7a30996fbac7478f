import { focusManager, type QueryClient, useQueryClient } from '@tanstack/react-query';
import { type PropsWithChildren, type ReactNode, useEffect, useEffectEvent, useState } from 'react';

import {
  clearPastDate,
  DEFAULT_RADIUS_KM,
  DEFAULT_SEARCH,
  isSamePosition,
  markPositionOutdated,
  type Search,
} from '@/domain/search';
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

  const followDevice = useEffectEvent(async (previousSearch: Search) => {
    const centeredSearch = await centerSearchOnDevice(previousSearch, location, queryClient);
    // A search that the user made in the meantime takes precedence.
    setSearch((current) => (current === previousSearch ? centeredSearch : current));
  });

  useEffect(() => {
    async function restoreSearch(): Promise<void> {
      const storedSearch = await readUserValue<Search>(STORAGE_KEY);
      const initialSearch = storedSearch
        ? markPositionOutdated(clearPastDate(storedSearch, getToday()))
        : DEFAULT_SEARCH;
      setSearch(initialSearch);
      if (!storedSearch || storedSearch.area.kind === 'nearMe') {
        await followDevice(initialSearch);
      }
    }
    void restoreSearch();
  }, []);

  useEffect(() => {
    if (search?.area.kind === 'nearMe') {
      return focusManager.subscribe((isFocused) => isFocused && void followDevice(search));
    }
  }, [search]);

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
 * Moves `search` to the device's position once the parcels there have loaded, so that cached results
 * stay readable offline. A first launch moves only if there are some.
 */
async function centerSearchOnDevice(
  search: Search,
  location: LocationService,
  queryClient: QueryClient,
): Promise<Search> {
  const { area } = search;
  const { position } = await location.readPosition();
  if (!position) {
    return markPositionOutdated(search);
  }
  const radiusKm = area.kind === 'nearMe' ? area.radiusKm : DEFAULT_RADIUS_KM;
  const nearbySearch: Search = { ...search, area: { kind: 'nearMe', center: position, radiusKm } };
  if (area.kind === 'nearMe' && isSamePosition(area.center, position)) {
    return area.isOutdated ? nearbySearch : search;
  }
  return queryClient.fetchQuery(createSearchQueryOptions(nearbySearch)).then(
    ({ items }) => (items.length > 0 || area.kind === 'nearMe' ? nearbySearch : search),
    () => markPositionOutdated(search),
  );
}
