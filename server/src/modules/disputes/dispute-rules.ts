import { createValidationError } from '../../common/errors/validation-error.js';
import type {
  DisputeReason,
  DisputeRow,
  DisputeSettlementRow,
} from '../../database/schema/disputes.js';
import type { ParcelStatus } from '../../database/schema/parcels.js';
import type { Quote } from '../payments/quote.js';

const REASONS_BY_STATUS: Partial<Record<ParcelStatus, DisputeReason[]>> = {
  picked_up: ['not_collected', 'lost', 'damaged', 'other'],
  delivered: ['damaged', 'incomplete', 'not_delivered', 'other'],
};

/** Empty for a status in which a parcel cannot be disputed. */
export function listDisputeReasons(status: ParcelStatus): DisputeReason[] {
  return REASONS_BY_STATUS[status] ?? [];
}

/** A dispute that support opened has no claim, so the sender can add one until it is settled. */
export function canAddClaim({ status, claimCents }: DisputeRow): boolean {
  return status === 'open' && claimCents === 0;
}

export interface SettlementTerms {
  outcome: DisputeSettlementRow['outcome'];
  /** The part of the agreed price that a split returns to the sender. */
  refundCents?: number;
  coverClaimCents: number;
}

type SettlementAmounts = Pick<
  DisputeSettlementRow,
  'refundCents' | 'coverClaimCents' | 'driverCents'
>;

/** Computes both the preview and the settlement, so the two cannot differ. */
export function computeSettlement(quote: Quote, terms: SettlementTerms): SettlementAmounts {
  const { outcome, refundCents, coverClaimCents } = terms;
  assertAtMost('coverClaimCents', coverClaimCents, quote.coverLevelCents);
  switch (outcome) {
    case 'pay':
      return { refundCents: 0, coverClaimCents, driverCents: quote.priceCents };
    case 'refund':
      return { refundCents: quote.totalCents, coverClaimCents, driverCents: 0 };
    case 'split':
      if (!refundCents) {
        throw createValidationError([{ field: 'refundCents', code: 'required' }]);
      }
      assertAtMost('refundCents', refundCents, quote.priceCents - 1);
      return { refundCents, coverClaimCents, driverCents: quote.priceCents - refundCents };
  }
}

export function assertAtMost(field: string, cents: number, limit: number): void {
  if (cents > limit) {
    throw createValidationError([{ field, code: 'too_large', limit }]);
  }
}
