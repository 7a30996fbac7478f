import { useEffect, useState } from 'react';

import type { Place } from '@api/types.gen';
import { readUserValue, writeUserValue } from '@/offline/user-storage';

const STORAGE_KEY = 'recent-places';
const MAX_RECENT_PLACES = 8;

export function useRecentPlaces(): {
  recentPlaces: Place[];
  addRecentPlace: (place: Place) => void;
} {
  const [recentPlaces, setRecentPlaces] = useState<Place[]>([]);
  useEffect(() => {
    void readUserValue<Place[]>(STORAGE_KEY).then((places) => places && setRecentPlaces(places));
  }, []);

  function addRecentPlace(place: Place): void {
    const otherPlaces = recentPlaces.filter(({ id }) => id !== place.id);
    void writeUserValue(STORAGE_KEY, [place, ...otherPlaces].slice(0, MAX_RECENT_PLACES));
  }

  return { recentPlaces, addRecentPlace };
}
