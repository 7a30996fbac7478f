import type { Leg } from './link-cost.js';
import type { Road } from './road-table.js';

export interface RoadLink extends Leg {
  startIndex: number;
  endIndex: number;
  /** Null for a local link or an exit. */
  road: Road | null;
}

/** All links, with their numbers copied to typed arrays, which a search reads faster than objects. */
export interface LinkArrays {
  links: RoadLink[];
  /** The links of node `index` run from `offsets[index]` to just before `offsets[index + 1]`. */
  offsets: Int32Array;
  endIndexes: Int32Array;
  durationsMinutes: Float64Array;
  distancesKm: Float64Array;
}

export function packLinks(linksByNode: RoadLink[][]): LinkArrays {
  const links: RoadLink[] = [];
  const offsets = new Int32Array(linksByNode.length + 1);
  linksByNode.forEach((nodeLinks, index) => {
    links.push(...nodeLinks);
    offsets[index + 1] = links.length;
  });
  return {
    links,
    offsets,
    endIndexes: new Int32Array(links.map((link) => link.endIndex)),
    durationsMinutes: new Float64Array(links.map((link) => link.durationMinutes)),
    distancesKm: new Float64Array(links.map((link) => link.distanceKm)),
  };
}
