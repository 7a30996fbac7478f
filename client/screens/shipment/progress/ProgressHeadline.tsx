import type { ReactNode } from 'react';

import type { Shipment } from '@api/types.gen';
import { AppText } from '@/components/AppText';
import { Illustration } from '@/components/artwork/Illustration';
import { Headline } from '@/components/Headings';
import { getMovedPart } from '@/components/schedule/proposal-changes';
import { ScheduleProposalCard } from '@/components/schedule/ScheduleProposalCard';
import { useBookingSchedule } from '@/components/schedule/useBookingSchedule';
import { Column } from '@/components/Stack';
import { SPACING } from '@/constants/layout';
import { useFormatters } from '@/hooks/useFormatters';
import { useTranslation } from '@/hooks/useTranslation';
import { getShipmentHeadline, type ShipmentHeadline } from './shipment-headline';

interface ProgressHeadlineProps {
  shipment: Shipment;
  driverName: string;
  showsStatus: boolean;
}

/** Where the shipment stands, followed by an open proposal. The driver's takes the headline. */
export function ProgressHeadline({
  shipment,
  driverName,
  showsStatus,
}: ProgressHeadlineProps): ReactNode {
  const t = useTranslation();
  const formatters = useFormatters();
  const booking = useBookingSchedule(shipment);
  const proposal = booking?.openProposal;
  const driver = shipment.booking?.driver;
  const statusHeadline = showsStatus && (
    <StatusHeadline {...getShipmentHeadline(shipment, driverName, t, formatters)} />
  );
  if (!proposal || !driver) {
    return statusHeadline;
  }

  const isFromDriver = proposal.proposerId === driver.id;
  return (
    <>
      {isFromDriver ? (
        <Headline
          title={t(`schedule.proposal.headlines.${getMovedPart(proposal)}`, { name: driverName })}
          message={t('schedule.proposal.standing')}
        />
      ) : (
        statusHeadline
      )}
      <ScheduleProposalCard
        proposal={proposal}
        counterpart={driver}
        booking={booking}
        isHeadingHidden={isFromDriver}
      />
    </>
  );
}

function StatusHeadline({ illustration, title, message }: ShipmentHeadline): ReactNode {
  if (!illustration) {
    return <Headline title={title} message={message} />;
  }
  return (
    <Column gap="xs" align="center" style={{ paddingBottom: SPACING.sm }}>
      <Illustration name={illustration} />
      <AppText role="heading" variant="title" align="center">
        {title}
      </AppText>
      <AppText color="muted" align="center">
        {message}
      </AppText>
    </Column>
  );
}
