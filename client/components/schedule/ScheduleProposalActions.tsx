import type { ReactNode } from 'react';

import { answerScheduleProposal, withdrawScheduleProposal } from '@api/sdk.gen';
import type { ProposalAnswer, ScheduleProposal } from '@api/types.gen';
import { useToast } from '@/contexts/ToastContext';
import { useApiMutation } from '@/hooks/useApiMutation';
import { useFormatters } from '@/hooks/useFormatters';
import { useTranslation } from '@/hooks/useTranslation';
import { Button } from '../Button';
import { Row } from '../Stack';
import { getMovedAction, getMovedPart } from './proposal-changes';

export function ScheduleAnswerButtons({ proposal }: { proposal: ScheduleProposal }): ReactNode {
  const t = useTranslation();
  const { formatDate } = useFormatters();
  const showToast = useToast();
  const answerMutation = useApiMutation({
    changes: [{ resource: 'parcel', id: proposal.parcelId }],
    mutationFn: (body: ProposalAnswer) =>
      answerScheduleProposal({ path: { proposalId: proposal.id }, body }),
    onSuccess: (_, { status }) =>
      showToast({ tone: 'success', title: t(`schedule.proposal.answered.${status}`) }),
  });
  const pendingAnswer = answerMutation.isPending ? answerMutation.variables.status : undefined;
  const bookedDate = proposal.previousSchedule[`${getMovedAction(proposal)}Date`];
  const keepLabel =
    bookedDate && getMovedPart(proposal) === 'day'
      ? t('schedule.proposal.keep', { day: formatDate(bookedDate, 'weekday') })
      : t('schedule.proposal.keepDate');

  return (
    <Row wrap gap="sm">
      <Button
        grow
        variant="subtle"
        label={keepLabel}
        isBusy={pendingAnswer === 'declined'}
        disabled={answerMutation.isPending}
        onPress={() => answerMutation.mutate({ status: 'declined' })}
      />
      <Button
        grow
        label={t('schedule.proposal.accept')}
        accessibilityLabel={t('schedule.proposal.acceptLabel')}
        isBusy={pendingAnswer === 'accepted'}
        disabled={answerMutation.isPending}
        onPress={() => answerMutation.mutate({ status: 'accepted' })}
      />
    </Row>
  );
}

export function WithdrawProposalButton({ proposal }: { proposal: ScheduleProposal }): ReactNode {
  const t = useTranslation();
  const showToast = useToast();
  const withdrawMutation = useApiMutation({
    changes: [{ resource: 'parcel', id: proposal.parcelId }],
    mutationFn: () => withdrawScheduleProposal({ path: { proposalId: proposal.id } }),
    onSuccess: () => showToast({ tone: 'success', title: t('schedule.proposal.withdrawn') }),
  });
  return (
    <Button
      variant="subtle"
      label={t('schedule.proposal.withdraw')}
      isBusy={withdrawMutation.isPending}
      onPress={withdrawMutation.mutate}
    />
  );
}
