import type { ReactNode } from 'react';

import { revokeTrackingLink } from '@api/sdk.gen';
import type { Shipment, StopName } from '@api/types.gen';
import { AppText } from '@/components/AppText';
import { Badge } from '@/components/Badge';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { IconDisc } from '@/components/IconDisc';
import { Column, Row } from '@/components/Stack';
import { useConfirmation } from '@/contexts/ConfirmationContext';
import { useToast } from '@/contexts/ToastContext';
import { useApiMutation } from '@/hooks/useApiMutation';
import { useTranslation } from '@/hooks/useTranslation';
import { useShareLink } from './useShareLink';

interface TrackingLinkCardProps {
  shipment: Shipment;
  stopName: StopName;
  isActive: boolean;
}

export function TrackingLinkCard({
  shipment,
  stopName,
  isActive,
}: TrackingLinkCardProps): ReactNode {
  const t = useTranslation();
  const showToast = useToast();
  const askConfirmation = useConfirmation();
  const { shareLink, isSharing } = useShareLink(shipment, stopName);
  const { townName, contactName } = shipment[stopName];
  const revokeLinkMutation = useApiMutation({
    changes: [{ resource: 'parcel', id: shipment.id }],
    mutationFn: () => revokeTrackingLink({ path: { parcelId: shipment.id, stopName } }),
    onSuccess: () => showToast({ tone: 'success', title: t('tracking.revoked') }),
  });

  async function confirmRevocation(): Promise<void> {
    const isConfirmed = await askConfirmation({
      title: t('tracking.revokeTitle'),
      message: t('tracking.revokeMessage'),
      confirmLabel: t('tracking.revokeConfirm'),
      isDestructive: true,
    });
    if (isConfirmed) {
      revokeLinkMutation.mutate();
    }
  }

  return (
    <Card>
      <Row gap="md">
        <IconDisc icon={stopName === 'pickup' ? 'package' : 'flag'} />
        <Column grow>
          <AppText role="heading" variant="subheading">
            {t(`tracking.stops.${stopName}`, { town: townName })}
          </AppText>
          <Row wrap gap="xs" justify="space-between">
            <AppText variant="small" color="muted">
              {contactName
                ? t('tracking.namedRecipient', { name: contactName })
                : t(`tracking.recipients.${stopName}`)}
            </AppText>
            {isActive && <Badge tone="success" icon="link" label={t('tracking.active')} />}
          </Row>
        </Column>
      </Row>
      <Row wrap gap="sm">
        <Button
          grow
          isCompact
          icon="share"
          label={t('tracking.share')}
          isBusy={isSharing}
          disabled={revokeLinkMutation.isPending}
          onPress={shareLink}
        />
        {isActive && (
          <Button
            grow
            isCompact
            variant="subtle"
            label={t('tracking.revoke')}
            isBusy={revokeLinkMutation.isPending}
            disabled={isSharing}
            onPress={confirmRevocation}
          />
        )}
      </Row>
    </Card>
  );
}
