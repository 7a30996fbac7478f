import { ParcelFormSchema } from '@api/schemas.gen';
import type { CalendarDate, DraftContent } from '@api/types.gen';
import { addCalendarDays, getToday } from '@/lib/calendar';

export type DateWindow = Pick<DraftContent, 'windowStart' | 'windowEnd' | 'urgent'>;

export const MAX_URGENT_DAY_COUNT = ParcelFormSchema.properties.urgent['x-max-window-days'];
const DEFAULT_DAY_COUNT = 7;

export function createWindowFromToday(dayCount: number): DateWindow {
  const today = getToday();
  return { windowStart: today, windowEnd: addCalendarDays(today, dayCount - 1), urgent: false };
}

export function createDefaultWindow({ urgent }: { urgent: boolean }): DateWindow {
  return clampWindowEnd({ ...createWindowFromToday(DEFAULT_DAY_COUNT), urgent });
}

/** Only an urgent window has a latest end. */
export function findLatestEnd({ windowStart, urgent }: DateWindow): CalendarDate | undefined {
  return urgent && windowStart ? addCalendarDays(windowStart, MAX_URGENT_DAY_COUNT - 1) : undefined;
}

/** Moves the last day to the nearest one that the first day and the urgency allow. */
export function clampWindowEnd(dateWindow: DateWindow): DateWindow {
  const { windowStart, windowEnd } = dateWindow;
  if (!windowStart || !windowEnd) {
    return dateWindow;
  }
  if (windowEnd < windowStart) {
    return { ...dateWindow, windowEnd: windowStart };
  }
  const latestEnd = findLatestEnd(dateWindow);
  return latestEnd && windowEnd > latestEnd ? { ...dateWindow, windowEnd: latestEnd } : dateWindow;
}
