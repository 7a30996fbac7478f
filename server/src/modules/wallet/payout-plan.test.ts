import { addHours, subHours } from 'date-fns';
import { expect, it } from 'vitest';

import { planPayout, type UnpaidCredit } from './payout-plan.js';

const NOW = new Date('2027-03-08T09:00:00Z');
const ACCOUNT = { usableFrom: subHours(NOW, 100), isRefused: false };
const USER = { suspendedAt: null, arePayoutsReleased: false, verification: null };
const BENEFICIARY = { user: USER, account: ACCOUNT };

function buildCredit(ageHours: number, changes: Partial<UnpaidCredit> = {}): UnpaidCredit {
  const createdAt = subHours(NOW, ageHours);
  return { ledgerSequence: ageHours, amountCents: 6000, createdAt, hold: null, ...changes };
}

it('makes only the credits that are 24 hours old due', () => {
  const plan = planPayout([buildCredit(24), buildCredit(23)], BENEFICIARY, NOW);

  expect(plan.dueCredits).toEqual([buildCredit(24)]);
});

it('schedules the next payout by the oldest credit', () => {
  const plan = planPayout([buildCredit(1), buildCredit(20)], BENEFICIARY, NOW);

  expect(plan.nextPayoutAt).toEqual(addHours(NOW, 4));
});

it('postpones the next payout to the end of an account hold', () => {
  const usableFrom = addHours(NOW, 30);

  const plan = planPayout(
    [buildCredit(20)],
    { user: USER, account: { ...ACCOUNT, usableFrom } },
    NOW,
  );

  expect(plan.nextPayoutAt).toEqual(usableFrom);
});

it('does not let an unfunded credit withhold a funded one', () => {
  const plan = planPayout(
    [buildCredit(30, { hold: 'payment_not_captured' }), buildCredit(25)],
    BENEFICIARY,
    NOW,
  );

  expect(plan.dueCredits).toEqual([buildCredit(25)]);
});

it('schedules no payout for an empty wallet', () => {
  expect(planPayout([], BENEFICIARY, NOW).nextPayoutAt).toBeNull();
});
