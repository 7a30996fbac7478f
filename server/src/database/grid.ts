import { type Column, type SQL, sql } from 'drizzle-orm';

/** Square cells over the Lambert-93 plane. The search index groups parcels by their pickup's cell. */
export const CELL_SIZE_KM = 10;
const CELLS_PER_ROW = 1000;

export function getCellId(rowIndex: number, columnIndex: number): number {
  return rowIndex * CELLS_PER_ROW + columnIndex;
}

/** `getCellId` in SQL. The constants are inlined, as a query must repeat an indexed expression exactly. */
export function selectCellId(xKm: Column, yKm: Column): SQL<number> {
  const cellSize = sql.raw(String(CELL_SIZE_KM));
  const cellsPerRow = sql.raw(String(CELLS_PER_ROW));
  return sql`((floor(${yKm} / ${cellSize}) * ${cellsPerRow} + floor(${xKm} / ${cellSize}))::integer)`;
}

type EndColumns = Record<'pickupXKm' | 'pickupYKm' | 'dropXKm' | 'dropYKm', Column>;

/** The direction from pickup to drop-off, in whole degrees from east, between -180 and 180. */
export function selectHeading({ pickupXKm, pickupYKm, dropXKm, dropYKm }: EndColumns): SQL<number> {
  return sql`(atan2d(${dropYKm} - ${pickupYKm}, ${dropXKm} - ${pickupXKm})::smallint)`;
}

export function selectReverseHeading(ends: EndColumns): SQL<number> {
  return selectHeading({
    pickupXKm: ends.dropXKm,
    pickupYKm: ends.dropYKm,
    dropXKm: ends.pickupXKm,
    dropYKm: ends.pickupYKm,
  });
}
