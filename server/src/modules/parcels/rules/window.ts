import { subHours } from 'date-fns';

import {
  addCalendarDays,
  type CalendarDate,
  countCalendarDays,
  getDayStart,
} from '../../../common/calendar.js';
import type { FieldError } from '../../../common/errors/api-error.js';
import type { ParcelRow } from '../../../database/schema/parcels.js';

export const MAX_URGENT_WINDOW_DAYS = 2;
export const MAX_DAYS_AHEAD = 365;
export const FREE_CANCELLATION_NOTICE_HOURS = 24;

type Window = Pick<ParcelRow, 'windowStart' | 'windowEnd' | 'urgent'>;

/** `earliestStart` is today, or an edited parcel's own start when that has already passed. */
export function findWindowError(
  { windowStart, windowEnd, urgent }: Window,
  today: CalendarDate,
  earliestStart = today,
): FieldError | undefined {
  if (windowStart < earliestStart) {
    return { field: 'windowStart', code: 'date_in_past' };
  }
  if (windowEnd < windowStart) {
    return { field: 'windowEnd', code: 'window_reversed' };
  }
  if (windowEnd < today) {
    return { field: 'windowEnd', code: 'date_in_past' };
  }
  if (windowEnd > addCalendarDays(today, MAX_DAYS_AHEAD)) {
    return { field: 'windowEnd', code: 'date_too_far', limit: MAX_DAYS_AHEAD };
  }
  if (urgent && countCalendarDays(windowStart, windowEnd) > MAX_URGENT_WINDOW_DAYS) {
    return { field: 'windowEnd', code: 'urgent_window_too_long', limit: MAX_URGENT_WINDOW_DAYS };
  }
  return undefined;
}

export function isOpenForOffers(
  parcel: Pick<ParcelRow, 'status' | 'windowEnd' | 'isSenderSuspended'>,
  today: CalendarDate,
): boolean {
  return parcel.status === 'published' && parcel.windowEnd >= today && !parcel.isSenderSuspended;
}

/** A sender who cancels before this instant is refunded in full. */
export function getFreeCancellationEnd(pickupDate: CalendarDate): Date {
  return subHours(getDayStart(pickupDate), FREE_CANCELLATION_NOTICE_HOURS);
}
