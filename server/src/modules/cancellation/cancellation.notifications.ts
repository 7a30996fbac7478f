import { formatEuros, type LocalizedText } from '../../common/locale.js';
import type { ActorRole, ParcelRow } from '../../database/schema/parcels.js';
import type { Notification } from '../notifications/notification.js';
import { hasBooking } from '../parcels/parcel-access.js';
import { getDriverRecipient, getSenderRecipient } from '../parcels/parcels.notifications.js';
import type { CancellationAmounts } from './cancellation-terms.js';

const OWN_CANCELLATION_TITLE: LocalizedText = {
  en: 'You cancelled the delivery',
  fr: 'Vous avez annulé la livraison',
};

const TITLE_BY_ACTOR: Record<ActorRole, LocalizedText> = {
  sender: { en: 'The sender cancelled', fr: 'L’expéditeur a annulé' },
  driver: { en: 'Your driver cancelled', fr: 'Votre conducteur a annulé' },
  agent: { en: 'Cancelled by Hayon support', fr: 'Annulation par l’assistance Hayon' },
  system: {
    en: 'Cancelled: the bank refused the payment',
    fr: 'Annulation\u00A0: la banque a refusé le paiement',
  },
};

export function createCancellationNotifications(
  parcel: ParcelRow,
  actorRole: ActorRole,
  { refundCents, driverShareCents }: CancellationAmounts,
): Notification[] {
  const createContent = (
    recipientRole: ActorRole,
    consequence: LocalizedText,
  ): Pick<Notification, 'texts' | 'isEmailed' | 'isEmailOnly'> => {
    const isOwnAction = recipientRole === actorRole;
    const title = isOwnAction ? OWN_CANCELLATION_TITLE : TITLE_BY_ACTOR[actorRole];
    return {
      isEmailed: true,
      isEmailOnly: isOwnAction,
      texts: {
        en: { title: title.en, body: `“${parcel.title}” is cancelled. ${consequence.en}` },
        fr: {
          title: title.fr,
          body: `L’envoi «\u00A0${parcel.title}\u00A0» est annulé. ${consequence.fr}`,
        },
      },
    };
  };

  // The system cancels only after a refused capture, which has charged nothing.
  const returnedCents = actorRole === 'system' ? 0 : refundCents;
  const senderNotification = {
    ...getSenderRecipient(parcel),
    ...createContent('sender', describeRefund(returnedCents)),
  };
  if (!hasBooking(parcel)) {
    return actorRole === 'sender' ? [] : [senderNotification];
  }
  return [
    senderNotification,
    {
      ...getDriverRecipient(parcel),
      ...createContent('driver', describeDriverShare(driverShareCents)),
    },
  ];
}

function describeRefund(refundCents: number): LocalizedText {
  if (refundCents === 0) {
    return { en: "You haven't been charged.", fr: 'Rien ne vous a été facturé.' };
  }
  return {
    en: `${formatEuros(refundCents, 'en')} is on its way back to your card.`,
    fr: `Nous remboursons ${formatEuros(refundCents, 'fr')} sur votre carte.`,
  };
}

function describeDriverShare(shareCents: number): LocalizedText {
  if (shareCents === 0) {
    return { en: 'There is nothing to pick up.', fr: 'L’enlèvement n’aura pas lieu.' };
  }
  return {
    en: `You receive ${formatEuros(shareCents, 'en')} for the short notice.`,
    fr: `Vous recevez ${formatEuros(shareCents, 'fr')} de dédommagement.`,
  };
}
