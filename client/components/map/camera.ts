import type { Coordinates } from '@api/types.gen';
import { clampNumber } from '@/lib/clamp-number';
import { measureDistanceKm } from '@/lib/great-circle';
import { measureBounds, projectPosition, unprojectPoint } from '@/lib/mercator';
import { type MapCamera, MAX_ZOOM, MIN_ZOOM, type Size } from '@/platform/map-view';

/** The corners of a box around mainland France and Corsica. */
export const COUNTRY_CORNERS = [
  { latitude: 51, longitude: -5.2 },
  { latitude: 41.3, longitude: 9.6 },
];

/** The part of the map that its padding leaves, in points. */
interface Viewport extends Size {
  /** Kept clear on each side. */
  margin: number;
  /** Kept clear at the bottom as well, for a card. */
  bottomInset: number;
}

/** Moves the centre `offsetX` points east and `offsetY` points south. */
export function panCamera(
  { center, zoom }: MapCamera,
  offsetX: number,
  offsetY: number,
): MapCamera {
  const { x, y } = projectPosition(center);
  const scale = 2 ** zoom;
  return { center: unprojectPoint({ x: x + offsetX / scale, y: y + offsetY / scale }), zoom };
}

/** The closest camera that shows every one of `positions`. */
export function fitCamera(
  positions: Coordinates[],
  viewport: Viewport,
  maxZoom = MAX_ZOOM,
): MapCamera {
  const bounds = measureBounds(positions);
  const { width, height } = getUnobscuredSize(viewport);
  const scale = Math.min(width / bounds.width, height / bounds.height);
  const zoom = clampNumber(Math.log2(scale), MIN_ZOOM, Math.min(maxZoom, MAX_ZOOM));
  return panCamera({ center: unprojectPoint(bounds.center), zoom }, 0, viewport.bottomInset / 2);
}

/**
 * Pans by the smallest offset that shows `pickup`, and `drop` too when both fit. The zoom is kept, so
 * that selecting a long route does not replace the area that the driver is browsing.
 */
export function revealParcel(
  camera: MapCamera,
  [pickup, drop]: [Coordinates, Coordinates],
  viewport: Viewport,
): MapCamera {
  const canShowBoth = fitCamera([pickup, drop], viewport).zoom >= camera.zoom;
  const bounds = measureBounds(canShowBoth ? [pickup, drop] : [pickup]);
  const center = projectPosition(camera.center);
  const scale = 2 ** camera.zoom;
  const { width, height } = getUnobscuredSize(viewport);

  const offsetX = (bounds.center.x - center.x) * scale;
  const offsetY = (bounds.center.y - center.y) * scale + viewport.bottomInset / 2;
  const maxOffsetX = (width - bounds.width * scale) / 2;
  const maxOffsetY = (height - bounds.height * scale) / 2;
  return panCamera(
    camera,
    offsetX - clampNumber(offsetX, -maxOffsetX, maxOffsetX),
    offsetY - clampNumber(offsetY, -maxOffsetY, maxOffsetY),
  );
}

/** The radius of the circle that contains all that `camera` shows in a map of `size`. */
export function measureVisibleRadiusKm(camera: MapCamera, size: Size): number {
  const corner = panCamera(camera, size.width / 2, size.height / 2).center;
  return measureDistanceKm(camera.center, corner);
}

function getUnobscuredSize({ width, height, margin, bottomInset }: Viewport): Size {
  return {
    width: Math.max(1, width - 2 * margin),
    height: Math.max(1, height - 2 * margin - bottomInset),
  };
}
