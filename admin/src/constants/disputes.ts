import type { DisputeReason, SettlementOutcome } from '@api/types.gen';

export const DISPUTE_REASON_LABELS: Record<DisputeReason, string> = {
  damaged: 'Item damaged',
  incomplete: 'Something is missing',
  not_delivered: 'Item not delivered',
  not_collected: 'Item not collected',
  lost: 'Item lost',
  other: 'Other problem',
};

export const OUTCOME_TEXTS: Record<
  SettlementOutcome,
  { label: string; hint: string; result: string }
> = {
  pay: { label: 'Pay the driver', hint: 'The delivery is completed', result: 'Driver paid' },
  split: { label: 'Split', hint: 'Refund part of the price', result: 'Price split' },
  refund: {
    label: 'Refund the sender',
    hint: 'The delivery is cancelled',
    result: 'Sender refunded',
  },
};
