import type { CalendarDate } from '../../../common/calendar.js';
import type { HandoverAction } from '../../../database/schema/handovers.js';
import type { BookedParcel } from '../../parcels/parcel-access.js';
import { listOpenSlots } from '../../parcels/rules/door-hours.js';
import type { LegMatrix } from '../../routing/leg-matrix.js';
import { createHandoverStop, END_BY_ACTION, type ParcelStops } from './itinerary.js';
import { type Period, toPeriod } from './time-of-day.js';

/** A driver's parcel, with the day on which each handover is due and when it was done. */
export interface Booking {
  parcel: BookedParcel;
  pickup: { dueDate: CalendarDate; doneAt: Date | null };
  delivery: { dueDate: CalendarDate; doneAt: Date | null };
}

interface BookingRow {
  parcel: BookedParcel;
  pickedUpAt: Date | null;
  deliveredAt: Date | null;
}

export const HANDOVER_ACTIONS = ['pickup', 'delivery'] as const;

/** An overdue handover is today's work, and so is the delivery of a parcel on board without a date. */
export function toBooking(
  { parcel, pickedUpAt, deliveredAt }: BookingRow,
  today: CalendarDate,
): Booking {
  const pickupDate = !pickedUpAt && parcel.pickupDate > today ? parcel.pickupDate : today;
  const deliveryDate =
    !deliveredAt && parcel.deliveryDate && parcel.deliveryDate > pickupDate
      ? parcel.deliveryDate
      : pickupDate;
  return {
    parcel,
    pickup: { dueDate: pickupDate, doneAt: pickedUpAt },
    delivery: { dueDate: deliveryDate, doneAt: deliveredAt },
  };
}

/** Whether the parcel is in the vehicle for some of what remains of `date`. */
export function isCarriedOn({ pickup, delivery }: Booking, date: CalendarDate): boolean {
  return !delivery.doneAt && pickup.dueDate <= date && date <= delivery.dueDate;
}

/** Returns the stops that `booking` still needs on `date`. */
export function findDueStops(
  legs: LegMatrix,
  booking: Booking,
  date: CalendarDate,
): ParcelStops<BookedParcel> | undefined {
  const { parcel } = booking;
  const [first, last] = HANDOVER_ACTIONS.filter(
    (action) => !booking[action].doneAt && booking[action].dueDate === date,
  ).map((action) =>
    createHandoverStop(legs, { parcel, action }, listPeriods(parcel, action, date)),
  );
  return first && (last ? [first, last] : [first]);
}

/** The agreed slot applies on the agreed day only. */
export function findAgreedSlot(
  parcel: BookedParcel,
  action: HandoverAction,
  date: CalendarDate,
): BookedParcel['pickupSlot'] {
  return parcel[`${action}Date`] === date ? parcel[`${action}Slot`] : null;
}

function listPeriods(parcel: BookedParcel, action: HandoverAction, date: CalendarDate): Period[] {
  const agreedSlot = findAgreedSlot(parcel, action, date);
  if (agreedSlot) {
    return [toPeriod(agreedSlot)];
  }
  const { hours } = parcel[END_BY_ACTION[action]];
  return hours.length === 0 ? [] : listOpenSlots(hours, date).map(toPeriod);
}
