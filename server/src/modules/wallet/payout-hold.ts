import type { UserRow } from '../../database/schema/users.js';
import type { PayoutAccountRow } from '../../database/schema/wallets.js';

/** Gives a user whose session was stolen time to read the e-mail about the change. */
export const ACCOUNT_CHANGE_HOLD_HOURS = 48;

export const PAYOUT_HOLDS = [
  'no_payout_account',
  'account_changed',
  'account_suspended',
  'verification_required',
  'verification_pending',
  'verification_refused',
] as const;
type PayoutHold = (typeof PAYOUT_HOLDS)[number];

const HOLD_BY_VERIFICATION_STATUS = {
  verification_required: 'verification_required',
  pending: 'verification_pending',
  refused: 'verification_refused',
  verified: null,
} as const;

export interface Beneficiary {
  user: Pick<UserRow, 'suspendedAt' | 'arePayoutsReleased' | 'verification'>;
  account?: Pick<PayoutAccountRow, 'usableFrom' | 'isRefused'> | null;
}

/** Returns what stops every payout to a beneficiary at `now`, whoever asks for it. */
export function findPayoutHold({ user, account }: Beneficiary, now: Date): PayoutHold | null {
  if (user.suspendedAt && !user.arePayoutsReleased) {
    return 'account_suspended';
  }
  if (!account) {
    return 'no_payout_account';
  }
  return findVerificationHold(user) ?? (account.usableFrom > now ? 'account_changed' : null);
}

/** An account from release 1.0 has no verification, and is paid until the provider reports one. */
export function findVerificationHold({ verification }: Beneficiary['user']): PayoutHold | null {
  return verification && HOLD_BY_VERIFICATION_STATUS[verification.status];
}
