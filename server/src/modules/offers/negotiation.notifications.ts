import { formatEuros } from '../../common/locale.js';
import type { Notification } from '../notifications/notification.js';
import type { ProposalAnswer } from '../parcels/schedule.schemas.js';
import type { OfferWithParcel } from './offer-event.js';

export function createPriceProposalNotification(
  { offer, parcel: { id, title } }: OfferWithParcel,
  priceCents: number,
): Notification {
  return {
    userId: offer.driverId,
    group: 'offers',
    path: `parcels/${id}`,
    texts: {
      en: {
        title: `The sender proposes ${formatEuros(priceCents, 'en')}`,
        body: `You offered ${formatEuros(offer.priceCents, 'en')} for “${title}”. Agree, or keep your price.`,
      },
      fr: {
        title: `L’expéditeur propose ${formatEuros(priceCents, 'fr')}`,
        body: `Vous demandiez ${formatEuros(offer.priceCents, 'fr')} pour «\u00A0${title}\u00A0». Acceptez ou gardez votre prix.`,
      },
    },
  };
}

/** `offer` has the price that results from the answer. */
export function createPriceAnswerNotification(
  { offer, parcel: { id, senderId, title } }: OfferWithParcel,
  answer: ProposalAnswer['status'],
): Notification {
  const price = {
    en: formatEuros(offer.priceCents, 'en'),
    fr: formatEuros(offer.priceCents, 'fr'),
  };
  const titlesByAnswer = {
    accepted: { en: `The driver agrees to ${price.en}`, fr: `Le conducteur accepte ${price.fr}` },
    declined: { en: `The driver stays at ${price.en}`, fr: `Le conducteur reste à ${price.fr}` },
  };
  return {
    userId: senderId,
    group: 'offers',
    path: `shipments/${id}`,
    texts: {
      en: { title: titlesByAnswer[answer].en, body: `Accept the offer to book “${title}”.` },
      fr: {
        title: titlesByAnswer[answer].fr,
        body: `Acceptez l’offre pour réserver la livraison de «\u00A0${title}\u00A0».`,
      },
    },
  };
}
