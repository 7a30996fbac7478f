import { expect, it } from 'vitest';

import { parcelStatusEnum } from '../../database/schema/parcels.js';
import { computeQuote } from '../parcels/rules/pricing.js';
import { canTransition } from '../parcels/rules/transitions.js';
import { computeSettlement, listDisputeReasons } from './dispute-rules.js';

/** 60 € for the driver and 1,000 € of cover: 86 € in all. */
const QUOTE = computeQuote(6000, 100_000);

it.each(parcelStatusEnum.enumValues)(
  'lists reasons for %s only if it can be disputed',
  (status) => {
    expect(listDisputeReasons(status).length > 0).toBe(canTransition(status, 'disputed', 'sender'));
  },
);

it.each([
  { outcome: 'pay', refundCents: 0, driverCents: 6000 },
  { outcome: 'split', refundCents: 2000, driverCents: 4000 },
  { outcome: 'refund', refundCents: 8600, driverCents: 0 },
] as const)('$outcome refunds $refundCents and pays $driverCents', ({ outcome, ...expected }) => {
  expect(computeSettlement(QUOTE, { outcome, refundCents: 2000, coverClaimCents: 0 })).toEqual({
    ...expected,
    coverClaimCents: 0,
  });
});

it.each([undefined, 0, 6000])('refuses a split with a refund of %s', (refundCents) => {
  expect(() =>
    computeSettlement(QUOTE, { outcome: 'split', refundCents, coverClaimCents: 0 }),
  ).toThrow('refundCents');
});

it('accepts a cover claim equal to the cover level', () => {
  const amounts = computeSettlement(QUOTE, { outcome: 'pay', coverClaimCents: 100_000 });
  expect(amounts.coverClaimCents).toBe(100_000);
});

it('refuses a cover claim above the cover level', () => {
  expect(() => computeSettlement(QUOTE, { outcome: 'pay', coverClaimCents: 100_001 })).toThrow(
    'coverClaimCents too_large (limit 100000)',
  );
});
