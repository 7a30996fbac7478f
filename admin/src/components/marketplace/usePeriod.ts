import { format, parseISO, subDays } from 'date-fns';
import { useSearchParams } from 'react-router';

import type { GetMarketplaceData } from '@api/types.gen';
import { useUrlFilters } from '@/hooks/useUrlFilters';
import { getToday } from '@/lib/format';

export type Period = GetMarketplaceData['query'];

/** Each value but `custom` is a number of days. */
export const PERIOD_FILTER = {
  name: 'period',
  label: 'Period',
  options: { '90d': '90 days', '365d': '12 months', custom: 'Other dates' },
};
export const DEFAULT_DAY_COUNT = 30;

/** The period in the URL. */
export function usePeriod(): {
  period: Period;
  isCustom: boolean;
  setCustomPeriod: (period: Period) => void;
} {
  const [searchParams, setSearchParams] = useSearchParams();
  const choice = useUrlFilters().getFilter(PERIOD_FILTER);
  const isCustom = choice === 'custom';
  const dayCount = choice && !isCustom ? parseInt(choice, 10) : DEFAULT_DAY_COUNT;
  const endDate = getToday();
  const startDate = format(subDays(parseISO(endDate), dayCount - 1), 'yyyy-MM-dd');
  return {
    isCustom,
    period: isCustom
      ? {
          startDate: searchParams.get('startDate') ?? startDate,
          endDate: searchParams.get('endDate') ?? endDate,
        }
      : { startDate, endDate },
    setCustomPeriod: (period) =>
      setSearchParams({ [PERIOD_FILTER.name]: 'custom', ...period }, { replace: true }),
  };
}
