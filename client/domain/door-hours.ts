import { TimeSlotSchema } from '@api/schemas.gen';
import type { DoorHours, TimeSlot } from '@api/types.gen';
import type { Translate } from '@/i18n/translate';
import { capitalizeText } from '@/lib/formatters';
import { type Weekday, WEEKDAYS } from './weekdays';

export const TIME_SLOTS = TimeSlotSchema.enum;

const DAY_GROUP_NAMES: Partial<Record<string, 'everyDay' | 'weekdays' | 'weekend'>> = {
  '1,2,3,4,5,6,7': 'everyDay',
  '1,2,3,4,5': 'weekdays',
  '6,7': 'weekend',
};

/** The slots that `hours` lists for `weekday`. */
export function getWeekdaySlots(hours: DoorHours, weekday: Weekday): TimeSlot[] {
  return hours.find((entry) => entry.weekday === weekday)?.slots ?? [];
}

/** "Weekday evenings, Saturday mornings". */
export function formatDoorHours(hours: DoorHours, t: Translate): string {
  if (hours.length === 0) {
    return t('doorHours.anyTime');
  }
  const slotsByKey = new Map(hours.map(({ slots }) => [slots.join(), slots]));
  const text = [...slotsByKey]
    .map(([key, slots]) => {
      const weekdays = WEEKDAYS.filter((weekday) => getWeekdaySlots(hours, weekday).join() === key);
      return formatDayGroup(weekdays, slots, t);
    })
    .join(', ');
  return capitalizeText(text);
}

function formatDayGroup(weekdays: Weekday[], slots: TimeSlot[], t: Translate): string {
  const groupName = DAY_GROUP_NAMES[weekdays.join()] ?? 'days';
  const dayNames = weekdays.map((weekday) => t(`doorHours.dayNames.day${weekday}`));
  const days = dayNames.map((name) => (dayNames.length > 1 ? name.slice(0, 3) : name)).join('/');
  if (slots.length === TIME_SLOTS.length) {
    return t(`doorHours.allDay.${groupName}`, { days });
  }
  const slotNames = slots.map((slot) => t(`doorHours.recurringSlots.${slot}`));
  return t(`doorHours.partOfDay.${groupName}`, {
    days,
    slots: slotNames.join(` ${t('doorHours.and')} `),
  });
}
