import { hasSameWaypoints, type Route } from '@/domain/search';
import { createReturnRoute, toggleWeekday } from './alert-route';

const FRIDAY_ROUTE: Route = {
  origin: { label: 'Lyon', latitude: 45.75, longitude: 4.85 },
  stops: [],
  destination: { label: 'Paris', latitude: 48.85, longitude: 2.35 },
  corridorKm: 20,
  weekdays: [5],
};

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

it('adds a weekday in order', () => {
  expect(toggleWeekday([1, 5], 3)).toEqual([1, 3, 5]);
});

it('removes a selected weekday', () => {
  expect(toggleWeekday([1, 5], 5)).toEqual([1]);
});
