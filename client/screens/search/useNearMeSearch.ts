import { useState } from 'react';

import { useSearch } from '@/contexts/SearchContext';
import { useDeviceServices } from '@/platform/device-services';
import type { LocationFailure } from '@/platform/location-service';

export interface NearMeSearch {
  /** Resolves with whether the device was located. */
  searchNearMe: (radiusKm: number) => Promise<boolean>;
  isLocating: boolean;
  failure?: LocationFailure;
}

export function useNearMeSearch(): NearMeSearch {
  const { updateSearch } = useSearch();
  const { location } = useDeviceServices();
  const [isLocating, setIsLocating] = useState(false);
  const [failure, setFailure] = useState<LocationFailure>();

  async function searchNearMe(radiusKm: number): Promise<boolean> {
    setIsLocating(true);
    const result = await location.requestPosition();
    setIsLocating(false);
    setFailure(result.failure);
    if (result.position) {
      updateSearch({ area: { kind: 'nearMe', center: result.position, radiusKm } });
    }
    return result.position !== undefined;
  }

  return { searchNearMe, isLocating, failure };
}
