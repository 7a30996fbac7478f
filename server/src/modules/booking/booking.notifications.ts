import { formatEuros } from '../../common/locale.js';
import type { OfferRow } from '../../database/schema/offers.js';
import type { ParcelRow } from '../../database/schema/parcels.js';
import type { AttachmentReference, Notification } from '../notifications/notification.js';
import { getDriverRecipient, getSenderRecipient } from '../parcels/parcels.notifications.js';
import { toParcelSummary } from '../parcels/parcels.views.js';
import { formatSchedule } from '../parcels/schedule-texts.js';

interface BookingDetails {
  driverName: string | null;
  totalCents: number;
  isDelayed: boolean;
  invoice: AttachmentReference;
}

export function createBookingNotifications(
  parcel: ParcelRow,
  offer: OfferRow,
  { driverName, totalCents, isDelayed, invoice }: BookingDetails,
): Notification[] {
  const { title } = parcel;
  const { pickupTown, dropTown } = toParcelSummary(parcel);
  const route = `${pickupTown} → ${dropTown}`;
  return [
    {
      ...getSenderRecipient(parcel),
      isEmailed: true,
      attachment: invoice,
      // After a delay, the sender may have left the checkout screen.
      isEmailOnly: !isDelayed,
      texts: {
        en: {
          title: 'Your delivery is booked',
          body: `${driverName} will carry “${title}” (${route}). ${formatSchedule(offer, 'en')} You paid ${formatEuros(totalCents, 'en')}. Your codes are in the app.`,
        },
        fr: {
          title: 'Votre livraison est réservée',
          body: `${driverName} transportera «\u00A0${title}\u00A0» (${route}). ${formatSchedule(offer, 'fr')} Vous avez payé ${formatEuros(totalCents, 'fr')}. Vos codes sont dans l’application.`,
        },
      },
    },
    {
      ...getDriverRecipient({ ...parcel, driverId: offer.driverId }),
      isEmailed: true,
      texts: {
        en: {
          title: 'Your route sheet is ready',
          body: `“${title}” (${route}) is booked. ${formatSchedule(offer, 'en')} You'll earn ${formatEuros(offer.priceCents, 'en')}.`,
        },
        fr: {
          title: 'Votre feuille de route est prête',
          body: `«\u00A0${title}\u00A0» (${route}) est réservé. ${formatSchedule(offer, 'fr')} Vous gagnerez ${formatEuros(offer.priceCents, 'fr')}.`,
        },
      },
    },
  ];
}

/** The sender's bank may show the authorization, which would otherwise look like an unexplained charge. */
export function createVoidNotification(parcel: ParcelRow, amountCents: number): Notification {
  return {
    ...getSenderRecipient(parcel),
    isEmailed: true,
    texts: {
      en: {
        title: 'A payment was released',
        body: `Your bank approved ${formatEuros(amountCents, 'en')} for “${parcel.title}” too late to be used. That payment won't be charged.`,
      },
      fr: {
        title: 'Un paiement a été annulé',
        body: `Votre banque a validé trop tard un paiement de ${formatEuros(amountCents, 'fr')} pour «\u00A0${parcel.title}\u00A0». Il ne sera pas débité.`,
      },
    },
  };
}
