import type { CalendarDate, PlannedStop, TripPlan } from '@api/types.gen';

export type PlanRow = { key: string; date: CalendarDate } & (
  { type: 'departure' | 'arrival' | 'day' } | { type: 'stop'; stop: PlannedStop; number: number }
);

/** Lays out a plan that leaves on `date`, with a `day` row before the first row of a later day. */
export function listPlanRows(plan: TripPlan, date: CalendarDate): PlanRow[] {
  const stopRows = plan.stops.map((stop, index) => {
    const key = `${stop.parcel.id}/${stop.action}`;
    return { type: 'stop', key, date: stop.date, stop, number: index + 1 } as const;
  });
  const [firstStop] = plan.stops;
  // A first stop at the time of departure replaces the departure row.
  const departureRows: PlanRow[] =
    firstStop?.date === date && firstStop.time === plan.departureTime
      ? []
      : [{ type: 'departure', key: 'departure', date }];
  const rows: PlanRow[] = [
    ...departureRows,
    ...stopRows.filter(({ stop }) => !stop.isAfterArrival),
    { type: 'arrival', key: 'arrival', date: plan.arrivalDate },
    ...stopRows.filter(({ stop }) => stop.isAfterArrival),
  ];
  return rows.flatMap((row, index) =>
    row.date > (rows[index - 1]?.date ?? date)
      ? [{ type: 'day', key: row.date, date: row.date }, row]
      : row,
  );
}
