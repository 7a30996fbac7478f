import type { Coordinates } from '@api/types.gen';
import type { MapColors } from '@/constants/map-colors';
import { clampNumber } from '@/lib/clamp-number';
import { LINE_NAMES, LINE_WIDTH, type MapViewProps } from '@/platform/map-view';
import type { BaseMap } from './base-map';
import type { ScreenProjection } from './screen-projection';

/** A town is drawn as a disc with the area that its population takes at this density. */
const INHABITANTS_PER_KM2 = 1500;
const MAX_TOWN_RADIUS_KM = 9;
/** At the latitude of France. */
const KM_PER_WORLD_POINT = 108;
const MIN_TOWN_RADIUS = 1.2;
const BUILT_AREA_MAX_ZOOM = 11;

export interface Drawing {
  context: CanvasRenderingContext2D;
  projection: ScreenProjection;
  colors: MapColors;
}

export function drawTerrain({ context, projection, colors }: Drawing, baseMap: BaseMap): void {
  const { size, scale, zoom, offsetX, offsetY } = projection;
  context.fillStyle = colors.water;
  context.fillRect(0, 0, size.width, size.height);

  context.save();
  context.transform(scale, 0, 0, scale, offsetX, offsetY);
  fillPath(context, baseMap.land, colors.foreignLand);
  fillPath(context, baseMap.france, colors.land);
  drawBuiltAreas({ context, projection, colors }, baseMap);
  strokePath(context, baseMap.rivers, colors.water, (zoom - 3) / 2 / scale);
  strokePath(context, baseMap.borders, colors.border, 1 / scale);
  fillPath(context, baseMap.lakes, colors.water);
  const roadWidth = clampNumber((zoom - 2.5) / 1.6, 1, 5) / scale;
  strokePath(context, baseMap.mainRoads, colors.road, roadWidth / 2.5);
  strokePath(context, baseMap.motorways, colors.road, roadWidth);
  context.restore();
}

function drawBuiltAreas(
  { context, projection, colors }: Drawing,
  { towns, france }: BaseMap,
): void {
  context.save();
  context.clip(france);
  // Close up, a disc no longer looks like a town.
  context.globalAlpha = clampNumber((BUILT_AREA_MAX_ZOOM - projection.zoom) / 3, 0, 1);
  context.fillStyle = colors.builtArea;
  for (const { x, y, population } of towns) {
    const radiusKm = Math.sqrt(population / INHABITANTS_PER_KM2 / Math.PI);
    const radius = Math.min(radiusKm, MAX_TOWN_RADIUS_KM) / KM_PER_WORLD_POINT;
    if (radius * projection.scale < MIN_TOWN_RADIUS) {
      break;
    }
    context.beginPath();
    context.arc(x, y, radius, 0, 2 * Math.PI);
    context.fill();
  }
  context.restore();
}

export function drawOverlays(
  { context, projection, colors }: Drawing,
  { areaOutline = [], ...lines }: MapViewProps,
): void {
  function createPath(positions: Coordinates[]): Path2D {
    const path = new Path2D();
    positions.forEach((position) => path.lineTo(...projection.convertPosition(position)));
    return path;
  }

  const areaPath = createPath(areaOutline);
  areaPath.closePath();
  fillPath(context, areaPath, colors.areaFill);
  strokePath(context, areaPath, colors.areaStroke, 1);
  for (const name of LINE_NAMES) {
    strokePath(context, createPath(lines[name] ?? []), colors[name], LINE_WIDTH);
  }
}

function fillPath(context: CanvasRenderingContext2D, path: Path2D, color: string): void {
  context.fillStyle = color;
  context.fill(path);
}

function strokePath(
  context: CanvasRenderingContext2D,
  path: Path2D,
  color: string,
  width: number,
): void {
  context.strokeStyle = color;
  context.lineWidth = width;
  context.lineCap = 'round';
  context.lineJoin = 'round';
  context.stroke(path);
}
