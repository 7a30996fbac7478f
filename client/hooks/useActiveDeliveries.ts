import { type InfiniteData, useInfiniteQuery, type UseInfiniteQueryResult } from '@tanstack/react-query';

import { listDeliveriesInfiniteOptions } from '@api/@tanstack/react-query.gen';
import type { DeliveryPage } from '@api/types.gen';
import { CURSOR_PAGING } from '@/api/query-client';
import { useAllPages } from './useAllPages';

/** All of the driver's open offers and unfinished bookings. */
export function useActiveDeliveries(): UseInfiniteQueryResult<InfiniteData<DeliveryPage>> {
  const query = useInfiniteQuery({
    ...listDeliveriesInfiniteOptions({ query: { stage: 'active', limit: 100 } }),
    ...CURSOR_PAGING,
  });
  useAllPages(query);
  return query;
}
