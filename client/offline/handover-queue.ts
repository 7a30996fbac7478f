import type { QueryClient } from '@tanstack/react-query';

import { getRouteSheetQueryKey } from '@api/@tanstack/react-query.gen';
import { getRouteSheet, submitHandover } from '@api/sdk.gen';
import type { HandoverForm, RouteSheet } from '@api/types.gen';
import { getErrorBody } from '@/api/errors';
import { uploadPhotoFile } from '@/api/photo-upload';
import { refreshResources } from '@/api/refresh-queries';
import { findHandoverEvent, type QueuedHandover } from '@/domain/handover-progress';
import type { FileStorage } from '@/platform/device-services';
import { PersistedQueue } from './persisted-queue';

export function createHandoverQueue(
  queryClient: QueryClient,
  fileStorage: FileStorage,
): PersistedQueue<QueuedHandover> {
  return new PersistedQueue<QueuedHandover>({
    name: 'handovers',
    getOrderingKey: ({ parcelId }) => parcelId,
    sendItem: async (handover, { savePayload, signal }) => {
      const { parcelId, clientId, action, code, deviceTime, photoFileName } = handover;
      let { photoId } = handover;
      if (!photoId) {
        photoId = await uploadPhotoFile(fileStorage.getFileUri(photoFileName), 'handover', signal);
        await savePayload({ ...handover, photoId });
      }
      await submitEntry(queryClient, parcelId, { clientId, action, code, deviceTime, photoId });
    },
    releaseItem: ({ photoFileName }) => fileStorage.deleteFile(photoFileName),
    isBlockedByRefusal: true,
  });
}

/** Leaves the cached route sheet current whatever the outcome, since a refusal can start a lock. */
async function submitEntry(
  queryClient: QueryClient,
  parcelId: string,
  body: HandoverForm,
): Promise<void> {
  const path = { parcelId };
  try {
    await storeRouteSheet(queryClient, (await submitHandover({ path, body })).data);
  } catch (error) {
    if (!getErrorBody(error)) {
      throw error;
    }
    const routeSheet = (await getRouteSheet({ path })).data;
    await storeRouteSheet(queryClient, routeSheet);
    // Support may have recorded this handover while the entry waited, which makes the refusal obsolete.
    if (!findHandoverEvent(routeSheet, body.action)) {
      throw error;
    }
  }
  void refreshResources(queryClient, [{ resource: 'parcel', id: parcelId }]);
}

async function storeRouteSheet(queryClient: QueryClient, routeSheet: RouteSheet): Promise<void> {
  const queryKey = getRouteSheetQueryKey({ path: { parcelId: routeSheet.id } });
  // A request that is still in flight would overwrite the sheet with an older one.
  await queryClient.cancelQueries({ queryKey });
  queryClient.setQueryData(queryKey, routeSheet);
}
