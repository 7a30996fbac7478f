import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { BookingSchedule, PublicUser, ScheduleProposal, Timestamp } from '@api/types.gen';
import { RADII, SPACING } from '@/constants/layout';
import { getUserName } from '@/domain/user-name';
import { useTheme } from '@/hooks/useTheme';
import { useTranslation } from '@/hooks/useTranslation';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { ProposalHeading } from '../ProposalHeading';
import { FreeCancellationNote } from './FreeCancellationNote';
import { ScheduleComparison } from './ScheduleComparison';
import { ScheduleAnswerButtons, WithdrawProposalButton } from './ScheduleProposalActions';

interface ScheduleProposalCardProps {
  proposal: ScheduleProposal;
  counterpart: PublicUser;
  /** States the consequence of accepting, so an open proposal has no buttons until it has loaded. */
  booking: BookingSchedule | undefined;
  sentAt?: Timestamp;
  /** For a screen whose headline already names the proposer. */
  isHeadingHidden?: boolean;
}

export function ScheduleProposalCard({
  proposal,
  counterpart,
  booking,
  sentAt,
  isHeadingHidden,
}: ScheduleProposalCardProps): ReactNode {
  const t = useTranslation();
  const { tones } = useTheme();
  const name = getUserName(counterpart, t);
  const isOwn = proposal.proposerId !== counterpart.id;
  const isAnswerable = proposal.status === 'open' && booking?.openProposal?.id === proposal.id;

  return (
    <Card isHighlighted={proposal.status === 'open' && !isOwn}>
      {!isHeadingHidden && (
        <ProposalHeading
          status={proposal.status}
          proposerName={isOwn ? undefined : name}
          sentAt={sentAt}
        />
      )}
      <ScheduleComparison proposal={proposal} />
      {proposal.note !== null && (
        <View style={[styles.note, { backgroundColor: tones.neutral.tint }]}>
          <AppText variant="small">{t('shipment.quotedReason', { reason: proposal.note })}</AppText>
        </View>
      )}
      {isAnswerable && !booking.isPickedUp && (
        <FreeCancellationNote endsAt={booking.proposedFreeCancellationEndsAt} />
      )}
      {isAnswerable && !isOwn && <ScheduleAnswerButtons proposal={proposal} />}
      {isAnswerable && isOwn && (
        <>
          <AppText variant="small">{t('schedule.proposal.waiting', { name })}</AppText>
          <WithdrawProposalButton proposal={proposal} />
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ note: { borderRadius: RADII.button, padding: SPACING.md } });
