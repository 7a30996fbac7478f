import { type SQL, sql } from 'drizzle-orm';

import type { RouteArea } from './route-area.js';

/* Several routes as the rows of one table, so that a query plans the corridor rule only once. */

type RouteRow = RouteArea & { weekdays: number[] };

const COLUMN_TYPES: Record<keyof RouteRow, string> = {
  originXKm: 'float8',
  originYKm: 'float8',
  destinationXKm: 'float8',
  destinationYKm: 'float8',
  directionX: 'float8',
  directionY: 'float8',
  originAlongKm: 'float8',
  destinationAlongKm: 'float8',
  acrossKm: 'float8',
  effectiveCorridorKm: 'float8',
  minXKm: 'float8',
  maxXKm: 'float8',
  minYKm: 'float8',
  maxYKm: 'float8',
  minHeading: 'smallint',
  maxHeading: 'smallint',
  minReverseHeading: 'smallint',
  maxReverseHeading: 'smallint',
  cellIds: 'integer[]',
  weekdays: 'integer[]',
};

export const ROUTE_COLUMNS = Object.fromEntries(
  Object.keys(COLUMN_TYPES).map((name) => [name, sql`routes.${sql.identifier(name)}`]),
) as Record<keyof RouteRow, SQL>;

export function selectRouteTable(rows: RouteRow[]): SQL {
  const definitions = Object.entries(COLUMN_TYPES).map(([name, type]) => `"${name}" ${type}`);
  return sql`json_to_recordset(${JSON.stringify(rows)}) as routes (${sql.raw(definitions.join())})`;
}
