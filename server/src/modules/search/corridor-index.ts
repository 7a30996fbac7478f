import type { PlanePoint } from '../../common/coordinates.js';
import { getCellId, PARCEL_CELL_SIZE_KM } from '../../database/grid.js';
import {
  type Corridor,
  isAlongCorridor,
  type ParcelEnds,
  type SegmentRange,
} from './corridor-rule.js';
import { mapCorridorCells, NO_SEGMENTS } from './grid-cells.js';

/** A corridor, prepared for matching thousands of parcels. */
export interface CorridorIndex {
  /** The parcel cells that it touches, from the origin on. */
  cellIds: number[];
  isMatch: (parcel: ParcelEnds) => boolean;
}

export function createCorridorIndex(corridor: Corridor): CorridorIndex {
  const roadSegmentsByCellId = mapCorridorCells(corridor, PARCEL_CELL_SIZE_KM);
  const findRoadSegments = ({ xKm, yKm }: PlanePoint): SegmentRange =>
    roadSegmentsByCellId.get(getCellId(xKm, yKm, PARCEL_CELL_SIZE_KM)) ?? NO_SEGMENTS;
  return {
    cellIds: [...roadSegmentsByCellId.keys()],
    isMatch: (parcel) => isAlongCorridor(corridor, parcel, findRoadSegments),
  };
}
