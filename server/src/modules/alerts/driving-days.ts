import { getISODay, parseISO } from 'date-fns';

import {
  addCalendarDays,
  type CalendarDate,
  countCalendarDays,
  getHourStart,
  toCalendarDate,
} from '../../common/calendar.js';
import type { AlertRow } from '../../database/schema/alerts.js';

type DrivingDays = Pick<AlertRow, 'weekdays' | 'date'>;

const SUMMARY_HOUR = 18;
const DAYS_PER_WEEK = 7;

/** Lists the ISO weekdays that occur from `firstDay` to `lastDay`, both included. */
export function listWeekdaysBetween(firstDay: CalendarDate, lastDay: CalendarDate): number[] {
  const firstWeekday = getISODay(parseISO(firstDay));
  const length = Math.min(countCalendarDays(firstDay, lastDay), DAYS_PER_WEEK);
  return Array.from({ length }, (_, index) => ((firstWeekday - 1 + index) % DAYS_PER_WEEK) + 1);
}

/** Returns the first 18:00 in Paris after `now` that is on the eve of a driving day. */
export function findNextSummaryTime(days: DrivingDays, now: Date): Date | null {
  if (days.date !== null) {
    const summaryTime = getSummaryTime(days.date);
    return summaryTime > now ? summaryTime : null;
  }
  let day = addCalendarDays(toCalendarDate(now), 1);
  while (!isDrivingDay(days.weekdays, day) || getSummaryTime(day) <= now) {
    day = addCalendarDays(day, 1);
  }
  return getSummaryTime(day);
}

/** The driving day that a summary sent at `instant` is about. */
export function getSummarizedDay(instant: Date): CalendarDate {
  return addCalendarDays(toCalendarDate(instant), 1);
}

function isDrivingDay(weekdays: number[], day: CalendarDate): boolean {
  return weekdays.length === 0 || weekdays.includes(getISODay(parseISO(day)));
}

function getSummaryTime(drivingDay: CalendarDate): Date {
  return getHourStart(addCalendarDays(drivingDay, -1), SUMMARY_HOUR);
}
