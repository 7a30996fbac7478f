import type { SearchResult, SearchResults } from '@api/types.gen';
import type { SearchArea } from '@/domain/search';
import type { Translate } from '@/i18n/translate';
import { formatRoute } from '@/lib/formatters';

export function describeArea(area: SearchArea, t: Translate): { title: string; scope: string } {
  switch (area.kind) {
    case 'country':
      return { title: t('search.prompt'), scope: t('search.allFrance') };
    case 'route':
      return {
        title: formatRoute(area.route.origin.label, area.route.destination.label),
        scope: t('search.alongRoute'),
      };
    case 'town':
      return { title: area.center.label, scope: t('search.withinRadius', { km: area.radiusKm }) };
    case 'nearMe':
    case 'viewport':
      return {
        title: t(`search.${area.kind}`),
        scope: t('search.withinRadius', { km: area.radiusKm }),
      };
  }
}

export function describeResultCount({ items, isTruncated }: SearchResults, t: Translate): string {
  return t(isTruncated ? 'search.truncatedCount' : 'search.resultCount', { count: items.length });
}

/** The distance that matters in `area`: the detour, the way to the pickup, or the parcel's trip. */
export function describeDistance(parcel: SearchResult, area: SearchArea, t: Translate): string {
  switch (area.kind) {
    case 'route': {
      const km = Math.round(parcel.detourKm ?? 0);
      return t(km === 0 ? 'search.distance.noDetour' : 'search.distance.detour', { km });
    }
    case 'town':
    case 'nearMe': {
      const km = Math.round(parcel.pickupDistanceKm ?? 0);
      return t(km === 0 ? 'search.distance.closeBy' : 'search.distance.pickup', { km });
    }
    case 'country':
    case 'viewport':
      return t('search.distance.trip', { km: Math.max(1, Math.round(parcel.distanceKm)) });
  }
}
