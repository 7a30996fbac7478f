import type { Search, SearchArea } from '@/domain/search';

export function hasFilters({ area, sizeClasses, date, fitsVehicle }: Search): boolean {
  return sizeClasses.length > 0 || date !== null || fitsVehicle || getWeekdays(area).length > 0;
}

export function clearFilters(search: Search): Search {
  return {
    ...search,
    area: clearWeekdays(search.area),
    sizeClasses: [],
    date: null,
    fitsVehicle: false,
  };
}

/** A search has weekdays only when it was opened from an alert. */
export function getWeekdays(area: SearchArea): number[] {
  return area.kind === 'route' ? area.route.weekdays : [];
}

export function clearWeekdays(area: SearchArea): SearchArea {
  return area.kind === 'route' ? { kind: 'route', route: { ...area.route, weekdays: [] } } : area;
}
