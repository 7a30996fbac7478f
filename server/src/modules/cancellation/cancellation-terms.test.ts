import { expect, it } from 'vitest';

import { dividePayment, getSenderPolicy } from './cancellation-terms.js';

it.each([
  ['2027-03-11T23:59:59+01:00', 'early'],
  ['2027-03-12T00:00:00+01:00', 'late'],
  ['2027-03-13T23:59:59+01:00', 'late'],
  ['2027-03-14T00:00:00+01:00', 'no_show'],
])('at %s, treats a pickup on 13 March as %s', (now, expectedPolicy) => {
  expect(getSenderPolicy('2027-03-13', new Date(now))).toBe(expectedPolicy);
});

it("rounds the driver's share down to the cent", () => {
  expect(dividePayment(704, 'late')).toEqual({ refundCents: 564, driverShareCents: 140 });
});
