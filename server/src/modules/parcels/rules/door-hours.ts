import { getISODay, parseISO } from 'date-fns';
import { z } from 'zod';

import { addCalendarDays, type CalendarDate } from '../../../common/calendar.js';
import { type DoorHours, TIME_SLOTS, type TimeSlot } from '../../../database/schema/door-hours.js';

/** The hours of each slot, in Paris. `endHour` is exclusive. */
export const SLOT_LIMITS: Record<TimeSlot, { startHour: number; endHour: number }> = {
  morning: { startHour: 8, endHour: 12 },
  afternoon: { startHour: 12, endHour: 18 },
  evening: { startHour: 18, endHour: 21 },
};

const WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];

export const timeSlotSchema = z.enum(TIME_SLOTS).meta({ id: 'TimeSlot', 'x-limits': SLOT_LIMITS });

const weekdayHoursSchema = z
  .object({
    weekday: z.int().min(1).max(7).describe('ISO weekday: 1 is Monday.'),
    slots: z.array(timeSlotSchema).min(1).max(TIME_SLOTS.length),
  })
  .meta({ id: 'WeekdayHours' });

export const doorHoursSchema = z
  .array(weekdayHoursSchema)
  .max(WEEKDAYS.length)
  .overwrite(normalizeDoorHours)
  .meta({ id: 'DoorHours', description: 'When someone is at the door. Empty means any time.' });

/** Lists the slots in which someone is at the door on `date`, earliest first. */
export function listOpenSlots(hours: DoorHours, date: CalendarDate): TimeSlot[] {
  return hours.length === 0 ? [...TIME_SLOTS] : listWeekdaySlots(hours, getISODay(parseISO(date)));
}

/** Without `slot`, any slot of `date` counts. */
export function isDoorOpen(hours: DoorHours, date: CalendarDate, slot?: TimeSlot | null): boolean {
  const openSlots = listOpenSlots(hours, date);
  return slot ? openSlots.includes(slot) : openSlots.length > 0;
}

/** Whether the door is open on a day from `start` to `end`, both included. */
export function isDoorOpenBetween(
  hours: DoorHours,
  start: CalendarDate,
  end: CalendarDate,
): boolean {
  const firstWeekDates = WEEKDAYS.map((_, index) => addCalendarDays(start, index));
  return firstWeekDates.some((date) => date <= end && isDoorOpen(hours, date));
}

/** Equal hours get one representation: sorted, without duplicates, and empty for a full week. */
function normalizeDoorHours(hours: DoorHours): DoorHours {
  const week = WEEKDAYS.map((weekday) => ({ weekday, slots: listWeekdaySlots(hours, weekday) }));
  const isAlwaysOpen = week.every(({ slots }) => slots.length === TIME_SLOTS.length);
  return isAlwaysOpen ? [] : week.filter(({ slots }) => slots.length > 0);
}

function listWeekdaySlots(hours: DoorHours, weekday: number): TimeSlot[] {
  return TIME_SLOTS.filter((slot) =>
    hours.some((entry) => entry.weekday === weekday && entry.slots.includes(slot)),
  );
}
