import { type ReactNode, useState } from 'react';

import type { ReceivedOffer } from '@api/types.gen';
import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { ProposePriceSheet } from '@/components/offer/ProposePriceSheet';
import { getUserName } from '@/domain/user-name';
import { useFormatters } from '@/hooks/useFormatters';
import { useTranslation } from '@/hooks/useTranslation';

const APPEARANCES_BY_STATUS = {
  open: { icon: 'clock', tone: 'warning' },
  accepted: { icon: 'check-circle', tone: 'success' },
  declined: { icon: 'info', tone: 'neutral' },
} as const;

/** What became of the sender's latest proposal on a pending offer. */
export function PriceProposalNotice({ offer }: { offer: ReceivedOffer }): ReactNode {
  const t = useTranslation();
  const { formatEuros } = useFormatters();
  const proposal = offer.priceProposal;
  if (
    offer.status !== 'pending' ||
    !proposal ||
    proposal.status === 'lapsed' ||
    proposal.status === 'withdrawn'
  ) {
    return null;
  }
  // The driver has changed the price since agreeing.
  if (proposal.status === 'accepted' && proposal.priceCents !== offer.priceCents) {
    return null;
  }
  return (
    <Notice
      {...APPEARANCES_BY_STATUS[proposal.status]}
      message={t(`offers.proposal.outcomes.${proposal.status}`, {
        price: formatEuros(proposal.priceCents),
      })}
    />
  );
}

export function ProposePriceButton({ offer }: { offer: ReceivedOffer }): ReactNode {
  const t = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const name = getUserName(offer.driver, t);
  return (
    <>
      <Button
        variant="text"
        isCompact
        icon="repeat"
        label={t('offers.propose.action')}
        accessibilityLabel={t('offers.propose.actionTo', { name })}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <ProposePriceSheet offer={offer} driverName={name} onClose={() => setIsSheetOpen(false)} />
      )}
    </>
  );
}
