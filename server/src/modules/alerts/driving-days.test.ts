import { describe, expect, it } from 'vitest';

import { findNextSummaryTime, listWeekdaysBetween } from './driving-days.js';

describe('findNextSummaryTime', () => {
  it.each([
    ['2027-03-11T17:59:00+01:00', '2027-03-11T18:00:00+01:00'],
    ['2027-03-11T18:00:00+01:00', '2027-03-18T18:00:00+01:00'],
    ['2027-03-26T09:00:00+01:00', '2027-04-01T18:00:00+02:00'],
  ])('for Fridays, at %s, is %s', (now, expected) => {
    expect(findNextSummaryTime({ weekdays: [5], date: null }, new Date(now))).toEqual(
      new Date(expected),
    );
  });

  it("is null once the eve of an alert's date has passed", () => {
    const now = new Date('2027-03-11T19:00:00+01:00');
    expect(findNextSummaryTime({ weekdays: [], date: '2027-03-12' }, now)).toBeNull();
  });
});

it('lists the weekdays from a Saturday to a Monday', () => {
  expect(listWeekdaysBetween('2027-03-13', '2027-03-15')).toEqual([6, 7, 1]);
});
