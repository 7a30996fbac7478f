import { formatEuros } from '../../common/locale.js';
import type { PayoutRow } from '../../database/schema/payouts.js';
import type { Notification } from '../notifications/notification.js';

export function createWalletNotification(
  userId: string,
  texts: Notification['texts'],
): Notification {
  return { userId, group: 'payouts', path: 'wallet', isEmailed: true, texts };
}

export function createPayoutPaidNotification({ userId, amountCents }: PayoutRow): Notification {
  const notification = createWalletNotification(userId, {
    en: {
      title: `${formatEuros(amountCents, 'en')} sent to your bank`,
      body: 'Your bank can take a working day or two to show it.',
    },
    fr: {
      title: `Virement de ${formatEuros(amountCents, 'fr')} envoyé`,
      body: 'Il peut mettre un ou deux jours ouvrés à apparaître sur votre compte.',
    },
  });
  return { ...notification, isEmailed: false };
}

export function createPayoutRefusedNotification({ userId, amountCents }: PayoutRow): Notification {
  return createWalletNotification(userId, {
    en: {
      title: 'Your payout was refused',
      body: `${formatEuros(amountCents, 'en')} is back in your wallet. Try the transfer again, or change your payout account.`,
    },
    fr: {
      title: 'Votre virement a été refusé',
      body: `La somme de ${formatEuros(amountCents, 'fr')} est revenue dans votre porte-monnaie. Relancez le virement ou changez de compte bancaire.`,
    },
  });
}

export function createPayoutReturnedNotification({ userId, amountCents }: PayoutRow): Notification {
  return createWalletNotification(userId, {
    en: {
      title: 'Your bank returned a payout',
      body: `${formatEuros(amountCents, 'en')} is back in your wallet. Check that your account is still open, or add another.`,
    },
    fr: {
      title: 'Votre banque a renvoyé un virement',
      body: `La somme de ${formatEuros(amountCents, 'fr')} est revenue dans votre porte-monnaie. Vérifiez que votre compte est toujours ouvert, ou indiquez-en un autre.`,
    },
  });
}
