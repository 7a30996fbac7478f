import type { HandoverAction } from '../../database/schema/handovers.js';
import type { ParcelRow } from '../../database/schema/parcels.js';
import type { Notification } from '../notifications/notification.js';
import type { BookedParcel } from '../parcels/parcel-access.js';
import { getDriverRecipient, getSenderRecipient } from '../parcels/parcels.notifications.js';
import { CONFIRMATION_HOURS } from '../parcels/rules/transitions.js';

export function createHandoverNotification(
  parcel: ParcelRow,
  action: HandoverAction,
): Notification {
  const { title, drop } = parcel;
  const textsByAction = {
    pickup: {
      en: { title: 'Picked up', body: `“${title}” is on its way to ${drop.townName}.` },
      fr: {
        title: 'Colis récupéré',
        body: `«\u00A0${title}\u00A0» est en route. Destination\u00A0: ${drop.townName}.`,
      },
    },
    delivery: {
      en: {
        title: 'Delivered',
        body: `“${title}” has arrived. Confirm it or report a problem within ${CONFIRMATION_HOURS} hours.`,
      },
      fr: {
        title: 'Colis livré',
        body: `«\u00A0${title}\u00A0» est arrivé. Confirmez ou signalez un problème sous ${CONFIRMATION_HOURS} heures.`,
      },
    },
  };
  return {
    ...getSenderRecipient(parcel),
    isEmailed: action === 'delivery',
    texts: textsByAction[action],
  };
}

/** Tells the driver that an agent has recorded a handover in their place. */
export function createAgentHandoverNotification(
  parcel: BookedParcel,
  action: HandoverAction,
): Notification {
  const titlesByAction = {
    pickup: { en: 'Support recorded the pickup', fr: 'L’assistance a validé l’enlèvement' },
    delivery: { en: 'Support recorded the delivery', fr: 'L’assistance a validé la livraison' },
  };
  const { en, fr } = titlesByAction[action];
  return {
    ...getDriverRecipient(parcel),
    texts: {
      en: { title: en, body: `You no longer need to enter that code for “${parcel.title}”.` },
      fr: {
        title: fr,
        body: `Vous n’avez plus à saisir ce code pour «\u00A0${parcel.title}\u00A0».`,
      },
    },
  };
}
