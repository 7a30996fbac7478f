import { formatEuros } from '../../common/locale.js';
import type { ParcelRow } from '../../database/schema/parcels.js';
import type { Notification } from '../notifications/notification.js';
import { formatSchedule } from '../parcels/schedule-texts.js';
import type { OfferEvent } from './offer-event.js';

type Texts = Notification['texts'];

function createSenderTexts({ type, offer, parcel: { title } }: OfferEvent): Texts | undefined {
  switch (type) {
    case 'created':
      return {
        en: {
          title: `New offer: ${formatEuros(offer.priceCents, 'en')}`,
          body: `A driver can carry “${title}”.`,
        },
        fr: {
          title: `Nouvelle offre\u00A0: ${formatEuros(offer.priceCents, 'fr')}`,
          body: `Un conducteur peut transporter «\u00A0${title}\u00A0».`,
        },
      };
    case 'updated':
      return {
        en: {
          title: `Offer changed: ${formatEuros(offer.priceCents, 'en')}`,
          body: `“${title}”. ${formatSchedule(offer, 'en')}`,
        },
        fr: {
          title: `Offre modifiée\u00A0: ${formatEuros(offer.priceCents, 'fr')}`,
          body: `«\u00A0${title}\u00A0». ${formatSchedule(offer, 'fr')}`,
        },
      };
    case 'withdrawn':
      return {
        en: { title: 'Offer withdrawn', body: `A driver can no longer carry “${title}”.` },
        fr: {
          title: 'Offre retirée',
          body: `Un conducteur ne peut plus transporter «\u00A0${title}\u00A0».`,
        },
      };
    case 'payment_overdue':
      return {
        en: { title: 'Time to pay has run out', body: `“${title}” is open to offers again.` },
        fr: {
          title: 'Délai de paiement dépassé',
          body: `«\u00A0${title}\u00A0» est de nouveau ouvert aux offres.`,
        },
      };
    default:
      return undefined;
  }
}

function createDriverTexts({ type, parcel: { title } }: OfferEvent): Texts | undefined {
  switch (type) {
    case 'created':
    case 'updated':
    case 'withdrawn':
    case 'party_unavailable':
      return undefined;
    case 'accepted':
      return {
        en: {
          title: 'Offer accepted',
          body: `“${title}” is yours as soon as the sender has paid.`,
        },
        fr: {
          title: 'Offre acceptée',
          body: `«\u00A0${title}\u00A0» est à vous dès que l’expéditeur a payé.`,
        },
      };
    case 'declined':
    case 'other_accepted':
      return {
        en: {
          title: 'Offer declined',
          body: `The sender didn't choose your offer for “${title}”.`,
        },
        fr: {
          title: 'Offre refusée',
          body: `L’expéditeur n’a pas retenu votre offre pour «\u00A0${title}\u00A0».`,
        },
      };
    case 'date_passed':
      return {
        en: { title: 'Offer expired', body: `The day you offered for “${title}” has passed.` },
        fr: {
          title: 'Offre expirée',
          body: `Le jour que vous proposiez pour «\u00A0${title}\u00A0» est passé.`,
        },
      };
    case 'parcel_edited':
      return {
        en: {
          title: 'A parcel has changed',
          body: `Check “${title}” and offer again if it still suits you.`,
        },
        fr: {
          title: 'Un colis a été modifié',
          body: `Vérifiez «\u00A0${title}\u00A0» et refaites une offre s’il vous convient.`,
        },
      };
    case 'parcel_cancelled':
      return {
        en: { title: 'Parcel withdrawn', body: `“${title}” no longer needs a driver.` },
        fr: {
          title: 'Colis retiré',
          body: `«\u00A0${title}\u00A0» ne cherche plus de conducteur.`,
        },
      };
    case 'payment_overdue':
      return {
        en: {
          title: 'Offer expired',
          body: `The sender of “${title}” didn't pay in time. You can offer again.`,
        },
        fr: {
          title: 'Offre expirée',
          body: `«\u00A0${title}\u00A0» n’a pas été payé à temps. Vous pouvez refaire une offre.`,
        },
      };
  }
}

export function createOfferNotifications(event: OfferEvent): Notification[] {
  const { offer, parcel } = event;
  const recipients = [
    { userId: parcel.senderId, path: `shipments/${parcel.id}`, texts: createSenderTexts(event) },
    { userId: offer.driverId, path: `parcels/${parcel.id}`, texts: createDriverTexts(event) },
  ] as const;
  return recipients.flatMap(({ texts, ...recipient }) =>
    texts ? { ...recipient, texts, group: 'offers' } : [],
  );
}

export function createReopeningNotification(
  driverId: string,
  { id, title }: ParcelRow,
): Notification {
  return {
    userId: driverId,
    group: 'offers',
    path: `parcels/${id}`,
    texts: {
      en: {
        title: 'Available again',
        body: `“${title}” needs a driver after all. You can offer again.`,
      },
      fr: {
        title: 'De nouveau disponible',
        body: `«\u00A0${title}\u00A0» cherche un conducteur. Vous pouvez refaire une offre.`,
      },
    },
  };
}
