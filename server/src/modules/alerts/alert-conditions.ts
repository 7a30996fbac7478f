import { type SQL, sql } from 'drizzle-orm';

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

/** The alert is active and has both ends of the parcel in its cells. `isAlongCorridor` decides on it. */
export function isCandidateAlert({ pickup, drop }: ParcelEnds): SQL {
  const cellIds = [pickup, drop].map(({ xKm, yKm }) => getCellId(xKm, yKm, ALERT_CELL_SIZE_KM));
  // The subquery hides how common the cells are, or a `limit` would make the planner scan the table.
  return sql`${alerts.active} and ${alerts.cellIds} @> (select ${sql.param(cellIds)}::integer[])`;
}
