import { toCalendarDate } from '../../common/calendar.js';
import { createValidationError } from '../../common/errors/validation-error.js';
import type { OfferRow } from '../../database/schema/offers.js';
import type { ParcelRow } from '../../database/schema/parcels.js';
import type { PriceProposal } from '../../database/schema/proposals.js';
import type { Schedule } from '../../database/schema/schedule.js';
import {
  matchesSchedule,
  resolveSchedule,
  type ScheduleRequest,
} from '../parcels/rules/schedule.js';

export const MAX_PRICE_PROPOSAL_COUNT = 3;

export type OfferTerms = Schedule & { priceCents: number };
type TermsRequest = ScheduleRequest & { priceCents: number };

export function resolveOfferTerms(parcel: ParcelRow, request: TermsRequest, now: Date): OfferTerms {
  const { pickupDate, priceCents } = request;
  const isOutsideWindow = pickupDate < parcel.windowStart || pickupDate > parcel.windowEnd;
  if (isOutsideWindow && pickupDate >= toCalendarDate(now)) {
    throw createValidationError([{ field: 'pickupDate', code: 'date_outside_window' }]);
  }
  return { priceCents, ...resolveSchedule(parcel, request, now) };
}

export function hasRequestedTerms(offer: OfferRow, request: TermsRequest): boolean {
  return offer.priceCents === request.priceCents && matchesSchedule(request, offer);
}

export function findOpenPriceProposal(offer: OfferRow): PriceProposal | undefined {
  return offer.priceProposals.find(({ status }) => status === 'open');
}
