import { useQueries, useQuery } from '@tanstack/react-query';

import {
  getRouteSheetOptions,
  getShipmentOptions,
  listDeliveryDaysOptions,
  listShipmentsInfiniteOptions,
} from '@api/@tanstack/react-query.gen';
import type { RouteSheet } from '@api/types.gen';
import { useSession } from '@/contexts/SessionContext';
import { isAwaitingHandover } from '@/domain/handover-progress';
import { useActiveDeliveries } from '@/hooks/useActiveDeliveries';
import { useAllPages } from '@/hooks/useAllPages';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import { useQueueItems } from '@/offline/useQueueItems';
import { useRefusedEntries } from './useRefusedEntries';

/** Keeps on the phone what a handover needs with no signal, and follows up on queued codes. */
export function useHandoverUpdates(): void {
  useQuery(listDeliveryDaysOptions());
  useShipmentPrefetch();
  useRefusedEntries(useRouteSheetPrefetch());
}

/** A shipment holds the sender's codes. */
function useShipmentPrefetch(): void {
  const { query, items: shipments = [] } = usePagedQuery(
    listShipmentsInfiniteOptions({ query: { stage: 'active', limit: 100 } }),
  );
  useAllPages(query);
  useQueries({
    queries: shipments
      .filter(isAwaitingHandover)
      .map(({ id }) => getShipmentOptions({ path: { parcelId: id } })),
  });
}

function useRouteSheetPrefetch(): RouteSheet[] {
  const { deliveries = [] } = useActiveDeliveries();
  const entries = useQueueItems(useSession().handoverQueue);
  const parcelIds = new Set([
    ...deliveries
      .filter(({ isBooked, parcel }) => isBooked && isAwaitingHandover(parcel))
      .map(({ parcel }) => parcel.id),
    ...entries.map(({ payload }) => payload.parcelId),
  ]);
  return useQueries({
    queries: [...parcelIds].map((parcelId) => getRouteSheetOptions({ path: { parcelId } })),
    combine: (results) => results.flatMap((result) => result.data ?? []),
  });
}
