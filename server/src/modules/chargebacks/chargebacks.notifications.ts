import { formatEuros } from '../../common/locale.js';
import type { Notification } from '../notifications/notification.js';
import type { BookedParcel } from '../parcels/parcel-access.js';
import { createWalletNotification } from '../wallet/wallet.notifications.js';

export function createHoldNotification({ driverId, title }: BookedParcel): Notification {
  return createWalletNotification(driverId, {
    en: {
      title: 'An earning is on hold',
      body: `The sender's bank has taken back the payment for “${title}”. Our team is looking into it and will tell you what happens next.`,
    },
    fr: {
      title: 'Un gain est mis en attente',
      body: `La banque de l’expéditeur a repris le paiement de «\u00A0${title}\u00A0». Notre équipe s’en occupe et vous tient au courant.`,
    },
  });
}

export function createReleaseNotification({ driverId, title }: BookedParcel): Notification {
  return createWalletNotification(driverId, {
    en: {
      title: 'Your earning is released',
      body: `We've looked into the payment for “${title}”. Your earning is no longer on hold.`,
    },
    fr: {
      title: 'Votre gain est débloqué',
      body: `Nous avons examiné le paiement de «\u00A0${title}\u00A0». Votre gain n’est plus en attente.`,
    },
  });
}

export function createReversalNotification(
  { driverId, title }: BookedParcel,
  amountCents: number,
): Notification {
  return createWalletNotification(driverId, {
    en: {
      title: 'An earning was withdrawn',
      body: `After looking into the payment for “${title}”, we've taken ${formatEuros(amountCents, 'en')} out of your wallet. To contest this, contact support from the app.`,
    },
    fr: {
      title: 'Un gain a été retiré',
      body: `Après examen du paiement de «\u00A0${title}\u00A0», nous avons retiré ${formatEuros(amountCents, 'fr')} de votre porte-monnaie. Pour contester, contactez l’assistance depuis l’application.`,
    },
  });
}

export function createRestorationNotification(
  { driverId, title }: BookedParcel,
  amountCents: number,
): Notification {
  return createWalletNotification(driverId, {
    en: {
      title: 'Your earning is back',
      body: `The payment for “${title}” is sorted out, so ${formatEuros(amountCents, 'en')} is back in your wallet.`,
    },
    fr: {
      title: 'Votre gain vous est rendu',
      body: `Le paiement de «\u00A0${title}\u00A0» est régularisé\u00A0: nous avons recrédité ${formatEuros(amountCents, 'fr')} dans votre porte-monnaie.`,
    },
  });
}
