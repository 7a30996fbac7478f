import { StackActions, useNavigation } from '@react-navigation/native';
import { randomUUID } from 'expo-crypto';
import { type ReactNode, useState } from 'react';

import { createTicket, replyToTicket } from '@api/sdk.gen';
import { uploadPhotoFile } from '@/api/photo-upload';
import { Button } from '@/components/Button';
import { useSession } from '@/contexts/SessionContext';
import type { HandoverEntry } from '@/domain/handover-progress';
import { useApiMutation } from '@/hooks/useApiMutation';
import { useFormatters } from '@/hooks/useFormatters';
import { useTranslation } from '@/hooks/useTranslation';
import { useDeviceServices } from '@/platform/device-services';

/** An entry refused because of a dispute is the driver's evidence, so it opens a ticket. */
export function SendProofButton({ entry }: { entry: HandoverEntry }): ReactNode {
  const t = useTranslation();
  const { formatDateTime } = useFormatters();
  const navigation = useNavigation();
  const { handoverQueue } = useSession();
  const { fileStorage } = useDeviceServices();
  // A retry reuses both ids, so the server stores the ticket and the photo's message once.
  const [photoClientId] = useState(randomUUID);

  async function sendProof(): Promise<string> {
    const { parcelId, clientId, action, code, deviceTime, photoFileName } = entry.payload;
    const photoId = await uploadPhotoFile(fileStorage.getFileUri(photoFileName), 'claim');
    const body = t(`handover.${action}.proof`, { code, time: formatDateTime(deviceTime) });
    const ticketId = (await createTicket({ body: { clientId, parcelId, topic: 'other', body } }))
      .data.id;
    await replyToTicket({
      path: { ticketId },
      body: { clientId: photoClientId, body: '', photoId },
    });
    return ticketId;
  }

  const sendProofMutation = useApiMutation({
    changes: ['ticket'],
    mutationFn: sendProof,
    onSuccess: () => handoverQueue.removeItem(entry.id),
    navigateOnSuccess: (ticketId) =>
      navigation.dispatch(StackActions.replace('Ticket', { ticketId })),
  });
  return (
    <Button
      icon="send"
      label={t('handover.closed.sendProof')}
      isBusy={sendProofMutation.isPending}
      onPress={sendProofMutation.mutate}
    />
  );
}
