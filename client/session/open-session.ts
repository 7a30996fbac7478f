import { focusManager, onlineManager, type QueryClient } from '@tanstack/react-query';

import { getAccountQueryKey } from '@api/@tanstack/react-query.gen';
import { ResourceChangeSchema } from '@api/schemas.gen';
import { resolveApiUrl, setSessionToken } from '@/api/http';
import { createQueryClient } from '@/api/query-client';
import { refreshResources } from '@/api/refresh-queries';
import { SessionSocket } from '@/api/socket';
import type { QueuedHandover } from '@/domain/handover-progress';
import { createDraftDeletionQueue } from '@/offline/draft-deletion-queue';
import { createHandoverQueue } from '@/offline/handover-queue';
import { createMessageQueue, type QueuedMessage } from '@/offline/message-queue';
import type { PersistedQueue } from '@/offline/persisted-queue';
import { QueryPersister } from '@/offline/query-persister';
import { createSharingStopQueue } from '@/offline/sharing-stop-queue';
import type { FileStorage } from '@/platform/device-services';

const SOCKET_RESOURCES = [...ResourceChangeSchema.properties.resource.enum];

/** Everything that lives from sign-in to sign-out. */
export interface Session {
  token: string;
  queryClient: QueryClient;
  socket: SessionSocket;
  messageQueue: PersistedQueue<QueuedMessage>;
  handoverQueue: PersistedQueue<QueuedHandover>;
  sharingStopQueue: PersistedQueue<{ parcelId: string }>;
  draftDeletionQueue: PersistedQueue<{ draftId: string }>;
  close: () => void;
}

/** Restores the cache and the queues from storage, then connects. It needs no network. */
export async function openSession(token: string, fileStorage: FileStorage): Promise<Session> {
  setSessionToken(token);
  const queryClient = createQueryClient();
  const persister = new QueryPersister(queryClient);
  const socket = new SessionSocket({
    url: resolveApiUrl('/socket').replace(/^http/, 'ws'),
    token,
    // Only a 401 signs the user out, so ask the API for one.
    onTokenRejected: () => void queryClient.invalidateQueries({ queryKey: getAccountQueryKey() }),
  });
  const messageQueue = createMessageQueue(queryClient, socket, fileStorage);
  const handoverQueue = createHandoverQueue(queryClient, fileStorage);
  const sharingStopQueue = createSharingStopQueue(queryClient);
  const draftDeletionQueue = createDraftDeletionQueue(queryClient);
  const queues = [messageQueue, handoverQueue, sharingStopQueue, draftDeletionQueue];
  await persister.restoreQueries();
  await Promise.all(queues.map((queue) => queue.start()));

  /** In the background the socket closes, so that the server sends pushes instead. */
  function updateConnection(): void {
    if (onlineManager.isOnline() && focusManager.isFocused()) {
      socket.connect();
      handoverQueue.sendNow();
      sharingStopQueue.sendNow();
      draftDeletionQueue.sendNow();
    } else {
      socket.disconnect();
    }
  }

  const stopFunctions = [
    persister.startPersisting(),
    onlineManager.subscribe(updateConnection),
    focusManager.subscribe(updateConnection),
    socket.addListener(
      'resource.changed',
      (change) => void refreshResources(queryClient, [change]),
    ),
    // Missed frames are not replayed.
    socket.addListener('session.ready', () => void refreshResources(queryClient, SOCKET_RESOURCES)),
    socket.addListener('session.ready', () => messageQueue.sendNow()),
  ];
  updateConnection();

  function close(): void {
    stopFunctions.forEach((stop) => stop());
    queues.forEach((queue) => queue.stop());
    socket.disconnect();
    setSessionToken(undefined);
  }

  return {
    token,
    queryClient,
    socket,
    messageQueue,
    handoverQueue,
    sharingStopQueue,
    draftDeletionQueue,
    close,
  };
}
