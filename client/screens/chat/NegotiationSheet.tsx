import type { ReactNode } from 'react';

import type { Conversation } from '@api/types.gen';
import { ChangeOfferSheet } from '@/components/offer/ChangeOfferSheet';
import { ProposePriceSheet } from '@/components/offer/ProposePriceSheet';
import { ProposeScheduleSheet } from '@/components/schedule/ProposeScheduleSheet';
import { getUserName } from '@/domain/user-name';
import { useTranslation } from '@/hooks/useTranslation';
import type { TextKey } from '@/i18n/translate';
import type { Agreement } from './useAgreement';

/** The label of what `NegotiationSheet` does, or undefined when the viewer can propose nothing. */
export function getNegotiationLabel(
  { viewerRole }: Conversation,
  { pendingOffer, booking }: Agreement,
): TextKey | undefined {
  if (booking?.canPropose) {
    return 'schedule.propose.action';
  }
  if (pendingOffer && viewerRole === 'driver') {
    return 'offers.change.action';
  }
  return pendingOffer?.remainingProposalCount ? 'offers.propose.action' : undefined;
}

interface NegotiationSheetProps {
  conversation: Conversation;
  agreement: Agreement;
  onClose: () => void;
}

export function NegotiationSheet({
  conversation: { parcel, viewerRole, counterpart },
  agreement: { pendingOffer, booking },
  onClose,
}: NegotiationSheetProps): ReactNode {
  const t = useTranslation();
  if (booking) {
    return (
      <ProposeScheduleSheet parcelId={parcel.id} schedule={booking.schedule} onClose={onClose} />
    );
  }
  if (!pendingOffer) {
    return null;
  }
  return viewerRole === 'driver' ? (
    <ChangeOfferSheet parcel={parcel} offer={pendingOffer} onClose={onClose} />
  ) : (
    <ProposePriceSheet
      offer={pendingOffer}
      driverName={getUserName(counterpart, t)}
      onClose={onClose}
    />
  );
}
