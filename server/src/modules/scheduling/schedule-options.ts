import { addCalendarDays, type CalendarDate, toCalendarDate } from '../../common/calendar.js';
import { type DoorHours, TIME_SLOTS } from '../../database/schema/door-hours.js';
import type { ParcelRow } from '../../database/schema/parcels.js';
import { isDoorOpen } from '../parcels/rules/door-hours.js';
import { listDates, listRemainingSlots, resolveSchedule } from '../parcels/rules/schedule.js';
import {
  findFreeCancellationEnd,
  getEarliestArrival,
  getLastProposalDate,
  type WithEvents,
} from './proposal-rules.js';
import type { PickupDay, ScheduleOptions, SlotOption } from './scheduling.schemas.js';

const PICKUP_DAY_COUNT = 8;
/** The pickup days, a week until the door opens, and a week of later choices. */
const DELIVERY_DAY_COUNT = 24;

/** Lists the days and slots that an offer or a proposal can name, so that the app applies no rule. */
export function buildScheduleOptions(
  parcel: WithEvents<ParcelRow>,
  now: Date,
  includedDate?: CalendarDate,
): ScheduleOptions {
  const today = toCalendarDate(now);
  const isListed = parcel.status === 'published';
  const firstPickupDate = isListed && parcel.windowStart > today ? parcel.windowStart : today;
  const lastPickupDate = isListed ? parcel.windowEnd : getLastProposalDate(today);
  const isPickedUp = parcel.status === 'picked_up';
  const pickupDates = isPickedUp
    ? []
    : listPickupDates(firstPickupDate, lastPickupDate, includedDate);
  const earliestArrival = getEarliestArrival(parcel, now);
  return {
    durationMinutes: Math.round(parcel.durationMinutes),
    isPickedUp,
    firstPickupDate,
    lastPickupDate,
    pickupDays: pickupDates.map((date) => buildPickupDay(parcel, date, now)),
    deliveryDays: listDates(pickupDates[0] ?? today, DELIVERY_DAY_COUNT).map((date) => ({
      date,
      slots: listSlotOptions(parcel.drop.hours, date, now, earliestArrival),
    })),
  };
}

/** Starts at `firstDate`, or at `includedDate` when that would not be among the days. */
function listPickupDates(
  firstDate: CalendarDate,
  lastDate: CalendarDate,
  includedDate = firstDate,
): CalendarDate[] {
  const isBeyondFirstDays =
    includedDate >= addCalendarDays(firstDate, PICKUP_DAY_COUNT) && includedDate <= lastDate;
  const dates = listDates(isBeyondFirstDays ? includedDate : firstDate, PICKUP_DAY_COUNT);
  return dates.filter((date) => date <= lastDate);
}

function buildPickupDay(parcel: ParcelRow, date: CalendarDate, now: Date): PickupDay {
  const slots = listSlotOptions(parcel.pickup.hours, date, now).map(({ slot, availability }) => ({
    slot,
    availability,
    earliestSchedule:
      availability === 'available'
        ? resolveSchedule(parcel, { pickupDate: date, pickupSlot: slot }, now)
        : null,
  }));
  return { date, slots, freeCancellationEndsAt: findFreeCancellationEnd(date, now) };
}

function listSlotOptions(
  hours: DoorHours,
  date: CalendarDate,
  now: Date,
  earliestArrival = now,
): SlotOption[] {
  const reachableSlots = listRemainingSlots(hours, date, earliestArrival);
  return TIME_SLOTS.map((slot) => {
    if (reachableSlots.includes(slot)) {
      return { slot, availability: 'available' };
    }
    if (!isDoorOpen(hours, date, slot)) {
      return { slot, availability: 'door_closed' };
    }
    const hasEnded = !listRemainingSlots(hours, date, now).includes(slot);
    return { slot, availability: hasEnded ? 'passed' : 'too_early' };
  });
}
