import { type SQL, sql } from 'drizzle-orm';

/* Square cells over the Lambert-93 plane, by which indexes narrow parcels and alerts. */

export const PARCEL_CELL_SIZE_KM = 10;
/** An alert stores every cell of its corridor, so its cells are larger. */
export const ALERT_CELL_SIZE_KM = 20;
const CELLS_PER_ROW = 1000;

export function getCellId(xKm: number, yKm: number, cellSizeKm: number): number {
  return Math.floor(yKm / cellSizeKm) * CELLS_PER_ROW + Math.floor(xKm / cellSizeKm);
}

/** `getCellId` in SQL, for a generated column of `parcels`. */
export function selectParcelCellId(end: 'pickup' | 'drop'): SQL {
  const rowIndex = `floor(${end}_y_km / ${PARCEL_CELL_SIZE_KM})`;
  const columnIndex = `floor(${end}_x_km / ${PARCEL_CELL_SIZE_KM})`;
  return sql.raw(`(${rowIndex} * ${CELLS_PER_ROW} + ${columnIndex})::integer`);
}
