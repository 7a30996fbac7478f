import { expect, it } from 'vitest';

import { dividePayment, getSenderPolicy } from './cancellation-terms.js';

it.each([
  ['2027-03-10T23:59:59+01:00', 'early'],
  ['2027-03-11T00:00:00+01:00', 'late'],
  ['2027-03-13T23:59:59+01:00', 'late'],
  ['2027-03-14T00:00:00+01:00', 'no_show'],
])('at %s, treats a window from 12 March with pickup on 13 March as %s', (now, expectedPolicy) => {
  const booking = { windowStart: '2027-03-12', pickupDate: '2027-03-13' };
  expect(getSenderPolicy(booking, new Date(now))).toBe(expectedPolicy);
});

it("rounds the driver's share down to the cent", () => {
  expect(dividePayment(704, 'late')).toEqual({ refundCents: 564, driverShareCents: 140 });
});
