import { clampWindowEnd } from './date-window';

const WINDOW = { windowStart: '2027-03-12', windowEnd: '2027-03-18', urgent: false };

it('leaves a valid window unchanged', () => {
  expect(clampWindowEnd(WINDOW)).toEqual(WINDOW);
});

it('moves the last day to a first day that comes after it', () => {
  expect(clampWindowEnd({ ...WINDOW, windowStart: '2027-03-20' }).windowEnd).toBe('2027-03-20');
});

it('shortens an urgent window to two days', () => {
  expect(clampWindowEnd({ ...WINDOW, urgent: true }).windowEnd).toBe('2027-03-13');
});

it('leaves a missing last day for the user to choose', () => {
  expect(clampWindowEnd({ ...WINDOW, windowEnd: null }).windowEnd).toBeNull();
});
