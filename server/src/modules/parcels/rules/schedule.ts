import { addMinutes, max } from 'date-fns';

import {
  addCalendarDays,
  type CalendarDate,
  getDayStart,
  getHourStart,
  toCalendarDate,
} from '../../../common/calendar.js';
import type { FieldError } from '../../../common/errors/api-error.js';
import { createValidationError } from '../../../common/errors/validation-error.js';
import type { DoorHours, TimeSlot } from '../../../database/schema/door-hours.js';
import type { Schedule } from '../../../database/schema/schedule.js';
import { isDoorOpen, listOpenSlots, SLOT_LIMITS } from './door-hours.js';

/** How long a driver can keep an item after the earliest possible arrival. */
const MAX_DELIVERY_DELAY_DAYS = 14;
/** Weekly hours repeat, so the day of arrival and the next 7 hold every slot. */
const SLOT_SEARCH_DAY_COUNT = 8;

const SCHEDULE_FIELDS = ['pickupDate', 'pickupSlot', 'deliveryDate', 'deliverySlot'] as const;

interface ScheduleConstraints {
  pickup: { hours: DoorHours };
  drop: { hours: DoorHours };
  durationMinutes: number;
}

type Pickup = Pick<Schedule, 'pickupDate' | 'pickupSlot'>;

interface Delivery {
  deliveryDate: CalendarDate;
  deliverySlot: TimeSlot;
}

export interface ScheduleRequest extends Partial<Delivery> {
  pickupDate: CalendarDate;
  pickupSlot?: TimeSlot;
}

/** Copies the schedule out of an offer or a booked parcel. */
export function getSchedule({
  pickupDate,
  pickupSlot,
  deliveryDate,
  deliverySlot,
}: Schedule): Schedule {
  return { pickupDate, pickupSlot, deliveryDate, deliverySlot };
}

/** Whether `schedule` has each field that `request` states. */
export function matchesSchedule(request: Partial<ScheduleRequest>, schedule: Schedule): boolean {
  return SCHEDULE_FIELDS.every(
    (field) => request[field] === undefined || request[field] === schedule[field],
  );
}

/**
 * Completes `request` with the earliest slots that suit both doors and the driving time. Throws a
 * validation error for a stated field that does not suit them.
 */
export function resolveSchedule(
  parcel: ScheduleConstraints,
  request: ScheduleRequest,
  now: Date,
): Schedule & Delivery {
  const pickup = resolvePickup(parcel.pickup.hours, request, now);
  const departure = max([getPickupStart(pickup), now]);
  const earliestArrival = addMinutes(departure, parcel.durationMinutes);
  return { ...pickup, ...resolveDelivery(parcel.drop.hours, request, earliestArrival) };
}

export function resolveDelivery(
  hours: DoorHours,
  { deliveryDate, deliverySlot }: Partial<Delivery>,
  earliestArrival: Date,
): Delivery {
  const arrivalDate = toCalendarDate(earliestArrival);
  if (deliveryDate && deliveryDate > addCalendarDays(arrivalDate, MAX_DELIVERY_DELAY_DAYS)) {
    throwFieldError({
      field: 'deliveryDate',
      code: 'date_too_far',
      limit: MAX_DELIVERY_DELAY_DAYS,
    });
  }
  const dates = deliveryDate ? [deliveryDate] : listDates(arrivalDate, SLOT_SEARCH_DAY_COUNT);
  for (const date of dates) {
    const slot = findSlot(listRemainingSlots(hours, date, earliestArrival), deliverySlot);
    if (slot) {
      return { deliveryDate: date, deliverySlot: slot };
    }
  }
  const isOpen = dates.some((date) => isDoorOpen(hours, date, deliverySlot));
  throwFieldError({
    field: deliverySlot ? 'deliverySlot' : 'deliveryDate',
    code: isOpen ? 'delivery_too_early' : 'outside_door_hours',
  });
}

/** Lists the slots of `date` in which the door is open and that end after `instant`. */
export function listRemainingSlots(
  hours: DoorHours,
  date: CalendarDate,
  instant: Date,
): TimeSlot[] {
  return listOpenSlots(hours, date).filter(
    (slot) => getHourStart(date, SLOT_LIMITS[slot].endHour) > instant,
  );
}

export function listDates(firstDate: CalendarDate, dayCount: number): CalendarDate[] {
  return Array.from({ length: dayCount }, (_, index) => addCalendarDays(firstDate, index));
}

function resolvePickup(
  hours: DoorHours,
  { pickupDate, pickupSlot }: ScheduleRequest,
  now: Date,
): Pickup {
  if (pickupDate < toCalendarDate(now)) {
    throwFieldError({ field: 'pickupDate', code: 'date_in_past' });
  }
  const slot = findSlot(listRemainingSlots(hours, pickupDate, now), pickupSlot);
  // After today's last slot, a door that is open at any time still takes a pickup without one.
  if (slot || (hours.length === 0 && !pickupSlot)) {
    return { pickupDate, pickupSlot: slot ?? null };
  }
  throwFieldError({
    field: pickupSlot ? 'pickupSlot' : 'pickupDate',
    code: isDoorOpen(hours, pickupDate, pickupSlot) ? 'slot_passed' : 'outside_door_hours',
  });
}

function findSlot(slots: TimeSlot[], requestedSlot?: TimeSlot): TimeSlot | undefined {
  return requestedSlot ? slots.find((slot) => slot === requestedSlot) : slots[0];
}

function getPickupStart({ pickupDate, pickupSlot }: Pickup): Date {
  return pickupSlot
    ? getHourStart(pickupDate, SLOT_LIMITS[pickupSlot].startHour)
    : getDayStart(pickupDate);
}

function throwFieldError(fieldError: FieldError): never {
  throw createValidationError([fieldError]);
}
