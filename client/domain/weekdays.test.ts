import { TRANSLATORS } from '@/i18n/translate';
import { describeWeekdays } from './weekdays';

it.each([
  ['en', [2, 5], 'Tue, Fri'],
  ['fr', [1, 7], 'Lun, Dim'],
  ['en', [], 'Every day'],
  ['en', [5], 'Fridays'],
  ['fr', [1, 2, 3, 4, 5], 'En semaine'],
] as const)('describes in %s the weekdays %j as "%s"', (locale, weekdays, expectedText) => {
  expect(describeWeekdays([...weekdays], TRANSLATORS[locale])).toBe(expectedText);
});
