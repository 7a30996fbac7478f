import { useInfiniteQuery } from '@tanstack/react-query';
import type { ComponentProps } from 'react';

import {
  listDraftsInfiniteOptions,
  listShipmentsInfiniteOptions,
} from '@api/@tanstack/react-query.gen';
import { CURSOR_PAGING } from '@/api/query-client';
import type { PagedList } from '@/components/PagedList';
import { useTranslation } from '@/hooks/useTranslation';
import { buildActiveRows, buildDraftRows, buildFinishedRows, type ShipmentRow } from './shipment-rows';

/** The API's largest page, so that the groups and their counts are complete at once. */
const GROUPED_PAGE_SIZE = 100;

interface ShipmentRows {
  rows: ShipmentRow[] | undefined;
  query: ComponentProps<typeof PagedList>['query'];
}

/** Joins the active shipments, the drafts and the finished shipments into one paged list. */
export function useShipmentRows(): ShipmentRows {
  const t = useTranslation();
  const active = useInfiniteQuery({
    ...listShipmentsInfiniteOptions({ query: { stage: 'active', limit: GROUPED_PAGE_SIZE } }),
    ...CURSOR_PAGING,
  });
  const drafts = useInfiniteQuery({
    ...listDraftsInfiniteOptions({ query: { limit: GROUPED_PAGE_SIZE } }),
    ...CURSOR_PAGING,
  });
  const finished = useInfiniteQuery({
    ...listShipmentsInfiniteOptions({ query: { stage: 'finished' } }),
    ...CURSOR_PAGING,
  });

  const queries = [active, drafts, finished];
  const { error, fetchStatus } = queries.find((query) => !query.data) ?? active;
  const { hasNextPage, isFetchingNextPage, fetchNextPage } =
    queries.find((query) => query.hasNextPage) ?? finished;
  const refetch = (): Promise<unknown> => Promise.all(queries.map((query) => query.refetch()));
  const query = { error, fetchStatus, hasNextPage, isFetchingNextPage, fetchNextPage, refetch };

  if (!active.data || !drafts.data || !finished.data) {
    return { query, rows: undefined };
  }
  return {
    query,
    rows: [
      ...buildActiveRows(listItems(active.data), t),
      ...buildDraftRows(listItems(drafts.data), t),
      ...buildFinishedRows(listItems(finished.data), t),
    ],
  };
}

function listItems<Item>({ pages }: { pages: { items: Item[] }[] }): Item[] {
  return pages.flatMap((page) => page.items);
}
