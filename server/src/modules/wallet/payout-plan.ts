import { addHours, max, min } from 'date-fns';

import type { PayoutAccountRow } from '../../database/schema/wallets.js';

export const PAYOUT_DELAY_HOURS = 24;

/** Gives a user whose session was stolen time to read the e-mail about the change. */
export const ACCOUNT_CHANGE_HOLD_HOURS = 48;

export const WITHHOLDING_REASONS = [
  'no_payout_account',
  'account_changed',
  'payout_refused',
  'payment_not_captured',
] as const;

/** Money in a wallet that no pending or paid payout includes. */
export interface UnpaidCredit {
  ledgerSequence: number;
  amountCents: number;
  createdAt: Date;
  /** False while the card payment that funds the credit is not captured. */
  isFunded: boolean;
}

interface PayoutPlan {
  /** What "Transfer now" pays out. */
  transferableCredits: UnpaidCredit[];
  /** What an automatic payout pays out. */
  dueCredits: UnpaidCredit[];
  nextPayoutAt: Date | null;
  withholdingReason: (typeof WITHHOLDING_REASONS)[number] | null;
}

const NO_PAYOUT = { transferableCredits: [], dueCredits: [], nextPayoutAt: null };

/** Decides which of `credits` can leave the wallet at `now`. The Wallet screen shows the same plan. */
export function planPayout(
  credits: UnpaidCredit[],
  account: Pick<PayoutAccountRow, 'usableFrom' | 'isRefused'> | undefined,
  now: Date,
): PayoutPlan {
  if (!account) {
    return { ...NO_PAYOUT, withholdingReason: 'no_payout_account' };
  }

  const fundedCredits = credits.filter((credit) => credit.isFunded);
  if (account.isRefused) {
    return {
      ...NO_PAYOUT,
      transferableCredits: fundedCredits,
      withholdingReason: 'payout_refused',
    };
  }

  const nextPayoutAt =
    fundedCredits.length > 0 ? max([min(fundedCredits.map(getDueTime)), account.usableFrom]) : null;
  if (account.usableFrom > now) {
    return { ...NO_PAYOUT, nextPayoutAt, withholdingReason: 'account_changed' };
  }

  return {
    transferableCredits: fundedCredits,
    dueCredits: fundedCredits.filter((credit) => getDueTime(credit) <= now),
    nextPayoutAt,
    withholdingReason: fundedCredits.length < credits.length ? 'payment_not_captured' : null,
  };
}

export function sumCredits(credits: UnpaidCredit[]): number {
  return credits.reduce((totalCents, credit) => totalCents + credit.amountCents, 0);
}

function getDueTime(credit: UnpaidCredit): Date {
  return addHours(credit.createdAt, PAYOUT_DELAY_HOURS);
}
