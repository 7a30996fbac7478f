import { TZDate } from '@date-fns/tz';

import { MARKET_TIME_ZONE } from '../../../common/calendar.js';
import { TIME_SLOTS, type TimeSlot } from '../../../database/schema/door-hours.js';
import { SLOT_LIMITS } from '../../parcels/rules/door-hours.js';

/* In this module, a "minute" is a time of day: the minutes that clocks in Paris show after 00:00. */

export interface Period {
  startMinute: number;
  endMinute: number;
}

export const DEFAULT_DEPARTURE_TIME = '08:00';

export function toMinuteOfDay(instant: Date): number {
  const time = new TZDate(instant, MARKET_TIME_ZONE);
  return time.getHours() * 60 + time.getMinutes();
}

export function parseTimeOfDay(time: string): number {
  return Number(time.slice(0, 2)) * 60 + Number(time.slice(3));
}

/** Returns `HH:mm`. A minute after midnight gives the next day's time. */
export function formatTimeOfDay(minute: number): string {
  return [(minute / 60) % 24, minute % 60]
    .map((value) => String(Math.floor(value)).padStart(2, '0'))
    .join(':');
}

export function toPeriod(slot: TimeSlot): Period {
  const { startHour, endHour } = SLOT_LIMITS[slot];
  return { startMinute: startHour * 60, endMinute: endHour * 60 };
}

export function findSlotAt(minute: number): TimeSlot | undefined {
  return TIME_SLOTS.find((slot) => {
    const { startMinute, endMinute } = toPeriod(slot);
    return startMinute <= minute && minute < endMinute;
  });
}
