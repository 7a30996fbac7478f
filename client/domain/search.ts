import type {
  AlertForm,
  CalendarDate,
  Coordinates,
  RouteEnd,
  SearchSort,
  SizeClass,
} from '@api/types.gen';

/** What a route search and an alert have in common. */
export type Route = Omit<AlertForm, 'active'>;

export type SearchArea =
  | { kind: 'country' }
  | { kind: 'route'; route: Route }
  | { kind: 'town'; center: RouteEnd; radiusKm: number }
  | { kind: 'nearMe'; center: Coordinates; radiusKm: number }
  | { kind: 'viewport'; center: Coordinates; radiusKm: number };

export interface Search {
  area: SearchArea;
  /** Empty means every size. */
  sizeClasses: SizeClass[];
  date: CalendarDate | null;
  sort: SearchSort;
}

export const DEFAULT_CORRIDOR_KM = 20;
export const DEFAULT_RADIUS_KM = 50;
/** The largest that the API accepts. */
export const MAX_RADIUS_KM = 1000;

export const DEFAULT_SEARCH: Search = {
  area: { kind: 'country' },
  sizeClasses: [],
  date: null,
  sort: 'detour',
};

/** False when the area's centre is arbitrary, so that a distance from it would mean nothing. */
export function canSortByDistance({ kind }: SearchArea): boolean {
  return kind !== 'country' && kind !== 'viewport';
}

export function hasFilters({ area, sizeClasses, date }: Search): boolean {
  return sizeClasses.length > 0 || date !== null || getWeekdays(area).length > 0;
}

export function clearFilters(search: Search): Search {
  return { ...search, area: clearWeekdays(search.area), sizeClasses: [], date: null };
}

/** A search has weekdays only when it was opened from an alert. */
export function getWeekdays(area: SearchArea): number[] {
  return area.kind === 'route' ? area.route.weekdays : [];
}

export function clearWeekdays(area: SearchArea): SearchArea {
  return area.kind === 'route' ? { kind: 'route', route: { ...area.route, weekdays: [] } } : area;
}

export function clearPastDate(search: Search, today: CalendarDate): Search {
  return search.date !== null && search.date < today ? { ...search, date: null } : search;
}

export function toRoute({ origin, destination, corridorKm, weekdays }: Route): Route {
  return { origin, destination, corridorKm, weekdays };
}

/** The way back is rarely on the same weekdays, so it starts with every day. */
export function createReturnRoute({ origin, destination, corridorKm }: Route): Route {
  return { origin: destination, destination: origin, corridorKm, weekdays: [] };
}

export function hasSameEnds(first: Route, second: Route): boolean {
  return (
    isSamePosition(first.origin, second.origin) &&
    isSamePosition(first.destination, second.destination)
  );
}

export function isSamePosition(first: Coordinates, second: Coordinates): boolean {
  return first.latitude === second.latitude && first.longitude === second.longitude;
}
