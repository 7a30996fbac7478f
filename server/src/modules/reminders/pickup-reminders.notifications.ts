import type { CalendarDate } from '../../common/calendar.js';
import type { Notification } from '../notifications/notification.js';
import type { BookedParcel } from '../parcels/parcel-access.js';
import { getDriverRecipient, getSenderRecipient } from '../parcels/parcels.notifications.js';
import { formatAppointment } from '../parcels/schedule-texts.js';

export function createPickupReminders(parcel: BookedParcel, today: CalendarDate): Notification[] {
  const { title, pickup, pickupDate, pickupSlot } = parcel;
  const isToday = pickupDate === today;
  const texts = {
    en: {
      title: isToday ? 'Pickup today' : 'Pickup tomorrow',
      body: `“${title}” · ${pickup.townName} · ${formatAppointment(pickupDate, pickupSlot, 'en')}`,
    },
    fr: {
      title: isToday ? 'Enlèvement aujourd’hui' : 'Enlèvement demain',
      body: `«\u00A0${title}\u00A0» · ${pickup.townName} · ${formatAppointment(pickupDate, pickupSlot, 'fr')}`,
    },
  };
  return [
    { ...getSenderRecipient(parcel), texts },
    { ...getDriverRecipient(parcel), texts },
  ];
}

/** The driver may have entered the code offline, so the texts state only what was recorded. */
export function createMissedPickupReminders(parcel: BookedParcel): Notification[] {
  const title = { en: 'No pickup recorded', fr: 'Aucun enlèvement enregistré' };
  return [
    {
      ...getSenderRecipient(parcel),
      texts: {
        en: {
          title: title.en,
          body: `Agree on a new date for “${parcel.title}”, or cancel for a full refund.`,
        },
        fr: {
          title: title.fr,
          body: `Convenez d’une nouvelle date pour «\u00A0${parcel.title}\u00A0», ou annulez sans frais.`,
        },
      },
    },
    {
      ...getDriverRecipient(parcel),
      texts: {
        en: {
          title: title.en,
          body: `If you have “${parcel.title}”, enter its code. If not, propose a new date.`,
        },
        fr: {
          title: title.fr,
          body: `Si vous avez «\u00A0${parcel.title}\u00A0», saisissez son code. Sinon, proposez une nouvelle date.`,
        },
      },
    },
  ];
}
