import type { SizeClass } from '../../database/schema/parcels.js';

const BASE_PRICE_CENTS = 1200;
const CENTS_PER_SQUARE_ROOT_KM = 200;
const SIZE_FACTORS: Record<SizeClass, number> = { S: 0.6, M: 1, L: 1.5, XL: 2.2 };
const FACTOR_PER_SQUARE_ROOT_M3 = 1.5;
const URGENT_FACTOR = 1.25;
const LOW_FACTOR = 0.85;
const HIGH_FACTOR = 1.25;
const ROUNDING_STEP_CENTS = 500;

interface PriceFactors {
  distanceKm: number;
  sizeClass: SizeClass;
  volumeM3: number;
  urgent: boolean;
}

interface PriceRange {
  lowPriceCents: number;
  typicalPriceCents: number;
  highPriceCents: number;
}

/** The driver makes the trip anyway, so the price follows the square root of the distance. */
export function computePriceRange({
  distanceKm,
  sizeClass,
  volumeM3,
  urgent,
}: PriceFactors): PriceRange {
  const distancePriceCents = BASE_PRICE_CENTS + CENTS_PER_SQUARE_ROOT_KM * Math.sqrt(distanceKm);
  // Many small items take the space of a large one.
  const sizeFactor = Math.max(
    SIZE_FACTORS[sizeClass],
    FACTOR_PER_SQUARE_ROOT_M3 * Math.sqrt(volumeM3),
  );
  const priceCents = distancePriceCents * sizeFactor * (urgent ? URGENT_FACTOR : 1);
  const lowPriceCents = roundPrice(priceCents * LOW_FACTOR);
  return {
    lowPriceCents,
    typicalPriceCents: roundPrice(priceCents),
    highPriceCents: Math.max(
      roundPrice(priceCents * HIGH_FACTOR),
      lowPriceCents + ROUNDING_STEP_CENTS,
    ),
  };
}

function roundPrice(cents: number): number {
  return Math.round(cents / ROUNDING_STEP_CENTS) * ROUNDING_STEP_CENTS;
}
