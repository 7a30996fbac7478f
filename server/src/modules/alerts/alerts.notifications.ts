import { formatEuros } from '../../common/locale.js';
import type { ParcelRow } from '../../database/schema/parcels.js';
import type { Notification } from '../notifications/notification.js';

export function createAlertMatchNotification(parcel: ParcelRow): Omit<Notification, 'userId'> {
  const route = `${parcel.pickup.townName} → ${parcel.drop.townName}`;
  return {
    group: 'alerts',
    path: `parcels/${parcel.id}`,
    texts: {
      en: {
        title: 'New parcel on your route',
        body: `${parcel.title} · ${route} · ${formatEuros(parcel.suggestedPriceCents, 'en')}`,
      },
      fr: {
        title: 'Nouveau colis sur votre trajet',
        body: `${parcel.title} · ${route} · ${formatEuros(parcel.suggestedPriceCents, 'fr')}`,
      },
    },
  };
}
