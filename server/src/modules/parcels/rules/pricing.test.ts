import { expect, it } from 'vitest';

import { computeQuote } from './pricing.js';

it('totals 86 € for 60 € with 1,000 € of cover', () => {
  expect(computeQuote(6000, 100_000)).toMatchObject({
    serviceFeeCents: 900,
    coverFeeCents: 1700,
    totalCents: 8600,
  });
});

it('includes the base cover', () => {
  expect(computeQuote(6000, 15_000).coverFeeCents).toBe(0);
});

it('charges a service fee of at least 2 €', () => {
  expect(computeQuote(500, 15_000).serviceFeeCents).toBe(200);
});

it('rounds the service fee to the nearest cent', () => {
  expect(computeQuote(1999, 15_000).serviceFeeCents).toBe(300);
});
