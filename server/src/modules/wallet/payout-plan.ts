import { addHours, max, min } from 'date-fns';

import type { Credit } from '../ledger/credit.js';
import { type Beneficiary, findPayoutHold, PAYOUT_HOLDS } from './payout-hold.js';

export const PAYOUT_DELAY_HOURS = 24;

export const WITHHOLDING_REASONS = [
  ...PAYOUT_HOLDS,
  'payout_refused',
  'payment_not_captured',
  'chargeback_open',
] as const;

/** Money in a wallet that no pending or paid payout includes. */
export interface UnpaidCredit extends Credit {
  createdAt: Date;
  /** What is wrong with the card payment that funds the credit. */
  hold: 'payment_not_captured' | 'chargeback_open' | null;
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
  beneficiary: Beneficiary,
  now: Date,
): PayoutPlan {
  const { account } = beneficiary;
  const payableCredits = credits.filter((credit) => credit.hold === null);
  const nextPayoutAt =
    account && payableCredits.length > 0
      ? max([min(payableCredits.map(getDueTime)), account.usableFrom])
      : null;

  const hold = findPayoutHold(beneficiary, now);
  if (hold === 'account_changed') {
    return { ...NO_PAYOUT, nextPayoutAt, withholdingReason: hold };
  }
  if (hold) {
    return { ...NO_PAYOUT, withholdingReason: hold };
  }
  if (account?.isRefused) {
    return {
      ...NO_PAYOUT,
      transferableCredits: payableCredits,
      withholdingReason: 'payout_refused',
    };
  }
  return {
    transferableCredits: payableCredits,
    dueCredits: payableCredits.filter((credit) => getDueTime(credit) <= now),
    nextPayoutAt,
    withholdingReason: credits.find((credit) => credit.hold !== null)?.hold ?? null,
  };
}

function getDueTime(credit: UnpaidCredit): Date {
  return addHours(credit.createdAt, PAYOUT_DELAY_HOURS);
}
