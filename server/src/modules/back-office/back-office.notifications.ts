import type { TicketRow } from '../../database/schema/tickets.js';
import type { Notification } from '../notifications/notification.js';
import type { BookedParcel } from '../parcels/parcel-access.js';
import { getDriverRecipient } from '../parcels/parcels.notifications.js';
import { getTicketRecipient } from '../tickets/tickets.notifications.js';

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

export function createSuspensionNotification(ticket: TicketRow, reason: string): Notification {
  return {
    ...getTicketRecipient(ticket),
    isEmailed: true,
    texts: {
      en: {
        title: 'Your Hayon account is suspended',
        body: `Reason: ${reason}\n\nYou can finish deliveries under way, but you can’t post, make offers or start a chat, and your payouts are held. To contest this, answer our message in the app: a person will review it.`,
      },
      fr: {
        title: 'Votre compte Hayon est suspendu',
        body: `Motif\u00A0: ${reason}\n\nVous pouvez terminer vos livraisons en cours, mais pas publier, faire une offre ni démarrer une conversation, et vos virements sont retenus. Pour contester, répondez à notre message dans l’application\u00A0: une personne réexaminera la décision.`,
      },
    },
  };
}

export function createReinstatementNotification(userId: string): Notification {
  return {
    userId,
    group: 'support',
    path: 'support',
    isEmailed: true,
    texts: {
      en: {
        title: 'Your Hayon account is active again',
        body: 'You can post, make offers and chat again.',
      },
      fr: {
        title: 'Votre compte Hayon est réactivé',
        body: 'Vous pouvez de nouveau publier, faire des offres et échanger des messages.',
      },
    },
  };
}
