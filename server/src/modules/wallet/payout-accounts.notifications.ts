import type { PayoutAccountRow } from '../../database/schema/wallets.js';
import type { Notification } from '../notifications/notification.js';
import { ACCOUNT_CHANGE_HOLD_HOURS } from './payout-hold.js';
import { createWalletNotification } from './wallet.notifications.js';

export function createAccountAddedNotification({ userId, last4 }: PayoutAccountRow): Notification {
  return createWalletNotification(userId, {
    en: {
      title: 'Your payout account is saved',
      body: `Your earnings go to the account ending in ${last4}. If this wasn't you, contact support from the app at once.`,
    },
    fr: {
      title: 'Votre compte bancaire est enregistré',
      body: `Vos gains seront virés sur le compte se terminant par ${last4}. Si ce n’est pas vous, contactez vite l’assistance depuis l’application.`,
    },
  });
}

export function createAccountChangedNotification({
  userId,
  last4,
}: PayoutAccountRow): Notification {
  return createWalletNotification(userId, {
    en: {
      title: 'Your payout account has changed',
      body: `Payouts resume in ${ACCOUNT_CHANGE_HOLD_HOURS} hours, to the account ending in ${last4}. If this wasn't you, contact support from the app at once.`,
    },
    fr: {
      title: 'Votre compte bancaire a changé',
      body: `Les virements reprendront dans ${ACCOUNT_CHANGE_HOLD_HOURS} heures, vers le compte se terminant par ${last4}. Si ce n’est pas vous, contactez vite l’assistance depuis l’application.`,
    },
  });
}

export function createAccountRemovedNotification({
  userId,
  last4,
}: PayoutAccountRow): Notification {
  return createWalletNotification(userId, {
    en: {
      title: 'Your payout account was removed',
      body: `Hayon support has removed the account ending in ${last4}. Your earnings stay in your wallet until you add another.`,
    },
    fr: {
      title: 'Votre compte bancaire a été retiré',
      body: `L’assistance Hayon a retiré le compte se terminant par ${last4}. Vos gains restent dans votre porte-monnaie jusqu’à l’ajout d’un autre compte.`,
    },
  });
}
