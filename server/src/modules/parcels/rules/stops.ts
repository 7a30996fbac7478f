import type { CalendarDate } from '../../../common/calendar.js';
import {
  type Coordinates,
  measureDistanceKm,
  projectCoordinates,
} from '../../../common/coordinates.js';
import type { FieldError } from '../../../common/errors/api-error.js';
import type { ParcelRow, Stop } from '../../../database/schema/parcels.js';
import { isDoorOpenBetween } from './door-hours.js';

export const MAX_PIN_DISTANCE_KM = 30;

/** Ignores case, accents, spaces and punctuation. */
const ADDRESS_COLLATOR = new Intl.Collator('fr', { sensitivity: 'base', ignorePunctuation: true });

export function isPinInRange(pin: Coordinates, place: Coordinates): boolean {
  const distanceKm = measureDistanceKm(projectCoordinates(pin), projectCoordinates(place));
  return distanceKm <= MAX_PIN_DISTANCE_KM;
}

export function isSameAddress(first: Stop, second: Stop): boolean {
  return (
    first.townName === second.townName &&
    ADDRESS_COLLATOR.compare(first.addressLine, second.addressLine) === 0
  );
}

/** Finds a door at which nobody is present on any remaining day of the window. */
export function findHoursError(
  parcel: Pick<ParcelRow, 'pickup' | 'drop' | 'windowStart' | 'windowEnd'>,
  today: CalendarDate,
): FieldError | undefined {
  const firstDate = parcel.windowStart > today ? parcel.windowStart : today;
  const closedStopName = (['pickup', 'drop'] as const).find(
    (stopName) => !isDoorOpenBetween(parcel[stopName].hours, firstDate, parcel.windowEnd),
  );
  return closedStopName && { field: `${closedStopName}.hours`, code: 'hours_outside_window' };
}
