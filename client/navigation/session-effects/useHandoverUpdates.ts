import { NavigationContainerRefContext } from '@react-navigation/native';
import { useQueries, useQuery } from '@tanstack/react-query';
import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { use, useEffect, useEffectEvent, useRef } from 'react';

import {
  getRouteSheetOptions,
  getShipmentOptions,
  listDeliveryDaysOptions,
  listShipmentsInfiniteOptions,
} from '@api/@tanstack/react-query.gen';
import type { ErrorBody, ParcelSummary, RouteSheet } from '@api/types.gen';
import type { StackRoutes } from '@/constants/routes';
import { useConfirmation } from '@/contexts/ConfirmationContext';
import { useSession } from '@/contexts/SessionContext';
import type { QueuedHandover } from '@/domain/handover-progress';
import { findHandoverEvent } from '@/domain/handover-progress';
import { useActiveDeliveries } from '@/hooks/useActiveDeliveries';
import { useAllPages } from '@/hooks/useAllPages';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import { useTranslation } from '@/hooks/useTranslation';
import { discardEntry } from '@/offline/handover-queue';
import { useQueueItems } from '@/offline/useQueueItems';

/** Keeps on the phone what a handover needs with no signal, and follows up on queued codes. */
export function useHandoverUpdates(): void {
  useQuery(listDeliveryDaysOptions());
  useShipmentPrefetch();
  useObsoleteRefusalCleanup(useRouteSheetPrefetch());
  useRefusalAlerts();
}

function isAwaitingHandover({ status }: ParcelSummary): boolean {
  return status === 'booked' || status === 'picked_up';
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

/** Once support has recorded a handover, its refused code needs no answer and blocks nothing. */
function useObsoleteRefusalCleanup(routeSheets: RouteSheet[]): void {
  const { handoverQueue } = useSession();
  const obsoleteEntryId = useQueueItems(handoverQueue).find(
    ({ refusal, payload }) =>
      refusal &&
      routeSheets.some(
        (sheet) => sheet.id === payload.parcelId && findHandoverEvent(sheet, payload.action),
      ),
  )?.id;

  useEffect(() => {
    if (obsoleteEntryId) {
      void discardEntry(handoverQueue, obsoleteEntryId);
    }
  }, [handoverQueue, obsoleteEntryId]);
}

/** The driver may have left the address by now, so a refusal interrupts whatever is on screen. */
function useRefusalAlerts(): void {
  const t = useTranslation();
  const navigation = use(NavigationContainerRefContext);
  const askConfirmation = useConfirmation();
  const entries = useQueueItems(useSession().handoverQueue);
  const alertedClientIds = useRef(new Set<string>());

  const showRefusalAlert = useEffectEvent(
    async ({ parcelId, parcelTitle, action }: QueuedHandover, refusal: ErrorBody) => {
      const route = navigation?.getCurrentRoute();
      const openEntry =
        route?.name === 'CodeEntry' ? (route.params as StackRoutes['CodeEntry']) : undefined;
      if (openEntry?.parcelId === parcelId && openEntry.action === action) {
        return;
      }
      void notificationAsync(NotificationFeedbackType.Error);
      const isConfirmed = await askConfirmation({
        title: t(`handover.${action}.refused`),
        message: t('handover.refusal.message', { title: parcelTitle }),
        confirmLabel: t(
          refusal.code === 'wrong_handover_code'
            ? 'handover.refusal.retype'
            : 'handover.refusal.open',
        ),
        cancelLabel: t('handover.refusal.later'),
      });
      if (isConfirmed) {
        navigation?.navigate('CodeEntry', { parcelId, action });
      }
    },
  );

  useEffect(() => {
    for (const { payload, refusal } of entries) {
      if (refusal && !alertedClientIds.current.has(payload.clientId)) {
        alertedClientIds.current.add(payload.clientId);
        void showRefusalAlert(payload, refusal);
      }
    }
  }, [entries]);
}
