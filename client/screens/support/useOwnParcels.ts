import { useQuery } from '@tanstack/react-query';

import { listDeliveriesOptions, listShipmentsOptions } from '@api/@tanstack/react-query.gen';
import type { ParcelSummary } from '@api/types.gen';
import type { QueryStatus } from '@/components/QueryView';

const ACTIVE = { query: { stage: 'active', limit: 30 } } as const;
const RECENTLY_FINISHED = { query: { stage: 'finished', limit: 10 } } as const;

interface OwnParcels {
  parcels: ParcelSummary[];
  /** A list that has not loaded, if there is one. */
  unloadedQuery: QueryStatus | undefined;
}

/** The parcels that the user sends or carries: the active ones first, then the latest finished. */
export function useOwnParcels(): OwnParcels {
  const queries = [
    useQuery(listShipmentsOptions(ACTIVE)),
    useQuery(listDeliveriesOptions(ACTIVE)),
    useQuery(listShipmentsOptions(RECENTLY_FINISHED)),
    useQuery(listDeliveriesOptions(RECENTLY_FINISHED)),
  ];
  const parcels = queries.flatMap(
    ({ data }) => data?.items.map((item) => ('parcel' in item ? item.parcel : item)) ?? [],
  );
  return {
    // A driver who offered twice has the same parcel in two deliveries.
    parcels: [...new Map(parcels.map((parcel) => [parcel.id, parcel])).values()],
    unloadedQuery: queries.find(({ data }) => data === undefined),
  };
}
