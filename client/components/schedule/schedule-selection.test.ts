import type { ScheduleOptions, TimeSlot } from '@api/types.gen';
import { TIME_SLOTS } from '@/domain/door-hours';
import { selectSchedule } from './schedule-selection';

const [FRIDAY, SATURDAY, SUNDAY] = ['2027-03-12', '2027-03-13', '2027-03-14'];

function buildDay(date: string, openSlots: readonly TimeSlot[]) {
  const slots = TIME_SLOTS.map((slot) => ({
    slot,
    availability: openSlots.includes(slot) ? ('available' as const) : ('door_closed' as const),
    earliestSchedule: {
      pickupDate: date,
      pickupSlot: slot,
      deliveryDate: date,
      deliverySlot: slot,
    },
  }));
  return { date, slots, freeCancellationEndsAt: null };
}

const OPTIONS: ScheduleOptions = {
  durationMinutes: 125,
  isPickedUp: false,
  firstPickupDate: FRIDAY,
  lastPickupDate: SUNDAY,
  pickupDays: [buildDay(FRIDAY, []), buildDay(SATURDAY, ['evening']), buildDay(SUNDAY, TIME_SLOTS)],
  deliveryDays: [FRIDAY, SATURDAY, SUNDAY].map((date) => buildDay(date, TIME_SLOTS)),
};

it('selects the earliest pickup and delivery by default', () => {
  expect(selectSchedule(OPTIONS, {})).toMatchObject({
    pickup: { date: SATURDAY, slot: 'evening' },
    delivery: { date: SATURDAY, slot: 'evening' },
  });
});

it('keeps a preferred pickup that is available', () => {
  const selection = selectSchedule(OPTIONS, { pickupDate: SUNDAY, pickupSlot: 'afternoon' });

  expect(selection?.pickup).toMatchObject({ date: SUNDAY, slot: 'afternoon' });
});

it('replaces a preferred delivery that precedes the pickup', () => {
  const selection = selectSchedule(OPTIONS, { deliveryDate: SATURDAY, deliverySlot: 'morning' });

  expect(selection?.delivery).toEqual({ date: SATURDAY, slot: 'evening' });
});

it('selects nothing when the window has ended', () => {
  expect(selectSchedule({ ...OPTIONS, pickupDays: [] }, {})).toBeUndefined();
});

it('selects only a delivery after the pickup', () => {
  const selection = selectSchedule({ ...OPTIONS, isPickedUp: true, pickupDays: [] }, {});

  expect(selection).toEqual({
    delivery: { date: FRIDAY, slot: 'morning' },
    deliveryDays: OPTIONS.deliveryDays,
  });
});
