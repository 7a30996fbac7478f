import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import type { SearchResult } from '@api/types.gen';
import { ParcelCard } from '@/components/parcel/ParcelCard';
import { useSearch } from '@/contexts/SearchContext';
import { useTranslation } from '@/hooks/useTranslation';
import { getResultBadge } from './search-texts';

export function ResultCard({ parcel }: { parcel: SearchResult }): ReactNode {
  const t = useTranslation();
  const navigation = useNavigation();
  const { area } = useSearch().search;
  const { detourMinutes: minutes, detourKm: km } = parcel;
  return (
    <ParcelCard
      parcel={parcel}
      badge={getResultBadge(parcel, area, t)}
      onPress={() =>
        navigation.navigate('ParcelDetail', {
          parcelId: parcel.id,
          detour: minutes === null || km === null ? undefined : { minutes, km },
        })
      }
    />
  );
}
