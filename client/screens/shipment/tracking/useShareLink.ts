import { setStringAsync } from 'expo-clipboard';
import { Share } from 'react-native';

import { createTrackingLink } from '@api/sdk.gen';
import type { Shipment, StopName } from '@api/types.gen';
import { useToast } from '@/contexts/ToastContext';
import { useApiMutation } from '@/hooks/useApiMutation';
import { useTranslation } from '@/hooks/useTranslation';

/** `shareLink` opens the share sheet with the link of `stopName`, or copies it when that fails. */
export function useShareLink(
  { id: parcelId, title }: Shipment,
  stopName: StopName,
): { shareLink: () => void; isSharing: boolean } {
  const t = useTranslation();
  const showToast = useToast();

  function openShareSheet(url: string): void {
    // Android's share sheet ignores `url`, so the link goes in the message.
    const message = t(`tracking.shareMessages.${stopName}`, { title, url });
    Share.share({ message }).catch(async () => {
      await setStringAsync(url);
      showToast({ tone: 'success', title: t('tracking.copied') });
    });
  }

  const createLinkMutation = useApiMutation({
    changes: [{ resource: 'parcel', id: parcelId }],
    mutationFn: () => createTrackingLink({ path: { parcelId, stopName } }),
    onSuccess: ({ data }) => openShareSheet(data.url),
  });
  return { shareLink: createLinkMutation.mutate, isSharing: createLinkMutation.isPending };
}
