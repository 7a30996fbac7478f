import { TRANSLATORS } from '@/i18n/translate';
import { getDetourBadge } from './detour-badge';

it('says that a parcel with no detour is on the way', () => {
  expect(getDetourBadge(0, 0, TRANSLATORS.en).label).toBe('On your way');
});

it('states only the time of a detour that adds no distance', () => {
  expect(getDetourBadge(57, 0.2, TRANSLATORS.en).label).toMatch(/^\+57\smin$/);
});

it.each([
  [59, 'driver'],
  [60, 'warning'],
])('gives a detour of %i minutes the %s tone', (detourMinutes, expectedTone) => {
  expect(getDetourBadge(detourMinutes, 40, TRANSLATORS.en).tone).toBe(expectedTone);
});
