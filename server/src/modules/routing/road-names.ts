import { sumLegs } from './network/link-cost.js';
import type { RoadLink } from './network/road-graph.js';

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
