import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import type { SearchResult } from '@api/types.gen';
import { ParcelCard } from '@/components/parcel/ParcelCard';
import { useSearch } from '@/contexts/SearchContext';
import { useTranslation } from '@/hooks/useTranslation';
import { describeDistance } from './search-texts';

export function ResultCard({ parcel }: { parcel: SearchResult }): ReactNode {
  const t = useTranslation();
  const navigation = useNavigation();
  const { area } = useSearch().search;
  return (
    <ParcelCard
      parcel={parcel}
      badge={{ label: describeDistance(parcel, area, t), tone: 'driver' }}
      onPress={() =>
        navigation.navigate('ParcelDetail', {
          parcelId: parcel.id,
          detourKm: parcel.detourKm ?? undefined,
        })
      }
    />
  );
}
