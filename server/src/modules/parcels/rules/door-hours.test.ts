import { expect, it } from 'vitest';

import type { DoorHours } from '../../../database/schema/door-hours.js';
import { doorHoursSchema, isDoorOpen, isDoorOpenBetween } from './door-hours.js';

const FRIDAY = '2027-03-12';
const SATURDAY = '2027-03-13';
const FRIDAY_EVENINGS: DoorHours = [{ weekday: 5, slots: ['evening'] }];

it('treats empty hours as any time', () => {
  expect(isDoorOpen([], SATURDAY, 'morning')).toBe(true);
});

it.each([
  [FRIDAY, 'evening', true],
  [FRIDAY, 'morning', false],
  [FRIDAY, undefined, true],
  [SATURDAY, undefined, false],
] as const)('reads a Friday-evening door on %s, slot %s, as open: %s', (date, slot, expected) => {
  expect(isDoorOpen(FRIDAY_EVENINGS, date, slot)).toBe(expected);
});

it.each([
  ['2027-03-18', false],
  ['2027-03-19', true],
])('reads a Friday door from a Saturday to %s as open: %s', (end, expected) => {
  expect(isDoorOpenBetween(FRIDAY_EVENINGS, SATURDAY, end)).toBe(expected);
});

it('sorts and merges the weekdays and slots', () => {
  const hours = doorHoursSchema.parse([
    { weekday: 6, slots: ['evening', 'morning'] },
    { weekday: 1, slots: ['evening'] },
    { weekday: 6, slots: ['morning'] },
  ]);
  expect(hours).toEqual([
    { weekday: 1, slots: ['evening'] },
    { weekday: 6, slots: ['morning', 'evening'] },
  ]);
});

it('stores a full week as any time', () => {
  const slots = ['morning', 'afternoon', 'evening'];
  const fullWeek = [1, 2, 3, 4, 5, 6, 7].map((weekday) => ({ weekday, slots }));
  expect(doorHoursSchema.parse(fullWeek)).toEqual([]);
});
