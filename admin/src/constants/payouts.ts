import type { WithholdingReason } from '@api/types.gen';

export const WITHHOLDING_LABELS: Record<WithholdingReason, string> = {
  no_payout_account: 'No payout account',
  account_changed: 'Account just changed',
  account_suspended: 'Held by the suspension',
  verification_required: 'Identity check not started',
  verification_pending: 'Identity being checked',
  verification_refused: 'Identity check failed',
  payout_refused: 'Last payout failed',
  payment_not_captured: 'A payment is not captured',
  chargeback_open: 'A chargeback is open',
};
