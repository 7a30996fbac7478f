import { expect, it } from 'vitest';

import { addCalendarDays, getHourStart, toCalendarDate } from './calendar.js';

// In 2027, clocks go forward on 28 March and back on 31 October.

it.each([
  ['2027-03-28', 0, '2027-03-27T23:00Z'],
  ['2027-03-28', 1, '2027-03-28T00:00Z'],
  ['2027-03-28', 3, '2027-03-28T01:00Z'],
  ['2027-10-31', 0, '2027-10-30T22:00Z'],
  ['2027-10-31', 1, '2027-10-30T23:00Z'],
  ['2027-10-31', 3, '2027-10-31T02:00Z'],
])('on %s, hour %i starts at %s', (date, hour, instant) => {
  expect(getHourStart(date, hour)).toEqual(new Date(instant));
});

it.each([
  ['2027-01-08T22:59Z', '2027-01-08'],
  ['2027-01-08T23:00Z', '2027-01-09'],
  ['2027-07-08T22:00Z', '2027-07-09'],
])('%s is on %s in Paris', (instant, date) => {
  expect(toCalendarDate(new Date(instant))).toBe(date);
});

it('adds a day of 25 hours as one day', () => {
  expect(addCalendarDays('2027-10-31', 1)).toBe('2027-11-01');
});
