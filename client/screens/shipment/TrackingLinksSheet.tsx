import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { getShipmentOptions, listTrackingLinksOptions } from '@api/@tanstack/react-query.gen';
import { StopNameSchema } from '@api/schemas.gen';
import { Notice } from '@/components/Notice';
import { QueryFallback } from '@/components/QueryView';
import { Sheet } from '@/components/Sheet';
import { useConfirmation } from '@/contexts/ConfirmationContext';
import { useTranslation } from '@/hooks/useTranslation';
import { TrackingLinkCard } from './TrackingLinkCard';

interface TrackingLinksSheetProps {
  parcelId: string;
  onClose: () => void;
}

export function TrackingLinksSheet({ parcelId, onClose }: TrackingLinksSheetProps): ReactNode {
  const t = useTranslation();
  const askConfirmation = useConfirmation();
  const shipmentQuery = useQuery(getShipmentOptions({ path: { parcelId } }));
  const linksQuery = useQuery(listTrackingLinksOptions({ path: { parcelId } }));
  const shipment = shipmentQuery.data;
  const links = linksQuery.data?.items;

  function confirmRevocation(): Promise<boolean> {
    return askConfirmation({
      title: t('tracking.revokeTitle'),
      message: t('tracking.revokeMessage'),
      confirmLabel: t('tracking.revokeConfirm'),
      isDestructive: true,
    });
  }

  return (
    <Sheet title={t('tracking.title')} subtitle={t('tracking.subtitle')} onClose={onClose}>
      {shipment && links ? (
        <>
          {StopNameSchema.enum.map((stopName) => (
            <TrackingLinkCard
              key={stopName}
              shipment={shipment}
              stopName={stopName}
              isActive={links.some((link) => link.stopName === stopName)}
              confirmRevocation={confirmRevocation}
            />
          ))}
          <Notice tone="warning" icon="shield" message={t('tracking.warning')} />
        </>
      ) : (
        <QueryFallback query={shipment ? linksQuery : shipmentQuery} />
      )}
    </Sheet>
  );
}
