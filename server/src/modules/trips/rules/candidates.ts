import { addCalendarDays, type CalendarDate } from '../../../common/calendar.js';
import type { ParcelRow } from '../../../database/schema/parcels.js';
import { listOpenSlots } from '../../parcels/rules/door-hours.js';
import type { RoadLegMatrix } from '../../routing/leg-matrix.js';
import { createHandoverStop } from './itinerary.js';
import { toNextDayPeriod, toPeriod } from './time-of-day.js';
import type { Candidate } from './trip-plan.js';

/** Keeps the parcels that can be picked up on `date`, and delivered on it or on the next day. */
export function listCandidates(
  legs: RoadLegMatrix,
  parcels: ParcelRow[],
  date: CalendarDate,
): Candidate<ParcelRow>[] {
  const nextDate = addCalendarDays(date, 1);
  return parcels.flatMap((parcel) => {
    const pickupPeriods = listOpenSlots(parcel.pickup.hours, date).map(toPeriod);
    const deliveryPeriods = [
      ...listOpenSlots(parcel.drop.hours, date).map(toPeriod),
      ...listOpenSlots(parcel.drop.hours, nextDate).map(toNextDayPeriod),
    ];
    if (pickupPeriods.length === 0 || deliveryPeriods.length === 0) {
      return [];
    }
    const pickup = createHandoverStop(legs, { parcel, action: 'pickup' }, pickupPeriods);
    const delivery = createHandoverStop(legs, { parcel, action: 'delivery' }, deliveryPeriods);
    const { distanceKm, durationMinutes } = parcel;
    legs.setLeg(pickup.pointIndex, delivery.pointIndex, { distanceKm, durationMinutes });
    return { parcel, stops: [pickup, delivery] };
  });
}
