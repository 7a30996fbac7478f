import type { TripPlan } from '@api/types.gen';
import { listPlanRows } from './plan-rows';

const DEPARTURE_DATE = '2027-03-12';

/** The row types of a plan that leaves at 08:00 and has one stop, at 08:00 on `stopDate`. */
function listRowTypes(stopDate: string) {
  const plan = {
    departureTime: '08:00',
    arrivalDate: stopDate,
    stops: [{ action: 'pickup', parcel: { id: 'sofa' }, date: stopDate, time: '08:00' }],
  } as TripPlan;
  return listPlanRows(plan, DEPARTURE_DATE).map(({ type }) => type);
}

it('replaces the departure with a stop at the same time', () => {
  expect(listRowTypes(DEPARTURE_DATE)).toEqual(['stop', 'arrival']);
});

it('keeps the departure before a stop at the same time of the next day', () => {
  expect(listRowTypes('2027-03-13')).toEqual(['departure', 'day', 'stop', 'arrival']);
});
