import { formatEuros } from '../../common/locale.js';
import type { PayoutRow } from '../../database/schema/payouts.js';
import type { PayoutAccountRow } from '../../database/schema/wallets.js';
import type { Notification } from '../notifications/notification.js';
import { ACCOUNT_CHANGE_HOLD_HOURS } from './payout-plan.js';

const WALLET_DESTINATION = { group: 'payouts', path: 'wallet' } as const;

export function createPayoutPaidNotification({ userId, amountCents }: PayoutRow): Notification {
  return {
    ...WALLET_DESTINATION,
    userId,
    texts: {
      en: {
        title: `${formatEuros(amountCents, 'en')} sent to your bank`,
        body: 'Your bank can take a working day or two to show it.',
      },
      fr: {
        title: `Virement de ${formatEuros(amountCents, 'fr')} envoyé`,
        body: 'Il peut mettre un ou deux jours ouvrés à apparaître sur votre compte.',
      },
    },
  };
}

export function createPayoutRefusedNotification({ userId, amountCents }: PayoutRow): Notification {
  return {
    ...WALLET_DESTINATION,
    userId,
    isEmailed: true,
    texts: {
      en: {
        title: 'Your payout was refused',
        body: `${formatEuros(amountCents, 'en')} is back in your wallet. Try the transfer again, or change your payout account.`,
      },
      fr: {
        title: 'Votre virement a été refusé',
        body: `La somme de ${formatEuros(amountCents, 'fr')} est revenue dans votre porte-monnaie. Relancez le virement ou changez de compte bancaire.`,
      },
    },
  };
}

export function createAccountAddedNotification({ userId, last4 }: PayoutAccountRow): Notification {
  return {
    ...WALLET_DESTINATION,
    userId,
    isEmailed: true,
    texts: {
      en: {
        title: 'Your payout account is ready',
        body: `Your earnings go to the account ending in ${last4}. If this wasn't you, contact support from the app at once.`,
      },
      fr: {
        title: 'Votre compte bancaire est enregistré',
        body: `Vos gains seront virés sur le compte se terminant par ${last4}. Si ce n’est pas vous, contactez vite l’assistance depuis l’application.`,
      },
    },
  };
}

export function createAccountChangedNotification({
  userId,
  last4,
}: PayoutAccountRow): Notification {
  return {
    ...WALLET_DESTINATION,
    userId,
    isEmailed: true,
    texts: {
      en: {
        title: 'Your payout account has changed',
        body: `Payouts resume in ${ACCOUNT_CHANGE_HOLD_HOURS} hours, to the account ending in ${last4}. If this wasn't you, contact support from the app at once.`,
      },
      fr: {
        title: 'Votre compte bancaire a changé',
        body: `Les virements reprendront dans ${ACCOUNT_CHANGE_HOLD_HOURS} heures, vers le compte se terminant par ${last4}. Si ce n’est pas vous, contactez vite l’assistance depuis l’application.`,
      },
    },
  };
}
