import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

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
  const { formatSchedule } = useScheduleFormatters();
  const { status } = proposal;
  const isReplacing = status === 'open' || status === 'accepted';
  const previousPrice = formatEuros(proposal.previousPriceCents);
  const comparison = t('offers.proposal.previousPrice', { price: previousPrice });
  return (
    <Card gap="sm" isHighlighted={status === 'open' && proposerName !== undefined}>
      <ProposalHeading status={status} proposerName={proposerName} sentAt={sentAt} />
      <Row wrap gap="sm" align="baseline">
        <AppText variant="title" color={isReplacing ? 'text' : 'muted'} isTabular>
          {formatEuros(proposal.priceCents)}
        </AppText>
        <AppText
          color="muted"
          isTabular
          aria-label={comparison}
          style={isReplacing && styles.struck}
        >
          {isReplacing ? previousPrice : comparison}
        </AppText>
      </Row>
      {schedule && isReplacing && <IconLabel icon="calendar" label={formatSchedule(schedule)} />}
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({ struck: { textDecorationLine: 'line-through' } });
