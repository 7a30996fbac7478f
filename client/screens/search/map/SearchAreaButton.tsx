import type { ReactNode } from 'react';

import { Button } from '@/components/Button';
import { measureVisibleRadiusKm } from '@/components/map/camera';
import { useSearch } from '@/contexts/SearchContext';
import { MAX_RADIUS_KM } from '@/domain/search';
import { useTranslation } from '@/hooks/useTranslation';
import type { MapCamera, Size } from '@/platform/map-view';
import { FloatingSurface } from './FloatingSurface';

export function SearchAreaButton({ camera, size }: { camera: MapCamera; size: Size }): ReactNode {
  const t = useTranslation();
  const { updateSearch } = useSearch();

  function searchVisibleArea(): void {
    const radiusKm = Math.min(Math.ceil(measureVisibleRadiusKm(camera, size)), MAX_RADIUS_KM);
    updateSearch({ area: { kind: 'viewport', center: camera.center, radiusKm } });
  }

  return (
    <FloatingSurface shape="pill">
      <Button
        grow
        isCompact
        variant="surface"
        icon="refresh-cw"
        label={t('search.map.searchArea')}
        onPress={searchVisibleArea}
      />
    </FloatingSurface>
  );
}
