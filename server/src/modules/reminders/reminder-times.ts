import { addHours } from 'date-fns';

import {
  addCalendarDays,
  type CalendarDate,
  getHourStart,
  toCalendarDate,
} from '../../common/calendar.js';

const QUIET_START_HOUR = 21;
const QUIET_END_HOUR = 8;
const EVE_HOUR = 18;
const NO_OFFER_DELAY_HOURS = 48;

/** A reminder that is due at night waits until the morning. */
export function isQuietTime(now: Date): boolean {
  const today = toCalendarDate(now);
  return now < getHourStart(today, QUIET_END_HOUR) || now >= getHourStart(today, QUIET_START_HOUR);
}

export function getEveningBefore(date: CalendarDate): Date {
  return getHourStart(addCalendarDays(date, -1), EVE_HOUR);
}

export function getMorningAfter(date: CalendarDate): Date {
  return getHourStart(addCalendarDays(date, 1), QUIET_END_HOUR);
}

export function getNoOfferDeadline(publishedAt: Date): Date {
  return addHours(publishedAt, NO_OFFER_DELAY_HOURS);
}
