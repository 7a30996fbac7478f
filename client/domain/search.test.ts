import {
  clearFilters,
  clearPastDate,
  createReturnRoute,
  DEFAULT_SEARCH,
  hasFilters,
  hasSameWaypoints,
  type Route,
  type Search,
} from './search';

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

it.each([
  ['2027-03-11', null],
  ['2027-03-12', '2027-03-12'],
])('restores the date filter %s as %s on 2027-03-12', (date, expectedDate) => {
  expect(clearPastDate({ ...DEFAULT_SEARCH, date }, '2027-03-12').date).toBe(expectedDate);
});

it('distinguishes a route from its return route', () => {
  expect(hasSameWaypoints(FRIDAY_ROUTE, createReturnRoute(FRIDAY_ROUTE))).toBe(false);
});

it('visits the stops of a return route in reverse order', () => {
  const macon = { label: 'Mâcon', latitude: 46.31, longitude: 4.83 };
  const dijon = { label: 'Dijon', latitude: 47.32, longitude: 5.04 };
  expect(createReturnRoute({ ...FRIDAY_ROUTE, stops: [macon, dijon] }).stops).toEqual([
    dijon,
    macon,
  ]);
});
