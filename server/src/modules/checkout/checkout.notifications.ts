import { formatEuros } from '../../common/locale.js';
import type { OfferRow } from '../../database/schema/offers.js';
import type { ParcelRow } from '../../database/schema/parcels.js';
import type { Notification } from '../notifications/notification.js';
import { addressDriver, addressSender } from '../parcels/parcels.notifications.js';

export function createBookingNotifications(
  parcel: ParcelRow,
  offer: OfferRow,
  totalCents: number,
): Notification[] {
  const { id, title } = parcel;
  return [
    {
      ...addressSender(parcel),
      isEmailed: true,
      texts: {
        en: {
          title: 'Your delivery is booked',
          body: `You paid ${formatEuros(totalCents, 'en')} for “${title}”. Your codes are in the app.`,
        },
        fr: {
          title: 'Votre livraison est réservée',
          body: `Vous avez payé ${formatEuros(totalCents, 'fr')} pour « ${title} ». Vos codes sont dans l’application.`,
        },
      },
    },
    {
      ...addressDriver({ id, driverId: offer.driverId }),
      isEmailed: true,
      texts: {
        en: {
          title: 'Your route sheet is ready',
          body: `“${title}” is booked. You'll earn ${formatEuros(offer.priceCents, 'en')}.`,
        },
        fr: {
          title: 'Votre feuille de route est prête',
          body: `« ${title} » est réservé. Vous gagnerez ${formatEuros(offer.priceCents, 'fr')}.`,
        },
      },
    },
  ];
}
