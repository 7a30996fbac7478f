import { keepPreviousData, useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { estimateSizeOptions } from '@api/@tanstack/react-query.gen';
import type { EstimateSizeData } from '@api/types.gen';
import { UNCACHED_QUERY } from '@/api/query-meta';
import { Notice } from '@/components/Notice';
import { useTranslation } from '@/hooks/useTranslation';

export function SizeNotice({
  measurements,
}: {
  measurements: EstimateSizeData['query'];
}): ReactNode {
  const t = useTranslation();
  const { data: estimate, isPaused } = useQuery({
    ...estimateSizeOptions({ query: measurements }),
    placeholderData: keepPreviousData,
    ...UNCACHED_QUERY,
  });
  // Offline, the previous estimate would describe other measurements.
  if (!estimate || isPaused) {
    return null;
  }
  return (
    <Notice
      icon="truck"
      tone={estimate.smallestVehicleType ? undefined : 'warning'}
      title={t('common.parcel.size', { sizeClass: estimate.sizeClass })}
      message={`· ${t(`posting.item.fits.${estimate.smallestVehicleType ?? 'none'}`)}`}
    />
  );
}
