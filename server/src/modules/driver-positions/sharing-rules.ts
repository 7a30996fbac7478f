import { isDeepStrictEqual } from 'node:util';

import { addHours, addMinutes, differenceInMinutes } from 'date-fns';

import { createValidationError } from '../../common/errors/validation-error.js';
import type { DriverPositionRow } from '../../database/schema/driver-positions.js';
import type { SharingForm } from './driver-positions.schemas.js';

export const MAX_SHARING_HOURS = 12;
export const ARRIVAL_NOTICE_MINUTES = 15;
const LIVE_MINUTES = 10;

/** The status of a parcel whose next stop is each of the two. */
export const STATUSES_BY_STOP = { pickup: 'booked', drop: 'picked_up' } as const;

/** A position is live for a while after its report, and a time that the driver gave until it passes. */
export function getStaleTime({ position, arrivalAt, updatedAt }: DriverPositionRow): Date {
  return addMinutes(position ? updatedAt : arrivalAt, LIVE_MINUTES);
}

export function isArrivalNear({ arrivalAt }: DriverPositionRow, now: Date): boolean {
  return differenceInMinutes(arrivalAt, now, { roundingMethod: 'round' }) <= ARRIVAL_NOTICE_MINUTES;
}

export function matchesForm(
  row: DriverPositionRow,
  { stopName, position, arrivalAt }: SharingForm,
): boolean {
  return (
    row.stopName === stopName &&
    isDeepStrictEqual(row.position ?? row.arrivalAt, position ?? arrivalAt)
  );
}

/** Throws unless the driver gave a time within the period that sharing lasts. */
export function getStatedArrivalTime({ arrivalAt }: SharingForm, now: Date): Date {
  if (!arrivalAt) {
    throw createValidationError([{ field: 'arrivalAt', code: 'required' }]);
  }
  if (arrivalAt < now || arrivalAt > addHours(now, MAX_SHARING_HOURS)) {
    const code = arrivalAt < now ? 'date_in_past' : 'date_too_far';
    throw createValidationError([{ field: 'arrivalAt', code }]);
  }
  return arrivalAt;
}
