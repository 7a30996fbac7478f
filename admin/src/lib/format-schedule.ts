import { TimeSlotSchema } from '@api/schemas.gen';
import type { CalendarDate, Schedule, TimeSlot } from '@api/types.gen';
import { formatDate } from './format';

export function formatAppointment(date: CalendarDate, slot: TimeSlot | null): string {
  if (!slot) {
    return formatDate(date);
  }
  const { startHour, endHour } = TimeSlotSchema['x-limits'][slot];
  return `${formatDate(date)}, ${startHour}:00–${endHour}:00`;
}

export function formatSchedule({
  pickupDate,
  pickupSlot,
  deliveryDate,
  deliverySlot,
}: Schedule): string {
  const pickup = formatAppointment(pickupDate, pickupSlot);
  const delivery = deliveryDate && formatAppointment(deliveryDate, deliverySlot);
  if (delivery === pickup) {
    return `Pickup and delivery on ${pickup}`;
  }
  return delivery ? `Pickup on ${pickup} · Delivery on ${delivery}` : `Pickup on ${pickup}`;
}
