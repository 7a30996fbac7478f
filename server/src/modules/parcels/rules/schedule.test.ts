import { describe, expect, it } from 'vitest';

import type { DoorHours } from '../../../database/schema/door-hours.js';
import { resolveSchedule, type ScheduleRequest } from './schedule.js';

const FRIDAY = '2027-03-12';
const WEEKDAY_EVENINGS: DoorHours = [1, 2, 3, 4, 5].map((weekday) => ({
  weekday,
  slots: ['evening'],
}));
const FRIDAY_MORNINGS: DoorHours = [{ weekday: 5, slots: ['morning'] }];

function resolveRequest(
  request: Partial<ScheduleRequest>,
  {
    pickupHours = [] as DoorHours,
    dropHours = [] as DoorHours,
    durationMinutes = 125,
    now = '2027-03-08T09:00+01:00',
  } = {},
) {
  return resolveSchedule(
    { pickup: { hours: pickupHours }, drop: { hours: dropHours }, durationMinutes },
    { pickupDate: FRIDAY, ...request },
    new Date(now),
  );
}

describe('the default pickup', () => {
  it('is the first slot in which someone is there', () => {
    expect(resolveRequest({}, { pickupHours: WEEKDAY_EVENINGS }).pickupSlot).toBe('evening');
  });

  it('skips a slot that has ended', () => {
    expect(resolveRequest({}, { now: '2027-03-12T12:00+01:00' }).pickupSlot).toBe('afternoon');
  });

  it('has no slot after 21:00 at a door that is open at any time', () => {
    expect(resolveRequest({}, { now: '2027-03-12T22:00+01:00' }).pickupSlot).toBeNull();
  });

  it('follows the clocks on the day that summer time starts', () => {
    const { pickupSlot } = resolveRequest(
      { pickupDate: '2027-03-28' },
      { now: '2027-03-28T12:30+02:00' },
    );

    expect(pickupSlot).toBe('afternoon');
  });
});

describe('the default delivery', () => {
  it.each([
    [179, FRIDAY, 'evening'],
    [180, '2027-03-13', 'morning'],
    [1200, '2027-03-13', 'afternoon'],
  ])(
    'after an evening pickup and %i minutes is on %s, in the %s',
    (durationMinutes, deliveryDate, deliverySlot) => {
      expect(resolveRequest({ pickupSlot: 'evening' }, { durationMinutes })).toMatchObject({
        deliveryDate,
        deliverySlot,
      });
    },
  );

  it('counts the drive from now when the pickup slot has begun', () => {
    expect(resolveRequest({}, { now: '2027-03-12T11:00+01:00' }).deliverySlot).toBe('afternoon');
  });

  it('waits a week for a door whose only slot has ended', () => {
    const { deliveryDate } = resolveRequest(
      { pickupSlot: 'evening' },
      { dropHours: FRIDAY_MORNINGS },
    );

    expect(deliveryDate).toBe('2027-03-19');
  });
});

it.each([
  [
    { pickupDate: '2027-03-13' },
    { pickupHours: WEEKDAY_EVENINGS },
    'pickupDate outside_door_hours',
  ],
  [{ pickupSlot: 'morning' }, { pickupHours: WEEKDAY_EVENINGS }, 'pickupSlot outside_door_hours'],
  [{ pickupSlot: 'morning' }, { now: '2027-03-12T12:00+01:00' }, 'pickupSlot slot_passed'],
  [{}, { pickupHours: FRIDAY_MORNINGS, now: '2027-03-12T12:00+01:00' }, 'pickupDate slot_passed'],
  [{ deliveryDate: '2027-03-11' }, {}, 'deliveryDate delivery_too_early'],
  [
    { deliveryDate: FRIDAY, deliverySlot: 'morning' },
    { durationMinutes: 300 },
    'deliverySlot delivery_too_early',
  ],
  [
    { deliveryDate: '2027-03-13' },
    { dropHours: WEEKDAY_EVENINGS },
    'deliveryDate outside_door_hours',
  ],
  [{ deliverySlot: 'morning' }, { dropHours: WEEKDAY_EVENINGS }, 'deliverySlot outside_door_hours'],
  [{ deliveryDate: '2027-03-27' }, {}, 'deliveryDate date_too_far'],
] as const)('refuses %j given %j: %s', (request, constraints, expectedError) => {
  expect(() => resolveRequest(request, constraints)).toThrow(expectedError);
});
