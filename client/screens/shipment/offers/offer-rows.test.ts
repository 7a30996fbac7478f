import type { OfferStatus } from '@api/types.gen';
import { buildOfferRows } from './offer-rows';

function describeRows(...offers: [OfferStatus, number][]) {
  const rows = buildOfferRows(offers.map(([status, priceCents]) => ({ status, priceCents })));
  return rows.map((row) => ('offer' in row ? row.offer.priceCents : row.type));
}

it('puts the lowest price first', () => {
  expect(describeRows(['pending', 7000], ['pending', 6000])).toEqual([
    'open_heading',
    6000,
    7000,
    'accept_hint',
  ]);
});

it('puts an ended offer last, even a cheaper one', () => {
  expect(describeRows(['withdrawn', 500], ['pending', 6000])).toEqual([
    'open_heading',
    6000,
    'ended_heading',
    500,
  ]);
});

it('shows the empty state when every offer has ended', () => {
  expect(describeRows(['expired', 6000])).toEqual(['no_open_offer', 'ended_heading', 6000]);
});
