import { getItem } from '../../common/arrays.js';
import {
  type Coordinates,
  measureDistanceKm,
  type PlanePoint,
  projectCoordinates,
} from '../../common/coordinates.js';
import { isOnRoadlessIsland } from './network/areas.js';
import { crossesBarrier } from './network/barriers.js';
import { type Border, isBeyondBorder } from './network/border.js';
import { computeLinkCost, type Leg } from './network/link-cost.js';
import {
  getLocalClass,
  MAX_LOCAL_LINK_KM,
  type RoadGraph,
  type RoadNode,
} from './network/road-graph.js';

export type Position = Coordinates | PlanePoint;

/** A position, joined to the graph. Like `LinkArrays`, each array has an element for each link. */
export interface RoadAccess {
  point: PlanePoint;
  nodeIndexes: number[];
  durationsMinutes: number[];
  distancesKm: number[];
}

export type AccessErrorCode = 'outside_france' | 'no_road';

const ACCESS_LINK_COUNT = 4;
/** The last radius covers the country, so that any position in it is joined to some node. */
const SEARCH_RADII_KM = [3, 6, 12, 24, MAX_LOCAL_LINK_KM, 1500];
/** No point of France is further than this from the centre of a town. */
const MAX_TOWN_DISTANCE_KM = 18;
/** The simplified border cuts off some towns, so a position this near to one counts as French. */
const TOWN_RADIUS_KM = 4;
/** Lambert-93 is undefined at the poles. */
export const MAX_LATITUDE = 89;

export function findAccessError(
  graph: RoadGraph,
  border: Border,
  coordinates: Coordinates,
): AccessErrorCode | undefined {
  if (Math.abs(coordinates.latitude) > MAX_LATITUDE) {
    return 'outside_france';
  }
  const point = projectCoordinates(coordinates);
  if (isOnRoadlessIsland(point)) {
    return 'no_road';
  }
  const hasTownWithin = (radiusKm: number): boolean =>
    graph.townIndex.listWithin(point, radiusKm).length > 0;
  const isInFrance =
    hasTownWithin(TOWN_RADIUS_KM) ||
    (hasTownWithin(MAX_TOWN_DISTANCE_KM) && !isBeyondBorder(border, coordinates));
  return isInFrance ? undefined : 'outside_france';
}

export function toPlanePoint(position: Position): PlanePoint {
  return 'xKm' in position ? position : projectCoordinates(position);
}

/** Joins `position` to the nearest nodes on its side of any barrier. */
export function getRoadAccess(graph: RoadGraph, position: Position): RoadAccess {
  const point = toPlanePoint(position);
  let nodes: RoadNode[] = [];
  for (const radiusKm of SEARCH_RADII_KM) {
    nodes = graph.centerIndex
      .listWithin(point, radiusKm)
      .filter((node) => !crossesBarrier(point, node, node.barriers));
    if (nodes.length >= (radiusKm < MAX_LOCAL_LINK_KM ? ACCESS_LINK_COUNT : 1)) {
      break;
    }
  }
  const links = nodes
    .map((node) => createAccessLink(point, node))
    .sort((first, second) => first.distanceKm - second.distanceKm)
    .slice(0, ACCESS_LINK_COUNT);
  return {
    point,
    nodeIndexes: links.map((link) => link.node.index),
    durationsMinutes: links.map((link) => link.durationMinutes),
    distancesKm: links.map((link) => link.distanceKm),
  };
}

/** Two positions beside the same node are also joined directly, as streets join them in a town. */
export function findDirectLeg(
  graph: RoadGraph,
  start: RoadAccess,
  end: RoadAccess,
): Leg | undefined {
  const isShared = (index: number): boolean => end.nodeIndexes.includes(index);
  if (!start.nodeIndexes.some(isShared)) {
    return undefined;
  }
  const sharedNodes = start.nodeIndexes
    .filter(isShared)
    .map((index) => getItem(graph.nodes, index));
  if (sharedNodes.some((node) => crossesBarrier(start.point, end.point, node.barriers))) {
    return undefined;
  }
  const urbanDensity = Math.max(...sharedNodes.map((node) => node.urbanDensity));
  const straightKm = measureDistanceKm(start.point, end.point);
  return computeLinkCost(getLocalClass(sharedNodes), straightKm, urbanDensity);
}

function createAccessLink(point: PlanePoint, node: RoadNode): Leg & { node: RoadNode } {
  const straightKm = measureDistanceKm(point, node);
  const { distanceKm, durationMinutes } = computeLinkCost(
    getLocalClass([node]),
    straightKm,
    node.urbanDensity,
  );
  return { node, distanceKm, durationMinutes };
}
