import type { PropsWithChildren, ReactNode } from 'react';

import type { PriceProposal, Schedule, Timestamp } from '@api/types.gen';
import { useFormatters } from '@/hooks/useFormatters';
import { useScheduleFormatters } from '@/hooks/useScheduleFormatters';
import { useTranslation } from '@/hooks/useTranslation';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { IconLabel } from '../IconLabel';
import { ProposalHeading } from '../ProposalHeading';
import { Row } from '../Stack';

interface PriceProposalCardProps extends PropsWithChildren {
  proposal: PriceProposal;
  schedule?: Schedule;
  /** Undefined for the sender, whose proposal it is. */
  proposerName?: string;
  sentAt?: Timestamp;
}

/** `children` are the viewer's actions. */
export function PriceProposalCard({
  proposal,
  schedule,
  proposerName,
  sentAt,
  children,
}: PriceProposalCardProps): ReactNode {
  const t = useTranslation();
  const { formatEuros } = useFormatters();
  const { formatAppointment, formatDelivery } = useScheduleFormatters();
  const { status } = proposal;
  const isReplacing = status === 'open' || status === 'accepted';
  const previousPrice = formatEuros(proposal.previousPriceCents);
  const comparison = t('offers.proposal.previousPrice', { price: previousPrice });
  const deliveryText = schedule && formatDelivery(schedule);
  return (
    <Card gap="sm" isHighlighted={status === 'open' && proposerName !== undefined}>
      <ProposalHeading status={status} proposerName={proposerName} sentAt={sentAt} />
      <Row wrap gap="sm" align="baseline">
        <AppText variant="title" color={isReplacing ? 'text' : 'muted'} isTabular>
          {formatEuros(proposal.priceCents)}
        </AppText>
        <AppText color="muted" isTabular aria-label={comparison} isStruck={isReplacing}>
          {isReplacing ? previousPrice : comparison}
        </AppText>
      </Row>
      {schedule && isReplacing && (
        <IconLabel
          icon="calendar"
          label={formatAppointment(schedule.pickupDate, schedule.pickupSlot)}
        />
      )}
      {deliveryText && isReplacing && <IconLabel icon="flag" label={deliveryText} />}
      {children}
    </Card>
  );
}
