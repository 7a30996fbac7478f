import { DEFAULT_SEARCH, type Route, type Search } from '@/domain/search';
import { clearFilters, hasFilters } from './search-filters';

const FRIDAY_ROUTE: Route = {
  origin: { label: 'Lyon', latitude: 45.75, longitude: 4.85 },
  stops: [],
  destination: { label: 'Paris', latitude: 48.85, longitude: 2.35 },
  corridorKm: 20,
  weekdays: [5],
};
const ALERT_SEARCH: Search = { ...DEFAULT_SEARCH, area: { kind: 'route', route: FRIDAY_ROUTE } };

it("counts an alert's weekdays as a filter", () => {
  expect(hasFilters(ALERT_SEARCH)).toBe(true);
});

it('clears every filter and keeps the route', () => {
  expect(
    clearFilters({ ...ALERT_SEARCH, sizeClasses: ['S'], date: '2027-03-12', fitsVehicle: true }),
  ).toEqual({
    ...DEFAULT_SEARCH,
    area: { kind: 'route', route: { ...FRIDAY_ROUTE, weekdays: [] } },
  });
});
