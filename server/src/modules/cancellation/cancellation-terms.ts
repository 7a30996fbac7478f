import { type CalendarDate, toCalendarDate } from '../../common/calendar.js';
import { getFreeCancellationEnd } from '../parcels/rules/window.js';

export const LATE_DRIVER_SHARE_PERCENT = 20;

export const CANCELLATION_POLICIES = ['unbooked', 'early', 'late', 'no_show', 'by_driver'] as const;
export type CancellationPolicy = (typeof CANCELLATION_POLICIES)[number];

export interface CancellationAmounts {
  refundCents: number;
  driverShareCents: number;
}

export function getSenderPolicy(pickupDate: CalendarDate, now: Date): CancellationPolicy {
  if (now < getFreeCancellationEnd(pickupDate)) {
    return 'early';
  }
  return toCalendarDate(now) > pickupDate ? 'no_show' : 'late';
}

/** The share compensates a driver who kept room free, so one who cancels or never comes gets none. */
export function dividePayment(paidCents: number, policy: CancellationPolicy): CancellationAmounts {
  const driverShareCents =
    policy === 'late' ? Math.floor((paidCents * LATE_DRIVER_SHARE_PERCENT) / 100) : 0;
  return { refundCents: paidCents - driverShareCents, driverShareCents };
}
