import type { UseInfiniteQueryResult } from '@tanstack/react-query';

import { listDeliveriesInfiniteOptions } from '@api/@tanstack/react-query.gen';
import type { Delivery } from '@api/types.gen';
import { useAllPages } from './useAllPages';
import { usePagedQuery } from './usePagedQuery';

/** All of the driver's open offers and unfinished bookings. */
export function useActiveDeliveries(): {
  deliveries: Delivery[] | undefined;
  query: UseInfiniteQueryResult;
} {
  const { query, items } = usePagedQuery(
    listDeliveriesInfiniteOptions({ query: { stage: 'active', limit: 100 } }),
  );
  useAllPages(query);
  return { deliveries: items, query };
}
