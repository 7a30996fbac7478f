import type { QueryClient } from '@tanstack/react-query';

import type { Message, MessageForm, Timestamp } from '@api/types.gen';
import { RefusalError } from '@/api/errors';
import { uploadPhotoFile } from '@/api/photo-upload';
import type { SessionSocket } from '@/api/socket';
import type { FileStorage } from '@/platform/device-services';
import { cacheMessage } from './chat-cache';
import { PersistedQueue } from './persisted-queue';

const ACKNOWLEDGEMENT_TIMEOUT_MS = 20_000;

export interface QueuedMessage {
  form: MessageForm;
  /** The photo in `FileStorage`. Its upload sets `form.photoId`. */
  photoFileName?: string;
  queuedAt: Timestamp;
}

export function createMessageQueue(
  queryClient: QueryClient,
  socket: SessionSocket,
  fileStorage: FileStorage,
): PersistedQueue<QueuedMessage> {
  return new PersistedQueue<QueuedMessage>({
    name: 'messages',
    getOrderingKey: ({ form }) => form.conversationId,
    sendItem: async (message, { savePayload, signal }) => {
      let { form } = message;
      if (message.photoFileName && !form.photoId) {
        const photoId = await uploadPhotoFile(
          fileStorage.getFileUri(message.photoFileName),
          'chat',
          signal,
        );
        form = { ...form, photoId };
        await savePayload({ ...message, form });
      }
      if (!signal.aborted) {
        cacheMessage(queryClient, await sendMessageFrame(socket, form));
      }
    },
    releaseItem: async ({ photoFileName }) => {
      if (photoFileName) {
        await fileStorage.deleteFile(photoFileName);
      }
    },
  });
}

/** Resolves with the stored message. Rejects on a refusal, a closed socket or a timeout. */
function sendMessageFrame(socket: SessionSocket, form: MessageForm): Promise<Message> {
  const cleanupFunctions: (() => void)[] = [];
  return new Promise<Message>((resolve, reject) => {
    const rejectUnanswered = (): void =>
      reject(new Error(`Message ${form.clientId} was not acknowledged.`));
    const timer = setTimeout(rejectUnanswered, ACKNOWLEDGEMENT_TIMEOUT_MS);
    cleanupFunctions.push(
      () => clearTimeout(timer),
      socket.addListener('session.closed', rejectUnanswered),
      socket.addListener('message.ack', (message) => {
        if (message.clientId === form.clientId) {
          resolve(message);
        }
      }),
      socket.addListener('message.refused', ({ clientId, error }) => {
        if (clientId === form.clientId) {
          reject(new RefusalError(error));
        }
      }),
    );
    if (!socket.sendFrame('message.send', form)) {
      rejectUnanswered();
    }
  }).finally(() => cleanupFunctions.forEach((cleanUp) => cleanUp()));
}
