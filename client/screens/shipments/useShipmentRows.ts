import type { ComponentProps } from 'react';

import {
  listDraftsInfiniteOptions,
  listShipmentsInfiniteOptions,
} from '@api/@tanstack/react-query.gen';
import type { PagedList } from '@/components/PagedList';
import { useSession } from '@/contexts/SessionContext';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import { useTranslation } from '@/hooks/useTranslation';
import type { LocalDraft } from '@/offline/local-drafts';
import { useQueueItems } from '@/offline/useQueueItems';
import {
  buildActiveRows,
  buildDraftRows,
  buildFinishedRows,
  type ShipmentRow,
} from './shipment-rows';

/** The API's largest page, so that the groups and their counts are complete at once. */
const GROUPED_PAGE_SIZE = 100;

interface ShipmentRows {
  rows: ShipmentRow[] | undefined;
  query: ComponentProps<typeof PagedList>['query'];
}

/** Joins the active shipments, the drafts and the finished shipments into one paged list. */
export function useShipmentRows(localDrafts: LocalDraft[]): ShipmentRows {
  const t = useTranslation();
  const deletions = useQueueItems(useSession().draftDeletionQueue);
  const active = usePagedQuery(
    listShipmentsInfiniteOptions({ query: { stage: 'active', limit: GROUPED_PAGE_SIZE } }),
  );
  const drafts = usePagedQuery(listDraftsInfiniteOptions({ query: { limit: GROUPED_PAGE_SIZE } }));
  const finished = usePagedQuery(listShipmentsInfiniteOptions({ query: { stage: 'finished' } }));

  const queries = [active.query, drafts.query, finished.query];
  const { error, fetchStatus } = queries.find((query) => !query.data) ?? active.query;
  const { hasNextPage, isFetchingNextPage, fetchNextPage } =
    queries.find((query) => query.hasNextPage) ?? finished.query;
  const refetch = (): Promise<unknown> => Promise.all(queries.map((query) => query.refetch()));
  const query = { error, fetchStatus, hasNextPage, isFetchingNextPage, fetchNextPage, refetch };

  // The app can close between publishing a form and removing it from the phone.
  const unpublishedDrafts = localDrafts.filter(
    (draft) => !active.items?.some(({ id }) => id === draft.id),
  );
  const serverDrafts = (drafts.items ?? []).filter(
    (draft) => !deletions.some(({ id, refusal }) => id === draft.id && !refusal),
  );
  const rows = [
    ...buildActiveRows(active.items ?? [], t),
    ...buildDraftRows(serverDrafts, unpublishedDrafts, t),
    ...buildFinishedRows(finished.items ?? [], t),
  ];
  // Offline, only some lists may be cached. Those show, but "nothing sent yet" needs all three.
  const isComplete = queries.every(({ data }) => data);
  return { query, rows: isComplete || rows.length > 0 ? rows : undefined };
}
