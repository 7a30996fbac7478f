import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { listTrackingLinksOptions } from '@api/@tanstack/react-query.gen';
import { StopNameSchema } from '@api/schemas.gen';
import type { Shipment } from '@api/types.gen';
import { Notice } from '@/components/Notice';
import { QueryFallback } from '@/components/QueryView';
import { Sheet } from '@/components/Sheet';
import { useTranslation } from '@/hooks/useTranslation';
import { TrackingLinkCard } from './TrackingLinkCard';

interface TrackingLinksSheetProps {
  shipment: Shipment;
  onClose: () => void;
}

export function TrackingLinksSheet({ shipment, onClose }: TrackingLinksSheetProps): ReactNode {
  const t = useTranslation();
  const query = useQuery(listTrackingLinksOptions({ path: { parcelId: shipment.id } }));
  const links = query.data?.items;
  return (
    <Sheet title={t('tracking.title')} subtitle={t('tracking.subtitle')} onClose={onClose}>
      {links ? (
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
      ) : (
        <QueryFallback query={query} />
      )}
    </Sheet>
  );
}
