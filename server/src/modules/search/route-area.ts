import type { Corridor } from './corridor.js';
import { type BoundingBox, getBoundingBox, listCellIds } from './grid-cells.js';

/** A corridor, with the bounds that `parcels_search_index` applies before the corridor rule. */
export interface RouteArea extends Corridor, BoundingBox {
  cellIds: number[];
  minHeading: number;
  maxHeading: number;
  minReverseHeading: number;
  maxReverseHeading: number;
}

export function toRouteArea(corridor: Corridor): RouteArea {
  const { directionX, directionY, effectiveCorridorKm } = corridor;
  const origin = { xKm: corridor.originXKm, yKm: corridor.originYKm };
  const destination = { xKm: corridor.destinationXKm, yKm: corridor.destinationYKm };
  const [minHeading, maxHeading] = getHeadingRange(directionX, directionY);
  const [minReverseHeading, maxReverseHeading] = getHeadingRange(-directionX, -directionY);
  return {
    ...corridor,
    ...getBoundingBox(origin, destination, effectiveCorridorKm),
    cellIds: listCellIds(origin, destination, effectiveCorridorKm),
    minHeading,
    maxHeading,
    minReverseHeading,
    maxReverseHeading,
  };
}

/**
 * A matching parcel heads within 90° of the route. Westwards, that range wraps around ±180° and
 * bounds nothing; the range of the reverse direction then does.
 */
function getHeadingRange(directionX: number, directionY: number): [min: number, max: number] {
  if (directionX < 0) {
    return [-180, 180];
  }
  const heading = (Math.atan2(directionY, directionX) * 180) / Math.PI;
  return [Math.floor(heading - 90), Math.ceil(heading + 90)];
}
