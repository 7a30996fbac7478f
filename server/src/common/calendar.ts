import { tz, tzOffset } from '@date-fns/tz';
import {
  addDays,
  differenceInCalendarDays,
  formatISO,
  parseISO,
  setHours,
  addMinutes,
  subMinutes,
} from 'date-fns';

/** A day as `YYYY-MM-DD`. Two of them compare correctly as strings. */
export type CalendarDate = string;

export const MARKET_TIME_ZONE = 'Europe/Paris';

const IN_MARKET_TIME_ZONE = { in: tz(MARKET_TIME_ZONE) };

/** Returns the day in Paris at `instant`. */
export function toCalendarDate(instant: Date): CalendarDate {
  const wallClockTime = addMinutes(instant, tzOffset(MARKET_TIME_ZONE, instant));
  return wallClockTime.toISOString().slice(0, 'YYYY-MM-DD'.length);
}

/** Returns the instant at which `date` begins in Paris. */
export function getDayStart(date: CalendarDate): Date {
  // Clocks change at 01:00 UTC, so the offset at midnight UTC is the one at midnight in Paris.
  const utcMidnight = new Date(date);
  return subMinutes(utcMidnight, tzOffset(MARKET_TIME_ZONE, utcMidnight));
}

/** Returns the instant at which clocks in Paris show `hour` on `date`. */
export function getHourStart(date: CalendarDate, hour: number): Date {
  return new Date(setHours(getDayStart(date), hour, IN_MARKET_TIME_ZONE).getTime());
}

export function addCalendarDays(date: CalendarDate, dayCount: number): CalendarDate {
  return formatISO(addDays(parseISO(date), dayCount), { representation: 'date' });
}

/** Counts the days from `start` to `end`, both included. */
export function countCalendarDays(start: CalendarDate, end: CalendarDate): number {
  return differenceInCalendarDays(parseISO(end), parseISO(start)) + 1;
}
