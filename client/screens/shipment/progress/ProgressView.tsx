import type { ReactNode } from 'react';

import type { Arrival, Shipment } from '@api/types.gen';
import { ScreenBody } from '@/components/ScreenBody';
import { DisputeCard } from '@/components/support/DisputeCard';
import { isAwaitingHandover } from '@/domain/handover-progress';
import { isPickupMissed } from '@/domain/missed-pickup';
import { hasDispute } from '@/domain/parcel-history';
import { getUserName } from '@/domain/user-name';
import { useTranslation } from '@/hooks/useTranslation';
import { ArrivalHeader } from '../arrival/ArrivalHeader';
import { ShareLinkPrompt } from '../tracking/ShareLinkPrompt';
import { Co2Card } from './Co2Card';
import { DriverCard } from './DriverCard';
import { HandoverCodes } from './HandoverCodes';
import { hasProgressActions, ProgressActions } from './ProgressActions';
import { ProgressHeadline } from './ProgressHeadline';
import { RefundNotice } from './RefundNotice';
import { ScheduleCard } from './ScheduleCard';
import { SendAgainLinks } from './SendAgainLinks';
import { ShipmentDetailsCard } from './ShipmentDetailsCard';
import { ShipmentTimeline } from './ShipmentTimeline';

interface ProgressViewProps {
  shipment: Shipment;
  /** Set while the driver is on the way. */
  arrival?: Arrival;
  onRefresh: () => Promise<unknown>;
}

/** A shipment from its booking or cancellation on. */
export function ProgressView({ shipment, arrival, onRefresh }: ProgressViewProps): ReactNode {
  const t = useTranslation();
  const { id: parcelId, status, booking } = shipment;
  const needsCodes = isAwaitingHandover(shipment);
  const isCompleted = status === 'completed' || status === 'paid_out';
  const driverName = booking ? getUserName(booking.driver, t) : '';
  const driverCard = booking && <DriverCard parcelId={parcelId} booking={booking} />;
  // Until delivery these follow the content, so that no footer covers the code.
  const actions = hasProgressActions(shipment) && (
    <ProgressActions shipment={shipment} driverName={driverName} />
  );
  return (
    <ScreenBody onRefresh={onRefresh} footer={!needsCodes && actions}>
      {arrival && <ArrivalHeader shipment={shipment} arrival={arrival} driverName={driverName} />}
      <ProgressHeadline shipment={shipment} driverName={driverName} showsStatus={!arrival} />
      <RefundNotice shipment={shipment} />
      {hasDispute(shipment) && <DisputeCard parcelId={parcelId} />}
      {needsCodes && driverCard}
      {booking && <HandoverCodes shipment={shipment} booking={booking} />}
      {shipment.allowedActions.includes('share_tracking') && (
        <ShareLinkPrompt shipment={shipment} />
      )}
      {needsCodes && !arrival && !isPickupMissed(shipment) && <ScheduleCard shipment={shipment} />}
      {isCompleted && !hasDispute(shipment) && <Co2Card savedKg={shipment.co2SavedKg} />}
      <SendAgainLinks shipment={shipment} />
      <ShipmentTimeline shipment={shipment} />
      {!needsCodes && driverCard}
      <ShipmentDetailsCard shipment={shipment} />
      {needsCodes && actions}
    </ScreenBody>
  );
}
