import { type CalendarDate, getDayStart, MARKET_TIME_ZONE } from '../../common/calendar.js';
import type { Locale, LocalizedText } from '../../common/locale.js';
import type { TimeSlot } from '../../database/schema/door-hours.js';
import type { Schedule } from '../../database/schema/schedule.js';
import { SLOT_LIMITS } from './rules/door-hours.js';

const DAY_FORMAT_OPTIONS = {
  weekday: 'long',
  day: 'numeric',
  month: 'long',
  timeZone: MARKET_TIME_ZONE,
} as const;

const DAY_FORMATS: Record<Locale, Intl.DateTimeFormat> = {
  en: new Intl.DateTimeFormat('en-GB', DAY_FORMAT_OPTIONS),
  fr: new Intl.DateTimeFormat('fr-FR', DAY_FORMAT_OPTIONS),
};

/** Formats a day and its optional slot: "Friday 12 March, 18:00–21:00". */
export function formatAppointment(
  date: CalendarDate,
  slot: TimeSlot | null,
  locale: Locale,
): string {
  const day = DAY_FORMATS[locale].format(getDayStart(date));
  if (!slot) {
    return day;
  }
  const { startHour, endHour } = SLOT_LIMITS[slot];
  const hours: LocalizedText = {
    en: `${startHour}:00–${endHour}:00`,
    fr: `de ${startHour}\u00A0h à ${endHour}\u00A0h`,
  };
  return `${day}, ${hours[locale]}`;
}

/** Formats the pickup and the delivery as one sentence each. */
export function formatSchedule(schedule: Schedule, locale: Locale): string {
  const appointment = formatAppointment(schedule.pickupDate, schedule.pickupSlot, locale);
  const pickup = { en: `Pickup: ${appointment}.`, fr: `Enlèvement\u00A0: ${appointment}.` };
  return `${pickup[locale]} ${formatDelivery(schedule, locale)}`.trim();
}

/** Empty for a schedule without a delivery day. */
export function formatDelivery({ deliveryDate, deliverySlot }: Schedule, locale: Locale): string {
  if (!deliveryDate) {
    return '';
  }
  const appointment = formatAppointment(deliveryDate, deliverySlot, locale);
  return { en: `Delivery: ${appointment}.`, fr: `Livraison\u00A0: ${appointment}.` }[locale];
}
