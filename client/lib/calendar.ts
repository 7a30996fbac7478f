import { addDays } from 'date-fns/addDays';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

import type { CalendarDate } from '@api/types.gen';

const PARIS_DATE_FORMAT = new Intl.DateTimeFormat('fr-FR', {
  timeZone: 'Europe/Paris',
  day: '2-digit',
  month: '2-digit',
  year: 'numeric',
});

/** Today in Paris, whatever the phone's time zone: the server's rules use that day. */
export function getToday(): CalendarDate {
  return PARIS_DATE_FORMAT.format(new Date()).split('/').reverse().join('-');
}

/** Reads the day that a date picker shows. Going through UTC would shift it around midnight. */
export function toCalendarDate(pickedDate: Date): CalendarDate {
  return format(pickedDate, 'yyyy-MM-dd');
}

export function addCalendarDays(date: CalendarDate, dayCount: number): CalendarDate {
  return toCalendarDate(addDays(parseISO(date), dayCount));
}
