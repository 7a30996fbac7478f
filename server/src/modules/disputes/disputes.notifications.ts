import { formatEuros, type Locale, type LocalizedText } from '../../common/locale.js';
import type { DisputeSettlementRow } from '../../database/schema/disputes.js';
import type { ParcelRow } from '../../database/schema/parcels.js';
import type { TicketRow } from '../../database/schema/tickets.js';
import type { Notification } from '../notifications/notification.js';
import { formatReference } from '../parcels/rules/reference.js';
import { getTicketRecipient } from '../tickets/tickets.notifications.js';

/** A settlement, with the amount that the sender had claimed. */
export type Decision = DisputeSettlementRow & { claimCents: number };

export function createOpeningNotification(parcel: ParcelRow, ticket: TicketRow): Notification {
  const { title } = parcel;
  return {
    ...getTicketRecipient(ticket),
    parcelReference: formatReference(parcel),
    isEmailed: true,
    texts: {
      en: {
        title: 'A problem was reported',
        body: `We’re looking into “${title}” and holding its payment until we decide. Tell us what happened.`,
      },
      fr: {
        title: 'Un problème a été signalé',
        body: `Nous examinons la livraison de «\u00A0${title}\u00A0» et retenons le paiement jusqu’à notre décision. Dites-nous ce qui s’est passé.`,
      },
    },
  };
}

export function createDecisionNotification(
  parcel: ParcelRow,
  ticket: TicketRow,
  decision: Decision,
): Notification {
  const { title, senderId } = parcel;
  const sentences =
    ticket.userId === senderId ? describeSenderAmounts(decision) : [describeDriverAmount(decision)];
  const formatBody = (locale: Locale): string =>
    `${sentences.map((sentence) => sentence[locale]).join(' ')}\n\n${decision.reason}`;
  return {
    ...getTicketRecipient(ticket),
    parcelReference: formatReference(parcel),
    isEmailed: true,
    texts: {
      en: { title: `Our decision on “${title}”`, body: formatBody('en') },
      fr: { title: `Notre décision pour «\u00A0${title}\u00A0»`, body: formatBody('fr') },
    },
  };
}

function describeSenderAmounts({
  refundCents,
  coverClaimCents,
  claimCents,
}: Decision): LocalizedText[] {
  const refundSentence =
    refundCents > 0
      ? {
          en: `${formatEuros(refundCents, 'en')} goes back to your card.`,
          fr: `Nous remboursons ${formatEuros(refundCents, 'fr')} sur votre carte.`,
        }
      : { en: 'The driver is paid in full.', fr: 'Le conducteur est payé en totalité.' };
  const coverSentence = {
    en: `Your cover pays ${formatEuros(coverClaimCents, 'en')} into your wallet.`,
    fr: `Votre garantie verse ${formatEuros(coverClaimCents, 'fr')} dans votre porte-monnaie.`,
  };
  const refusalSentence = {
    en: `Your claim for ${formatEuros(claimCents, 'en')} is ${coverClaimCents > 0 ? 'accepted in part' : 'refused'}.`,
    fr: `Votre demande de ${formatEuros(claimCents, 'fr')} est ${coverClaimCents > 0 ? 'acceptée en partie' : 'refusée'}.`,
  };
  return [
    refundSentence,
    ...(coverClaimCents < claimCents ? [refusalSentence] : []),
    ...(coverClaimCents > 0 ? [coverSentence] : []),
  ];
}

function describeDriverAmount({ driverCents }: DisputeSettlementRow): LocalizedText {
  if (driverCents === 0) {
    return {
      en: 'The delivery is cancelled and the sender is refunded.',
      fr: 'La livraison est annulée et l’expéditeur est remboursé.',
    };
  }
  return {
    en: `${formatEuros(driverCents, 'en')} goes into your wallet.`,
    fr: `Nous versons ${formatEuros(driverCents, 'fr')} dans votre porte-monnaie.`,
  };
}
