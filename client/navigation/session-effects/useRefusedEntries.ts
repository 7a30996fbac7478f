import { NavigationContainerRefContext } from '@react-navigation/native';
import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { use, useEffect, useEffectEvent, useRef, useState } from 'react';

import type { RouteSheet } from '@api/types.gen';
import type { StackRoutes } from '@/constants/routes';
import { useConfirmation } from '@/contexts/ConfirmationContext';
import { useSession } from '@/contexts/SessionContext';
import {
  isAcceptingCodes,
  isRefusalObsolete,
  type QueuedHandover,
} from '@/domain/handover-progress';
import { useTranslation } from '@/hooks/useTranslation';
import { useQueueItems } from '@/offline/useQueueItems';

/** Follows up on the codes that the server refused. */
export function useRefusedEntries(routeSheets: RouteSheet[]): void {
  useObsoleteRefusalCleanup(routeSheets);
  useRefusalAlerts(routeSheets);
}

function useObsoleteRefusalCleanup(routeSheets: RouteSheet[]): void {
  const { handoverQueue } = useSession();
  const obsoleteEntryId = useQueueItems(handoverQueue).find(
    ({ refusal, payload }) =>
      refusal &&
      routeSheets.some(
        (sheet) => sheet.id === payload.parcelId && isRefusalObsolete(sheet, payload.action),
      ),
  )?.id;

  useEffect(() => {
    if (obsoleteEntryId) {
      void handoverQueue.removeItem(obsoleteEntryId);
    }
  }, [handoverQueue, obsoleteEntryId]);
}

/** The driver may have left the address by now, so each refusal interrupts whatever is on screen. */
function useRefusalAlerts(routeSheets: RouteSheet[]): void {
  const t = useTranslation();
  const navigation = use(NavigationContainerRefContext);
  const askConfirmation = useConfirmation();
  const entries = useQueueItems(useSession().handoverQueue);
  const [entriesAtLaunch] = useState(entries);
  const alertedClientIds = useRef(new Set<string>());
  const lastAlert = useRef(Promise.resolve());

  function isEntryOnScreen({ parcelId, action }: QueuedHandover): boolean {
    const route = navigation?.getCurrentRoute();
    const params =
      route?.name === 'CodeEntry' ? (route.params as StackRoutes['CodeEntry']) : undefined;
    return params?.parcelId === parcelId && params.action === action;
  }

  const showAlert = useEffectEvent(async (clientId: string) => {
    const entry = entries.find(({ payload }) => payload.clientId === clientId);
    if (!entry?.refusal || isEntryOnScreen(entry.payload)) {
      return;
    }
    const { parcelId, parcelTitle, action } = entry.payload;
    const isClosed = routeSheets.some((sheet) => sheet.id === parcelId && !isAcceptingCodes(sheet));
    // A closed delivery keeps the entry as evidence, but needs no reminder at each launch.
    if (isClosed && entriesAtLaunch.includes(entry)) {
      return;
    }
    void notificationAsync(NotificationFeedbackType.Error);
    const canRetype = !isClosed && entry.refusal.code === 'wrong_handover_code';
    const isConfirmed = await askConfirmation({
      title: t(`handover.${action}.refused`),
      message: t('handover.refusal.message', { title: parcelTitle }),
      confirmLabel: t(canRetype ? 'handover.refusal.retype' : 'handover.refusal.open'),
      cancelLabel: t('handover.refusal.later'),
    });
    if (isConfirmed) {
      navigation?.navigate('CodeEntry', { parcelId, action });
    }
  });

  useEffect(() => {
    for (const { payload, refusal } of entries) {
      if (refusal && !alertedClientIds.current.has(payload.clientId)) {
        alertedClientIds.current.add(payload.clientId);
        // Alerts are serialized, since a confirmation replaces the one before it.
        lastAlert.current = lastAlert.current.then(() => showAlert(payload.clientId));
      }
    }
  }, [entries]);
}
