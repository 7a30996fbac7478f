import { type SQL, sql, type SQLWrapper } from 'drizzle-orm';

import { ALERT_CELL_SIZE_KM, getCellId } from '../../database/grid.js';
import { alerts } from '../../database/schema/alerts.js';
import type { Vehicle } from '../../database/schema/users.js';
import type { ParcelEnds } from '../search/corridor-rule.js';

/** The columns that form a `Corridor`. */
export const CORRIDOR_COLUMNS = {
  roadLine: alerts.roadLine,
  straightLine: alerts.straightLine,
  corridorKm: alerts.corridorKm,
};

/** The vehicle that an alert's parcels must fit. Null when it has no such filter. */
export const REQUIRED_VEHICLE = sql<Vehicle | null>`case when alerts.fits_vehicle
  then (select vehicle from users where users.id = alerts.user_id) end`;

export function listEndCellIds({ pickup, drop }: ParcelEnds): number[] {
  return [pickup, drop].map(({ xKm, yKm }) => getCellId(xKm, yKm, ALERT_CELL_SIZE_KM));
}

/** The alert is active and has the cells of both ends of a parcel. `isAlongCorridor` decides on it. */
export function isCandidateAlert(endCellIds: SQLWrapper): SQL {
  // The subquery hides how common the cells are, or a `limit` would make the planner scan the table.
  return sql`${alerts.active} and ${alerts.cellIds} @> (select ${endCellIds}::integer[])`;
}
