import type { ReactNode } from 'react';

import type { Conversation, Offer, PriceProposal } from '@api/types.gen';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { PriceAnswerButtons } from '@/components/offer/PriceAnswerButtons';
import { PriceProposalCard } from '@/components/offer/PriceProposalCard';
import { ScheduleProposalCard } from '@/components/schedule/ScheduleProposalCard';
import { getUserName } from '@/domain/user-name';
import { useFormatters } from '@/hooks/useFormatters';
import { useOpenParcel } from '@/hooks/useOpenParcel';
import { useTranslation } from '@/hooks/useTranslation';
import { EventBadge } from './EventBadge';
import type { EventItem } from './thread-items';
import type { Agreement } from './useAgreement';

interface ThreadEventProps {
  item: EventItem;
  conversation: Conversation;
  agreement: Agreement;
}

/** A proposal is a card, which is answered in place. Any other event is a badge. */
export function ThreadEvent({ item, conversation, agreement }: ThreadEventProps): ReactNode {
  const t = useTranslation();
  const { counterpart, viewerRole } = conversation;
  const { priceProposal, scheduleProposal, schedule } = item.details;

  if (item.event === 'price_proposal_open' && priceProposal) {
    return (
      <PriceProposalCard
        proposal={priceProposal}
        schedule={schedule}
        proposerName={viewerRole === 'driver' ? getUserName(counterpart, t) : undefined}
        sentAt={item.sentAt}
      >
        {agreement.pendingOffer?.priceProposal?.id === priceProposal.id && (
          <PriceProposalActions
            conversation={conversation}
            offer={agreement.pendingOffer}
            proposal={priceProposal}
          />
        )}
      </PriceProposalCard>
    );
  }
  if (item.event === 'schedule_proposal_open' && scheduleProposal) {
    return (
      <ScheduleProposalCard
        proposal={scheduleProposal}
        counterpart={counterpart}
        booking={agreement.booking}
        sentAt={item.sentAt}
      />
    );
  }
  return <EventBadge item={item} />;
}

interface PriceProposalActionsProps {
  conversation: Conversation;
  offer: Offer;
  proposal: PriceProposal;
}

function PriceProposalActions({
  conversation: { parcel, counterpart, viewerRole },
  offer,
  proposal,
}: PriceProposalActionsProps): ReactNode {
  const t = useTranslation();
  const { formatEuros } = useFormatters();
  const openParcel = useOpenParcel();
  if (viewerRole === 'driver') {
    return (
      proposal.status === 'open' && (
        <PriceAnswerButtons parcel={parcel} offer={offer} proposal={proposal} />
      )
    );
  }
  return proposal.status === 'open' ? (
    <AppText variant="small" color="muted">
      {t('offers.proposal.waiting', {
        name: getUserName(counterpart, t),
        price: formatEuros(offer.priceCents),
      })}
    </AppText>
  ) : (
    <Button label={t('offers.proposal.book')} onPress={() => openParcel(parcel.id, 'sender')} />
  );
}
