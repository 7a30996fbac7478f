import type { Notification } from '../notifications/notification.js';
import { getSenderRecipient } from '../parcels/parcels.notifications.js';
import { formatMarketTime } from './arrival-time.js';
import type { Sharing } from './driver-positions.repository.js';

export function createArrivalNotification({ row, parcel }: Sharing): Notification {
  const { title } = parcel;
  const time = formatMarketTime(row.arrivalAt);
  const bodiesByStop = {
    pickup: {
      en: `Arriving around ${time} to collect “${title}”.`,
      fr: `Arrivée vers ${time} pour enlever «\u00A0${title}\u00A0».`,
    },
    drop: {
      en: `Arriving around ${time} with “${title}”. Have the delivery code ready.`,
      fr: `Arrivée vers ${time} avec «\u00A0${title}\u00A0». Préparez le code de livraison.`,
    },
  };
  const bodies = bodiesByStop[row.stopName];
  return {
    ...getSenderRecipient(parcel),
    texts: {
      en: { title: 'Your driver is nearly there', body: bodies.en },
      fr: { title: 'Votre conducteur arrive bientôt', body: bodies.fr },
    },
  };
}
