import { TZDate } from '@date-fns/tz';

import { addCalendarDays, type CalendarDate, MARKET_TIME_ZONE } from '../../../common/calendar.js';
import { TIME_SLOTS, type TimeSlot } from '../../../database/schema/door-hours.js';
import { SLOT_LIMITS } from '../../parcels/rules/door-hours.js';

/*
 * In this module, a "minute" is a time of day: the minutes that clocks in Paris show after 00:00.
 * From `MINUTES_PER_DAY` on, it is a time of a later day.
 */

export interface Period {
  startMinute: number;
  endMinute: number;
}

const MINUTES_PER_DAY = 24 * 60;

export const DEFAULT_DEPARTURE_TIME = '08:00';
export const NEXT_MORNING_MINUTE = MINUTES_PER_DAY + parseTimeOfDay(DEFAULT_DEPARTURE_TIME);

export function toMinuteOfDay(instant: Date): number {
  const time = new TZDate(instant, MARKET_TIME_ZONE);
  return time.getHours() * 60 + time.getMinutes();
}

export function parseTimeOfDay(time: string): number {
  return Number(time.slice(0, 2)) * 60 + Number(time.slice(3));
}

/** Returns the day of a `minute` that counts from the start of `date`. */
export function getDateAt(minute: number, date: CalendarDate): CalendarDate {
  return minute < MINUTES_PER_DAY
    ? date
    : addCalendarDays(date, Math.floor(minute / MINUTES_PER_DAY));
}

/** Returns `HH:mm`. */
export function formatTimeOfDay(minute: number): string {
  return [(minute / 60) % 24, minute % 60]
    .map((value) => String(Math.floor(value)).padStart(2, '0'))
    .join(':');
}

export function toPeriod(slot: TimeSlot): Period {
  const { startHour, endHour } = SLOT_LIMITS[slot];
  return { startMinute: startHour * 60, endMinute: endHour * 60 };
}

export function toNextDayPeriod(slot: TimeSlot): Period {
  const { startMinute, endMinute } = toPeriod(slot);
  return { startMinute: startMinute + MINUTES_PER_DAY, endMinute: endMinute + MINUTES_PER_DAY };
}

export function findSlotAt(minute: number): TimeSlot | undefined {
  const minuteOfDay = minute % MINUTES_PER_DAY;
  return TIME_SLOTS.find((slot) => {
    const { startMinute, endMinute } = toPeriod(slot);
    return startMinute <= minuteOfDay && minuteOfDay < endMinute;
  });
}
