import type { Translate } from '@/i18n/translate';

/** ISO weekdays. */
export const WEEKDAYS = [1, 2, 3, 4, 5, 6, 7] as const;
export type Weekday = (typeof WEEKDAYS)[number];

const WEEKDAY_KEYS = {
  1: 'monday',
  2: 'tuesday',
  3: 'wednesday',
  4: 'thursday',
  5: 'friday',
  6: 'saturday',
  7: 'sunday',
} as const;

export function getWeekdayName(weekday: Weekday, t: Translate): string {
  return t(`alerts.weekdays.${WEEKDAY_KEYS[weekday]}`);
}

/** "Fridays", "Weekdays" or "Tue, Fri". An empty list means every day. */
export function describeWeekdays(weekdays: number[], t: Translate): string {
  if (weekdays.length === 0 || weekdays.length === WEEKDAYS.length) {
    return t('alerts.everyDay');
  }
  if (weekdays.join() === '1,2,3,4,5') {
    return t('alerts.workingDays');
  }
  const selectedDays = WEEKDAYS.filter((weekday) => weekdays.includes(weekday));
  return selectedDays
    .map((weekday) =>
      selectedDays.length === 1
        ? t(`alerts.everyWeekday.${WEEKDAY_KEYS[weekday]}`)
        : getWeekdayName(weekday, t).slice(0, 3),
    )
    .join(', ');
}
