import type { ReactNode } from 'react';

import type { SearchResult } from '@api/types.gen';
import { AppText } from '@/components/AppText';
import { IconButton } from '@/components/IconButton';
import { isSamePosition } from '@/domain/search';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useTranslation } from '@/hooks/useTranslation';
import { ResultCard } from '../ResultCard';
import { FloatingSurface } from './FloatingSurface';

interface SelectionPanelProps {
  parcels: SearchResult[];
  selectedParcel: SearchResult;
  onSelect: (parcel: SearchResult) => void;
}

/** The selected parcel's card, with a pager when other parcels have the same pickup position. */
export function SelectionPanel({
  parcels,
  selectedParcel,
  onSelect,
}: SelectionPanelProps): ReactNode {
  const t = useTranslation();
  const colocatedParcels = parcels.filter(({ pickupPosition }) =>
    isSamePosition(pickupPosition, selectedParcel.pickupPosition),
  );
  const selectedIndex = colocatedParcels.indexOf(selectedParcel);
  const parcelCount = colocatedParcels.length;
  useAnnouncement(selectedParcel.title);

  function moveSelection(step: -1 | 1): void {
    onSelect(colocatedParcels.at((selectedIndex + step) % parcelCount) ?? selectedParcel);
  }

  return (
    <>
      <FloatingSurface shape="card">
        <ResultCard parcel={selectedParcel} />
      </FloatingSurface>
      {parcelCount > 1 && (
        <FloatingSurface shape="pill">
          <IconButton
            icon="chevron-left"
            label={t('search.map.previousParcel')}
            onPress={() => moveSelection(-1)}
          />
          <AppText variant="label" isTabular>
            {t('search.map.selectionPosition', { position: selectedIndex + 1, total: parcelCount })}
          </AppText>
          <IconButton
            icon="chevron-right"
            label={t('search.map.nextParcel')}
            onPress={() => moveSelection(1)}
          />
        </FloatingSurface>
      )}
    </>
  );
}
