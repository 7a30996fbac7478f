import { keepPreviousData, useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { estimateSizeOptions } from '@api/@tanstack/react-query.gen';
import { UNCACHED_QUERY } from '@/api/query-meta';
import { Notice } from '@/components/Notice';
import { formatVolume } from '@/domain/parcel-load';
import { useFormatters } from '@/hooks/useFormatters';
import { useTranslation } from '@/hooks/useTranslation';
import { type Load, MAX_TOTAL_WEIGHT_KG } from './item-form';

export function SizeNotice({ load }: { load: Load }): ReactNode {
  const t = useTranslation();
  const formatters = useFormatters();
  const isTooHeavy = load.weightKg > MAX_TOTAL_WEIGHT_KG;
  const { data: estimate, isPaused } = useQuery({
    ...estimateSizeOptions({ query: load }),
    ...UNCACHED_QUERY,
    enabled: !isTooHeavy,
    placeholderData: keepPreviousData,
  });
  const weight = formatters.formatQuantity(load.weightKg, 'kg');
  const totals = `${formatVolume(load.volumeM3, formatters)} · ${weight}`;

  if (isTooHeavy) {
    const message = t('fieldErrors.load_too_heavy', { limit: MAX_TOTAL_WEIGHT_KG });
    return <Notice tone="error" icon="alert-circle" title={`${weight}.`} message={message} />;
  }
  // Offline, the previous estimate would describe other measurements.
  if (!estimate || isPaused) {
    return <Notice tone="neutral" icon="truck" message={totals} />;
  }
  return (
    <Notice
      icon="truck"
      tone={estimate.smallestVehicleType ? undefined : 'warning'}
      title={t('common.parcel.size', { sizeClass: estimate.sizeClass })}
      message={`· ${totals} · ${t(`posting.item.fits.${estimate.smallestVehicleType ?? 'none'}`)}`}
    />
  );
}
