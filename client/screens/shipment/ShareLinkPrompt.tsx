import { useQuery } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';

import { listTrackingLinksOptions } from '@api/@tanstack/react-query.gen';
import type { Shipment, StopName } from '@api/types.gen';
import { Notice } from '@/components/Notice';
import { useTranslation } from '@/hooks/useTranslation';
import { TrackingLinksSheet } from './TrackingLinksSheet';

/** Suggests a link for the next door that has another contact, until that link has been shared. */
export function ShareLinkPrompt({ shipment }: { shipment: Shipment }): ReactNode {
  const t = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const remainingStopNames: StopName[] =
    shipment.status === 'booked' ? ['pickup', 'drop'] : ['drop'];
  const contactStopNames = remainingStopNames.filter(
    (name) => shipment[name].contactName || shipment[name].contactPhone,
  );
  const { data: links } = useQuery({
    ...listTrackingLinksOptions({ path: { parcelId: shipment.id } }),
    enabled: contactStopNames.length > 0,
  });
  const stopName =
    links && contactStopNames.find((name) => !links.items.some((link) => link.stopName === name));

  return (
    <>
      {stopName && (
        <Notice
          icon="link"
          message={t(`tracking.prompts.${stopName}`, {
            name: shipment[stopName].contactName || t('handover.sheet.contact'),
          })}
          action={{ label: t('tracking.promptAction'), onPress: () => setIsSheetOpen(true) }}
        />
      )}
      {isSheetOpen && (
        <TrackingLinksSheet parcelId={shipment.id} onClose={() => setIsSheetOpen(false)} />
      )}
    </>
  );
}
