import type { Coordinates } from '@api/types.gen';
import { SPACING } from '@/constants/layout';
import { FONT_FAMILIES } from '@/constants/typography';
import { projectPosition } from '@/lib/mercator';
import { LINE_WIDTH } from '@/platform/map-view';
import type { BaseMap } from './base-map';
import type { Drawing } from './draw-layers';
import { areOverlapping, type Rectangle, type ScreenProjection } from './screen-projection';

const LABEL_HEIGHT = 14;
const LABEL_SPACING = 16;
/** A town this close to a larger one on screen, such as a suburb, gets no label. */
const MIN_TOWN_SPACING = 52;
/** From a town to its label: clear of a ring, then of a cluster or a price. */
const LABEL_GAPS = [2, 13, 25];
/** From the end of a route to its town, in points at zoom 0: about 5 km. */
const MAX_END_DISTANCE = 0.05;

/** Labels the ends of `path`, then the largest towns, clear of `path`, `obstacles` and each other. */
export function drawTownLabels(
  drawing: Drawing,
  towns: BaseMap['towns'],
  path: Coordinates[],
  obstacles: Rectangle[],
): void {
  const { context, projection, colors } = drawing;
  // 100,000 inhabitants with all of France in view, and fewer at each closer zoom level.
  const minPopulation = 100_000 / 2.5 ** Math.max(0, projection.zoom - 5.5);
  const candidateTowns = [
    ...findEndTowns(towns, path),
    ...towns.filter(({ population }) => population >= minPopulation),
  ];
  const pathRectangles = path.map((position) => {
    const [left, top] = projection.convertPosition(position);
    return expandRectangle({ left, top, width: 0, height: 0 }, LINE_WIDTH);
  });
  const occupiedRectangles = [...obstacles, ...pathRectangles];
  context.textBaseline = 'middle';
  context.lineWidth = 3;
  context.strokeStyle = colors.land;
  context.fillStyle = colors.label;

  for (const town of selectTowns(candidateTowns, projection)) {
    const [x, y] = projection.convertPoint(town);
    const isMajor = town.population >= Math.min(5 * minPopulation, 200_000);
    context.font = `12px ${isMajor ? FONT_FAMILIES.semibold : FONT_FAMILIES.regular}`;
    const rectangle = listLabelRectangles(x, y, context.measureText(town.name).width).find(
      (candidate) =>
        candidate.left > SPACING.sm &&
        candidate.left + candidate.width < projection.size.width - SPACING.sm &&
        candidate.top > 0 &&
        candidate.top + candidate.height < projection.size.height &&
        !occupiedRectangles.some((occupied) => areOverlapping(candidate, occupied)),
    );
    if (rectangle) {
      occupiedRectangles.push(expandRectangle(rectangle, LABEL_SPACING));
      context.strokeText(town.name, rectangle.left, rectangle.top + LABEL_HEIGHT / 2);
      context.fillText(town.name, rectangle.left, rectangle.top + LABEL_HEIGHT / 2);
    }
  }
}

function findEndTowns(towns: BaseMap['towns'], path: Coordinates[]): BaseMap['towns'] {
  const endPoints = [...path.slice(0, 1), ...path.slice(-1)].map(projectPosition);
  return endPoints.flatMap(
    ({ x, y }) => towns.find((town) => Math.hypot(town.x - x, town.y - y) < MAX_END_DISTANCE) ?? [],
  );
}

function selectTowns(towns: BaseMap['towns'], projection: ScreenProjection): BaseMap['towns'] {
  const selectedTowns: BaseMap['towns'] = [];
  const minDistance = MIN_TOWN_SPACING / projection.scale;
  for (const town of towns) {
    const [left, top] = projection.convertPoint(town);
    if (
      projection.isVisible({ left, top, width: 0, height: 0 }) &&
      selectedTowns.every(({ x, y }) => Math.hypot(x - town.x, y - town.y) > minDistance)
    ) {
      selectedTowns.push(town);
    }
  }
  return selectedTowns;
}

/** The candidate positions: on the town, then right of it, left of it, above and below. */
function listLabelRectangles(x: number, y: number, width: number): Rectangle[] {
  const size = { width, height: LABEL_HEIGHT };
  const offsetRectangles = LABEL_GAPS.flatMap((gap) => [
    { ...size, left: x + gap, top: y - LABEL_HEIGHT / 2 },
    { ...size, left: x - gap - width, top: y - LABEL_HEIGHT / 2 },
    { ...size, left: x - width / 2, top: y - gap - LABEL_HEIGHT },
    { ...size, left: x - width / 2, top: y + gap },
  ]);
  return [{ ...size, left: x - width / 2, top: y - LABEL_HEIGHT / 2 }, ...offsetRectangles];
}

function expandRectangle({ left, top, width, height }: Rectangle, margin: number): Rectangle {
  return {
    left: left - margin,
    top: top - margin,
    width: width + 2 * margin,
    height: height + 2 * margin,
  };
}
