import { type SQL, sql, type SQLWrapper } from 'drizzle-orm';

import {
  addCalendarDays,
  type CalendarDate,
  getDayStart,
  MARKET_TIME_ZONE,
} from '../common/calendar.js';

/** Both days are included. */
export interface DateRange {
  startDate: CalendarDate;
  endDate: CalendarDate;
}

/** `end` is the first instant after the range. */
export function getRangeBounds({ startDate, endDate }: DateRange): [start: Date, end: Date] {
  return [getDayStart(startDate), getDayStart(addCalendarDays(endDate, 1))];
}

export function isInRange(instant: SQLWrapper, range: DateRange): SQL {
  const [start, end] = getRangeBounds(range);
  return sql`${instant} >= ${start} and ${instant} < ${end}`;
}

/** `toCalendarDate` in SQL. */
export function selectDate(instant: SQLWrapper): SQL {
  return sql`((${instant}) at time zone ${MARKET_TIME_ZONE})::date`;
}
