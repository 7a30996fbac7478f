import Delaunator from 'delaunator';

import { getItem, listAdjacentPairs } from '../../../common/arrays.js';
import {
  type Coordinates,
  measureDistanceKm,
  type PlanePoint,
  projectCoordinates,
} from '../../../common/coordinates.js';
import { isInMountains, isOnRoadlessIsland } from './areas.js';
import { crossesBarrier, listNearbyBarriers, type Segment } from './barriers.js';
import { type LinkArrays, packLinks, type RoadLink } from './link-arrays.js';
import { computeLinkCost, EXIT_COST, type Leg, type LocalClass } from './link-cost.js';
import { PointIndex } from './point-index.js';
import type { Road, RoadClass, Town } from './road-table.js';

export interface RoadNode extends PlanePoint {
  index: number;
  coordinates: Coordinates;
  urbanDensity: number;
  isInMountains: boolean;
  /** The barriers that a local link from this node could cross. */
  barriers: Segment[];
  links: RoadLink[];
}

/** Undirected: each link has a reverse link of the same cost. */
export interface RoadGraph {
  roads: Road[];
  nodes: RoadNode[];
  linkArrays: LinkArrays;
  /** The nodes at the centre of a town. The others are interchanges. */
  centerIndex: PointIndex<RoadNode>;
  /** Every town of the gazetteer, whether or not it is a node. */
  townIndex: PointIndex<PlanePoint>;
}

export const MAX_LOCAL_LINK_KM = 48;
/** These roads serve a town by an interchange, so stopping there costs a detour. */
const BYPASSING_CLASSES: RoadClass[] = ['motorway', 'hill_motorway', 'expressway'];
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

  const nodes: RoadNode[] = [];
  const centerNodes = new Map<string, RoadNode>();
  const interchangeNodes = new Map<string, RoadNode>();
  // Towns at one position share a node, because a triangulation omits duplicate points.
  const getNode = (
    layer: Map<string, RoadNode>,
    { latitude, longitude }: Coordinates,
  ): RoadNode => {
    const key = `${latitude} ${longitude}`;
    const node = layer.get(key) ?? createNode(nodes.length, { latitude, longitude }, townIndex);
    layer.set(key, node);
    nodes[node.index] = node;
    return node;
  };

  for (const road of roads) {
    const layer = BYPASSING_CLASSES.includes(road.roadClass) ? interchangeNodes : centerNodes;
    for (const [start, end] of listAdjacentPairs(road.towns)) {
      linkTowns(getNode(layer, start), getNode(layer, end), road);
    }
  }
  for (const interchange of interchangeNodes.values()) {
    linkNodes(interchange, getNode(centerNodes, interchange.coordinates), EXIT_COST, null);
  }
  for (const town of centers) {
    if (town.population >= MIN_NODE_POPULATION && !isOnRoadlessIsland(projectCoordinates(town))) {
      getNode(centerNodes, town);
    }
  }
  addLocalLinks([...centerNodes.values()]);
  return {
    roads,
    nodes,
    linkArrays: packLinks(nodes.map((node) => node.links)),
    centerIndex: new PointIndex([...centerNodes.values()]),
    townIndex,
  };
}

export function getLocalClass(nodes: RoadNode[]): LocalClass {
  return nodes.every((node) => node.isInMountains) ? 'mountain_local' : 'local';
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
    isInMountains: isInMountains(point),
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
      linkTowns(start, end, null);
    }
  });
}

function linkTowns(start: RoadNode, end: RoadNode, road: Road | null): void {
  const cost = computeLinkCost(
    road?.roadClass ?? getLocalClass([start, end]),
    measureDistanceKm(start, end),
    (start.urbanDensity + end.urbanDensity) / 2,
  );
  linkNodes(start, end, cost, road);
}

function linkNodes(start: RoadNode, end: RoadNode, cost: Leg, road: Road | null): void {
  const { distanceKm, durationMinutes } = cost;
  start.links.push({
    startIndex: start.index,
    endIndex: end.index,
    distanceKm,
    durationMinutes,
    road,
  });
  end.links.push({
    startIndex: end.index,
    endIndex: start.index,
    distanceKm,
    durationMinutes,
    road,
  });
}
