import { SPACING } from '@/constants/layout';
import { FONT_FAMILIES } from '@/constants/typography';
import type { BaseMap } from './base-map';
import type { Drawing } from './draw-layers';
import { areOverlapping, type Rectangle, type ScreenProjection } from './screen-projection';

const LABEL_HEIGHT = 14;
const LABEL_SPACING = 16;
/** A town this close to a larger one on screen, such as a suburb, gets no label. */
const MIN_TOWN_SPACING = 52;
/** From a town to its label: clear of a ring, then of a cluster or a price. */
const LABEL_GAPS = [2, 13, 25];

/** Labels the largest towns first, each where it overlaps no marker and no other label. */
export function drawTownLabels(
  drawing: Drawing,
  towns: BaseMap['towns'],
  obstacles: Rectangle[],
): void {
  const { context, projection, colors } = drawing;
  // 100,000 inhabitants with all of France in view, and fewer at each closer zoom level.
  const minPopulation = 100_000 / 2.5 ** Math.max(0, projection.zoom - 5.5);
  const occupiedRectangles = [...obstacles];
  context.textBaseline = 'middle';
  context.lineWidth = 3;
  context.strokeStyle = colors.land;
  context.fillStyle = colors.label;

  for (const town of selectTowns(towns, projection, minPopulation)) {
    const [x, y] = projection.convertPoint(town);
    const isMajor = town.population >= Math.min(5 * minPopulation, 200_000);
    context.font = `12px ${isMajor ? FONT_FAMILIES.semibold : FONT_FAMILIES.regular}`;
    const rectangle = listLabelRectangles(x, y, context.measureText(town.name).width).find(
      (candidate) =>
        candidate.left > SPACING.sm &&
        candidate.left + candidate.width < projection.size.width - SPACING.sm &&
        !occupiedRectangles.some((occupied) => areOverlapping(candidate, occupied)),
    );
    if (rectangle) {
      occupiedRectangles.push(expandRectangle(rectangle, LABEL_SPACING));
      context.strokeText(town.name, rectangle.left, rectangle.top + LABEL_HEIGHT / 2);
      context.fillText(town.name, rectangle.left, rectangle.top + LABEL_HEIGHT / 2);
    }
  }
}

function selectTowns(
  towns: BaseMap['towns'],
  projection: ScreenProjection,
  minPopulation: number,
): BaseMap['towns'] {
  const selectedTowns: BaseMap['towns'] = [];
  const minDistance = MIN_TOWN_SPACING / projection.scale;
  for (const town of towns.filter(({ population }) => population >= minPopulation)) {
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
