import { formatEuros } from '../../common/locale.js';
import type { ParcelRow } from '../../database/schema/parcels.js';
import type { Notification } from '../notifications/notification.js';
import type { BookedParcel } from '../parcels/parcel-access.js';
import { getDriverRecipient, getSenderRecipient } from '../parcels/parcels.notifications.js';
import { CO2_SAVED_PER_DELIVERY_KG } from '../parcels/rules/transitions.js';

export function createCompletionNotifications(parcel: BookedParcel): Notification[] {
  const { title, agreedPriceCents } = parcel;
  return [
    {
      ...getDriverRecipient(parcel),
      texts: {
        en: {
          title: `You earned ${formatEuros(agreedPriceCents, 'en')}`,
          body: `“${title}” is complete and the money is in your wallet.`,
        },
        fr: {
          title: `Vous avez gagné ${formatEuros(agreedPriceCents, 'fr')}`,
          body: `Livraison de «\u00A0${title}\u00A0» terminée\u00A0: l’argent est dans votre porte-monnaie.`,
        },
      },
    },
    {
      ...getSenderRecipient(parcel),
      texts: {
        en: {
          title: 'Delivery complete',
          body: `“${title}” saved an estimated ${CO2_SAVED_PER_DELIVERY_KG} kg of CO₂. How was your driver?`,
        },
        fr: {
          title: 'Livraison terminée',
          body: `«\u00A0${title}\u00A0» a évité environ ${CO2_SAVED_PER_DELIVERY_KG} kg de CO₂. Un avis sur votre conducteur\u00A0?`,
        },
      },
    },
  ];
}

export function createReminderNotification(parcel: ParcelRow): Notification {
  return {
    ...getSenderRecipient(parcel),
    isEmailed: true,
    texts: {
      en: {
        title: 'Did it arrive safely?',
        body: `You have less than a day left to report a problem with “${parcel.title}”. Then the driver is paid.`,
      },
      fr: {
        title: 'Tout est bien arrivé\u00A0?',
        body: `Il vous reste moins d’un jour pour signaler un problème avec «\u00A0${parcel.title}\u00A0». Le conducteur sera ensuite payé.`,
      },
    },
  };
}
