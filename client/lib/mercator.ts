import type { Coordinates } from '@api/types.gen';
import { toDegrees, toRadians } from './great-circle';

/** The world's width at zoom 0, in points. */
export const WORLD_SIZE = 256;

/** A Web Mercator position at zoom 0. `y` grows southwards. */
export interface WorldPoint {
  x: number;
  y: number;
}

export function projectPosition({ latitude, longitude }: Coordinates): WorldPoint {
  return {
    x: WORLD_SIZE * (0.5 + longitude / 360),
    y: WORLD_SIZE * (0.5 - Math.asinh(Math.tan(toRadians(latitude))) / (2 * Math.PI)),
  };
}

export function unprojectPoint({ x, y }: WorldPoint): Coordinates {
  return {
    latitude: toDegrees(Math.atan(Math.sinh(2 * Math.PI * (0.5 - y / WORLD_SIZE)))),
    longitude: 360 * (x / WORLD_SIZE - 0.5),
  };
}

interface WorldBounds {
  center: WorldPoint;
  width: number;
  height: number;
}

export function measureBounds(positions: Coordinates[]): WorldBounds {
  const points = positions.map(projectPosition);
  const left = Math.min(...points.map(({ x }) => x));
  const right = Math.max(...points.map(({ x }) => x));
  const top = Math.min(...points.map(({ y }) => y));
  const bottom = Math.max(...points.map(({ y }) => y));
  return {
    center: { x: (left + right) / 2, y: (top + bottom) / 2 },
    width: right - left,
    height: bottom - top,
  };
}
