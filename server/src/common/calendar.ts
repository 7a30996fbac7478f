import { tz } from '@date-fns/tz';
import { addDays, differenceInCalendarDays, formatISO, parseISO, setHours } from 'date-fns';

/** A day as `YYYY-MM-DD`. Two of them compare correctly as strings. */
export type CalendarDate = string;

export const MARKET_TIME_ZONE = 'Europe/Paris';

const IN_MARKET_TIME_ZONE = { in: tz(MARKET_TIME_ZONE) };

/** Returns the day in Paris at `instant`. */
export function toCalendarDate(instant: Date): CalendarDate {
  return formatISO(instant, { representation: 'date', ...IN_MARKET_TIME_ZONE });
}

/** Returns the instant at which `date` begins in Paris. */
export function getDayStart(date: CalendarDate): Date {
  return new Date(parseISO(date, IN_MARKET_TIME_ZONE).getTime());
}

/** Returns the instant at which clocks in Paris show `hour` on `date`. */
export function getHourStart(date: CalendarDate, hour: number): Date {
  return new Date(setHours(getDayStart(date), hour, IN_MARKET_TIME_ZONE).getTime());
}

export function addCalendarDays(date: CalendarDate, dayCount: number): CalendarDate {
  return toCalendarDate(addDays(getDayStart(date), dayCount, IN_MARKET_TIME_ZONE));
}

/** Counts the days from `start` to `end`, both included. */
export function countCalendarDays(start: CalendarDate, end: CalendarDate): number {
  return differenceInCalendarDays(parseISO(end), parseISO(start)) + 1;
}
