import type { Route } from '@/domain/search';
import { type Weekday, WEEKDAYS } from '@/domain/weekdays';

export function toRoute({ origin, stops, destination, corridorKm, weekdays }: Route): Route {
  return { origin, stops, destination, corridorKm, weekdays };
}

export function createReturnRoute(route: Route): Route {
  const { origin, stops, destination } = route;
  return {
    ...toRoute(route),
    origin: destination,
    stops: [...stops].reverse(),
    destination: origin,
  };
}

/** Returns the list in ascending order, with `toggledWeekday` added or removed. */
export function toggleWeekday(weekdays: number[], toggledWeekday: Weekday): number[] {
  return WEEKDAYS.filter((weekday) =>
    weekday === toggledWeekday ? !weekdays.includes(weekday) : weekdays.includes(weekday),
  );
}
