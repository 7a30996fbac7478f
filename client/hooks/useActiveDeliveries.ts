import { useInfiniteQuery } from '@tanstack/react-query';

import { listDeliveriesInfiniteOptions } from '@api/@tanstack/react-query.gen';
import type { Delivery } from '@api/types.gen';
import { CURSOR_PAGING } from '@/api/query-client';
import type { QueryStatus } from '@/components/QueryView';
import { useAllItems } from './useAllItems';

/** All of the driver's open offers and unfinished bookings. */
export function useActiveDeliveries(): { deliveries: Delivery[] | undefined; query: QueryStatus } {
  const query = useInfiniteQuery({
    ...listDeliveriesInfiniteOptions({ query: { stage: 'active', limit: 100 } }),
    ...CURSOR_PAGING,
  });
  return { deliveries: useAllItems(query), query };
}
