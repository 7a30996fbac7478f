import type {
  Alert,
  CalendarDate,
  Coordinates,
  Place,
  Route as Road,
  RouteEnd,
  SearchSort,
  SizeClass,
} from '@api/types.gen';
import { formatDuration } from '@/lib/formatters';

/** What a route search and an alert have in common. */
export type Route = Pick<Alert, 'origin' | 'stops' | 'destination' | 'corridorKm' | 'weekdays'>;

export type SearchArea =
  | { kind: 'country' }
  | { kind: 'route'; route: Route }
  | { kind: 'town'; center: RouteEnd; radiusKm: number }
  /** `isOutdated` is set while the device is not known to be still at `center`. */
  | { kind: 'nearMe'; center: Coordinates; radiusKm: number; isOutdated?: boolean }
  | { kind: 'viewport'; center: Coordinates; radiusKm: number };

export interface Search {
  area: SearchArea;
  /** Empty means every size. */
  sizeClasses: SizeClass[];
  date: CalendarDate | null;
  fitsVehicle: boolean;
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
  fitsVehicle: false,
  sort: 'detour',
};

/** False when the area's centre is arbitrary, so that a distance from it would mean nothing. */
export function canSortByDistance({ kind }: SearchArea): boolean {
  return kind !== 'country' && kind !== 'viewport';
}

export function clearPastDate(search: Search, today: CalendarDate): Search {
  return search.date !== null && search.date < today ? { ...search, date: null } : search;
}

export function markPositionOutdated(search: Search): Search {
  const { area } = search;
  return area.kind === 'nearMe' && !area.isOutdated
    ? { ...search, area: { ...area, isOutdated: true } }
    : search;
}

export function toRouteEnd({ townLabel, latitude, longitude }: Place): RouteEnd {
  return { label: townLabel, latitude, longitude };
}

export function listWaypoints({ origin, stops, destination }: Route): RouteEnd[] {
  return [origin, ...stops, destination];
}

export function hasDistinctWaypoints(route: Route): boolean {
  return listWaypoints(route).some((waypoint) => !isSamePosition(waypoint, route.origin));
}

export function hasSameWaypoints(first: Route, second: Route): boolean {
  const formatWaypoints = (route: Route): string =>
    listWaypoints(route)
      .flatMap(({ latitude, longitude }) => [latitude, longitude])
      .join();
  return formatWaypoints(first) === formatWaypoints(second);
}

/** "A61, A9, A7 · 5 h 20". */
export function describeRoad({ roadNames, durationMinutes }: Road): string {
  return [roadNames.join(', '), formatDuration(durationMinutes)].filter(Boolean).join(' · ');
}

export function isSamePosition(first: Coordinates, second: Coordinates): boolean {
  return first.latitude === second.latitude && first.longitude === second.longitude;
}
