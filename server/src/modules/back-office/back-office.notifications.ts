import type { Notification } from '../notifications/notification.js';
import type { BookedParcel } from '../parcels/parcel-access.js';
import { getDriverRecipient } from '../parcels/parcels.notifications.js';

export function createUnlockNotification(parcel: BookedParcel): Notification {
  return {
    ...getDriverRecipient(parcel),
    texts: {
      en: { title: 'Code unlocked', body: `You can enter the code for “${parcel.title}” again.` },
      fr: {
        title: 'Code débloqué',
        body: `Vous pouvez de nouveau saisir le code de «\u00A0${parcel.title}\u00A0».`,
      },
    },
  };
}
