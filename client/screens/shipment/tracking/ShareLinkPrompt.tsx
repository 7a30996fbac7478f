import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { listTrackingLinksOptions } from '@api/@tanstack/react-query.gen';
import type { Shipment, StopName } from '@api/types.gen';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { FactRow } from '@/components/FactRow';
import { useTranslation } from '@/hooks/useTranslation';
import { useShareLink } from './useShareLink';

/** Suggests a link for the next door that has another contact, until that link has been shared. */
export function ShareLinkPrompt({ shipment }: { shipment: Shipment }): ReactNode {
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

  return stopName && <PromptCard shipment={shipment} stopName={stopName} />;
}

function PromptCard({ shipment, stopName }: { shipment: Shipment; stopName: StopName }): ReactNode {
  const t = useTranslation();
  const { shareLink, isSharing } = useShareLink(shipment, stopName);
  const name = shipment[stopName].contactName;
  return (
    <Card>
      <FactRow
        isTopAligned
        icon="link"
        title={t(`tracking.prompt.titles.${stopName}`, {
          name: name || t('shipment.codes.contact'),
        })}
        detail={t(`tracking.prompt.messages.${stopName}`)}
      />
      <Button
        isCompact
        variant="outline"
        icon="share"
        label={name ? t('tracking.prompt.action', { name }) : t('tracking.share')}
        isBusy={isSharing}
        onPress={shareLink}
      />
    </Card>
  );
}
