import type { Translate } from '@/i18n/translate';
import { formatDetour } from '@/lib/formatters';
import type { BadgeProps } from './status-badge';

const MIN_LARGE_DETOUR_MINUTES = 60;

/** "+18 min · 11 km", as a warning when the parcel only looks close on the map. */
export function getDetourBadge(detourMinutes: number, detourKm: number, t: Translate): BadgeProps {
  if (detourMinutes === 0) {
    return { tone: 'driver', label: t('search.distance.noDetour') };
  }
  const label = formatDetour(detourMinutes, detourKm);
  return detourMinutes < MIN_LARGE_DETOUR_MINUTES
    ? { tone: 'driver', label, accessibilityLabel: t('search.distance.detour', { detour: label }) }
    : {
        tone: 'warning',
        icon: 'corner-up-right',
        label,
        accessibilityLabel: t('search.distance.largeDetour', { detour: label }),
      };
}
