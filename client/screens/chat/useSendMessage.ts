import { randomUUID } from 'expo-crypto';

import type { ComposedMessage } from '@/components/chat/MessageComposer';
import { useSession } from '@/contexts/SessionContext';
import { useToast } from '@/contexts/ToastContext';
import { useTranslation } from '@/hooks/useTranslation';
import { useDeviceServices } from '@/platform/device-services';

/** The returned function resolves once the message is stored on the phone, online or not. */
export function useSendMessage(
  conversationId: string,
): (message: ComposedMessage) => Promise<void> {
  const t = useTranslation();
  const showToast = useToast();
  const { messageQueue } = useSession();
  const { fileStorage } = useDeviceServices();

  async function savePhoto(photoUri: string): Promise<string> {
    const fileName = `${randomUUID()}.jpg`;
    await fileStorage.saveFile(fileName, photoUri);
    return fileName;
  }

  async function enqueueMessage({ body, photoUri }: ComposedMessage): Promise<void> {
    const clientId = randomUUID();
    await messageQueue.addItem(clientId, {
      form: { clientId, conversationId, body },
      photoFileName: photoUri && (await savePhoto(photoUri)),
      queuedAt: new Date().toISOString(),
    });
  }

  return (message) =>
    enqueueMessage(message).catch((error: unknown) => {
      showToast({ tone: 'error', title: t('chat.storageFailed') });
      throw error;
    });
}
