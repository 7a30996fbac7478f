import type { ChargebackDecision } from '../../database/schema/chargebacks.js';
import type { Notification } from '../notifications/notification.js';
import type { BookedParcel } from '../parcels/parcel-access.js';
import { WALLET_DESTINATION } from '../wallet/wallet.notifications.js';

export function createHoldNotification({ driverId, title }: BookedParcel): Notification {
  return {
    ...WALLET_DESTINATION,
    userId: driverId,
    isEmailed: true,
    texts: {
      en: {
        title: 'An earning is on hold',
        body: `The sender's bank has taken back the payment for “${title}”. Our team is looking into it and will tell you what happens next.`,
      },
      fr: {
        title: 'Un gain est mis en attente',
        body: `La banque de l’expéditeur a repris le paiement de «\u00A0${title}\u00A0». Notre équipe s’en occupe et vous tient au courant.`,
      },
    },
  };
}

export function createDecisionNotification(
  { driverId, title }: BookedParcel,
  decision: ChargebackDecision,
): Notification {
  const textsByDecision: Record<ChargebackDecision, Notification['texts']> = {
    pay_driver: {
      en: {
        title: 'Your earning is released',
        body: `We've looked into the payment for “${title}”. Your earning is no longer on hold.`,
      },
      fr: {
        title: 'Votre gain est débloqué',
        body: `Nous avons examiné le paiement de «\u00A0${title}\u00A0». Votre gain n’est plus en attente.`,
      },
    },
    reverse_earning: {
      en: {
        title: 'An earning was withdrawn',
        body: `After looking into the payment for “${title}”, we've taken that earning out of your wallet. To contest this, contact support from the app.`,
      },
      fr: {
        title: 'Un gain a été retiré',
        body: `Après examen du paiement de «\u00A0${title}\u00A0», nous avons retiré ce gain de votre porte-monnaie. Pour contester, contactez l’assistance depuis l’application.`,
      },
    },
  };
  const texts = textsByDecision[decision];
  return { ...WALLET_DESTINATION, userId: driverId, isEmailed: true, texts };
}
