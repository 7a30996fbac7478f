import { listAdjacentPairs } from '../../common/arrays.js';
import type { PlanePoint } from '../../common/coordinates.js';
import { getCellId } from '../../database/grid.js';
import { type Corridor, projectOntoSegment, type SegmentRange } from './corridor-rule.js';

const FRANCE_BOUNDS = { xKm: { min: 50, max: 1300 }, yKm: { min: 6000, max: 7150 } };

export const NO_SEGMENTS: SegmentRange = { startIndex: 0, endIndex: 0 };

/**
 * Maps each cell of France that can hold a point of `corridor` to the segments of the road near it.
 * The road's cells come first, from the origin on.
 */
export function mapCorridorCells(
  { roadLine, straightLine, corridorKm }: Corridor,
  cellSizeKm: number,
): Map<number, SegmentRange> {
  const segmentsByCellId = new Map<number, SegmentRange>();
  listAdjacentPairs(roadLine).forEach(([start, end], index) => {
    for (const cellId of listSegmentCellIds(start, end, corridorKm, cellSizeKm)) {
      const startIndex = segmentsByCellId.get(cellId)?.startIndex ?? index;
      segmentsByCellId.set(cellId, { startIndex, endIndex: index + 1 });
    }
  });
  for (const [start, end] of listAdjacentPairs(straightLine)) {
    for (const cellId of listSegmentCellIds(start, end, corridorKm, cellSizeKm)) {
      segmentsByCellId.set(cellId, segmentsByCellId.get(cellId) ?? NO_SEGMENTS);
    }
  }
  return segmentsByCellId;
}

/** Lists each cell of France that can hold a point within `marginKm` of a segment. */
export function listSegmentCellIds(
  start: PlanePoint,
  end: PlanePoint,
  marginKm: number,
  cellSizeKm: number,
): number[] {
  function listCellCenters(axis: keyof PlanePoint): number[] {
    const minKm = Math.max(Math.min(start[axis], end[axis]) - marginKm, FRANCE_BOUNDS[axis].min);
    const maxKm = Math.min(Math.max(start[axis], end[axis]) + marginKm, FRANCE_BOUNDS[axis].max);
    const centersKm: number[] = [];
    for (let index = Math.floor(minKm / cellSizeKm); index * cellSizeKm <= maxKm; index += 1) {
      centersKm.push((index + 0.5) * cellSizeKm);
    }
    return centersKm;
  }

  const halfDiagonalKm = cellSizeKm * Math.SQRT1_2;
  const maxSquaredDistance = (marginKm + halfDiagonalKm) ** 2;
  const columnCentersKm = listCellCenters('xKm');
  const cellIds: number[] = [];
  for (const yKm of listCellCenters('yKm')) {
    for (const xKm of columnCentersKm) {
      if (projectOntoSegment({ xKm, yKm }, start, end).squaredDistance <= maxSquaredDistance) {
        cellIds.push(getCellId(xKm, yKm, cellSizeKm));
      }
    }
  }
  return cellIds;
}
