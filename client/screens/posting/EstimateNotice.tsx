import { useQuery } from '@tanstack/react-query';
import { type ReactNode, useEffect, useEffectEvent } from 'react';

import { estimatePriceOptions } from '@api/@tanstack/react-query.gen';
import type { EstimatePriceData } from '@api/types.gen';
import { UNCACHED_QUERY } from '@/api/query-meta';
import { Notice } from '@/components/Notice';
import { useFormatters } from '@/hooks/useFormatters';
import { useTranslation } from '@/hooks/useTranslation';

interface EstimateNoticeProps {
  parcel: EstimatePriceData['query'];
  /** Called when the estimate has loaded. */
  onEstimate: (typicalPriceCents: number) => void;
}

export function EstimateNotice({ parcel, onEstimate }: EstimateNoticeProps): ReactNode {
  const t = useTranslation();
  const { formatEuros, formatNumber } = useFormatters();
  const { data: estimate, isFetching } = useQuery({
    ...estimatePriceOptions({ query: parcel }),
    ...UNCACHED_QUERY,
  });

  const typicalPriceCents = estimate?.typicalPriceCents;
  const reportEstimate = useEffectEvent(onEstimate);
  useEffect(() => {
    if (typicalPriceCents !== undefined) {
      reportEstimate(typicalPriceCents);
    }
  }, [typicalPriceCents]);

  if (!estimate) {
    const message = t(
      isFetching ? 'posting.price.estimating' : 'posting.price.estimateUnavailable',
    );
    return <Notice tone="neutral" icon="trending-up" message={message} />;
  }
  const { lowPriceCents, highPriceCents, alertedDriverCount } = estimate;
  const range = `${formatNumber(lowPriceCents / 100)}–${formatEuros(highPriceCents)}`;
  return (
    <Notice
      icon="trending-up"
      title={t('posting.price.estimate', { range })}
      message={
        alertedDriverCount > 0
          ? t('posting.price.alertedDrivers', { count: alertedDriverCount })
          : t('posting.price.noAlertedDriver')
      }
    />
  );
}
