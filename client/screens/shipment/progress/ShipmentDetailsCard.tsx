import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { PrivateStop, Shipment } from '@api/types.gen';
import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { Divider } from '@/components/Divider';
import { IconLabel } from '@/components/IconLabel';
import { RouteMap } from '@/components/map/RouteMap';
import { listWaypointStops } from '@/components/map/stop-markers';
import { ItemList } from '@/components/parcel/ItemList';
import { ParcelLine } from '@/components/parcel/ParcelLine';
import { Column } from '@/components/Stack';
import { TimelineStep } from '@/components/Timeline';
import { RADII } from '@/constants/layout';
import { describeLoad } from '@/domain/parcel-load';
import { describeStopAccess } from '@/domain/stop-access';
import { useFormatters } from '@/hooks/useFormatters';
import { useParcelRoute } from '@/hooks/useParcelRoute';
import { useTranslation } from '@/hooks/useTranslation';
import { formatDuration } from '@/lib/formatters';

interface ShipmentDetailsCardProps {
  shipment: Shipment;
  hasMap: boolean;
}

export function ShipmentDetailsCard({ shipment, hasMap }: ShipmentDetailsCardProps): ReactNode {
  const t = useTranslation();
  const formatters = useFormatters();
  return (
    <Card>
      <ParcelLine parcel={shipment} detail={describeLoad(shipment, t, formatters)} />
      <ItemList parcel={shipment} />
      {hasMap ? <ShipmentMap shipment={shipment} /> : <Divider />}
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

function ShipmentMap({ shipment }: { shipment: Shipment }): ReactNode {
  const { formatQuantity } = useFormatters();
  const { pickup, drop, distanceKm, durationMinutes } = shipment;
  const route = useParcelRoute({ pickupPosition: pickup, dropPosition: drop });
  return (
    <View style={styles.map}>
      <RouteMap
        path={route?.path ?? []}
        stops={listWaypointStops([pickup, drop])}
        caption={`${formatQuantity(Math.max(1, distanceKm), 'km')} · ${formatDuration(durationMinutes)}`}
      />
    </View>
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

const styles = StyleSheet.create({ map: { borderRadius: RADII.button, overflow: 'hidden' } });
