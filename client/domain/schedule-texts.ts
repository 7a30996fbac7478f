import { TimeSlotSchema } from '@api/schemas.gen';
import type { CalendarDate, Schedule, TimeSlot } from '@api/types.gen';
import type { Translate } from '@/i18n/translate';
import type { Formatters } from '@/lib/formatters';

const SLOT_LIMITS = TimeSlotSchema['x-limits'];

export interface ScheduleFormatters {
  /** "18–21". */
  formatSlotHours: (slot: TimeSlot) => string;
  /** "Fri 12 March, evening". */
  formatAppointment: (date: CalendarDate, slot?: TimeSlot | null) => string;
  /** "Tomorrow, 18:00–21:00", for someone who has to be there. */
  formatTimedAppointment: (date: CalendarDate, slot?: TimeSlot | null) => string;
  /** "Delivery that evening". Undefined without a delivery day. */
  formatDelivery: (schedule: Partial<Schedule>) => string | undefined;
  /** "Fri 12 March, evening · delivered that evening". */
  formatSchedule: (schedule: Schedule) => string;
}

export function createScheduleFormatters(
  t: Translate,
  { formatDate, formatRelativeDay }: Formatters,
): ScheduleFormatters {
  function formatAppointment(date: CalendarDate, slot?: TimeSlot | null): string {
    const day = formatDate(date);
    return slot ? t(`schedule.appointment.${slot}`, { day }) : day;
  }

  function describeDelivery(
    { pickupDate, deliveryDate, deliverySlot }: Partial<Schedule>,
    wording: 'delivery' | 'delivered',
  ): string | undefined {
    if (!deliveryDate) {
      return undefined;
    }
    return deliveryDate === pickupDate && deliverySlot
      ? t(`schedule.${wording}ThatDay.${deliverySlot}`)
      : t(`schedule.${wording}On`, { appointment: formatAppointment(deliveryDate, deliverySlot) });
  }

  return {
    formatSlotHours: (slot) => t('doorHours.slotLimits', SLOT_LIMITS[slot]),
    formatAppointment,
    formatTimedAppointment: (date, slot) => {
      const day = formatRelativeDay(date);
      return slot ? t('schedule.timedAppointment', { day, ...SLOT_LIMITS[slot] }) : day;
    },
    formatDelivery: (schedule) => describeDelivery(schedule, 'delivery'),
    formatSchedule: (schedule) =>
      [
        formatAppointment(schedule.pickupDate, schedule.pickupSlot),
        describeDelivery(schedule, 'delivered'),
      ]
        .filter(Boolean)
        .join(' · '),
  };
}
