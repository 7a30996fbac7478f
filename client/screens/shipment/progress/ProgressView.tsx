import type { ReactNode } from 'react';

import type { Shipment } from '@api/types.gen';
import { ScreenBody } from '@/components/ScreenBody';
import { DisputeCard } from '@/components/support/DisputeCard';
import { hasDispute } from '@/domain/parcel-history';
import { getUserName } from '@/domain/user-name';
import { useTranslation } from '@/hooks/useTranslation';
import { Co2Card } from './Co2Card';
import { DriverCard } from './DriverCard';
import { HandoverCodes } from './HandoverCodes';
import { hasProgressActions, ProgressActions } from './ProgressActions';
import { ProgressHeadline } from './ProgressHeadline';
import { RefundNotice } from './RefundNotice';
import { SendAgainLinks } from './SendAgainLinks';
import { ScheduleCard } from './ScheduleCard';
import { ShipmentDetailsCard } from './ShipmentDetailsCard';
import { ShipmentTimeline } from './ShipmentTimeline';

interface ProgressViewProps {
  shipment: Shipment;
  onRefresh: () => Promise<unknown>;
}

/** A shipment from its booking or cancellation on. */
export function ProgressView({ shipment, onRefresh }: ProgressViewProps): ReactNode {
  const t = useTranslation();
  const { id: parcelId, status, booking } = shipment;
  const isCompleted = status === 'completed' || status === 'paid_out';
  const driverName = booking ? getUserName(booking.driver, t) : '';
  return (
    <ScreenBody
      onRefresh={onRefresh}
      footer={
        hasProgressActions(shipment) && (
          <ProgressActions shipment={shipment} driverName={driverName} />
        )
      }
    >
      <ProgressHeadline shipment={shipment} driverName={driverName} />
      <RefundNotice shipment={shipment} />
      {hasDispute(shipment) && <DisputeCard parcelId={parcelId} />}
      {booking && <HandoverCodes shipment={shipment} booking={booking} />}
      <ScheduleCard shipment={shipment} />
      {isCompleted && !hasDispute(shipment) && <Co2Card savedKg={shipment.co2SavedKg} />}
      <SendAgainLinks shipment={shipment} />
      <ShipmentTimeline shipment={shipment} />
      {booking && <DriverCard parcelId={parcelId} booking={booking} />}
      <ShipmentDetailsCard shipment={shipment} />
    </ScreenBody>
  );
}
