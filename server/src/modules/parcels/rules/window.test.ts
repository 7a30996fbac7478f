import { expect, it } from 'vitest';

import { findWindowError, getFreeCancellationEnd } from './window.js';

const today = '2027-03-08';
const window = { windowStart: today, windowEnd: '2027-03-09', urgent: false };

it('accepts an urgent window of two days that starts today', () => {
  expect(findWindowError({ ...window, urgent: true }, today)).toBeUndefined();
});

it.each([
  ['date_in_past', { windowStart: '2027-03-07' }],
  ['window_reversed', { windowStart: '2027-03-10' }],
  ['date_too_far', { windowEnd: '2029-01-01' }],
  ['urgent_window_too_long', { windowEnd: '2027-03-10', urgent: true }],
])('reports %s', (code, changes) => {
  expect(findWindowError({ ...window, ...changes }, today)?.code).toBe(code);
});

it('lets an edit keep a start that has passed', () => {
  expect(
    findWindowError({ ...window, windowStart: '2027-03-05' }, today, '2027-03-05'),
  ).toBeUndefined();
});

it('counts 24 real hours of notice across a clock change', () => {
  expect(getFreeCancellationEnd('2027-03-29')).toEqual(new Date('2027-03-27T23:00:00+01:00'));
});
