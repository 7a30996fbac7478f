import { tzOffset } from '@date-fns/tz';
import {
  addDays,
  addHours,
  addMinutes,
  differenceInCalendarDays,
  formatISO,
  hoursToMilliseconds,
  millisecondsToHours,
  parseISO,
  subMinutes,
} from 'date-fns';
import { LRUCache } from 'lru-cache';

/** A day as `YYYY-MM-DD`. Two of them compare correctly as strings. */
export type CalendarDate = string;

export const MARKET_TIME_ZONE = 'Europe/Paris';

/** `tzOffset` formats a date with `Intl` at each call, and a `TZDate` calls it about ten times. */
const offsetMinutesByHour = new LRUCache<number, number>({
  max: 1000,
  memoMethod: (epochHour) => tzOffset(MARKET_TIME_ZONE, new Date(hoursToMilliseconds(epochHour))),
});

/** Returns the day in Paris at `instant`. */
export function toCalendarDate(instant: Date): CalendarDate {
  const wallClockTime = addMinutes(instant, getOffsetMinutes(instant));
  return wallClockTime.toISOString().slice(0, 'YYYY-MM-DD'.length);
}

/** Returns the instant at which `date` begins in Paris. */
export function getDayStart(date: CalendarDate): Date {
  return getHourStart(date, 0);
}

/** Returns the instant at which clocks in Paris show `hour` on `date`. */
export function getHourStart(date: CalendarDate, hour: number): Date {
  const wallClockTime = addHours(new Date(date), hour);
  // On the night that clocks change, the first offset can be the wrong one.
  const estimate = subMinutes(wallClockTime, getOffsetMinutes(wallClockTime));
  return subMinutes(wallClockTime, getOffsetMinutes(estimate));
}

export function addCalendarDays(date: CalendarDate, dayCount: number): CalendarDate {
  return formatISO(addDays(parseISO(date), dayCount), { representation: 'date' });
}

/** Counts the days from `start` to `end`, both included. */
export function countCalendarDays(start: CalendarDate, end: CalendarDate): number {
  return differenceInCalendarDays(parseISO(end), parseISO(start)) + 1;
}

/** Clocks in Paris change only on the hour. */
function getOffsetMinutes(instant: Date): number {
  return offsetMinutesByHour.memo(millisecondsToHours(instant.getTime()));
}
