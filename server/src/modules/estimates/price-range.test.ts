import fc from 'fast-check';
import { expect, it } from 'vitest';

import { sizeClassEnum } from '../../database/schema/parcels.js';
import { MIN_PRICE_CENTS } from '../parcels/rules/pricing.js';
import { computePriceRange } from './price-range.js';

it.each([
  { sizeClass: 'S', distanceKm: 5, urgent: false, expectedCents: 1000 },
  { sizeClass: 'M', distanceKm: 392, urgent: false, expectedCents: 5000 },
  { sizeClass: 'L', distanceKm: 191, urgent: false, expectedCents: 6000 },
  { sizeClass: 'L', distanceKm: 191, urgent: true, expectedCents: 7500 },
  { sizeClass: 'XL', distanceKm: 660, urgent: false, expectedCents: 14_000 },
] as const)(
  'prices size $sizeClass over $distanceKm km (urgent: $urgent) at $expectedCents cents',
  ({ expectedCents, ...factors }) => {
    expect(computePriceRange({ ...factors, volumeM3: 0.1 }).typicalPriceCents).toBe(expectedCents);
  },
);

it('prices 1 m³ of size S items like one size L item', () => {
  const factors = { sizeClass: 'S', volumeM3: 1, distanceKm: 191, urgent: false } as const;
  expect(computePriceRange(factors).typicalPriceCents).toBe(6000);
});

it('always gives a range of valid prices around the typical price', () => {
  const anyFactors = fc.record({
    distanceKm: fc.integer({ min: 0, max: 1400 }),
    sizeClass: fc.constantFrom(...sizeClassEnum.enumValues),
    volumeM3: fc.double({ min: 0, max: 30, noNaN: true }),
    urgent: fc.boolean(),
  });
  fc.assert(
    fc.property(anyFactors, (factors) => {
      const { lowPriceCents, typicalPriceCents, highPriceCents } = computePriceRange(factors);
      expect(lowPriceCents).toBeGreaterThanOrEqual(MIN_PRICE_CENTS);
      expect(typicalPriceCents).toBeGreaterThanOrEqual(lowPriceCents);
      expect(highPriceCents).toBeGreaterThanOrEqual(typicalPriceCents);
      expect(highPriceCents).toBeGreaterThan(lowPriceCents);
    }),
    { seed: 1, numRuns: 500 },
  );
});
