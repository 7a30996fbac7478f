import type {
  CalendarDate,
  PickupDay,
  Schedule,
  ScheduleOptions,
  SlotOption,
  TimeSlot,
} from '@api/types.gen';
import { TIME_SLOTS } from '@/domain/door-hours';

const DELIVERY_DAY_COUNT = 8;

export interface Appointment {
  date: CalendarDate;
  slot: TimeSlot;
}

export interface DayOption {
  date: CalendarDate;
  slots: SlotOption[];
}

export interface ScheduleSelection {
  /** Absent once the item is picked up. */
  pickup?: Appointment & Pick<PickupDay, 'freeCancellationEndsAt'>;
  delivery: Appointment;
  deliveryDays: DayOption[];
}

/**
 * Keeps each part of `preference` that `options` allow, and takes the earliest option for the rest.
 * Returns undefined when no slot is left.
 */
export function selectSchedule(
  options: ScheduleOptions,
  preference: Partial<Schedule>,
): ScheduleSelection | undefined {
  if (options.isPickedUp) {
    return selectDelivery(options.deliveryDays, preference);
  }
  const pickup = selectAppointment(
    options.pickupDays,
    preference.pickupDate,
    preference.pickupSlot,
  );
  const day = options.pickupDays.find(({ date }) => date === pickup?.date);
  const earliest = day?.slots.find(({ slot }) => slot === pickup?.slot)?.earliestSchedule;
  if (!pickup || !day || !earliest?.deliveryDate || !earliest.deliverySlot) {
    return undefined;
  }
  const reachableDays = excludeEarlierSlots(options.deliveryDays, {
    date: earliest.deliveryDate,
    slot: earliest.deliverySlot,
  });
  const selection = selectDelivery(reachableDays, preference);
  return (
    selection && {
      ...selection,
      pickup: { ...pickup, freeCancellationEndsAt: day.freeCancellationEndsAt },
    }
  );
}

export function hasAvailableSlot({ slots }: DayOption): boolean {
  return slots.some(({ availability }) => availability === 'available');
}

function selectDelivery(
  days: DayOption[],
  preference: Partial<Schedule>,
): ScheduleSelection | undefined {
  const deliveryDays = days.slice(0, DELIVERY_DAY_COUNT);
  const delivery = selectAppointment(
    deliveryDays,
    preference.deliveryDate,
    preference.deliverySlot,
  );
  return delivery && { delivery, deliveryDays };
}

function selectAppointment(
  days: DayOption[],
  preferredDate?: CalendarDate | null,
  preferredSlot?: TimeSlot | null,
): Appointment | undefined {
  const availableDays = days.filter(hasAvailableSlot);
  const day = availableDays.find(({ date }) => date === preferredDate) ?? availableDays[0];
  const slots = day?.slots.filter(({ availability }) => availability === 'available') ?? [];
  const option = slots.find(({ slot }) => slot === preferredSlot) ?? slots[0];
  return day && option && { date: day.date, slot: option.slot };
}

function excludeEarlierSlots(days: DayOption[], earliest: Appointment): DayOption[] {
  const earlierSlots = TIME_SLOTS.slice(0, TIME_SLOTS.indexOf(earliest.slot));
  return days
    .filter(({ date }) => date >= earliest.date)
    .map(({ date, slots }) => ({
      date,
      slots: slots.map(({ slot, availability }) => ({
        slot,
        availability:
          date === earliest.date && earlierSlots.includes(slot) ? 'too_early' : availability,
      })),
    }));
}
