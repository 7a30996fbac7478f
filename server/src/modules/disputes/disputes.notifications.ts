import { formatEuros, type Locale, type LocalizedText } from '../../common/locale.js';
import type { DisputeSettlementRow } from '../../database/schema/disputes.js';
import type { ParcelRow } from '../../database/schema/parcels.js';
import type { TicketRow } from '../../database/schema/tickets.js';
import type { Notification } from '../notifications/notification.js';
import { formatReference } from '../parcels/rules/reference.js';
import { getTicketRecipient } from '../tickets/tickets.notifications.js';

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
  settlement: DisputeSettlementRow,
): Notification {
  const { title, senderId } = parcel;
  const sentences =
    ticket.userId === senderId
      ? describeSenderAmounts(settlement)
      : [describeDriverAmount(settlement)];
  const formatBody = (locale: Locale): string =>
    `${sentences.map((sentence) => sentence[locale]).join(' ')}\n\n${settlement.reason}`;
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
}: DisputeSettlementRow): LocalizedText[] {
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
  return coverClaimCents > 0 ? [refundSentence, coverSentence] : [refundSentence];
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
