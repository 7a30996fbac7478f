import Delaunator from 'delaunator';

import { getItem, listAdjacentPairs } from '../../../common/arrays.js';
import {
  type Coordinates,
  measureDistanceKm,
  type PlanePoint,
  projectCoordinates,
} from '../../../common/coordinates.js';
import { crossesBarrier, isOnRoadlessIsland, listNearbyBarriers, type Segment } from './barriers.js';
import { computeLinkCost, type Leg } from './link-cost.js';
import { PointIndex } from './point-index.js';
import type { Road, Town } from './road-table.js';

export interface RoadNode extends PlanePoint {
  index: number;
  coordinates: Coordinates;
  urbanDensity: number;
  /** The barriers that a local link from this node could cross. */
  barriers: Segment[];
  links: RoadLink[];
}

export interface RoadLink extends Leg {
  startIndex: number;
  endIndex: number;
  /** Null for a local link. */
  road: Road | null;
}

/** Undirected: each link has a twin of the same cost in the other direction. */
export interface RoadGraph {
  roads: Road[];
  nodes: RoadNode[];
  nodeIndex: PointIndex<RoadNode>;
  /** Every town of the gazetteer, whether or not it is a node. */
  townIndex: PointIndex<PlanePoint>;
}

export const MAX_LOCAL_LINK_KM = 48;
const MIN_NODE_POPULATION = 2000;
const URBAN_RADIUS_KM = 5;
const FULL_DENSITY_POPULATION = 1_000_000;

export function buildRoadGraph(towns: Town[], roads: Road[]): RoadGraph {
  const centers = towns.filter((town) => town.isPopulationCenter);
  const townIndex = new PointIndex(
    centers.map((town) => {
      const { xKm, yKm } = projectCoordinates(town);
      return { xKm, yKm, population: town.population };
    }),
  );

  // Towns at one position share a node, because a triangulation omits duplicate points.
  const nodesByPosition = new Map<string, RoadNode>();
  const addNode = ({ latitude, longitude }: Town): RoadNode => {
    const key = `${latitude} ${longitude}`;
    const node =
      nodesByPosition.get(key) ??
      createNode(nodesByPosition.size, { latitude, longitude }, townIndex);
    nodesByPosition.set(key, node);
    return node;
  };

  for (const road of roads) {
    for (const [start, end] of listAdjacentPairs(road.towns.map(addNode))) {
      linkNodes(start, end, road);
    }
  }
  centers
    .filter((town) => town.population >= MIN_NODE_POPULATION)
    .filter((town) => !isOnRoadlessIsland(projectCoordinates(town)))
    .forEach(addNode);
  const nodes = [...nodesByPosition.values()];
  addLocalLinks(nodes);
  return { roads, nodes, nodeIndex: new PointIndex(nodes), townIndex };
}

function createNode(
  index: number,
  coordinates: Coordinates,
  townIndex: PointIndex<PlanePoint & { population: number }>,
): RoadNode {
  const point = projectCoordinates(coordinates);
  const nearbyPopulation = townIndex
    .listWithin(point, URBAN_RADIUS_KM)
    .reduce((total, town) => total + town.population, 0);
  return {
    index,
    xKm: point.xKm,
    yKm: point.yKm,
    coordinates,
    urbanDensity: Math.min(1, nearbyPopulation / FULL_DENSITY_POPULATION) ** 0.75,
    barriers: listNearbyBarriers(point, MAX_LOCAL_LINK_KM),
    links: [],
  };
}

/** Joins neighbouring nodes: the edges of their Delaunay triangulation that a road could follow. */
function addLocalLinks(nodes: RoadNode[]): void {
  const { triangles, halfedges } = new Delaunator(nodes.flatMap(({ xKm, yKm }) => [xKm, yKm]));
  halfedges.forEach((oppositeEdge, edge) => {
    if (edge < oppositeEdge) {
      return;
    }
    const nextEdge = edge % 3 === 2 ? edge - 2 : edge + 1;
    const start = getItem(nodes, getItem(triangles, edge));
    const end = getItem(nodes, getItem(triangles, nextEdge));
    if (
      measureDistanceKm(start, end) <= MAX_LOCAL_LINK_KM &&
      !crossesBarrier(start, end, start.barriers)
    ) {
      linkNodes(start, end, null);
    }
  });
}

function linkNodes(start: RoadNode, end: RoadNode, road: Road | null): void {
  const { distanceKm, durationMinutes } = computeLinkCost(
    road?.roadClass ?? 'local',
    measureDistanceKm(start, end),
    (start.urbanDensity + end.urbanDensity) / 2,
  );
  const addLink = (from: RoadNode, to: RoadNode): void => {
    from.links.push({ startIndex: from.index, endIndex: to.index, distanceKm, durationMinutes, road });
  };
  addLink(start, end);
  addLink(end, start);
}
