import type { PlanePoint } from '../../common/coordinates.js';
import { CELL_SIZE_KM, getCellId } from '../../database/grid.js';

export interface BoundingBox {
  minXKm: number;
  maxXKm: number;
  minYKm: number;
  maxYKm: number;
}

const FRANCE_BOUNDS: BoundingBox = { minXKm: 50, maxXKm: 1300, minYKm: 6000, maxYKm: 7150 };
const CELL_HALF_DIAGONAL_KM = CELL_SIZE_KM * Math.SQRT1_2;

/** Bounds the points of France within `marginKm` of a segment. Abroad, the box is empty. */
export function getBoundingBox(start: PlanePoint, end: PlanePoint, marginKm: number): BoundingBox {
  return {
    minXKm: Math.max(Math.min(start.xKm, end.xKm) - marginKm, FRANCE_BOUNDS.minXKm),
    maxXKm: Math.min(Math.max(start.xKm, end.xKm) + marginKm, FRANCE_BOUNDS.maxXKm),
    minYKm: Math.max(Math.min(start.yKm, end.yKm) - marginKm, FRANCE_BOUNDS.minYKm),
    maxYKm: Math.min(Math.max(start.yKm, end.yKm) + marginKm, FRANCE_BOUNDS.maxYKm),
  };
}

/** Lists, in ascending order, each cell that can hold a point within `marginKm` of a segment. */
export function listCellIds(start: PlanePoint, end: PlanePoint, marginKm: number): number[] {
  const box = getBoundingBox(start, end, marginKm);
  const toIndex = (coordinateKm: number): number => Math.floor(coordinateKm / CELL_SIZE_KM);
  const cellIds: number[] = [];
  for (let rowIndex = toIndex(box.minYKm); rowIndex <= toIndex(box.maxYKm); rowIndex += 1) {
    for (
      let columnIndex = toIndex(box.minXKm);
      columnIndex <= toIndex(box.maxXKm);
      columnIndex += 1
    ) {
      const center = {
        xKm: (columnIndex + 0.5) * CELL_SIZE_KM,
        yKm: (rowIndex + 0.5) * CELL_SIZE_KM,
      };
      if (measureSegmentDistanceKm(center, start, end) <= marginKm + CELL_HALF_DIAGONAL_KM) {
        cellIds.push(getCellId(rowIndex, columnIndex));
      }
    }
  }
  return cellIds;
}

function measureSegmentDistanceKm(point: PlanePoint, start: PlanePoint, end: PlanePoint): number {
  const segmentX = end.xKm - start.xKm;
  const segmentY = end.yKm - start.yKm;
  const offsetX = point.xKm - start.xKm;
  const offsetY = point.yKm - start.yKm;
  const squaredLength = segmentX ** 2 + segmentY ** 2;
  const projection =
    squaredLength === 0 ? 0 : (offsetX * segmentX + offsetY * segmentY) / squaredLength;
  const fraction = Math.max(0, Math.min(projection, 1));
  return Math.sqrt((offsetX - fraction * segmentX) ** 2 + (offsetY - fraction * segmentY) ** 2);
}
