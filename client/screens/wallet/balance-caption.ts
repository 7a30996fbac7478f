import { endOfToday } from 'date-fns/endOfToday';

import type { Wallet } from '@api/types.gen';
import type { Translate } from '@/i18n/translate';
import type { Formatters } from '@/lib/formatters';

export type BalanceState = Pick<
  Wallet,
  'balanceCents' | 'transferableCents' | 'withholdingReason' | 'nextPayoutAt' | 'payoutAccount'
>;

/** Says when the balance reaches the bank, or why it does not. */
export function getBalanceCaption(
  wallet: BalanceState,
  t: Translate,
  { formatDateTime, formatExactEuros }: Formatters,
): string {
  const { balanceCents, transferableCents, nextPayoutAt, payoutAccount } = wallet;
  const { last4 = '', usableFrom = '' } = payoutAccount ?? {};

  switch (wallet.withholdingReason) {
    case 'no_payout_account':
      return t(balanceCents > 0 ? 'wallet.captions.held' : 'wallet.captions.noAccount');
    case 'account_changed':
      return t('wallet.captions.accountChanged', { date: formatDateTime(usableFrom) });
    case 'payout_refused':
      return t('wallet.captions.paused');
    case 'account_suspended':
    case 'verification_refused':
      return t('wallet.captions.onHold');
    case 'verification_required':
    case 'verification_pending':
      return t('wallet.captions.unverified');
    case 'chargeback_open':
      return t('wallet.captions.chargeback', {
        amount: formatExactEuros(balanceCents - transferableCents),
      });
    case 'payment_not_captured':
      return t('wallet.captions.notCaptured', {
        amount: formatExactEuros(balanceCents - transferableCents),
      });
    case null:
      if (!nextPayoutAt) {
        return t('wallet.captions.empty', { last4 });
      }
      return t(
        new Date(nextPayoutAt) > endOfToday()
          ? 'wallet.captions.tomorrow'
          : 'wallet.captions.today',
        { last4 },
      );
  }
}
