import { useState } from 'react';

import { useSearch } from '@/contexts/SearchContext';
import { type LocationFailure, requestDevicePosition } from '@/lib/device-position';

export interface NearMeSearch {
  /** Resolves with whether the device was located. */
  searchNearMe: (radiusKm: number) => Promise<boolean>;
  isLocating: boolean;
  failure?: LocationFailure;
}

export function useNearMeSearch(): NearMeSearch {
  const { updateSearch } = useSearch();
  const [isLocating, setIsLocating] = useState(false);
  const [failure, setFailure] = useState<LocationFailure>();

  async function searchNearMe(radiusKm: number): Promise<boolean> {
    setIsLocating(true);
    const result = await requestDevicePosition();
    setIsLocating(false);
    setFailure(result.failure);
    if (result.position) {
      updateSearch({ area: { kind: 'nearMe', center: result.position, radiusKm } });
    }
    return result.position !== undefined;
  }

  return { searchNearMe, isLocating, failure };
}
