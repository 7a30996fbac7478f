import { type ReactNode, useState } from 'react';

import { answerPriceProposal } from '@api/sdk.gen';
import type { Offer, ParcelSummary, PriceProposal, ProposalAnswer } from '@api/types.gen';
import { useToast } from '@/contexts/ToastContext';
import { useApiMutation } from '@/hooks/useApiMutation';
import { useFormatters } from '@/hooks/useFormatters';
import { useTranslation } from '@/hooks/useTranslation';
import { Button } from '../Button';
import { Row } from '../Stack';
import { ChangeOfferSheet } from './ChangeOfferSheet';

interface PriceAnswerButtonsProps {
  parcel: ParcelSummary;
  offer: Offer;
  proposal: PriceProposal;
}

/** The driver's three answers to an open proposal. */
export function PriceAnswerButtons({
  parcel,
  offer,
  proposal,
}: PriceAnswerButtonsProps): ReactNode {
  const t = useTranslation();
  const { formatEuros } = useFormatters();
  const showToast = useToast();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const answerMutation = useApiMutation({
    changes: [{ resource: 'parcel', id: parcel.id }],
    mutationFn: (body: ProposalAnswer) =>
      answerPriceProposal({ path: { offerId: proposal.offerId, proposalId: proposal.id }, body }),
    onSuccess: (_, { status }) =>
      showToast({ tone: 'success', title: t(`offers.proposal.answered.${status}`) }),
  });
  const pendingAnswer = answerMutation.isPending ? answerMutation.variables.status : undefined;

  return (
    <>
      <Button
        label={t('offers.proposal.accept', { price: formatEuros(proposal.priceCents) })}
        isBusy={pendingAnswer === 'accepted'}
        disabled={answerMutation.isPending}
        onPress={() => answerMutation.mutate({ status: 'accepted' })}
      />
      <Row wrap gap="sm">
        <Button
          grow
          variant="subtle"
          label={t('offers.proposal.keep', { price: formatEuros(proposal.previousPriceCents) })}
          isBusy={pendingAnswer === 'declined'}
          disabled={answerMutation.isPending}
          onPress={() => answerMutation.mutate({ status: 'declined' })}
        />
        <Button
          grow
          variant="subtle"
          label={t('offers.proposal.counter')}
          disabled={answerMutation.isPending}
          onPress={() => setIsSheetOpen(true)}
        />
      </Row>
      {isSheetOpen && (
        <ChangeOfferSheet parcel={parcel} offer={offer} onClose={() => setIsSheetOpen(false)} />
      )}
    </>
  );
}
