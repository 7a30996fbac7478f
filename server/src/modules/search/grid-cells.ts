import { listAdjacentPairs } from '../../common/arrays.js';
import type { PlanePoint } from '../../common/coordinates.js';
import { getCellId } from '../../database/grid.js';
import { type Corridor, projectOntoSegment } from './corridor-rule.js';

const FRANCE_BOUNDS = { xKm: { min: 50, max: 1300 }, yKm: { min: 6000, max: 7150 } };

/** Lists, in ascending order, each cell of France that can hold a point of `corridor`. */
export function listCorridorCellIds(corridor: Corridor, cellSizeKm: number): number[] {
  const cellIds = new Set<number>();
  for (const line of [corridor.roadLine, corridor.straightLine]) {
    for (const [start, end] of listAdjacentPairs(line)) {
      listSegmentCellIds(start, end, corridor.corridorKm, cellSizeKm).forEach((cellId) =>
        cellIds.add(cellId),
      );
    }
  }
  return [...cellIds].sort((first, second) => first - second);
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
