import { useQuery } from '@tanstack/react-query';

import { getBookingScheduleOptions } from '@api/@tanstack/react-query.gen';
import type { BookingSchedule, ParcelSummary } from '@api/types.gen';
import { isAwaitingHandover } from '@/domain/handover-progress';

export type ScheduledParcel = Pick<ParcelSummary, 'id' | 'status'>;

/** Undefined while it loads, and unless `parcel` is a booking that has not been delivered yet. */
export function useBookingSchedule(
  parcel: ScheduledParcel,
  isParty = true,
): BookingSchedule | undefined {
  const isEnabled = isParty && isAwaitingHandover(parcel);
  const { data } = useQuery({
    ...getBookingScheduleOptions({ path: { parcelId: parcel.id } }),
    enabled: isEnabled,
  });
  return isEnabled ? data : undefined;
}
