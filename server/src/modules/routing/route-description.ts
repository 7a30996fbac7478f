import type { Coordinates } from '../../common/coordinates.js';
import type { TracedLeg } from './leg-table.js';
import type { RoadLink } from './network/link-arrays.js';
import { sumLegs } from './network/link-cost.js';

const MAX_ROAD_NAME_COUNT = 4;
const MIN_SHARE_OF_DISTANCE = 0.08;

/** Returns the roads that carry most of `links`, in driving order. */
export function listMainRoadNames(links: RoadLink[]): string[] {
  const drivenLinks = links.filter((link) => link.road?.roadClass !== 'ferry');
  const distancesByName = new Map<string, number>();
  for (const { road, distanceKm } of drivenLinks) {
    if (road) {
      distancesByName.set(road.name, (distancesByName.get(road.name) ?? 0) + distanceKm);
    }
  }
  const longestFirst = [...distancesByName.values()].sort((first, second) => second - first);
  const minDistanceKm = Math.max(
    sumLegs(drivenLinks).distanceKm * MIN_SHARE_OF_DISTANCE,
    longestFirst[MAX_ROAD_NAME_COUNT - 1] ?? 0,
  );
  return [...distancesByName]
    .filter(([, distanceKm]) => distanceKm >= minDistanceKm)
    .map(([name]) => name);
}

export function listFerryNames(links: RoadLink[]): string[] {
  return links.flatMap(({ road }) => (road?.roadClass === 'ferry' ? road.name : []));
}

/** `legs[index]` leads from `waypoints[index]` to the next waypoint. */
export function buildPath(waypoints: Coordinates[], legs: TracedLeg[]): Coordinates[] {
  const path: Coordinates[] = [];
  const addPosition = ({ latitude, longitude }: Coordinates): void => {
    const last = path.at(-1);
    // A town, its interchange and a waypoint at its centre share one position.
    if (latitude !== last?.latitude || longitude !== last.longitude) {
      path.push({ latitude, longitude });
    }
  };
  waypoints.forEach((waypoint, index) => {
    addPosition(waypoint);
    legs[index]?.nodes.forEach((node) => addPosition(node.coordinates));
  });
  return path;
}
