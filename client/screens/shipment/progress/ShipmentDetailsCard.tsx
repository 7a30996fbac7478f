import type { ReactNode } from 'react';

import type { PrivateStop, Shipment } from '@api/types.gen';
import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { Divider } from '@/components/Divider';
import { IconLabel } from '@/components/IconLabel';
import { ItemList } from '@/components/parcel/ItemList';
import { ParcelLine } from '@/components/parcel/ParcelLine';
import { Column } from '@/components/Stack';
import { TimelineStep } from '@/components/Timeline';
import { describeLoad } from '@/domain/parcel-load';
import { describeStopAccess } from '@/domain/stop-access';
import { useFormatters } from '@/hooks/useFormatters';
import { useTranslation } from '@/hooks/useTranslation';

export function ShipmentDetailsCard({ shipment }: { shipment: Shipment }): ReactNode {
  const t = useTranslation();
  const formatters = useFormatters();
  return (
    <Card>
      <ParcelLine parcel={shipment} detail={describeLoad(shipment, t, formatters)} />
      {shipment.itemCount > 1 && <Divider />}
      <ItemList parcel={shipment} />
      <Divider />
      <Column>
        <TimelineStep marker="ring" line="solid">
          <StopAddress stop={shipment.pickup} />
        </TimelineStep>
        <TimelineStep marker="dot">
          <StopAddress stop={shipment.drop} />
        </TimelineStep>
      </Column>
      {shipment.status !== 'cancelled' && (
        <>
          <Divider />
          <IconLabel
            icon="shield"
            label={t('shipment.cover', { level: formatters.formatEuros(shipment.coverLevelCents) })}
          />
        </>
      )}
    </Card>
  );
}

function StopAddress({ stop }: { stop: PrivateStop }): ReactNode {
  const t = useTranslation();
  return (
    <>
      <AppText weight="medium">{`${stop.addressLine}, ${stop.townName}`}</AppText>
      <AppText variant="small" color="muted">
        {describeStopAccess(stop, t)}
      </AppText>
    </>
  );
}
