import type { TimeSlot } from '@api/types.gen';
import { TRANSLATORS } from '@/i18n/translate';
import { formatDoorHours } from './door-hours';

function buildHours(weekdays: number[], ...slots: TimeSlot[]) {
  return weekdays.map((weekday) => ({ weekday, slots }));
}

const SELLER_HOURS = [...buildHours([1, 2, 3, 4, 5], 'evening'), ...buildHours([6], 'morning')];

it.each([
  ['Any time', []],
  ['Evenings', buildHours([1, 2, 3, 4, 5, 6, 7], 'evening')],
  ['Weekends', buildHours([6, 7], 'morning', 'afternoon', 'evening')],
  ['Weekday evenings, Saturday mornings', SELLER_HOURS],
  ['Tue/Fri mornings and evenings', buildHours([2, 5], 'morning', 'evening')],
])('formats hours as "%s"', (expectedText, hours) => {
  expect(formatDoorHours(hours, TRANSLATORS.en)).toBe(expectedText);
});

it('formats hours in French', () => {
  expect(formatDoorHours(SELLER_HOURS, TRANSLATORS.fr)).toBe('Soir en semaine, samedi matin');
});
