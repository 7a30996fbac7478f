import { formatEuros } from '../../common/locale.js';
import type { ParcelRow } from '../../database/schema/parcels.js';
import type { Notification } from '../notifications/notification.js';

export function createInvitationNotification(driverId: string, parcel: ParcelRow): Notification {
  const summary = `${parcel.title} · ${parcel.pickup.townName} → ${parcel.drop.townName}`;
  return {
    userId: driverId,
    group: 'offers',
    path: `parcels/${parcel.id}`,
    texts: {
      en: {
        title: 'A sender invites you to make an offer',
        body: `${summary} · ${formatEuros(parcel.suggestedPriceCents, 'en')}`,
      },
      fr: {
        title: 'Un expéditeur vous invite à faire une offre',
        body: `${summary} · ${formatEuros(parcel.suggestedPriceCents, 'fr')}`,
      },
    },
  };
}
