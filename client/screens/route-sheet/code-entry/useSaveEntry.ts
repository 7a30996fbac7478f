import { randomUUID } from 'expo-crypto';

import type { HandoverAction, RouteSheet } from '@api/types.gen';
import { getServerTime } from '@/api/server-time';
import { useSession } from '@/contexts/SessionContext';
import { findParcelEntries } from '@/domain/handover-progress';
import { usePositionSharing } from '@/hooks/usePositionSharing';
import { useDeviceServices } from '@/platform/device-services';

/**
 * Returns a function that stores an entry in the handover queue, which then sends it. It replaces a
 * refused entry at its position, so that a pickup stays ahead of a queued delivery.
 */
export function useSaveEntry(
  sheet: RouteSheet,
  action: HandoverAction,
): (code: string, photoUri: string) => Promise<void> {
  const { handoverQueue } = useSession();
  const { fileStorage } = useDeviceServices();
  const { sharing, stopSharing } = usePositionSharing();

  return async (code, photoUri) => {
    // The server answers a known clientId with its first outcome, so each attempt needs a new one.
    const clientId = randomUUID();
    const refusedEntry = findParcelEntries(handoverQueue.getItems(), sheet.id)[action];

    if (refusedEntry && photoUri === fileStorage.getFileUri(refusedEntry.payload.photoFileName)) {
      const { id, payload, refusal } = refusedEntry;
      const photoId = refusal?.code === 'photo_not_found' ? undefined : payload.photoId;
      return handoverQueue.retryItem(id, { ...payload, clientId, code, photoId });
    }

    const handover = {
      parcelId: sheet.id,
      parcelTitle: sheet.title,
      action,
      clientId,
      code,
      deviceTime: new Date(getServerTime()).toISOString(),
      photoFileName: `${clientId}.jpg`,
    };
    await fileStorage.saveFile(handover.photoFileName, photoUri);
    if (refusedEntry) {
      await handoverQueue.retryItem(refusedEntry.id, handover);
      await fileStorage.deleteFile(refusedEntry.payload.photoFileName);
    } else {
      await handoverQueue.addItem(clientId, handover);
    }
    // The server ends the sharing too, but a queued entry can reach it long after the driver has left.
    if (sharing?.parcelId === sheet.id) {
      await stopSharing();
    }
  };
}
