import type { SearchResult, SearchResults } from '@api/types.gen';
import { getDetourBadge } from '@/domain/detour-badge';
import { describeRoad, listWaypoints, type SearchArea } from '@/domain/search';
import type { BadgeProps } from '@/domain/status-badge';
import type { Translate } from '@/i18n/translate';
import { formatRoute } from '@/lib/formatters';

export function describeArea(
  area: SearchArea,
  results: SearchResults | undefined,
  t: Translate,
): { title: string; scope: string } {
  switch (area.kind) {
    case 'country':
      return { title: t('search.prompt'), scope: t('search.allFrance') };
    case 'route':
      return {
        title: formatRoute(...listWaypoints(area.route).map(({ label }) => label)),
        scope: results?.route ? describeRoad(results.route) : t('search.alongRoute'),
      };
    case 'town':
      return { title: area.center.label, scope: t('search.withinRadius', { km: area.radiusKm }) };
    case 'nearMe':
      return {
        title: t(area.isOutdated ? 'search.lastPosition' : 'search.nearMe'),
        scope: t('search.withinRadius', { km: area.radiusKm }),
      };
    case 'viewport':
      return {
        title: t('search.viewport'),
        scope: t('search.withinRadius', { km: area.radiusKm }),
      };
  }
}

export function describeResultCount({ items, isTruncated }: SearchResults, t: Translate): string {
  return t(isTruncated ? 'search.truncatedCount' : 'search.resultCount', { count: items.length });
}

/** The distance that matters in `area`: the detour, the way to the pickup, or the parcel's trip. */
export function getResultBadge(parcel: SearchResult, area: SearchArea, t: Translate): BadgeProps {
  if (parcel.isReserved) {
    return { tone: 'warning', icon: 'clock', label: t('search.reserved') };
  }
  if (parcel.detourMinutes !== null && parcel.detourKm !== null) {
    return getDetourBadge(parcel.detourMinutes, parcel.detourKm, t);
  }
  if (area.kind === 'town' || (area.kind === 'nearMe' && !area.isOutdated)) {
    const km = Math.round(parcel.pickupDistanceKm ?? 0);
    const label = t(km === 0 ? 'search.distance.closeBy' : 'search.distance.pickup', { km });
    return { tone: 'driver', label };
  }
  return {
    tone: 'driver',
    label: t('search.distance.trip', { km: Math.max(1, parcel.distanceKm) }),
  };
}
