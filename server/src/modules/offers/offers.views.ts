import type { OfferRow } from '../../database/schema/offers.js';
import { MAX_PRICE_PROPOSAL_COUNT } from './offer-terms.js';
import type { Offer } from './offers.schemas.js';

export function toOffer({ priceProposals, ...offer }: OfferRow): Offer {
  return {
    ...offer,
    priceProposal: priceProposals.at(-1) ?? null,
    remainingProposalCount:
      offer.status === 'pending' ? MAX_PRICE_PROPOSAL_COUNT - priceProposals.length : 0,
  };
}
