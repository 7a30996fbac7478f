import { listDeliveriesInfiniteOptions } from '@api/@tanstack/react-query.gen';
import type { Delivery } from '@api/types.gen';
import type { QueryStatus } from '@/components/QueryView';
import { useAllPages } from './useAllPages';
import { usePagedQuery } from './usePagedQuery';

/** All of the driver's open offers and unfinished bookings. */
export function useActiveDeliveries(): { deliveries: Delivery[] | undefined; query: QueryStatus } {
  const { query, items } = usePagedQuery(
    listDeliveriesInfiniteOptions({ query: { stage: 'active', limit: 100 } }),
  );
  useAllPages(query);
  return { deliveries: items, query };
}
