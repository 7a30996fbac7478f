import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { getShipmentOptions, listTrackingLinksOptions } from '@api/@tanstack/react-query.gen';
import { StopNameSchema } from '@api/schemas.gen';
import { useTranslation } from '@/hooks/useTranslation';
import { Notice } from '../Notice';
import { QueryFallback } from '../QueryView';
import { Sheet } from '../Sheet';
import { TrackingLinkCard } from './TrackingLinkCard';

interface TrackingLinksSheetProps {
  parcelId: string;
  onClose: () => void;
}

export function TrackingLinksSheet({ parcelId, onClose }: TrackingLinksSheetProps): ReactNode {
  const t = useTranslation();
  return (
    <Sheet title={t('tracking.title')} subtitle={t('tracking.subtitle')} onClose={onClose}>
      <TrackingLinkList parcelId={parcelId} />
    </Sheet>
  );
}

function TrackingLinkList({ parcelId }: { parcelId: string }): ReactNode {
  const t = useTranslation();
  const shipmentQuery = useQuery(getShipmentOptions({ path: { parcelId } }));
  const linksQuery = useQuery(listTrackingLinksOptions({ path: { parcelId } }));
  const shipment = shipmentQuery.data;
  const links = linksQuery.data?.items;
  if (!shipment || !links) {
    return <QueryFallback query={shipment ? linksQuery : shipmentQuery} />;
  }
  return (
    <>
      {StopNameSchema.enum.map((stopName) => (
        <TrackingLinkCard
          key={stopName}
          shipment={shipment}
          stopName={stopName}
          isActive={links.some((link) => link.stopName === stopName)}
        />
      ))}
      <Notice tone="warning" icon="shield" message={t('tracking.warning')} />
    </>
  );
}
