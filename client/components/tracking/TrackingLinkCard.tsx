import { setStringAsync } from 'expo-clipboard';
import type { ReactNode } from 'react';
import { Share } from 'react-native';

import { createTrackingLink, revokeTrackingLink } from '@api/sdk.gen';
import type { Shipment, StopName } from '@api/types.gen';
import { useToast } from '@/contexts/ToastContext';
import { useApiMutation } from '@/hooks/useApiMutation';
import { useTranslation } from '@/hooks/useTranslation';
import { AppText } from '../AppText';
import { Badge } from '../Badge';
import { Button } from '../Button';
import { Card } from '../Card';
import { IconDisc } from '../IconDisc';
import { Column, Row } from '../Stack';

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

  const creation = useApiMutation({
    mutationFn: () => createTrackingLink({ path }),
    onSuccess: ({ data }) => shareLink(data.url),
  });
  const revocation = useApiMutation({
    mutationFn: () => revokeTrackingLink({ path }),
    onSuccess: () => showToast({ tone: 'success', title: t('tracking.revoked') }),
  });

  async function revokeLink(): Promise<void> {
    if (await confirmRevocation()) {
      revocation.mutate();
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
          isBusy={creation.isPending}
          onPress={creation.mutate}
        />
        {isActive && (
          <Button
            grow
            isCompact
            variant="subtle"
            label={t('tracking.revoke')}
            isBusy={revocation.isPending}
            onPress={revokeLink}
          />
        )}
      </Row>
    </Card>
  );
}
