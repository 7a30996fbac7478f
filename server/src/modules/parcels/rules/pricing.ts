import type { Quote } from '../../payments/quote.js';

export const MIN_PRICE_CENTS = 500;
export const MAX_PRICE_CENTS = 200_000;

export const COVER_LEVELS_CENTS = [15_000, 50_000, 100_000, 250_000, 500_000] as const;
const BASE_COVER_CENTS = COVER_LEVELS_CENTS[0];
const COVER_FEE_PERCENT = 2;

export const SERVICE_FEE_PERCENT = 15;
export const MIN_SERVICE_FEE_CENTS = 200;

/** Prices both the previews and the charge, so the two cannot differ. */
export function computeQuote(priceCents: number, coverLevelCents: number): Quote {
  const serviceFeeCents = Math.max(
    Math.round((priceCents * SERVICE_FEE_PERCENT) / 100),
    MIN_SERVICE_FEE_CENTS,
  );
  const coverFeeCents = Math.ceil(((coverLevelCents - BASE_COVER_CENTS) * COVER_FEE_PERCENT) / 100);
  const totalCents = priceCents + serviceFeeCents + coverFeeCents;
  return { priceCents, serviceFeeCents, coverFeeCents, coverLevelCents, totalCents };
}
