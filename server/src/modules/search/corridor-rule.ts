import { type SQL, sql, type SQLWrapper } from 'drizzle-orm';

import type { ParcelRow } from '../../database/schema/parcels.js';
import type { Corridor } from './corridor.js';

/*
 * The one matching rule. A route search passes a corridor's values and the columns of `parcels`;
 * alert matching passes the columns of `alerts` and a parcel's values.
 */

export type ParcelEnds = Pick<ParcelRow, 'pickupXKm' | 'pickupYKm' | 'dropXKm' | 'dropYKm'>;

type Operand = number | SQLWrapper;
/** Each value is given either as itself or as a column. */
export type Operands<Values> = { [Key in keyof Values]: Values[Key] | SQLWrapper };

interface Vector {
  x: SQL;
  y: SQL;
}

/** Both ends lie in the corridor, and the drop-off is further along the route than the pickup. */
export function isAlongCorridor(corridor: Operands<Corridor>, parcel: Operands<ParcelEnds>): SQL {
  const { origin, destination, pickup, drop } = toStops(corridor, parcel);
  const direction = toVector(corridor.directionX, corridor.directionY);
  const originAlong = toFloat(corridor.originAlongKm);
  const destinationAlong = toFloat(corridor.destinationAlongKm);
  const maxDistance = toFloat(corridor.effectiveCorridorKm);

  const projectAlong = ({ x, y }: Vector): SQL =>
    sql`(${x} * ${direction.x} + ${y} * ${direction.y})`;
  const projectAcross = ({ x, y }: Vector): SQL =>
    sql`(${x} * ${direction.y} - ${y} * ${direction.x})`;
  const isNearLine = (point: Vector): SQL =>
    sql`abs(${projectAcross(point)} - ${toFloat(corridor.acrossKm)}) <= ${maxDistance}`;
  const isNearEnd = (point: Vector, end: Vector): SQL =>
    sql`${selectDistanceKm(point, end)} <= ${maxDistance}`;

  // A point beyond an end of the segment projects onto that end, and its distance is measured from it.
  return sql`(
    ${isNearLine(drop)} and ${isNearLine(pickup)}
    and least(${projectAlong(drop)}, ${destinationAlong})
      > greatest(${projectAlong(pickup)}, ${originAlong})
    and (${projectAlong(pickup)} >= ${originAlong} or ${isNearEnd(pickup, origin)})
    and (${projectAlong(drop)} <= ${destinationAlong} or ${isNearEnd(drop, destination)})
  )`;
}

/** `weekdays` holds ISO numbers, and is empty for every day. */
export function startsOnWeekday(
  weekdays: number[] | SQLWrapper,
  windowStart: string | SQLWrapper,
): SQL {
  const weekdayArray = toIntegerArray(weekdays);
  return sql`(cardinality(${weekdayArray}) = 0 or date_part('isodow', ${windowStart}::date)::integer = any(${weekdayArray}))`;
}

/** Origin → pickup → drop-off → destination, less origin → destination, in straight lines. */
export function selectDetourKm(
  corridor: Corridor,
  parcel: Operands<ParcelEnds & Pick<ParcelRow, 'distanceKm'>>,
): SQL<number> {
  const { origin, destination, pickup, drop } = toStops(corridor, parcel);
  const legs = [
    selectDistanceKm(origin, pickup),
    toFloat(parcel.distanceKm),
    selectDistanceKm(drop, destination),
  ];
  return sql`${sql.join(legs, sql` + `)} - ${toFloat(corridor.destinationAlongKm - corridor.originAlongKm)}`;
}

export function selectDistanceKm(start: Vector, end: Vector): SQL<number> {
  return sql`(point(${start.x}, ${start.y}) <-> point(${end.x}, ${end.y}))`;
}

export function toVector(x: Operand, y: Operand): Vector {
  return { x: toFloat(x), y: toFloat(y) };
}

export function toIntegerArray(operand: number[] | SQLWrapper): SQL {
  return sql`${Array.isArray(operand) ? `{${operand.join()}}` : operand}::integer[]`;
}

function toStops(
  corridor: Operands<Corridor>,
  parcel: Operands<ParcelEnds>,
): Record<'origin' | 'pickup' | 'drop' | 'destination', Vector> {
  return {
    origin: toVector(corridor.originXKm, corridor.originYKm),
    pickup: toVector(parcel.pickupXKm, parcel.pickupYKm),
    drop: toVector(parcel.dropXKm, parcel.dropYKm),
    destination: toVector(corridor.destinationXKm, corridor.destinationYKm),
  };
}

function toFloat(operand: Operand): SQL {
  return sql`${operand}::float8`;
}
