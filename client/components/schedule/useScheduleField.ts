import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';

import { getScheduleOptionsOptions } from '@api/@tanstack/react-query.gen';
import type { Schedule, ScheduleOptions } from '@api/types.gen';
import { getErrorBody } from '@/api/errors';
import { useTranslation } from '@/hooks/useTranslation';
import { type ScheduleSelection, selectSchedule } from './schedule-selection';

const SCHEDULE_FIELDS = ['pickupDate', 'pickupSlot', 'deliveryDate', 'deliverySlot'];

export interface ScheduleField {
  query: UseQueryResult<ScheduleOptions, unknown>;
  /** Undefined while the options load, and when no slot is left. */
  selection: ScheduleSelection | undefined;
  changeSchedule: (changes: Partial<Schedule>) => void;
  /** Why the server refused the current selection. */
  error: string | undefined;
  /** Returns false for an error that is not about the schedule. */
  handleError: (writeError: unknown) => boolean;
}

/** The state of `ScheduleFields`. It starts from what is still possible of `initialSchedule`. */
export function useScheduleField(
  parcelId: string,
  initialSchedule: Partial<Schedule> = {},
): ScheduleField {
  const t = useTranslation();
  const [error, setError] = useState<string>();
  const [preference, setPreference] = useState(initialSchedule);
  const [includedDate, setIncludedDate] = useState(initialSchedule.pickupDate);
  const query = useQuery(
    getScheduleOptionsOptions({ path: { parcelId }, query: { date: includedDate } }),
  );
  const selection = query.data && selectSchedule(query.data, preference);

  function changeSchedule(changes: Partial<Schedule>): void {
    const { pickupDate, pickupSlot } = changes;
    // A new pickup resets the delivery to the earliest one.
    const delivery = pickupDate || pickupSlot ? undefined : selection?.delivery;
    setError(undefined);
    setPreference({
      pickupDate: selection?.pickup?.date,
      pickupSlot: preference.pickupSlot,
      deliveryDate: delivery?.date,
      deliverySlot: delivery?.slot,
      ...changes,
    });
    if (pickupDate && !query.data?.pickupDays.some(({ date }) => date === pickupDate)) {
      setIncludedDate(pickupDate);
    }
  }

  function handleError(writeError: unknown): boolean {
    const fieldError = getErrorBody(writeError)?.fieldErrors?.find(({ field }) =>
      SCHEDULE_FIELDS.includes(field),
    );
    setError(fieldError && t(`fieldErrors.${fieldError.code}`, { limit: fieldError.limit ?? 0 }));
    return fieldError !== undefined;
  }

  return { query, selection, changeSchedule, error, handleError };
}
