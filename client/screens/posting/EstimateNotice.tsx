import { useQuery } from '@tanstack/react-query';
import { type ReactNode, useEffect, useEffectEvent } from 'react';
import { useWatch } from 'react-hook-form';

import { estimatePriceOptions } from '@api/@tanstack/react-query.gen';
import type { EstimatePriceData, FieldError } from '@api/types.gen';
import { getErrorBody } from '@/api/errors';
import { UNCACHED_QUERY } from '@/api/query-meta';
import { Notice } from '@/components/Notice';
import { useFormatters } from '@/hooks/useFormatters';
import { useTranslation } from '@/hooks/useTranslation';
import type { Translate } from '@/i18n/translate';
import { getToday } from '@/lib/calendar';
import { useLoad } from './items/useLoad';
import { STOP_NAMES, type WizardForm } from './parcel-form';

/** The server stops counting here. */
const MAX_ALERTED_DRIVER_COUNT = 200;

/** Shows once both places are known. The price follows it until the sender sets their own. */
export function EstimateNotice({ form }: { form: WizardForm }): ReactNode {
  const t = useTranslation();
  const { control, getValues, setValue, setError } = form;
  const load = useLoad(control);
  const [pickupPlaceId, dropPlaceId, windowStart, urgent] = useWatch({
    control,
    name: ['pickup.placeId', 'drop.placeId', 'windowStart', 'urgent'],
  });
  if (!load || !pickupPlaceId || !dropPlaceId) {
    return null;
  }

  function applyEstimate(typicalPriceCents: number): void {
    if (getValues('isPriceEstimated')) {
      setValue('suggestedPrice', String(typicalPriceCents / 100));
    }
  }

  function showPlaceError({ field, code }: FieldError): void {
    const stopName = STOP_NAMES.find((name) => field === `${name}PlaceId`);
    if (stopName) {
      setError(`${stopName}.placeId`, { message: t(`fieldErrors.${code}`) });
    }
  }

  return (
    <PriceRangeNotice
      parcel={{
        ...load,
        pickupPlaceId,
        dropPlaceId,
        windowStart: windowStart ?? getToday(),
        urgency: urgent ? 'urgent' : 'standard',
      }}
      onEstimate={applyEstimate}
      onFieldError={showPlaceError}
    />
  );
}

interface PriceRangeNoticeProps {
  parcel: EstimatePriceData['query'];
  /** Called when the estimate has loaded. */
  onEstimate: (typicalPriceCents: number) => void;
  onFieldError: (fieldError: FieldError) => void;
}

function PriceRangeNotice({ parcel, onEstimate, onFieldError }: PriceRangeNoticeProps): ReactNode {
  const t = useTranslation();
  const { formatEuros, formatNumber } = useFormatters();
  const {
    data: estimate,
    error,
    isFetching,
  } = useQuery({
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

  const fieldError = getErrorBody(error)?.fieldErrors?.[0];
  const reportFieldError = useEffectEvent(onFieldError);
  useEffect(() => {
    if (fieldError) {
      reportFieldError(fieldError);
    }
  }, [fieldError]);

  if (fieldError) {
    return null;
  }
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
      message={describeAlertedDrivers(alertedDriverCount, t)}
    />
  );
}

function describeAlertedDrivers(count: number, t: Translate): string {
  if (count === 0) {
    return t('posting.price.noAlertedDriver');
  }
  const isExact = count < MAX_ALERTED_DRIVER_COUNT;
  return t(isExact ? 'posting.price.alertedDrivers' : 'posting.price.manyAlertedDrivers', {
    count,
  });
}
