import { setStringAsync } from 'expo-clipboard';
import type { ReactNode } from 'react';
import { Share } from 'react-native';

import { createTrackingLink, revokeTrackingLink } from '@api/sdk.gen';
import type { Shipment, StopName } from '@api/types.gen';
import { AppText } from '@/components/AppText';
import { Badge } from '@/components/Badge';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { IconDisc } from '@/components/IconDisc';
import { Column, Row } from '@/components/Stack';
import { useToast } from '@/contexts/ToastContext';
import { useApiMutation } from '@/hooks/useApiMutation';
import { useTranslation } from '@/hooks/useTranslation';

interface TrackingLinkCardProps {
  shipment: Shipment;
  stopName: StopName;
  isActive: boolean;
  confirmRevocation: () => Promise<boolean>;
}

export function TrackingLinkCard({
  shipment,
  stopName,
  isActive,
  confirmRevocation,
}: TrackingLinkCardProps): ReactNode {
  const t = useTranslation();
  const showToast = useToast();
  const { townName, contactName } = shipment[stopName];
  const path = { parcelId: shipment.id, stopName };

  function shareLink(url: string): void {
    // Android's share sheet ignores `url`, so the link goes in the message.
    const message = t(`tracking.shareMessages.${stopName}`, { title: shipment.title, url });
    Share.share({ message }).catch(async () => {
      await setStringAsync(url);
      showToast({ tone: 'success', title: t('tracking.copied') });
    });
  }

  const createLinkMutation = useApiMutation({
    changes: [{ resource: 'parcel', id: path.parcelId }],
    mutationFn: () => createTrackingLink({ path }),
    onSuccess: ({ data }) => shareLink(data.url),
  });
  const revokeLinkMutation = useApiMutation({
    changes: [{ resource: 'parcel', id: path.parcelId }],
    mutationFn: () => revokeTrackingLink({ path }),
    onSuccess: () => showToast({ tone: 'success', title: t('tracking.revoked') }),
  });

  async function revokeLink(): Promise<void> {
    if (await confirmRevocation()) {
      revokeLinkMutation.mutate();
    }
  }

  return (
    <Card>
      <Row gap="md">
        <IconDisc icon={stopName === 'pickup' ? 'package' : 'flag'} />
        <Column grow>
          <Row wrap gap="xs" justify="space-between">
            <AppText role="heading" variant="subheading">
              {t(`tracking.stops.${stopName}`, { town: townName })}
            </AppText>
            {isActive && <Badge tone="success" icon="link" label={t('tracking.active')} />}
          </Row>
          <AppText variant="small" color="muted">
            {contactName
              ? t('tracking.namedRecipient', { name: contactName })
              : t(`tracking.recipients.${stopName}`)}
          </AppText>
        </Column>
      </Row>
      <Row wrap gap="sm">
        <Button
          grow
          isCompact
          icon="share"
          label={t('tracking.share')}
          isBusy={createLinkMutation.isPending}
          disabled={revokeLinkMutation.isPending}
          onPress={createLinkMutation.mutate}
        />
        {isActive && (
          <Button
            grow
            isCompact
            variant="subtle"
            label={t('tracking.revoke')}
            isBusy={revokeLinkMutation.isPending}
            disabled={createLinkMutation.isPending}
            onPress={revokeLink}
          />
        )}
      </Row>
    </Card>
  );
}
