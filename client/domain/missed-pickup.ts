import type { CalendarDate, ParcelStatus } from '@api/types.gen';
import { getToday } from '@/lib/calendar';

/** The agreed pickup day has passed, and no pickup is recorded. */
export function isPickupMissed({
  status,
  pickupDate,
}: {
  status: ParcelStatus;
  pickupDate: CalendarDate | null;
}): boolean {
  return status === 'booked' && pickupDate !== null && pickupDate < getToday();
}
